import { afterEach, expect, test } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { BODY } from '../../test/support/samples';
import { readQueueStates } from '../src/features/moderation/queues';
import { attach, moderatedServer, NOTICE } from './support/moderating';
import { refused } from './support/test-server';

const server = await moderatedServer();
const { moderator, queued } = server;
afterEach(async () => expect(await brokenInvariants(server.db)).toEqual([]));

test('Reports lists each review once: the hidden first, then the oldest', async () => {
  const place = await server.addPlace();
  const reviews = [];
  for (let count = 0; count < 25; count++) reviews.unshift(await server.addReview(place.id));
  for (const review of reviews) await server.report(review);
  await server.report(reviews[0]);
  await server.visitor.call('sendNotice', { ...NOTICE, placeId: place.id });
  const hidden = await server.addReview(place.id);
  await server.decide(hidden, 'hide');
  expect(await queued()).toEqual([hidden, ...reviews, place].map(({ id }) => id));

  const { reports } = await moderator.call('getQueues');
  const firstReport = (await server.caseOf(reviews[0])).reports.at(-1);
  expect(reports).toEqual({ count: 27, waitingSince: firstReport.createdAt });
  const countedUpTo = async (most) => (await readQueueStates(server.db, most)).reports;
  const [some, all] = [await countedUpTo(10), await countedUpTo(null)];
  expect([some.count, all.count, some.waitingSince]).toEqual([10, 27, all.waitingSince]);

  await hidden.author.call('deleteReview', { id: hidden.id });
  await server.runJobs();
  expect(await moderator.call('getQueues')).toMatchObject({
    reports: { count: 26 },
    appeals: { count: 0, waitingSince: null },
  });
});

test('a pending review, its flag and its proof exist for nobody until it is published', async () => {
  const { placeId } = await server.newReview();
  const other = await server.addPlace();
  const everything = () =>
    Promise.all([
      moderator.call('getQueues'),
      queued(),
      queued('listProofQueue'),
      moderator.call('getPlaceCase', { id: placeId }),
      moderator.call('listReviewsToModerate', { id: placeId }),
      moderator.call('previewMerge', { id: placeId, into: other.id }),
    ]);
  const before = await everything();

  const review = await server.addPendingReview(placeId);
  const { id, author } = review;
  await author.call('editReview', { id, body: `${BODY} Call 0532 123 45 67.` });
  await author.call('editReview', { id, title: 'The title that readers get' });
  await attach(author, 'Proof', review);
  expect(await everything()).toEqual(before);
  for (const [name, input] of Object.entries({
    getReviewCase: { id },
    getProof: { id },
    decideReview: { id, action: 'accept_proof', version: 4 },
    suspendAccount: { reviewId: id, reason: 'spam' },
    addVote: { id },
    hideReview: { id },
    reportReview: { id, reason: 'spam' },
    sendNotice: { ...NOTICE, reviewId: id },
  }))
    expect(await moderator.send(name, input), name).toMatchObject(refused(404, 'not_found'));

  await author.call('publishReview', { id });
  expect(await queued()).toContain(id);
  expect(await queued('listProofQueue')).toEqual([id]);
  expect((await server.caseOf(review)).earlierText).toBeNull();
});
