import { decide, moderatorOf, reportedReview } from '../acceptance/moderation-steps';
import { enterCode } from '../acceptance/steps';
import { aReview, BODY } from '../support/samples';
import { expect, expectAccessible, test } from './fixtures';

test.use({
  settings: {
    CONTACT_EMAIL: 'contact@rental.test',
    OPERATOR_NAME: 'Örnek Bilişim Ltd. Şti.',
    OPERATOR_ADDRESS: 'Örnek Sokak 1, Kadıköy',
  },
});

const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

test('a reader signs in to vote, and can take the vote back', async ({ user, product, page }) => {
  const { placeId } = await reportedReview(product, {}, 0);
  const votes = async () =>
    (await product.visitor.call('getPlace', { id: placeId })).reviews.items[0].helpfulCount;
  await user.open(`/places/${placeId}`);
  await user.tap('Helpful');
  await user.sees(/^By signing in you accept the community rules/);
  await user.tap('Community rules');
  await user.sees('Write what you lived');
  await user.tap('Back');
  await enterCode(user, product, 'reader@rental.test');

  await expect(page.getByRole('checkbox', { name: 'Helpful (1)' })).toBeChecked();
  await expect.poll(votes).toBe(1);
  await expectAccessible(page);
  await user.tap('Helpful (1)');
  await expect.poll(votes).toBe(0);

  await page.route('**/helpful', (route) => route.abort());
  await user.tap('Helpful');
  await user.sees(/^No connection/);
  await user.seesNo('Helpful (1)');
});

test('a report needs a reason, and its note is not lost', async ({ user, product, page }) => {
  const review = await reportedReview(product, {}, 0);
  await user.open(`/places/${review.placeId}`);
  await user.tap('Report');
  await enterCode(user, product, 'reader@rental.test');
  await user.type('Note (optional)', '<b>An agent</b> wrote this');
  await user.tap('Send report');
  await user.sees('This is required.');
  await expectAccessible(page);
  await user.tap('Back');
  await user.tap('Keep writing');
  await user.tap('Other');
  await user.tap('Send report');
  await user.findsDisabled('Reported');

  await user.open('/queue', { as: await moderatorOf(product) });
  await user.sees('<b>An agent</b> wrote this');
  await user.sees('Account opened today');
});

test('hiding a reviewer hides only that review, and can be undone', async ({
  user,
  product,
  page,
}) => {
  const { placeId, author } = await reportedReview(product, {}, 0);
  const next = await product.addPlace({ addressText: 'Yeni Sk. No:3' });
  await author.call('createReview', aReview(next.id));
  await user.open(`/places/${placeId}`, { as: await product.member() });
  await user.tap('More about this review');
  await expectAccessible(page);
  await user.tap(/^Hide this review/);
  await user.sees('You hid this review.');

  await user.open(`/places/${next.id}`);
  await user.sees(BODY);
  await user.open(`/places/${placeId}`);
  await user.sees('You hid this review.');
  await user.seesNo(BODY);
  await user.tap('Show again');
  await user.sees(BODY);
});

test('an owner objects to a review and a place without an account', async ({
  user,
  product,
  page,
}) => {
  const { placeId } = await reportedReview(product, {}, 0);
  await user.open(`/places/${placeId}`);
  const references = {};
  for (const subject of ['review', 'place']) {
    await user.tap(`More about this ${subject}`);
    await user.tap(/^Send a notice/);
    await user.tap('False information');
    await user.type('Your objection', 'Wrong');
    await user.tap('Send notice');
    await user.sees('Write at least 20 characters.');
    await expectAccessible(page);
    await user.type('Your objection', `I am the owner, and this ${subject} is wrong.`);
    await user.tap('Send notice');
    references[subject] = await page.getByText(/^[\dA-F]{4}-[\dA-F]{4}$/).textContent();
    await user.tap('Done');
  }
  await user.sees(BODY);

  await user.open('/queue', { as: await moderatorOf(product) });
  for (const subject of ['review', 'place']) {
    await user.sees(`I am the owner, and this ${subject} is wrong.`);
    await user.sees(`Notice sent without an account · ${references[subject]}`);
    await user.tap('Dismiss');
  }
  await user.sees('All done');
});

