import { reachPin } from '../acceptance/finding';
import { fillReview, pickMonth } from '../acceptance/steps';
import { browserUser, expect, expectAccessible, test } from './fixtures';

test('a pin far from the county gets a warning', async ({ user, product, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await reachPin(user, product);
  await user.dragPin();
  await user.sees('Confirm pin');
  await user.seesNo(/^The pin is/);
  for (let step = 0; step < 4; step++) await user.tap('Zoom out');
  await page.getByLabel('Map for placing the pin').click({ position: { x: 100, y: 150 } });
  await user.sees(/^The pin is \d+ km from the centre of Kadıköy/);
  await expectAccessible(page);
});

test('a street that others pinned is suggested, and completes the address', async ({
  user,
  product,
  page,
}) => {
  await product.addPlace({ addressText: 'Ihlamur Sokağı No:12' });
  await expect
    .poll(
      async () => (await product.visitor.call('geocode', { q: 'ihlamur sk' })).items[0]?.precision,
    )
    .toBe('street');
  await user.open('/add', { as: await product.member() });
  await user.type('Address', 'ihlamur sk');
  await user.seesLabel('Suggestions');
  await expectAccessible(page);
  await user.tap(/^Ihlamur S.*, Caferağa/);
  await user.findsValue('Address', /^Ihlamur S/);
  await user.seesLabel('Neighbourhood: Caferağa');
});

const listed = async (product) => (await product.visitor.call('searchPlaces')).items;

async function reachForm(user, product) {
  await reachPin(user, product);
  await user.tap(/^Confirm/);
  await user.sees('Your ratings');
}

test('a new place is listed only once its form is left unwritten', async ({ user, product }) => {
  await reachForm(user, product);
  expect(await listed(product)).toEqual([]);
  await user.tap('Back');
  await user.tap('Search');
  await user.sees('New');
  expect(await listed(product)).toHaveLength(1);
});

test('a second tab does not list a place whose form is still blank', async ({
  user,
  product,
  context,
}) => {
  await reachForm(user, product);
  const second = await context.newPage();
  await second.goto(`${product.url}/profile`, { waitUntil: 'networkidle' });
  await browserUser(second, product).sees('My reviews');
  expect(await listed(product)).toEqual([]);

  await user.tap('Back');
  await expect.poll(() => listed(product)).toHaveLength(1);
});

test("the browser's Back steps from the pin to the address, and a reload starts again", async ({
  user,
  product,
  page,
}) => {
  await reachPin(user, product);
  await page.goBack();
  await user.findsValue('Address', 'Bilinmeyen Sk. 4');
  await page.goForward();
  await user.seesLabel('The pin');
  await page.reload();
  await user.findsValue('Address', '');
});

test('a new place stays unlisted for a draft, and for a review that waits', async ({
  user,
  product,
}) => {
  await reachForm(user, product);
  await fillReview(user);
  await user.tap('Back');
  await user.tap('Profile');
  await user.tap('Edit draft');
  await pickMonth(user, 'Publish', new Date().getFullYear() + 1, 'June');
  expect(await listed(product)).toEqual([]);

  await user.tap('Submit');
  await user.sees('No published reviews');
  await user.tap('Back');
  await user.sees('Scheduled');
  expect(await listed(product)).toEqual([]);
});

test('a retry after a lost reply leaves one place, at the last pin', async ({
  user,
  product,
  page,
}) => {
  const sent = [];
  await page.route('**/api/v1/places', async (route) => {
    sent.push(route.request().postDataJSON());
    const response = await route.fetch();
    await (sent.length < 3
      ? route.fulfill({ status: 500, json: { code: 'server_error' } })
      : route.fulfill({ response }));
  });
  const confirm = () =>
    Promise.all([page.waitForResponse('**/api/v1/places'), user.tap(/^Confirm/)]);

  await reachPin(user, product);
  await confirm();
  await user.tap('Back');
  await user.type('Unit (optional)', '5');
  await user.tap('Continue to the map');
  // The first try's place is on this very spot, and must not be offered as someone else's.
  await confirm();
  await user.dragPin();
  await confirm();
  await user.sees('Your ratings');
  await user.tap('Back');

  expect(sent[2].lat).not.toBe(sent[0].lat);
  await expect
    .poll(() => listed(product))
    .toMatchObject([{ lat: sent[2].lat, lon: sent[2].lon, unit: '5', approximate: false }]);
});
