import { afterEach, expect, test } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { aReview, BODY } from '../../test/support/samples';
import { withdrawParticipation } from '../src/features/my-data/participation';
import { moderatedServer, NOTICE } from './support/moderating';
import { invalid, refused } from './support/test-server';

const server = await moderatedServer({ TRUST_PROXY: '127.0.0.1' });
const { newReview, report, decide, caseOf, ownView, placeOf, queued, visitor, member } = server;
afterEach(async () => expect(await brokenInvariants(server.db)).toEqual([]));

test('a vote counts once, can be taken back, and is not for the author', async () => {
  const { id, placeId, author } = await newReview();
  const reader = await member();
  await reader.call('addVote', { id });
  expect(await reader.call('addVote', { id })).toEqual({ helpfulCount: 1, voted: true });
  expect(await reader.call('getMyReactions', { id: placeId })).toEqual({
    answersAs: null,
    voted: [id],
    reported: [],
    hidden: [],
    ownReviewId: null,
    obstacle: null,
  });
  expect(await author.call('getMyReactions', { id: placeId })).toMatchObject({
    voted: [],
    ownReviewId: id,
  });
  expect(await author.send('addVote', { id })).toMatchObject(refused(409, 'own_review'));

  await reader.call('removeVote', { id });
  expect(await reader.call('removeVote', { id })).toEqual({ helpfulCount: 0, voted: false });
});

test('the third report hides a review and takes it out of the averages', async () => {
  const review = await newReview({ overall: 1 });
  await server.addReview(review.placeId, { overall: 5 });
  await report(review, 2);
  expect(await placeOf(review)).toMatchObject({ reviewCount: 2, avgOverall: 3 });
  await report(review);
  expect(await ownView(review)).toMatchObject({ status: 'hidden' });
  expect(await placeOf(review)).toMatchObject({ reviewCount: 1, avgOverall: 5 });
});

test('a user reports each text once, and has one open report at a time', async () => {
  const review = await newReview();
  const { id, author } = review;
  const [reporter] = await report(review);
  const again = () => reporter.send('reportReview', { id, reason: 'spam' });
  const marked = async () =>
    (await reporter.call('getMyReactions', { id: review.placeId })).reported;

  await decide(review, 'dismiss');
  expect(await again()).toMatchObject(refused(409, 'already_reported'));
  await author.call('editReview', { id, title: 'Second thoughts' });
  expect(await marked()).toEqual([]);
  expect((await again()).status).toBe(201);
  await author.call('editReview', { id, title: 'Third thoughts' });
  expect(await marked()).toEqual([id]);
  expect(await again()).toMatchObject(refused(409, 'already_reported'));
});

test("a day's 301st vote is refused, and a retry is free", async () => {
  const [first, second] = [await newReview(), await newReview()];
  const voter = await server.member();
  await voter.call('addVote', { id: first.id });
  await server.db
    .updateTable('rateLimits')
    .set({ used: 299 })
    .where('subject', '=', voter.user.personId)
    .execute();
  for (const { id } of [second, first]) await voter.call('addVote', { id });
  expect(await voter.send('addVote', { id: (await newReview()).id })).toMatchObject(
    refused(429, 'rate_limited'),
  );
});

test("a day's 31st report is refused", async () => {
  const [place, reporter] = [await server.addPlace(), await member()];
  const statuses = [];
  for (let count = 0; count < 31; count++) {
    const { id } = await server.addReview(place.id);
    statuses.push((await reporter.send('reportReview', { id, reason: 'spam' })).status);
  }
  expect(statuses).toEqual([...Array(30).fill(201), 429]);
});

test('notices, flags and hidden reviewers reach the queue but hide nothing', async () => {
  const review = await newReview({ body: `${BODY} Call 0532 123 45 67.` });
  for (let count = 0; count < 3; count++) {
    await visitor.call('sendNotice', { ...NOTICE, reviewId: review.id });
    await (await member()).call('hideReview', { id: review.id });
  }
  await report(review, 2);
  expect(await caseOf(review)).toMatchObject({ status: 'published', openReports: 9 });
  expect(await queued()).toContain(review.id);
});

test('the personal-data flag follows the text', async () => {
  const review = await newReview();
  const edit = (body) => review.author.call('editReview', { id: review.id, body });
  await edit(`${BODY} Write to owner@example.com.`);
  await edit(`${BODY} Call 0532 123 45 67.`);
  expect((await caseOf(review)).reports).toMatchObject([
    { source: 'flag', reason: 'personal_data', revision: 3, reporter: null },
  ]);
  await edit(BODY);
  expect(await queued()).not.toContain(review.id);
});

test('"Hide this review" leaves the author\'s other reviews alone, and can be undone', async () => {
  const { id, placeId, author } = await newReview();
  const other = await author.call('createReview', aReview((await server.addPlace()).id));
  const reader = await member();
  const hiddenAt = async (place) => (await reader.call('getMyReactions', { id: place })).hidden;
  await reader.call('hideReview', { id });
  expect([await hiddenAt(placeId), await hiddenAt(other.placeId)]).toEqual([[id], []]);

  await reader.call('unhideReview', { id });
  expect(await hiddenAt(placeId)).toEqual([]);
  expect(await queued()).not.toContain(id);
});

test('a notice needs a target, and one network may send 20 a day', async () => {
  expect(await visitor.send('sendNotice', NOTICE)).toMatchObject(invalid('placeId', 'required'));
  const notice = { ...NOTICE, placeId: (await server.addPlace()).id };
  const from = (address) => visitor.send('sendNotice', notice, { 'x-forwarded-for': address });
  for (let count = 0; count < 20; count++) expect((await from('192.0.2.1')).status).toBe(201);
  expect(await from('192.0.2.1')).toMatchObject(refused(429, 'rate_limited'));
  expect((await from('192.0.2.2')).status).toBe(201);
});

test("withdrawing a user's votes and reports leaves a hidden review waiting", async () => {
  const [liked, disliked] = [await newReview(), await newReview()];
  const reporters = await report(disliked, 2);
  await reporters[0].call('addVote', { id: liked.id });
  expect(await reporters[0].call('exportMyData')).toMatchObject({
    votes: [{ reviewId: liked.id }],
    reports: [{ reviewId: disliked.id, reason: 'false' }],
  });
  reporters.push(...(await report(disliked)));

  for (const { user } of reporters) await withdrawParticipation(server.db, user.id);
  expect(await caseOf(liked)).toMatchObject({ helpfulCount: 0 });
  expect(await caseOf(disliked)).toMatchObject({ status: 'hidden', openReports: 3 });
  expect(await queued()).toContain(disliked.id);
});
