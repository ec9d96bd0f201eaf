import { chooseArea, fillReview, goToStep, pickMonth, startWriting } from '../acceptance/steps';
import { expect, expectAccessible, test } from './fixtures';

test('quick facts are answered in the form and counted on the place', async ({
  user,
  product,
  page,
}) => {
  const { place } = await startWriting(user, product);
  await product.addReview(place.id, { facts: { deposit: 'none' } });
  await fillReview(user);
  await goToStep(user, 2);
  await pickMonth(user, 'Tenancy end', 2024, 'May');
  await user.tap('More questions');
  await user.sees('How is it heated?');
  await user.seesNo('How busy is the street?');
  await user.type('Monthly dues', '1-2 bin');
  await user.tap('Next');
  await user.tap(/^Monthly dues: Enter one figure/);
  await user.type('Monthly dues', '1,5 bin');
  await user.tap('All');
  await expectAccessible(page);
  await user.tap('Next');
  await user.tap('Submit');
  await user.tap('See my review');
  await user.seesLabel('Deposit not returned in full: 1 of 2 tenants');
  await expect(page.getByRole('article').first()).toContainText(/Deposit returned.*Dues\s₺1,500/);
  await user.sees('Deposit not returned');
});

test("results open with the district's summary, which leads to the county's ranking", async ({
  user,
  product,
  page,
}) => {
  for (const [door, rent] of [10, 11, 12, 13, 50].entries()) {
    const place = await product.addPlace({ addressText: `Lale Sk. No:${door + 1}` });
    const facts = { noise: 'yes', rooms: '2+1' };
    await product.addReview(place.id, {
      rent: rent * 1000,
      currency: 'TRY',
      tenancyEnd: null,
      facts,
    });
  }
  await product.addReview((await product.addPlace({ neighbourhood: 'Göztepe' })).id, {
    overall: 5,
  });
  await expect
    .poll(() => product.visitor.call('getDistrictSummary', { city: 'İstanbul' }))
    .toMatchObject({ items: [{ reviewCount: 6, typicalRents: [{ count: 5 }] }] });

  await user.open('/');
  await chooseArea(user);
  await user.sees('5 places · 5 reviews');
  await expect(user.control('Compare neighbourhoods')).toBeInViewport();
  await user.tap('Details');
  await user.seesLabel('Noise: 5 of 5 tenants');
  await user.sees('2+1 · 5 rents');
  await expectAccessible(page);
  await user.tap('Compare neighbourhoods');
  await user.sees('1. Caferağa');
  await expectAccessible(page);
  await user.type('Monthly budget (optional)', '40 bin');
  await user.seesNo('2. Göztepe');
  await user.sees('1. Caferağa');
  await user.type('Monthly budget (optional)', '9.000');
  await user.tap('Show all neighbourhoods');
  await user.tap(/^2\. Göztepe/);
  await user.sees('1 place · 1 review · Early score');
  await user.tap('2+1');
  await user.sees('No places yet');
});

test('a current tenant publishes later, and then early', async ({ user, product }) => {
  const { place } = await startWriting(user, product);
  const reviewCount = async () =>
    (await product.visitor.call('getPlace', { id: place.id })).reviewCount;
  await fillReview(user);
  await user.sees(/^You still rent here/);
  const year = new Date().getFullYear() + 1;
  await pickMonth(user, 'Publish', year, 'June');
  await user.sees(/an owner may still guess/);
  await user.tap('Submit');
  await user.sees(/^Moderators see a proof only once the review is published/);
  await user.sees(`Your review will be published in June ${year}.`);
  expect(await reviewCount()).toBe(0);

  await user.tap('See my review');
  await user.sees('Scheduled');
  await user.open('/profile');
  await user.tap('Publish now');
  await user.sees(/^Everyone will be able to read it/);
  await user.tap('Publish now');
  await user.sees('Published');
  expect(await reviewCount()).toBe(1);
});

test('many reviews have a histogram, a second order and a verified filter', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace();
  const older = await product.addReview(place.id, { title: 'Older but helpful', overall: 2 });
  for (const overall of [3, 4, 5]) await product.addReview(place.id, { overall });
  const newer = await product.addReview(place.id, { title: 'Newer words' });
  await newer.author.call('addVote', { id: older.id });
  await user.open(`/places/${place.id}`);
  await user.seesLabel('2 stars: 1');
  await expect(page.getByRole('article').first()).toContainText('Newer words');
  await user.tap(/^Sort: /);
  await user.tap('Most helpful');
  await expect(page.getByRole('article').first()).toContainText('Older but helpful');
  await user.tap('Verified only');
  await user.sees(/^No verified tenant/);
});

test("a place's link is shared, has a preview and opens signed out", async ({
  user,
  product,
  page,
  context,
}) => {
  const place = await product.addPlace();
  await product.addReview(place.id);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await user.open(`/places/${place.id}`);
  await user.tap('Share');
  await user.sees('The link is copied.');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(page.url());
  expect(await (await fetch(link)).text()).toMatch(
    /og:title" content="Örnek Sk. No:12 · Konut.*Genel 4,0\/5/,
  );
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr' });
  test('a count takes the ending of its spoken number', async ({ user, product }) => {
    const place = await product.addPlace();
    for (const damp of ['yes', 'yes', 'no']) await product.addReview(place.id, { facts: { damp } });
    await user.open(`/places/${place.id}`);
    await user.seesLabel('Rutubet: 3 kiracıdan 2’si');
  });
});
