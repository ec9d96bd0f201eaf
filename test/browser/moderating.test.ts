import sharp from 'sharp';
import { samplePdf } from '../../dev/sample-pdf';
import { moderatingChecks } from '../acceptance/moderating';
import {
  asItsAuthorSees,
  decide,
  moderatorOf,
  reportedReview,
  upload,
} from '../acceptance/moderation-steps';
import { enterCode } from '../acceptance/steps';
import { aReview, BODY } from '../support/samples';
import { expect, expectAccessible, test } from './fixtures';

moderatingChecks(test, expect, (user, text) => user.sees(text));

async function giveReason(user, action, reason) {
  await user.tap(action);
  await user.tap(reason);
  await user.tap(action);
}

for (const width of [360, 1280]) {
  test(`at ${width} px, hidden reviews come first and the next follows`, async ({
    user,
    product,
    page,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    const oldest = await reportedReview(product, { title: 'The oldest' });
    await reportedReview(product, { title: 'The newer' });
    await reportedReview(product, { title: 'The hidden' }, 3);
    const moderator = await moderatorOf(product);
    const inHand = (name) => expect(page.getByRole('heading', { name })).toBeVisible();
    await user.open('/', { as: moderator });
    await user.tap('Queue');
    await user.seesLabel(/^Reports: 3\. Oldest: \d+ min$/);
    await inHand('The hidden');
    await expectAccessible(page);
    await user.doubleTap('Restore');
    await inHand('The oldest');
    await user.tap('Skip');
    await inHand('The newer');
    await user.tap('Dismiss');

    await inHand('The oldest');
    await user.type('Note for moderators', 'Second time this week');
    await user.tap('Remove');
    await user.tap('In my own words');
    await user.type('Your reason', 'It names the caretaker.');
    await expectAccessible(page);
    await user.tap('Remove');
    await user.sees('All done');
    await expectAccessible(page);
    const { history } = await moderator.call('getReviewCase', { id: oldest.id });
    expect(history[0]).toMatchObject({
      action: 'uphold',
      reason: 'It names the caretaker.',
      note: 'Second time this week',
    });
  });
}

test('at 200% zoom on a phone, the Queue fits and its buttons follow the case', async ({
  user,
  product,
  page,
}) => {
  await page.setViewportSize({ width: 180, height: 370 });
  await reportedReview(product);
  await user.open('/queue', { as: await moderatorOf(product) });
  for (const name of ['Skip', 'More for moderators', /^Reports: 1/])
    await expect(user.control(name)).toBeInViewport({ ratio: 1 });
  await user.findsEnabled('Dismiss');
  await expect(user.control('Dismiss')).not.toBeInViewport();
  await user.tap('Dismiss');
  await user.sees('All done');
});

test('a decision that comes too late says what happened', async ({ user, product, page }) => {
  const review = await reportedReview(product);
  const deleted = await reportedReview(product, { title: 'Soon gone' });
  const moderator = await moderatorOf(product);
  await user.open('/queue', { as: moderator });
  await user.type('Note for moderators', 'Looks fine');

  await review.author.call('editReview', { id: review.id, body: BODY.replace('quiet', 'noisy') });
  await user.tap('Dismiss');
  await user.sees('Your decision was not applied. Meanwhile: Edited by its author.');
  await user.seesLabel('Deleted: quiet. Added: noisy');
  await user.findsValue('Note for moderators', 'Looks fine');
  await expectAccessible(page);

  await decide(moderator, review, 'uphold', 'spam');
  await user.tap('Dismiss');
  await user.sees('Your decision was not applied. Meanwhile: Review removed.');
  expect(await asItsAuthorSees(review)).toMatchObject({ status: 'removed' });
  await user.tap('Next item');

  await expect(page.getByRole('heading', { name: 'Soon gone' })).toBeVisible();
  await deleted.author.call('deleteReview', { id: deleted.id });
  await user.tap('Dismiss');
  await user.sees('This is no longer here');
  await user.tap('Next item');
  await user.sees('All done');
});

test('a proof is drawn beside what it should match, and is not stored', async ({
  user,
  product,
  page,
}) => {
  const [good, broken] = [
    await reportedReview(product, {}, 0),
    await reportedReview(product, {}, 0),
  ];
  await upload(good, 'requestProofUpload', samplePdf(['Lease of Ornek Sk. No:12']));
  await upload(broken, 'requestProofUpload', Buffer.from('%PDF-1.4 and nothing more'));
  const moderator = await moderatorOf(product);
  await user.open('/queue?tab=proofs', { as: moderator });
  await user.sees(/^Örnek Sk\. No:12, Caferağa/);
  // The PDF engine alone is more than this.
  const bytesSoFar = await page.evaluate(() =>
    performance.getEntriesByType('resource').reduce((sum, file) => sum + file.decodedBodySize, 0),
  );
  expect(bytesSoFar).toBeLessThan(5_000_000);
  const reply = page.waitForResponse('**/proof');
  await user.tap('Open proof');
  await user.sees('Page 1 of 1');
  expect((await reply).headers()['cache-control']).toContain('no-store');

  const paper = page.getByLabel('Page 1 of 1').locator('canvas');
  const inkShare = await paper.evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value) => value < 100).length / data.length;
  });
  expect(inkShare).toBeGreaterThan(0);
  expect(inkShare).toBeLessThan(0.01);
  await user.tap('Rotate');
  await expect.poll(() => paper.evaluate(({ width, height }) => width > height)).toBe(true);
  await expectAccessible(page);
  await user.tap('Accept proof');

  await user.sees(/^This PDF cannot be shown/);
  await giveReason(user, 'Reject proof', 'The document cannot be read.');
  await user.sees('All done');
  expect(await asItsAuthorSees(broken)).toMatchObject({
    status: 'published',
    proof: { status: 'rejected', reason: 'unreadable' },
  });
  const { history } = await moderator.call('getReviewCase', { id: good.id });
  expect(history.filter(({ action }) => action === 'view_proof')).toHaveLength(1);
});

