import { afterEach, describe, expect, test } from 'vitest';
import { REVIEW_DECISIONS } from '@rental/domain';
import { brokenInvariants } from '../../dev/invariants';
import { aReview, BODY } from '../../test/support/samples';
import { aPdf } from './support/files';
import { APPEAL, attach, moderatedServer } from './support/moderating';
import { invalid, refused } from './support/test-server';

const server = await moderatedServer();
const { moderator, newReview, report, decide, caseOf, ownView, inboxOf, placeOf } = server;
afterEach(async () => expect(await brokenInvariants(server.db)).toEqual([]));

const appeal = ({ id, author }) => author.send('appealReview', { id, text: APPEAL });
const take = (review, action) => (action === 'appeal' ? appeal(review) : decide(review, action));

test.each([
  ['reported', [], { hide: 'hidden', uphold: 'removed', dismiss: 'published' }],
  ['published', ['dismiss'], { hide: 'hidden', uphold: 'removed' }],
  ['hidden', ['hide'], { uphold: 'removed', dismiss: 'published', restore: 'published' }],
  ['removed', ['uphold'], { restore: 'published', appeal: 'appealed' }],
  ['appealed', ['uphold', 'appeal'], { grant: 'published', deny: 'removed' }],
  ['removed for good', ['uphold', 'appeal', 'deny'], {}],
])('a review that is %s takes only the actions of the status table', async (_, path, outcomes) => {
  async function prepared() {
    const review = await newReview();
    await report(review);
    for (const action of path) await take(review, action);
    return review;
  }
  for (const [action, status] of Object.entries(outcomes)) {
    const review = await prepared();
    expect((await take(review, action)).status, action).toBeLessThan(300);
    expect(await ownView(review), action).toMatchObject({ status });
  }

  const review = await prepared();
  const before = await caseOf(review);
  expect(before.actions).toEqual(REVIEW_DECISIONS.filter((action) => action in outcomes));
  for (const action of [...REVIEW_DECISIONS, 'appeal'].filter((each) => !(each in outcomes)))
    expect(await take(review, action), action).toMatchObject(refused(409, 'wrong_status'));
  expect(await caseOf(review)).toEqual(before);
});

test('an author learns each outcome and its reason, but no note', async () => {
  const review = await newReview();
  await report(review, 3);
  expect(await decide(review, 'uphold', {})).toMatchObject(invalid('reason', 'required'));
  await decide(review, 'uphold', { reason: 'It names a neighbour.', note: 'between us' });
  expect(await ownView(review)).toMatchObject({ removalReason: 'It names a neighbour.' });

  await appeal(review);
  await decide(review, 'grant', { note: 'between us' });
  expect(await ownView(review)).toMatchObject({ status: 'published', removalReason: null });
  expect(await placeOf(review)).toMatchObject({ reviewCount: 1, avgOverall: 4 });
  const inbox = await inboxOf(review);
  expect(inbox).toMatchObject([
    { type: 'appeal_decided', action: 'grant', reviewId: review.id },
    { type: 'report_outcome', action: 'uphold', reviewId: review.id },
    { type: 'report_outcome', action: 'auto_hide', reviewId: review.id },
  ]);
  expect(JSON.stringify([inbox, await ownView(review)])).not.toContain('between us');
});

test("every decision's reason stays in the author's inbox", async () => {
  const review = await newReview();
  await report(review);
  const path =
    'dismiss hide restore uphold grant reject_proof accept_proof revoke_badge uphold deny';
  const decisions = path.split(' ').map((action) => ({ action, reason: `Why we ${action}.` }));
  for (const { action, reason } of decisions) {
    if (action === 'grant' || action === 'deny') await appeal(review);
    if (action.endsWith('_proof')) await attach(review.author, 'Proof', review);
    await decide(review, action, { reason });
  }
  expect(await inboxOf(review)).toMatchObject(decisions.toReversed());
  expect(new Set(path.split(' '))).toEqual(new Set(REVIEW_DECISIONS));
});

