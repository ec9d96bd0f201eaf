import { reviewingChecks } from '../acceptance/reviewing';
import { PUBLISHED, reviewsOf } from '../acceptance/sending-steps';
import {
  enterCode,
  fillReview,
  FIRST_STEP,
  goToStep,
  pickDistrict,
  pickMonth,
  startWriting,
} from '../acceptance/steps';
import { photos } from '../support/picked-files';
import { BODY } from '../support/samples';
import { expect, expectAccessible, test } from './fixtures';

reviewingChecks(test, expect);

test('a reader who starts to write signs in and lands in the form', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace();
  await product.addReview(place.id);
  await user.open(`/places/${place.id}`);
  await user.sees(BODY);
  await expectAccessible(page);
  await user.tap('Write review');
  await user.type('E-mail address', 'İpek@example.com');
  await user.tap('Send code');
  await user.sees('An e-mail address cannot hold the Turkish letter “İ”.');
  await expectAccessible(page);
  await enterCode(user, product, 'tenant@rental.test');
  await user.sees(FIRST_STEP);
  await expectAccessible(page);
});

test('a server error shows a toast and keeps the input, also over a reload', async ({
  user,
  product,
  page,
}) => {
  await startWriting(user, product);
  await fillReview(user);
  await page.route(
    '**/api/v1/reviews',
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }),
    { times: 1 },
  );
  await user.tap('Submit');
  await user.sees(/^Something went wrong/);
  await page.reload();
  await user.findsValue('Your review', BODY);
  await user.tap('Submit');
  await user.sees(PUBLISHED);
});

test('the form reads rents, checks months and warns of personal data', async ({
  user,
  product,
}) => {
  await startWriting(user, product);
  await fillReview(user, { body: `${BODY} Call 0532 000 00 00.` });
  await goToStep(user, 2);
  await user.type('Last monthly rent', '15-20 bin');
  await user.type('Monthly dues', '0');
  await user.sees(/^Last monthly rent: Enter one figure/);
  await user.type('Last monthly rent', '$1500');
  await user.tap('More questions');
  await user.type('First rent', '1000');
  await user.sees('First rent: $1,000');
  await user.type('Last monthly rent', '17,5 bin');
  await user.sees('Last monthly rent: ₺17,500');
  await pickMonth(user, 'Tenancy end', 2024, 'May');
  await pickMonth(user, 'Tenancy start', 2025, 'May');
  await user.sees('Tenancy end: The end cannot be before the start.');
  await pickMonth(user, 'Tenancy start', 2022, 'May');
  await user.tap('Next');
  await user.tap('Submit');
  await user.sees(/a phone number \(0532 000 00 00\)/);
  await user.tap('Post anyway');
  await user.tap('See my review');
  await user.sees(/^2022–2024.*₺16–18k\s\(2024\).*No\sdues/);
});

test('Next never blocks, and Submit leads to what is missing', async ({ user, product, page }) => {
  await startWriting(user, product);
  await user.tap('Next');
  await user.tap('Next');
  await user.findsDisabled('Submit');
  await expectAccessible(page);
  await user.control('Submit').click({ force: true });
  await user.sees('Overall: This is required.');
});

test('unticked problems count as no only beside a tick', async ({ user, product }) => {
  for (const [taps, expected] of [
    [
      ['Damp', 'Damp'],
      [undefined, undefined],
    ],
    [['Damp'], ['yes', 'no']],
    [
      ['Damp', 'None of these'],
      ['no', 'no'],
    ],
  ]) {
    const { author } = await startWriting(user, product);
    await fillReview(user);
    await user.tap('Back');
    for (const name of [...taps, 'Next', 'Submit']) await user.tap(name);
    await user.sees(PUBLISHED);
    const [{ facts }] = await reviewsOf(author);
    expect([facts.damp, facts.noise]).toEqual(expected);
  }
});

test('the preview is what readers get, with its photos and its month', async ({
  user,
  product,
  page,
}) => {
  await startWriting(user, product);
  await fillReview(user);
  await user.pick('Add photos', await photos(2));
  const year = new Date().getFullYear() + 1;
  await pickMonth(user, 'Publish', year, 'June');
  await user.tap('How others will see it');
  const card = page.getByRole('article');
  await expect(card).toContainText(`June ${year}`);
  await expect(card.locator('img')).toHaveCount(2);
  for (const name of ['Close', /^Publish: /, 'Right away', 'How others will see it'])
    await user.tap(name);
  const previewed = await card.textContent();
  for (const name of ['Close', 'Submit', 'See my review']) await user.tap(name);
  await expect(card).toContainText(previewed);
});

test('a current tenant of a listed flat can wait, or show only the building', async ({
  user,
  product,
}) => {
  const flat = await product.addPlace({ unit: '5', floor: '2' });
  const author = await product.member();
  await user.open(`/places/${flat.id}/review`, { as: author });
  await fillReview(user);
  for (const name of ['Submit', 'Publish later', 'Right away']) await user.tap(name);
  expect(await reviewsOf(author)).toEqual([]);
  for (const name of ['Submit', 'Show only the building']) await user.tap(name);
  await user.sees(PUBLISHED);
  expect(await reviewsOf(author)).toMatchObject([
    { place: { addressText: flat.addressText, unit: null, floor: null } },
  ]);
});

test('a place within 30 m with the same unit is offered first', async ({ user, product, page }) => {
  const [{ lat, lon }] = (await product.visitor.call('geocode', { q: 'Kadıköy' })).items;
  const place = await product.addPlace({ lat, lon, unit: 'D:3' });
  await user.open('/add', { as: await product.member() });
  await user.type('Address', 'Örnek Sokağı 12');
  await pickDistrict(user);
  await user.type('Unit (optional)', 'DAİRE 03');
  await expectAccessible(page);
  await user.seesLabel('The pin');
  await user.tap(/^Confirm/);
  await user.sees('Is this the same place?');
  await user.tap(/^Örnek Sk. No:12, D:3/);
  await expect(page).toHaveURL(`${product.url}/places/${place.id}/review`);
});

test('Profile renames, deletes, changes language and signs out', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace();
  const { author } = await product.addReview(place.id);
  await user.open('/profile', { as: author });
  await user.sees('Published');
  await expectAccessible(page);
  await user.tap('Display name: Tenant');
  await user.sees(/will show on all of your reviews/);
  await user.type('Display name', 'Üst kat');
  await user.tap('Save');
  await user.seesLabel('Display name: Üst kat');

  await user.tap('Delete');
  await user.tap('Delete review');
  await user.sees('You have not written a review yet');
  await user.tap(/^Language/);
  await user.tap('Türkçe');
  await user.tap('Çıkış yap');
  await expect(user.control('Giriş yap')).toBeInViewport();
  await expect.poll(async () => (await author.send('getMe')).status).toBe(401);
});

test('a lapsed token is refreshed, and a rejected refresh leads to Sign in with the draft kept', async ({
  user,
  product,
}) => {
  const place = await product.addPlace();
  const author = await product.member();
  await user.open(`/places/${place.id}/review`, { as: { ...author, accessToken: 'lapsed' } });
  await fillReview(user);
  await author.call('signOut');
  await user.tap('Submit');
  await enterCode(user, product, author.email);
  await user.findsValue('Your review', BODY);
});