test('a moderator takes down a photo, revokes a badge, suspends and reinstates', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product, {}, 0);
  const moderator = await moderatorOf(product);
  const photo = sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } });
  await upload(review, 'requestPhotoUpload', await photo.jpeg().toBuffer());
  await upload(review, 'requestProofUpload', samplePdf(['Lease']));
  await decide(moderator, review, 'accept_proof');

  await user.open(`/places/${review.placeId}`, { as: moderator });
  await user.tap('More about this review');
  await user.tap('Moderate this review');
  await user.tap('Take down photo 1');
  await user.tap('People can be recognised in the photo.');
  await user.tap('Take down photo');
  await user.seesNo('Take down photo 1');
  await giveReason(user, 'Revoke badge', 'The document shows another address.');
  await user.seesNo('Verified tenant');
  await giveReason(user, 'Suspend author', 'Advertising or spam.');
  await user.sees('Reinstate');
  await expectAccessible(page);

  await user.open('/profile', { as: review.author });
  await user.sees(/^Your account is suspended.*Advertising or spam\.$/);
  await user.sees(/took down a photo\. Reason: People can be recognised/);

  await user.open('/queue', { as: moderator });
  await user.tap('More for moderators');
  await user.tap('Suspended accounts');
  await user.sees('Advertising or spam.');
  await expectAccessible(page);
  await user.tap('Reinstate');
  await user.sees('Nobody is suspended');
  expect(await review.author.call('getMe')).toMatchObject({ suspended: false });
});

