import { samplePdf } from '../../dev/sample-pdf';
import { moderatorOf } from '../acceptance/moderation-steps';
import { ANSWER } from '../support/owning';
import { BODY } from '../support/samples';
import { expect, expectAccessible, test } from './fixtures';

test('an owner claims a flat and answers its review, and the tenant reports the answer', async ({
  user,
  page,
  product,
}) => {
  const { id } = await product.addPlace({ unit: '3' });
  const { id: reviewId, author } = await product.addReview(id, { tenancyEnd: '2023-06' });
  const [owner, moderator] = [await product.member(), await moderatorOf(product)];

  await user.open(`/reviews/${reviewId}/answer`, { as: owner });
  await user.sees(/^Only an owner or manager whose document/);
  await user.open(`/places/${id}`);
  await user.tap(/^Are you the owner\?/);
  await user.type('Year you became the owner (optional)', '12.03.2025');
  await expectAccessible(page);
  await user.pick(/^Choose/, {
    name: 'tapu.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf(['TAPU']),
  });
  await user.sees('Being checked');

  await user.open('/queue?tab=proofs', { as: moderator });
  await user.tap('Open proof');
  await user.sees('Page 1 of 1');
  await user.findsValue('Year on the deed', '2025');
  await user.tap('Accept claim');
  await user.sees('All done');

  await user.open(`/places/${id}`, { as: owner });
  await user.sees('Under a previous owner');
  await user.findsDisabled('Helpful');
  await user.sees('Owner’s claim');
  await user.seesNo('Are you the owner?');
  await user.tap('Answer');
  await user.type('Your answer', ANSWER);
  await expectAccessible(page);
  await user.tap('Send answer');
  await user.sees('Waiting for a moderator');

  await user.open('/queue', { as: moderator });
  await user.sees(ANSWER);
  await expectAccessible(page);
  await user.tap('Publish answer');
  await user.sees('All done');

  await user.open('/notifications', { as: author });
  await user.tap(/has answered your review/);
  await user.sees('The owner’s answer');
  await user.tap('More about this answer');
  await user.tap('Report this answer');
  await user.tap('False information');
  await user.tap('Send report');
  await user.sees('Thank you. A moderator will look at it.');

  await user.open('/profile', { as: owner });
  await user.sees(ANSWER);
  await expectAccessible(page);
  await user.tap('Withdraw claim');
  await user.sees('Withdraw your claim?');
  await user.tap('Withdraw claim');
  await user.seesNo('What I own or manage');
});

test('a notice shows its review, is filed once after a lost reply, and can be looked up', async ({
  user,
  page,
  product,
}) => {
  const { id, placeId, author } = await product.addReview((await product.addPlace()).id);
  await user.open(`/owner?placeId=${placeId}`);
  await user.tap('“A fair deal”');
  await user.sees(BODY);
  await user.tap('False information');
  await user.type('Your objection', 'I am the owner, and nobody has rented it.');
  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await page.route('**/api/v1/notices', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await Promise.all([page.waitForEvent('requestfailed'), user.tap('Send notice')]);
  await user.findsEnabled('Send notice');
  await user.tap('Send notice');
  const reference = await page.getByText(/^[\dA-F]{4}-[\dA-F]{4}$/).textContent();
  await page.reload();
  await user.sees(reference);
  const moderator = await moderatorOf(product);
  expect((await moderator.call('getReviewCase', { id })).reports).toHaveLength(1);

  await user.open('/profile');
  await user.tap('Look up a notice');
  await user.type('Reference', '0000-0000');
  await user.tap('Look up');
  await user.sees(/^No notice has this reference/);
  await user.type('Reference', reference.toLowerCase());
  await user.tap('Look up');
  await user.sees('Your notice is waiting for a moderator.');
  await expectAccessible(page);
  await author.call('deleteReview', { id });
  await page.reload();
  await user.sees(/has been deleted/);
});