test('the information pages can be read signed out', async ({ user, page }) => {
  await user.open('/profile');
  for (const [title, ...texts] of [
    ['Community rules', 'What is never tolerated'],
    ['Privacy', 'What readers see', 'Örnek Bilişim Ltd. Şti.'],
    ['How scores work', 'Verified tenants'],
    ['Contact', 'contact@rental.test', 'Örnek Sokak 1, Kadıköy'],
    ['Data licences', /OpenStreetMap contributors/],
  ]) {
    await user.tap(title);
    for (const text of texts) await user.sees(text);
    await expectAccessible(page);
  }
  await user.open('/about/constructor');
  await user.sees('Page not found');
});

test('an author learns what was decided and why, in their language', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product, {}, 3);
  const moderator = await moderatorOf(product);
  await user.open('/profile', { as: review.author });
  await user.tap('Delete');
  await user.sees(/review this place for 30 days\.$/);
  await user.tap('Cancel');

  await decide(moderator, review, 'uphold', 'spam');
  await returnToApp(page);
  await expect(page.getByRole('status')).toHaveText('A moderator removed your review.');
  await user.tap(/^A moderator removed your review/);
  await user.sees('Where it stands now');
  await expectAccessible(page);
  await user.tap('Appeal');
  await user.type('Why should it be published again?', 'Too short');
  await user.tap('Send appeal');
  await user.sees('Write at least 20 characters.');
  await expectAccessible(page);
  await user.type('Why should it be published again?', 'This is not an advertisement.');
  await user.tap('Send appeal');
  await user.sees('Appealed');

  await decide(moderator, review, 'deny', 'still_breaks_rules');
  await user.open('/profile');
  await user.sees('Your appeal was denied, so the removal is final.');
  await user.seesNo('Appeal');
  await expectAccessible(page);
  await user.tap('Delete');
  await user.sees(/never be able to review this place again\.$/);
  await user.tap('Cancel');
  await user.tap(/^Language/);
  await user.tap('Türkçe');
  await user.sees('Gerekçe: Topluluk kurallarına hâlâ aykırı.');
});

test('a decision that takes one tap gives its author a reason too', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product);
  await user.open('/queue', { as: await moderatorOf(product) });
  await user.tap('Dismiss');
  await user.sees('All done');
  await user.open('/profile', { as: review.author });
  await user.tap(/were dismissed\.: Reason: It keeps to the community rules\./);
  await user.sees('Where it stands now');
  await user.sees(/were dismissed\. Reason: It keeps to the community rules\.$/);
  await expectAccessible(page);
});

test('news that is switched off is not announced, and is read once seen', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product);
  await user.open('/profile', { as: review.author });
  await user.tap('Notification settings');
  await user.tap('Decisions on my reviews');
  await expect(page.getByRole('switch', { name: 'Decisions on my reviews' })).not.toBeChecked();
  await expectAccessible(page);
  await user.tap('Close');

  await decide(await moderatorOf(product), review, 'dismiss');
  await returnToApp(page);
  await user.sees('New for you');
  expect(await page.getByRole('status').textContent()).toBe('');
  await user.tap(/^Notifications: /);
  await user.sees('The reports on your review were dismissed.');
  await expectAccessible(page);
  await user.tap('Back');
  await user.sees('My reviews');
  await user.seesNo('New for you');
});

test("a mail's link stops the mails at a tap, and a switch brings them back", async ({
  user,
  product,
  page,
}) => {
  const { author } = await reportedReview(product, {}, 3);
  const wantsMail = async () => (await author.call('getNotificationSettings')).mail;
  const mail = new RegExp(`${author.email}\\n.*bildirim[^]*?(/unsubscribe\\S+)\\n`);
  const link = await product.printed((output) => mail.exec(output)?.[1]);

  await user.open(link.slice(0, -1));
  await user.tap('Stop the e-mails');
  await user.sees('This link does not work');
  await user.open(link);
  await user.sees('Stop notifications by e-mail?');
  await expectAccessible(page);
  expect(await wantsMail()).toBe(true);
  await user.tap('Stop the e-mails');
  await user.sees('The e-mails have stopped');
  expect(await wantsMail()).toBe(false);

  await user.open('/profile', { as: author });
  await user.tap('Notification settings');
  await user.tap('Also by e-mail');
  await expect.poll(wantsMail).toBe(true);
});