test('a suggested duplicate is merged after a preview, and redirects', async ({
  user,
  product,
  page,
}) => {
  const twin = await product.addPlace({ addressText: 'Örnek Sokağı 12' });
  const place = await product.addPlace();
  await product.addPlace({ unit: '7' });
  const { id, author } = await product.addReview(twin.id, { overall: 1, title: 'The older one' });
  await (await product.member()).call('reportReview', { id, reason: 'false' });
  await author.call('createReview', aReview(place.id, { overall: 5 }));
  await product.addReview(twin.id, { overall: 2 });

  await user.open(`/places/${place.id}`, { as: await moderatorOf(product) });
  await user.tap('More about this place');
  await user.tap('Moderate this place');
  await user.tap(/^Örnek Sk\. No:12, D:7: Home/);
  await user.tap('Swap');
  await user.sees(/would reveal a unit/);
  await user.tap('Close');
  await expectAccessible(page);

  await user.tap(/^Örnek Sk\. No:12: Likely the same/);
  await user.sees(/Decide on it first\.$/);
  await user.tap('The older one');
  await user.tap('Dismiss');
  await user.seesNo('Dismiss');
  await user.tap('Back');
  await user.tap(/^Örnek Sk\. No:12: Likely the same/);
  await user.sees('Afterwards: 2 reviews · 3.5 out of 5');
  await user.sees('Reviews that stop counting: 1');
  await user.tap('The older one');
  await user.sees('Afterwards: 2 reviews · 1.5 out of 5');
  await expectAccessible(page);
  await user.tap('Merge places');
  await user.sees('Places merged');

  await user.open(`/places/${twin.id}`, { as: author });
  await user.seesLabel('Overall: 1.5 out of 5');
  await expect(page).toHaveURL(new RegExp(place.id));
  await user.open('/profile');
  await user.sees(/your other review was kept/);
  await user.sees(BODY);
});

test('whoever may not review a place is told why, and gets no form', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product, {}, 0);
  const { id, placeId, author } = review;
  const moderator = await moderatorOf(product);
  async function writingSays(why) {
    await user.open(`/places/${placeId}/review`, { as: author });
    await user.sees(why);
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }

  await decide(moderator, review, 'uphold', 'spam');
  await author.call('appealReview', { id, text: BODY });
  await decide(moderator, review, 'deny', 'spam');
  await writingSays(/your appeal was denied/);
  await expectAccessible(page);
  await author.call('deleteReview', { id });
  await writingSays(/so you cannot post another/);

  const twin = await product.addPlace();
  const second = await author.call('createReview', aReview(twin.id));
  await moderator.call('suspendAccount', { reviewId: second.id, reason: 'spam' });
  await writingSays(/^Your account is suspended.*Advertising or spam\.$/);
  await moderator.call('mergePlace', { id: twin.id, into: placeId });
  await user.open('/profile');
  await user.sees(/where you had deleted a hidden or removed review/);
  await user.tap('Add');
  await user.sees('You cannot write here');
});

test('a moderator corrects a place, withdraws it and brings it back', async ({
  user,
  product,
  page,
}) => {
  const { id, lat } = await product.addPlace({ approximate: true });
  await user.open(`/moderation/places/${id}`);
  await user.sees('Only moderators can do this.');
  await user.tap('Sign in');
  await enterCode(user, product, 'moderator@rental.test');
  await user.tap('Correct address or pin');
  await user.type('Address', 'Ö');
  await user.sees('Write at least 3 characters.');
  await user.type('Address', 'Örnek Sk. No:14');
  await user.dragPin();
  await expectAccessible(page);
  await (await moderatorOf(product)).call('correctPlace', { id, floor: '2' });
  await user.tap('Save');
  await user.sees(/^Not saved: the place changed meanwhile/);
  await user.findsValue('Floor', '2');
  await user.tap('Save');
  await user.sees('Örnek Sk. No:14');
  const corrected = await product.visitor.call('getPlace', { id });
  expect(corrected).toMatchObject({ addressText: 'Örnek Sk. No:14', approximate: false });
  expect(corrected.lat).toBeLessThan(lat);

  await giveReason(user, 'Withdraw place', 'There is no such place.');
  await user.sees('Withdrawn');
  expect((await product.visitor.send('getPlace', { id })).status).toBe(404);
  await user.tap('Bring place back');
  await user.sees('See it as a reader');
});

test('a change of role shows at the next launch', async ({ user, product }) => {
  const withRole = (member, role) => ({ ...member, user: { ...member.user, role } });
  await user.open('/', { as: withRole(await moderatorOf(product), 'user') });
  await user.sees('Queue');
  await user.open('/profile', { as: withRole(await product.member(), 'moderator') });
  await user.sees('My reviews');
  await user.seesNo('Queue');
});
