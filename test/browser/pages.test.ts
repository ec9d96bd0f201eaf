import { devices } from '@playwright/test';
import { addEstate } from '../support/estate';
import { expect, test } from './fixtures';

// A page that differs from the app's first render throws, which fails any test that has a `user`.

/** Keeps the app's scripts back. Gives the function that lets them in, and waits until they run. */
async function holdScripts(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/static/**', (route) => released.then(() => route.fallback()));
  return () => Promise.all([release(), hydrated(page)]);
}

const hydrated = (page) => page.waitForFunction(() => history.state?.id);
const arrive = (page, url) => page.goto(url, { waitUntil: 'commit' });

for (const width of [260, 360, 1280])
  test(`at ${width} px the app takes over each served page, also for someone signed in`, async ({
    user,
    product,
    page,
  }) => {
    const { estate } = await addEstate(product);
    const { items } = await product.visitor.call('searchPlaces');
    await page.setViewportSize({ width, height: 740 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await user.open('/', { as: await product.member({ email: 'moderator@rental.test' }) });
    for (const path of [
      '/',
      '/city/istanbul/kadikoy?type=home&sort=highest',
      `/places/${items[0].id}`,
      `/buildings/${estate.id}`,
      '/districts/istanbul/kadikoy',
      '/rent-rise',
      '/rights/deposit',
      '/checklist',
      '/about/contact',
    ]) {
      const start = await holdScripts(page);
      await arrive(page, product.url + path);
      const served = await page.getByRole('main').elementHandle();
      await start();
      expect(await served.evaluate((element) => element.isConnected), path).toBe(true);
      await expect(page).toHaveURL(product.url + path);
    }
  });

test('before the script, links work and typed text and a press are kept', async ({
  user,
  product,
  page,
}) => {
  const place = await product.addPlace({ addressText: 'Lale Sk. No:7' });
  await product.addReview(place.id, { title: 'Quiet and dry' });
  await product.addPlace({ addressText: 'Gül Sk. No:5' });
  let start = await holdScripts(page);
  await arrive(page, product.url);
  await user.tap(/^Lale Sk. No:7/);
  await user.sees('Quiet and dry');
  await user.tap('Save to shortlist');
  await start();
  await user.sees('Saved. Your shortlist is in Profile.');

  start = await holdScripts(page);
  await arrive(page, product.url);
  await user.field('Search by address').pressSequentially('gül s');
  await start();
  await page.keyboard.type('k 5');
  await user.findsValue('Search by address', 'gül sk 5');
  await user.sees('Gül Sk. No:5');
  await user.seesNo('Lale Sk. No:7');

  start = await holdScripts(page);
  await arrive(page, `${product.url}/rent-rise`);
  await page.getByRole('textbox').first().fill('15 bin');
  await start();
  await user.sees(/₺15,000/);
});

test('a chosen language is served, and a search engine keeps its Turkish', async ({
  user,
  product,
  page,
}) => {
  await user.open('/icon.svg');
  await page.evaluate(() => localStorage.setItem('language', 'tr'));
  const start = await holdScripts(page);
  await arrive(page, `${product.url}/about/rules`);
  await user.sees('Topluluk kuralları');
  await start();

  await page.evaluate(() => localStorage.clear());
  await page.route('**/about/rules', async (route) => {
    const headers = { 'accept-language': '*', 'user-agent': devices['Nexus 5X'].userAgent };
    await route.fulfill({ response: await route.fetch({ headers }) });
  });
  await user.open('/icon.svg');
  await user.open('/about/rules');
  await hydrated(page);
  await expect(page).toHaveTitle('Topluluk kuralları · Kiracı Yorumları');
  await user.sees('Topluluk kuralları');
});

test('a mistyped link with a doubled slash says that the page is missing', async ({
  user,
  product,
  page,
}) => {
  await user.open('//nowhere');
  await expect(page).toHaveURL(`${product.url}/nowhere`);
  await user.sees('Page not found');
});
