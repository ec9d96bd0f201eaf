import { moderatorOf } from '../acceptance/moderation-steps';
import { enterCode } from '../acceptance/steps';
import { expect, expectAccessible, test } from './fixtures';

/** Each has one review, with these facts. */
async function reviewedPlaces(product, ...allFacts) {
  const places = [];
  for (const [index, facts] of allFacts.entries()) {
    const place = await product.addPlace({ addressText: `Örnek Sk. No:${index + 1}` });
    places.push({ ...place, review: await product.addReview(place.id, { facts }) });
  }
  return places;
}

const savedIds = async (member) => (await member.call('listSavedPlaces')).items.map(({ id }) => id);

test('places saved without an account can be compared, and join it at sign-in', async ({
  user,
  product,
  page,
}) => {
  const places = await reviewedPlaces(product, { damp: 'yes', noise: 'no' }, { damp: 'no' });
  for (const { id } of places) {
    await user.open(`/places/${id}`);
    await user.tap('Save to shortlist');
    await user.sees('Saved. Your shortlist is in Profile.');
  }
  await user.open('/profile');
  await user.tap(/^Shortlist/);
  await user.seesLabel('Add to comparison: Örnek Sk. No:1');
  await expectAccessible(page);
  await user.tap('Compare');
  await user.sees('Where they differDampNoYes');
  await user.sees('Known of one place onlyNoiseNot givenNo');
  await expectAccessible(page);

  await page.goBack();
  await user.tap(/^Hear of new reviews/);
  await enterCode(user, product, 'reader@rental.test');
  await user.seesNo('Hear of new reviews');
  await user.findsEnabled('Compare');
  const reader = await product.member({ email: 'reader@rental.test' });
  await expect.poll(() => savedIds(reader)).toEqual([places[1].id, places[0].id]);
  await product.addReview(places[0].id);
  await user.open('/profile');
  await user.sees(/new review/i);
});

test('after quick taps on a slow network, what is shown is what is stored', async ({
  user,
  product,
  page,
}) => {
  const [place] = await reviewedPlaces(product, {});
  const reader = await product.member();
  await user.open(`/places/${place.id}`, { as: reader });
  await user.findsEnabled('Helpful');
  await user.slowNetwork(300);
  await user.doubleTap('Save to shortlist');
  await user.sees('Removed from your shortlist.');
  await user.findsEnabled('Save to shortlist');
  expect(await savedIds(reader)).toEqual([]);

  await user.open('/profile');
  await user.tap('Notification settings');
  const switches = page.getByRole('switch');
  for (const index of [0, 1, 2]) await switches.nth(index).click();
  await expect
    .poll(async () => (await reader.call('getNotificationSettings')).muted)
    .toHaveLength(3);
});

test('Compare follows edits, merges and withdrawals, and says what it lacks', async ({
  user,
  product,
  page,
}) => {
  const places = await reviewedPlaces(product, { damp: 'yes' }, { damp: 'no' }, {});
  const [first, second, third] = places;
  const path = `/compare/${places.map(({ id }) => id).join()}`;
  await page.route(`**/api/v1/places/{${third.id},${second.id}/summary}`, (route) => route.abort());
  await user.open(path);
  await user.sees(
    'One place could not be loaded. The rent and facts of Örnek Sk. No:2 could not be loaded.',
  );
  await page.unrouteAll();
  await user.tap('Retry');
  await user.sees('DampYesNoNot given');

  await page.route('**/api/**', (route) => route.abort());
  await user.open(path);
  await user.sees('DampYesNoNot given');
  await page.unrouteAll();

  const moderator = await moderatorOf(product);
  await product.addReview(first.id, { facts: { damp: 'no' } });
  await moderator.call('mergePlace', { id: third.id, into: first.id });
  await user.open(path);
  await user.sees('These include the same place twice, so it is shown once.');
  await user.sees('Damp1 of 2No');

  const { version } = await moderator.call('getPlaceCase', { id: second.id });
  await moderator.call('decidePlace', {
    id: second.id,
    version,
    action: 'withdraw_place',
    reason: 'spam',
  });
  await user.open(path);
  await user.sees('One place is no longer listed, so it is left out.');
});
