import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aPlace, aReview, CAFERAGA } from '../../../test/support/samples';
import { lockCounties } from '../../src/features/buildings/lock-counties';
import { lockAnyPlace } from '../../src/features/places/lock-place';
import { lockReview } from '../../src/features/reviews/lock-review';
import { moveScheduledReviews } from '../../src/features/reviews/move-reviews';
import { testServer } from '../support/test-server';

const server = await testServer();
const { db } = server;
const LATER = { publishMonth: '2027-01' };

const waiting = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;
const untilWaiting = (count) =>
  expect.poll(async () => (await waiting.execute(db)).rows.length, { timeout: 8000 }).toBe(count);

test("one person's two new addresses in a busy county do not deadlock", async () => {
  const author = await server.member();
  const { id } = await author.call('createPlace', aPlace({ unit: '1', concealed: true }));
  const replies = [];
  await db.transaction().execute(async (trx) => {
    await lockCounties(trx, [CAFERAGA]);
    for (const review of [aReview(undefined, { place: aPlace({ unit: '2' }) }), aReview(id)])
      await untilWaiting(replies.push(author.send('createReview', review)));
  });
  expect(await Promise.all(replies)).toMatchObject([{ status: 201 }, { status: 201 }]);
});

test('whoever waited for a review that moved meanwhile holds the place that it is on now', async () => {
  const review = await server.addReview((await server.addPlace()).id, LATER);
  const other = await server.addPlace({ unit: '7' });
  const ifFree = db.selectFrom('places').select('id').where('id', '=', other.id);
  let free;
  await db.transaction().execute(async (trx) => {
    await lockAnyPlace(trx, review.placeId);
    free = db.transaction().execute(async (waiter) => {
      await lockReview(waiter, review.id);
      return ifFree.forNoKeyUpdate().skipLocked().execute();
    });
    await untilWaiting(1);
    await moveScheduledReviews(trx, [review.id], other.id);
  });
  expect(await free).toEqual([]);
});

test("removing all of an account's reviews does not deadlock with a merge of their places", async () => {
  const moderator = await server.member({ role: 'moderator' });
  const [into, id] = [(await server.addPlace()).id, (await server.addPlace()).id].sort();
  const { id: reviewId, author } = await server.addReview(id);
  await author.call('createReview', aReview(into));
  const replies = [];
  await db.transaction().execute(async (trx) => {
    await lockAnyPlace(trx, into);
    for (const request of [
      ['suspendAccount', { reviewId, reason: 'spam', removeReviews: true }],
      ['mergePlace', { id, into }],
    ])
      await untilWaiting(replies.push(moderator.send(...request)));
  });
  for (const { status } of await Promise.all(replies)) expect(status).toBeLessThan(300);
});
