import { afterEach, expect, test } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { aReview } from '../../test/support/samples';
import { refused, testServer } from './support/test-server';

const server = await testServer();
const { db } = server;
afterEach(async () => expect(await brokenInvariants(db)).toEqual([]));

const many = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const writers = (count) =>
  many(count, async (index) => ({
    author: await server.member(),
    review: aReview((await server.addPlace()).id, { title: `Review number ${index}` }),
  }));
const sendAll = (all) =>
  Promise.all(all.map(({ author, review }) => author.send('createReview', review)));

test('of reviews sent at once, each author gets their own as stored', async () => {
  const all = await writers(20);
  Object.assign(all[3].review, { publishMonth: '2026-09', facts: { damp: 'yes' } });
  Object.assign(all[4].review, { rent: 12_500.5, currency: 'TRY', tenancyEnd: '2025-01' });
  const replies = await sendAll(all);

  for (const [index, { author, review }] of all.entries()) {
    expect(replies[index].body).toMatchObject({ title: review.title, placeId: review.placeId });
    expect((await author.call('listMyReviews')).items).toEqual([replies[index].body]);
  }
});

test('a refusal among them costs the others nothing', async () => {
  const all = await writers(20);
  await all[10].author.call('createReview', aReview(all[10].review.placeId));
  all[15].review.placeId = crypto.randomUUID();

  expect(await sendAll(all)).toMatchObject(
    all
      .map(() => ({ status: 201 }))
      .with(10, refused(409, 'already_reviewed'))
      .with(15, refused(404, 'not_found')),
  );
});

test('the daily limit holds for reviews sent at once', async () => {
  const author = await server.member();
  const replies = await sendAll((await writers(26)).map(({ review }) => ({ author, review })));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(20).fill(201),
    ...Array(6).fill(429),
  ]);
});

test('requests that come at once are each taken for their own sender', async () => {
  const members = await many(30, () => server.member());
  await members[7].call('signOut');
  expect(await Promise.all(members.map(({ send }) => send('getMe')))).toMatchObject(
    members.map(({ user }) => ({ body: { id: user.id } })).with(7, { status: 401 }),
  );
});
