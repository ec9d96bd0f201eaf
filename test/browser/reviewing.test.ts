import { reviewingChecks } from '../acceptance/reviewing';
import { enterCode, fillReview, pickDistrict, pickMonth, startWriting } from '../acceptance/steps';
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
  await user.sees('Your ratings');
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
  await user.sees('1 review');
});

test('the form reads rents, checks months and warns of personal data', async ({
  user,
  product,
}) => {
  await startWriting(user, product);
  await fillReview(user, { body: `${BODY} Call 0532 000 00 00.` });
  await user.type('Monthly rent (optional)', '15-20 bin');
  await user.sees(/^Monthly rent: Enter one figure/);
  await user.type('Monthly rent (optional)', '17,5 bin');
  await user.sees('Understood as ₺17,500');
  await pickMonth(user, 'Tenancy end', 2021, 'May');
  await user.sees('The end cannot be before the start.');
  await pickMonth(user, 'Tenancy end', 2024, 'May');
  await user.tap('Submit');
  await user.sees(/a phone number \(0532 000 00 00\)/);
  await user.tap('Post anyway');
  await user.sees('1 review');
  await user.sees('2022–2024 · ₺16–18k (2024)');
});

test('a place within 30 m with the same unit is offered first', async ({ user, product, page }) => {
  const [{ lat, lon }] = (await product.visitor.call('geocode', { q: 'Kadıköy' })).items;
  const place = await product.addPlace({ lat, lon, unit: 'D:3' });
  await user.open('/add', { as: await product.member() });
  await user.type('Address', 'Örnek Sokağı 12');
  await pickDistrict(user);
  await user.type('Unit (optional)', 'DAİRE 03');
  await expectAccessible(page);
  await user.tap('Continue to the map');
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
