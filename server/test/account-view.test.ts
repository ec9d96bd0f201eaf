import { expect, test } from 'vitest';
import { owning } from '../../test/support/owning';
import { aReview } from '../../test/support/samples';
import { APPEAL, moderatedServer } from './support/moderating';
import { refused } from './support/test-server';

const server = await moderatedServer();
const { moderator, member, newReview, caseOf, placeOf, decide, report } = server;
const idsOf = (items) => items.map(({ id }) => id);

async function reviewBy(author) {
  const { id } = await server.addPlace();
  return { ...(await author.call('createReview', aReview(id))), author };
}

test('readers learn that a review is being checked, for as long as it is hidden', async () => {
  const review = await newReview();
  await report(review, 2);
  expect(await placeOf(review)).toMatchObject({ reviewCount: 1, underReviewCount: 0 });
  await report(review);
  expect(await placeOf(review)).toMatchObject({ reviewCount: 0, underReviewCount: 1 });
  await decide(review, 'uphold');
  expect(await placeOf(review)).toMatchObject({ reviewCount: 0, underReviewCount: 0 });
});

test('the account view is logged, and keeps the secrets of the person and their reports', async () => {
  const first = await reviewBy(await member({ email: 'viewed@rental.test' }));
  const second = await reviewBy(await member({ email: 'viewed+2@rental.test' }));
  await server.addPendingReview((await server.addPlace()).id, first.author);
  const [other, moderators] = [await newReview(), await reviewBy(moderator)];
  for (const { id } of [other, moderators])
    await first.author.call('reportReview', { id, reason: 'false' });

  const view = await moderator.call('getAccountView', { id: first.id });
  expect(idsOf(view.reviews)).toEqual([second.id, first.id]);
  expect(view.reports).toMatchObject([{ reviewId: other.id }]);
  expect(JSON.stringify(view)).not.toContain('@');
  expect((await caseOf(first)).history[0]).toMatchObject({ action: 'view_account', mine: true });

  const asReporter = { id: other.id, reportId: view.reports[0].id };
  expect((await moderator.call('getAccountView', asReporter)).reviews).toEqual(view.reviews);
  expect(await moderator.send('getAccountView', { id: moderators.id })).toMatchObject({
    body: { code: 'own_review' },
  });
});

test('"Suspend and remove all" removes every review, and each can be appealed', async () => {
  const author = await member();
  const reviews = [await reviewBy(author), await reviewBy(author), await reviewBy(author)];
  const pending = await server.addPendingReview((await server.addPlace()).id, author);
  await report(reviews[1], 3);
  const suspension = { reviewId: reviews[0].id, reason: 'fake_reviews' };
  const { id } = await moderator.call('suspendAccount', suspension);
  expect(
    await moderator.call('suspendAccount', { ...suspension, removeReviews: true }),
  ).toMatchObject({ id });

  expect((await caseOf(reviews[0])).history[0].action).toBe('suspend_and_remove');
  expect((await server.ownView(pending)).status).toBe('pending');
  for (const review of reviews) {
    expect(await server.ownView(review)).toMatchObject({
      status: 'removed',
      removalReason: 'fake_reviews',
    });
    await author.call('appealReview', { id: review.id, text: APPEAL });
  }
  expect(await server.queued('listAppealQueue')).toEqual(idsOf(reviews));
});

test('a claim and an answer lead to the account behind them', async () => {
  const { acceptedClaim, waitingAnswer } = owning(server);
  const review = await newReview();
  const claim = await acceptedClaim({ placeId: review.placeId });
  const answer = await waitingAnswer(review, claim.owner);
  const elsewhere = await reviewBy(claim.owner);
  for (const { id } of [claim, answer])
    expect(idsOf((await moderator.call('getAccountView', { id })).reviews)).toEqual([elsewhere.id]);

  const suspension = { subjectId: answer.id, reason: 'spam', removeReviews: true };
  expect(await moderator.call('suspendAccount', suspension)).toMatchObject({ reviewId: null });
  expect((await server.ownView(elsewhere)).status).toBe('removed');
});

test('the newest reviews come in pages, without those that readers do not see', async () => {
  const place = await server.addPlace();
  const written = [];
  for (let count = 0; count < 22; count++) written.unshift(await server.addReview(place.id));
  await server.addPendingReview(place.id);
  await decide(written.shift(), 'uphold');
  const first = await moderator.call('listNewestReviews');
  const second = await moderator.call('listNewestReviews', { cursor: first.nextCursor });
  expect(idsOf([...first.items, second.items[0]])).toEqual(idsOf(written));
});

test('an author can be asked to correct a review, and edit it until its removal is final', async () => {
  const review = await newReview();
  const { id, author } = review;
  const reason = 'false_information';
  const asked = await moderator.call('askForCorrection', { id, version: 1, reason });
  expect(asked.status).toBe('published');
  expect(await server.inboxOf(review)).toMatchObject([{ action: 'ask_correction', reason }]);

  await decide(review, 'uphold');
  await author.call('editReview', { id, title: 'Corrected' });
  await author.call('appealReview', { id, text: APPEAL });
  await decide(review, 'deny');
  expect(await author.send('editReview', { id, title: 'Too late' })).toMatchObject(
    refused(409, 'wrong_status'),
  );
});
