import { expect, test } from 'vitest';
import { moderatedServer } from './support/moderating';

const server = await moderatedServer();
const { newReview, decide, inboxOf } = server;

test('reading marks a notification and the older ones, and muted types stay listed', async () => {
  const review = await newReview();
  const { author } = review;
  for (const action of ['hide', 'restore', 'uphold']) await decide(review, action);
  await author.call('markNotificationsRead', { upTo: (await inboxOf(review))[1].id });
  expect(await inboxOf(review)).toMatchObject([
    { action: 'uphold', read: false, muted: false, placeId: review.placeId },
    { action: 'restore', read: true },
    { action: 'hide', read: true },
  ]);

  for (const muted of [['report_outcome'], []]) {
    await author.call('setNotificationSettings', { muted });
    expect(await author.call('getNotificationSettings')).toEqual({ muted, mail: true });
    expect(await inboxOf(review)).toMatchObject(Array(3).fill({ muted: muted.length > 0 }));
  }
});

test('paging through the inbox gives each notification once', async () => {
  const review = await newReview();
  for (let count = 0; count < 32; count++) await decide(review, count % 2 ? 'restore' : 'hide');
  const first = await review.author.call('listNotifications');
  const second = await review.author.call('listNotifications', { cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(32);
  expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
});

test("news of a saved place's review shows only while that review is published", async () => {
  const [place, reader] = [await server.addPlace(), await server.member()];
  await reader.call('savePlace', { id: place.id });
  const review = await server.addReview(place.id);
  expect(await inboxOf({ author: reader })).toMatchObject([{ placeId: review.placeId }]);
  await decide(review, 'hide');
  expect(await inboxOf({ author: reader })).toEqual([]);
});

test('a device token belongs to the account that stored it last', async () => {
  const [first, second] = [await server.member(), await server.member()];
  const holders = () =>
    server.db.selectFrom('users').select('id').where('pushToken', '=', 'device-1').execute();
  for (const member of [first, second])
    await member.call('setPushToken', { pushToken: 'device-1' });
  expect(await holders()).toEqual([{ id: second.user.id }]);
  await second.call('setPushToken', { pushToken: null });
  expect(await holders()).toEqual([]);
  await first.call('setPushToken', { pushToken: 'device-1' });
  await first.call('signOut', {});
  expect(await holders()).toEqual([]);
});