test.each([
  ["a colleague's decision", (review) => decide(review, 'hide')],
  ['an edit', ({ id, author }) => author.call('editReview', { id, overall: 1 })],
  ['a new photo', (review) => attach(review.author, 'Photo', review)],
  ['a new report', (review) => report(review)],
])('%s makes a decision stale', async (_, meanwhile) => {
  const review = await newReview();
  await report(review);
  const { id, version } = await caseOf(review);
  await meanwhile(review);
  expect(await moderator.send('decideReview', { id, version, action: 'dismiss' })).toMatchObject(
    refused(409, 'stale_version'),
  );
});

test("a case shows what changed since the report, and each reporter's record", async () => {
  const [upheld, dismissed, review] = [await newReview(), await newReview(), await newReview()];
  const edit = (title) => review.author.call('editReview', { id: review.id, title });
  const reporter = await server.member();
  await server.db
    .updateTable('users')
    .set({ createdAt: '2026-05-01T00:00:00Z' })
    .where('id', '=', reporter.user.id)
    .execute();
  await edit('As reported');
  for (const { id } of [upheld, dismissed, review])
    await reporter.call('reportReview', { id, reason: 'abusive', note: 'Rude.' });
  await decide(upheld, 'uphold');
  await decide(dismissed, 'dismiss');
  expect((await caseOf(review)).earlierText).toBeNull();

  await edit('As removed');
  expect(await caseOf(review)).toMatchObject({
    earlierText: { title: 'As reported', body: BODY },
    reports: [{ note: 'Rude.', reporter: { accountAgeDays: 45, upheld: 1, dismissed: 1 } }],
  });

  await decide(review, 'uphold', { reason: 'abusive', note: 'Clear case.' });
  await edit('As appealed');
  await appeal(review);
  expect(await caseOf(review)).toMatchObject({
    earlierText: { title: 'As removed' },
    appeals: [{ text: APPEAL, status: 'open' }],
    history: [
      { action: 'appeal', moderatorName: null, mine: false },
      { action: 'edit' },
      { action: 'uphold', moderatorName: 'Kiracı', mine: true, note: 'Clear case.' },
      { action: 'edit' },
      { action: 'edit' },
      { action: 'create' },
    ],
  });
});

test('a moderator neither decides on their own review nor sees its reports', async () => {
  const review = await moderator.call('createReview', aReview((await server.addPlace()).id));
  await report(review);
  expect(await caseOf(review)).toMatchObject({ own: true, actions: [], reports: [], history: [] });
  expect(await decide(review, 'dismiss')).toMatchObject(refused(409, 'own_review'));
});

describe('a proof', () => {
  async function reviewWithProof() {
    const review = await newReview();
    await attach(review.author, 'Proof', review);
    return review;
  }

  test('is served uncached, and each view is logged', async () => {
    const review = await reviewWithProof();
    const { body, headers } = await moderator.send('getProof', { id: review.id });
    expect(body.toString()).toBe(aPdf());
    expect(headers.get('cache-control')).toBe('no-store');
    expect((await caseOf(review)).history[0]).toMatchObject({ action: 'view_proof', mine: true });
  });

  test('earns a badge, which can be revoked', async () => {
    const review = await reviewWithProof();
    await decide(review, 'accept_proof', {});
    expect((await placeOf(review)).reviews.items).toMatchObject([{ verified: true }]);
    await decide(review, 'revoke_badge', { reason: 'altered_document' });
    expect(await ownView(review)).toMatchObject({
      status: 'published',
      verified: false,
      proof: { status: 'rejected', reason: 'altered_document' },
    });
    expect(await inboxOf(review)).toMatchObject(Array(2).fill({ type: 'proof_decided' }));
    expect((await moderator.send('getProof', { id: review.id })).status).toBe(404);
  });

  test('that replaced the one a moderator saw cannot be accepted unseen', async () => {
    const review = await reviewWithProof();
    const { id, version } = await caseOf(review);
    await decide(review, 'reject_proof', { reason: 'unreadable' });
    await attach(review.author, 'Proof', review);
    expect(
      await moderator.send('decideReview', { id, version, action: 'accept_proof' }),
    ).toMatchObject(refused(409, 'stale_version'));
  });

  test('leaves the queue when it expires', async () => {
    const review = await reviewWithProof();
    await server.db
      .updateTable('proofDocuments')
      .set({ submittedAt: '2026-01-01T00:00:00Z' })
      .where('reviewId', '=', review.id)
      .execute();
    expect(await server.queued('listProofQueue')).toContain(review.id);
    await server.runJobs();
    expect(await server.queued('listProofQueue')).not.toContain(review.id);
    expect(await decide(review, 'accept_proof')).toMatchObject(refused(409, 'wrong_status'));
  });
});

