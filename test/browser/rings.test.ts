import { asItsAuthorSees, moderatorOf, reportedReview } from '../acceptance/moderation-steps';
import { addRing } from '../support/ring';
import { expect, expectAccessible, test } from './fixtures';

test('a ring of six accounts is undone in at most ten taps', async ({ user, product, page }) => {
  const { place } = await addRing(product);
  const moderator = await moderatorOf(product);
  await user.open(`/places/${place.id}`);
  await user.sees(/^2 reviews are being checked/);
  const waiting = async () => (await moderator.call('getQueues')).reports.count;
  await expect.poll(waiting, { timeout: 30_000 }).toBe(8);

  await user.open('/moderation/reviews', { as: moderator });
  await user.sees(/ · 4 automatic flags$/);
  await user.seesNo(/\d reports/);

  await user.open('/', { as: moderator });
  const taps = await page.evaluateHandle(() => {
    const events = [];
    addEventListener('pointerdown', (event) => events.push(event), true);
    return events;
  });
  await user.tap('Queue');
  await user.sees('6 reviews flagged together');
  await user.sees('Also reviewed this place: 5 of 5');
  await expectAccessible(page);
  await user.tap('Suspend and remove all');
  await user.sees(/^Every review of theirs is removed/);
  await user.tap('Suspend and remove all');
  await user.sees('All done');

  expect(await taps.evaluate((events) => events.length)).toBe(3);
  expect((await moderator.call('listSuspensions')).items).toHaveLength(6);
  expect(await product.visitor.call('getPlace', { id: place.id })).toMatchObject({
    avgOverall: 1,
    reviewCount: 2,
  });
});

test('the newest reviews lead to a case, and that to its author’s account', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product, {}, 0);
  await user.open('/queue', { as: await moderatorOf(product) });
  await user.tap('Newest reviews');
  await user.sees('A fair deal');
  await expectAccessible(page);
  await user.tap(/A fair deal/);
  await user.tap('Ask the author to correct');
  await user.tap('It contains false information.');
  await user.tap('Ask the author to correct');
  await user.sees('Author asked to correct');

  await user.tap('The author’s account');
  await user.sees('Each view of an account is logged.');
  await user.findsEnabled('Suspend and remove all');
  await expectAccessible(page);
  await user.tap('Suspend and remove all');
  await user.tap('Advertising or spam.');
  await user.tap('Suspend and remove all');
  await user.findsEnabled('Reinstate');
  expect(await asItsAuthorSees(review)).toMatchObject({ status: 'removed' });
});

test('a typed reason outlasts a change, and a retry after a lost reply counts as done', async ({
  user,
  product,
  page,
}) => {
  const review = await reportedReview(product);
  await page.route('**/open-case', (route) => route.fulfill({ json: { colleagues: 1 } }));
  await user.open('/queue', { as: await moderatorOf(product) });
  await user.sees('A colleague has this open too.');
  await user.tap('Remove');
  await user.tap('In my own words');
  await user.type('Your reason', 'It names the caretaker.');
  await review.author.call('editReview', { id: review.id, title: 'Other words' });
  await user.tap('Remove');
  await user.sees(/^Your decision was not applied/);

  await user.tap('Remove');
  await user.findsValue('Your reason', 'It names the caretaker.');
  await page.route('**/decisions', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await Promise.all([page.waitForEvent('requestfailed'), user.tap('Remove')]);
  await user.tap('Remove');
  await user.sees('All done');
});
