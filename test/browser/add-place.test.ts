import { reachPin } from '../acceptance/finding';
import { PUBLISHED, reviewsOf, submit } from '../acceptance/sending-steps';
import { fillReview, FIRST_STEP, goToStep, pickMonth, RATINGS } from '../acceptance/steps';
import { BODY, CAFERAGA } from '../support/samples';
import { expect, expectAccessible, test } from './fixtures';

test.use({
  permissions: ['clipboard-read', 'clipboard-write', 'geolocation'],
  geolocation: { latitude: 40.986, longitude: 29.027 },
});

test('a pin far from the county gets a warning', async ({ user, product, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await reachPin(user, product);
  await user.dragPin();
  await user.sees('Confirm pin');
  await user.seesNo(/^The pin is/);
  for (let step = 0; step < 5; step++) await user.tap('Zoom out');
  await page.getByLabel('Map for placing the pin').click({ position: { x: 30, y: 60 } });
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

const PASTED = 'Caferağa Mah. Lale Sk. No:7 Kat:2 Daire:14, 34710 Kadıköy/İstanbul';

for (const [tenant, factTaps, lastTaps, facts] of [
  ['former', ['2024', 'May', 'All'], [], { deposit: 'all' }],
  ['current', ['I still rent here', 'Yes'], ['Show the full address'], { rentAgain: 'yes' }],
]) {
  test(`a ${tenant} tenant with a copied address publishes in at most 18 taps`, async ({
    user,
    product,
    page,
  }) => {
    const author = await product.member();
    await user.open('/', { as: author });
    const taps = await page.evaluateHandle(async (address) => {
      await navigator.clipboard.writeText(address);
      const counter = { count: 0 };
      addEventListener('pointerdown', () => counter.count++, { capture: true });
      return counter;
    }, PASTED);

    for (const name of ['Add', 'Paste', /^Confirm/]) await user.tap(name);
    for (const [name, stars] of Object.entries(RATINGS)) await user.rate(name, stars);
    await user.tap('Next');
    await pickMonth(user, 'Tenancy start', 2022, 'March');
    for (const name of factTaps) await user.tap(name);
    await expect(page.getByRole('radiogroup', { name: /deposit/ })).toHaveCount(
      facts.deposit ? 1 : 0,
    );
    await user.tap('Next');
    await expect(user.field('Title')).toBeFocused();
    await page.keyboard.insertText('A fair deal');
    await user.field('Your review').click();
    await page.keyboard.insertText(BODY);
    for (const name of ['Submit', ...lastTaps]) await user.tap(name);
    await user.sees(PUBLISHED);

    expect(await taps.jsonValue()).toEqual({ count: 18 });
    expect(await reviewsOf(author)).toMatchObject([
      {
        facts,
        place: { ...CAFERAGA, addressText: 'Lale Sk. No:7', floor: '2', unit: '14' },
      },
    ]);
    await expectAccessible(page);
  });
}

async function pasteAddress(user, product) {
  await user.open('/add', { as: await product.member() });
  await user.type('Address', PASTED);
  await expect(user.control('The pin')).toBeInViewport({ ratio: 1 });
}

test('a new address stays unknown through Back, a discarded draft and a scheduled review', async ({
  user,
  product,
  page,
}) => {
  await pasteAddress(user, product);
  await user.tap(/^Confirm/);
  await user.sees(FIRST_STEP);
  await page.goBack();
  await user.findsValue('Address', 'Lale Sk. No:7');
  for (const name of ['Profile', 'Discard', 'Discard draft', 'Add']) await user.tap(name);
  await user.findsValue('Address', '');

  await user.type('Address', PASTED);
  await user.tap(/^Confirm/);
  await fillReview(user);
  await pickMonth(user, 'Publish', new Date().getFullYear() + 1, 'June');
  await user.tap('Submit');
  await user.tap('See my review');
  await user.sees('Scheduled');
  await user.tap('Edit');
  await goToStep(user, 3);
  await user.findsValue('Your review', BODY);
  expect(await listed(product)).toEqual([]);
});

test('with only the building shown, no request holds the flat, and a neighbour is asked only for theirs', async ({
  user,
  product,
  page,
}) => {
  const sent = [];
  page.on('request', (request) => sent.push(decodeURIComponent(request.url()), request.postData()));
  await pasteAddress(user, product);
  await user.tap('Use my location');
  await user.tap('Confirm pin');
  await fillReview(user);
  const placeRead = page.waitForResponse(/api\/v1\/places\/[\da-f-]{36}$/);
  for (const name of ['Submit', 'Show only the building']) await user.tap(name);
  await placeRead;
  await user.tap('Invite a neighbour');
  await user.sees('The link is copied.');
  expect(sent.join()).not.toMatch(/unit=|"(unit|floor)":"|Daire|D:14/);

  const invitation = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  await user.open(invitation.pathname, { as: await product.member() });
  await user.type('Unit (optional)', '3');
  await expectAccessible(page);
  await user.tap('Next');
  await fillReview(user);
  for (const name of ['Submit', 'Show the full address', 'See my review']) await user.tap(name);
  const pinned = { addressText: 'Lale Sk. No:7', lat: 40.986, lon: 29.027, approximate: false };
  expect(await listed(product)).toMatchObject([
    { ...pinned, unit: '3' },
    { ...pinned, unit: null, floor: null },
  ]);
});

test('an estate asks for the block, and offers a flat that is listed already', async ({
  user,
  product,
  page,
}) => {
  const flat = await product.addPlace({ addressText: 'Gül Sitesi B Blok', unit: '14' });
  const { estateId } = await product.visitor.call('getBuilding', { id: flat.buildingId });
  const estate = () => product.visitor.call('getBuilding', { id: estateId });
  await expect.poll(estate).toMatchObject({ blocks: [{ name: 'B Blok' }] });
  await user.open(`/buildings/${estateId}`, { as: await product.member() });
  await user.tap('Write review');
  await user.type('Block', 'c');
  await user.type('Unit (optional)', '14');
  await user.tap('Next');
  await user.sees('Gül Sitesi C Blok, D:14');
  for (const name of ['Back', 'B Blok', 'Next']) await user.tap(name);
  await user.sees('Is this the same place?');
  await user.tap(/^Gül Sitesi B Blok, D:14/);
  await expect(page).toHaveURL(`${product.url}/places/${flat.id}/review`);
});

test('a map link places the pin, and a correction after a lost reply moves the review', async ({
  user,
  product,
  page,
}) => {
  await pasteAddress(user, product);
  await user.type('Unit (optional)', '');
  await user.tap('From a map link');
  await user.type('Map link or coordinates', 'https://maps.app.goo.gl/AbC123');
  await user.tap('Move the pin there');
  await user.sees(/^There are no coordinates in this/);
  await user.type('Map link or coordinates', 'https://www.google.com/maps/@40.9875,29.025,17z');
  await user.tap('Move the pin there');
  await user.tap('Confirm pin');
  await fillReview(user);
  await page.route('**/api/v1/reviews', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await user.tap('Submit');
  await user.sees(/saved as a draft/);
  await user.tap(/^Step 1: /);
  await page.goBack();
  await user.type('Address', 'Lale Sk. No:9');
  for (const name of ['Confirm pin', 'No, add a new place']) await user.tap(name);
  await goToStep(user, 3);
  await submit(user);
  expect((await listed(product)).filter(({ reviewCount }) => reviewCount > 0)).toMatchObject([
    { addressText: 'Lale Sk. No:9', lat: 40.9875, lon: 29.025, approximate: false },
  ]);
});