test('a photo that is taken down is erased, and its author learns why', async () => {
  const review = await newReview();
  const { id: photoId } = (await attach(review.author, 'Photo', review)).body;
  const { id, version } = await caseOf(review);
  await moderator.call('takeDownPhoto', { id, version, photoId, reason: 'shows_people' });
  await server.runJobs();

  expect(await server.services.files.get(`photos/${id}/${photoId}.jpg`)).toBeNull();
  expect(await placeOf(review)).toMatchObject({
    photo: null,
    reviews: { items: [{ photos: [] }] },
  });
  expect((await review.author.call('getMySanctions')).photosTakenDown).toMatchObject([
    { reviewId: id, reason: 'shows_people' },
  ]);
});

test('a suspended author learns why, cannot write, and can be reinstated without the review', async () => {
  const { id: reviewId, placeId, author } = await newReview();
  const suspend = (reason) => moderator.send('suspendAccount', { reviewId, reason });
  const { id } = (await suspend('spam')).body;
  expect(await suspend('abusive')).toMatchObject(refused(409, 'stale_version'));
  expect((await caseOf({ id: reviewId })).author.suspensionId).toBe(id);
  expect((await author.call('getMySanctions')).suspension).toMatchObject({ reason: 'spam' });

  await author.call('deleteReview', { id: reviewId });
  const write = () => author.send('createReview', aReview(placeId));
  expect(await write()).toMatchObject(refused(409, 'account_suspended'));
  expect((await moderator.call('listSuspensions')).items[0]).toMatchObject({ id, reviewId: null });
  await moderator.call('reinstateAccount', { id });
  expect((await write()).status).toBe(201);
});

test('a suspended author can take their name off their reviews, but not write a new one', async () => {
  const { id: reviewId, author } = await newReview();
  await author.call('updateMe', { displayName: 'Old name' });
  await moderator.call('suspendAccount', { reviewId, reason: 'abusive' });
  expect(await author.send('updateMe', { displayName: 'The owner is a thief' })).toMatchObject(
    refused(409, 'account_suspended'),
  );
  const allowed = { displayName: 'Kiracı', locale: 'en' };
  expect(await author.call('updateMe', allowed)).toMatchObject(allowed);
});

test('a reporter can be suspended, and cannot lift that even as a moderator', async () => {
  const { id: reviewId, author } = await newReview();
  const reporter = await server.member({ role: 'moderator' });
  const { id: reportId } = await reporter.call('reportReview', { id: reviewId, reason: 'spam' });
  const { id } = await moderator.call('suspendAccount', {
    reviewId,
    reportId,
    reason: 'false_reports',
  });
  expect((await reporter.send('reinstateAccount', { id })).status).toBe(409);
  expect([await reporter.call('getMe'), await author.call('getMe')]).toMatchObject([
    { suspended: true },
    { suspended: false },
  ]);
});
