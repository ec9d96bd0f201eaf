import { chooseArea, chooseType } from '../acceptance/steps';
import { aPlace } from '../support/samples';
import { expect, expectAccessible, serveShell, test } from './fixtures';

test('Search filters by district, type and rating', async ({ user, product, page }) => {
  const home = await product.addPlace({ addressText: 'Konut Sk. No:1' });
  await product.addReview(home.id, { overall: 5 });
  await product.addPlace({ addressText: 'Ofis Sk. No:2', type: 'office' });
  await product.addPlace({ addressText: 'Uzak Sk. No:3', neighbourhood: 'Göztepe' });
  await expect
    .poll(async () => (await product.visitor.call('countDistrictReviews', {})).items)
    .toMatchObject([{ reviewCount: 1 }]);
  await user.open('/');
  await user.sees('Uzak Sk. No:3');
  await expectAccessible(page);

  await user.tap(/^Area: /);
  await user.type('Type to filter', 'ist');
  await user.tap('İstanbul, 1 review');
  await user.tap('Close');
  await chooseArea(user);
  await user.sees('Ofis Sk. No:2');
  await user.seesNo('Uzak Sk. No:3');
  await user.tap(/^Minimum rating/);
  await user.tap('4 and up');
  await user.sees('Konut Sk. No:1');
  await user.seesNo('Ofis Sk. No:2');
  await chooseType(user, 'Office');
  await user.sees('No places yet');
});

test('the list scrolls on past its first page; Back keeps the position, and a new city does not', async ({
  user,
  product,
  page,
}) => {
  const member = await product.member();
  for (let door = 1; door <= 30; door++)
    await member.call('createPlace', aPlace({ addressText: `Örnek Sk. No:${door}` }));
  await page.clock.install();
  await user.open('/');
  await page.getByText('Örnek Sk. No:30').hover();
  const oldest = page.getByRole('link', { name: /^Örnek Sk\. No:1 / });
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  // Tapped before the scroll has ended, so that the list hears of the end while it is covered.
  await oldest.evaluate((link) => {
    addEventListener('scroll', () => setTimeout(() => link.click()), { capture: true, once: true });
    link.scrollIntoView({ block: 'end' });
  });
  await user.sees('Be the first to review');
  await page.clock.runFor(1000);
  await page.goBack();
  await expect(oldest).toBeVisible();
  await page.clock.runFor(1000);
  await expect(oldest).toBeInViewport();

  const laterPages = [];
  page.on(
    'request',
    (request) => request.url().includes('cursor=') && laterPages.push(request.url()),
  );
  await user.tap('Map');
  await user.seesLabel('Map of places');
  await chooseArea(user, ['İstanbul']);
  await user.tap('Search');
  await expect(page.getByText('Örnek Sk. No:30')).toBeInViewport();
  expect(laterPages).toEqual([]);
});

test('a link carries the district and the filters, and drops what is not one', async ({
  user,
  product,
  page,
}) => {
  await product.addPlace({ addressText: 'Konut Sk. No:1' });
  await product.addPlace({ addressText: 'Ofis Sk. No:2', type: 'office' });
  await user.open('/?city=İstanbul&neighbourhood=Moda&type=office&minRating=many&sort=oldest');
  await user.sees('Ofis Sk. No:2');
  await user.seesNo('Konut Sk. No:1');
  await chooseType(user, 'Home');
  await expect(page).toHaveURL(/\/city\/istanbul\?type=home$/);
  await user.tap('Map');
  await expect(page).toHaveURL(/\/map\?city=istanbul&type=home$/);
  await chooseType(user, 'All');
  await user.tap('Search');
  await user.sees('Konut Sk. No:1');
  await expect(page).toHaveURL(/\/city\/istanbul$/);
});

test('an earlier answer never stands for the one that is loading', async ({ user, product }) => {
  await product.addPlace({ addressText: 'Ihlamur Sk. No:12' });
  await user.open('/');
  await user.type('Search by address', 'manolya');
  await user.sees('No places yet');
  await user.slowNetwork(1500);
  await user.type('Search by address', 'ihlamur');
  await user.seesLabel('Loading');
  await user.seesNo('No places yet');
  await user.sees('Ihlamur Sk. No:12');
});

test('a failed search offers Retry, and never says that there are no places', async ({
  user,
  page,
}) => {
  await serveShell(page);
  await page.route(
    '**/api/v1/places?*',
    (route) => route.fulfill({ status: 500, json: { code: 'server_error' } }),
    { times: 1 },
  );
  await user.open('/');
  await user.sees('This could not be loaded');
  await user.seesNo('No places yet');
  await user.tap('Retry');
  await user.sees('No places yet');
});

test('reload and Back keep the search, whose typed text never shows in a URL', async ({
  user,
  product,
  page,
}) => {
  await product.addPlace({ addressText: 'Ihlamur Sk. No:12' });
  const visited = [];
  page.on('framenavigated', (frame) => visited.push(frame.url()));
  await user.open('/');
  await chooseArea(user);
  await chooseType(user, 'Home');
  await user.type('Search by address', 'cumhuriyet mah');
  await user.seesLabel('Suggestions');
  await expectAccessible(page);
  await user.type('Search by address', 'ihlamur');
  await user.tap(/^Ihlamur Sk\. No:12/);
  await user.sees('Be the first to review');
  await page.goBack();
  await page.reload();

  await user.findsValue('Search by address', 'ihlamur');
  await user.seesLabel('Area: Caferağa, Kadıköy');
  await user.seesLabel('Type: Home');
  await expect(page.getByRole('link', { name: /^Ihlamur/ })).toBeInViewport({ ratio: 1 });

  await user.type('Search by address', 'manolya sk 3');
  await user.tap(/^Search all of Turkey/);
  await user.seesLabel('Area: All of Turkey');
  await user.tap('Add this place');
  await expect(page).toHaveURL(/\/add/);
  expect(visited.join()).not.toMatch(/ihlamur|manolya/);
});

test('a card keeps its whole name when the edge of the screen cuts it', async ({
  user,
  product,
  page,
}) => {
  await product.addReview((await product.addPlace()).id, { overall: 4 });
  await user.open('/');
  const card = user.control(
    /^Örnek Sk\. No:12 Home · Caferağa, Kadıköy, İstanbul · 1 review 4\.0 out of 5/,
  );
  const { y } = await card.boundingBox();
  const tabs = await page.getByRole('navigation').boundingBox();
  await page.setViewportSize({ width: 360, height: Math.round(y + 60 + tabs.height) });
  await expectAccessible(page);
});

test('the link of a place that is gone leads on to Search', async ({ user }) => {
  await user.open('/places/00000000-0000-4000-8000-000000000000');
  await user.tap('Go to Search');
  await user.sees('No places yet');
});

test('at 200% zoom on a phone, no address or district is cut short', async ({
  user,
  product,
  page,
}) => {
  const { addressText } = await product.addPlace({
    addressText: 'Örnek Ihlamur Sokağı Gül Apartmanı No:12',
  });
  await page.setViewportSize({ width: 180, height: 370 });
  await user.open('/');
  await chooseArea(user);
  const overflow = (text) =>
    Math.max(text.scrollWidth - text.clientWidth, text.scrollHeight - text.clientHeight);
  for (const text of [addressText, 'Caferağa'])
    expect(await page.getByText(text, { exact: true }).evaluate(overflow)).toBe(0);
});
