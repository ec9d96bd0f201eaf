import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { findingChecks, mapCounts } from '../acceptance/finding';
import { chooseArea, chooseType } from '../acceptance/steps';
import { test as base, expect, expectAccessible } from './fixtures';

const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const test = base.extend({
  map: ({ page, context }, use) => {
    const canvas = page.getByLabel('Map of places');
    return use({
      // Granting nothing denies everything.
      denyLocation: () => context.grantPermissions([]),
      async allowLocation(position) {
        await context.grantPermissions(['geolocation']);
        await context.setGeolocation(position);
      },
      pan: () => canvas.press('ArrowRight'),
      findsCentred: (label, centred = true) =>
        expect(async () => {
          const [a, b] = [await middleOf(canvas), await middleOf(page.getByLabel(label))];
          expect(Math.hypot(a.x - b.x, a.y - b.y) < 3).toBe(centred);
        }).toPass({ timeout: 30_000 }),
    });
  },
});

findingChecks(test, expect);

test('a marker stays on the page while the map pans, and through a failed request', async ({
  user,
  product,
  page,
  map,
}) => {
  await product.addPlace({
    city: 'Sivas',
    county: 'Merkez',
    neighbourhood: 'Yenişehir',
    lat: 39.74,
    lon: 37.02,
  });
  await mapCounts(product, 1);
  await user.open('/map');
  await user.tap('Home, New');
  await user.sees('Örnek Sk. No:12');
  await expectAccessible(page);
  await user.tap('Close preview');

  const marker = await page.getByLabel('Home, New').elementHandle();
  await Promise.all([page.waitForResponse('**/api/v1/map?*'), map.pan()]);
  await page.route('**/api/v1/map?*', (route) =>
    route.fulfill({ status: 500, json: { code: 'server_error' } }),
  );
  await chooseType(user, 'Home');
  await user.sees(/^Something went wrong/);
  await user.seesNo('Nothing here matches these filters');
  await page.unroute('**/api/v1/map?*');
  await user.tap('Retry');
  await user.seesNo(/^Something went wrong/);
  expect(await marker.evaluate((element) => element.isConnected)).toBe(true);

  await chooseType(user, 'Office');
  await user.sees('Nothing here matches these filters');
});

test('a wide screen lists the places in view beside the map', async ({ user, product, page }) => {
  await product.addPlace();
  await page.setViewportSize({ width: 1280, height: 800 });
  await mapCounts(product, 1);
  await user.open('/map');
  await user.seesLabel('Home, New');
  await user.sees('Örnek Sk. No:12');
  await expectAccessible(page);
  await chooseArea(user, ['Adana']);
  await user.sees('No places yet');
});

test('without its outline the Map tab is a list, until it is tried again', async ({
  user,
  page,
}) => {
  await page.route('**/outline.json', (route) => route.abort(), { times: 1 });
  await user.open('/map');
  await user.sees(/^The map could not be loaded/);
  await user.tap('Try the map again');
  await user.sees('© OpenStreetMap, GeoNames');
});

test('without WebGL the Map tab is a list', async ({ user, product, page }) => {
  await product.addPlace();
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await user.open('/map');
  await user.sees(/^The map could not be loaded/);
  await user.sees('Örnek Sk. No:12');
  await expectAccessible(page);
  await user.tap(/^Örnek Sk\. No:12/);
  await user.sees('Be the first to review');
});

test("a place's map loads on a tap, and its pin covers no name", async ({
  user,
  product,
  page,
}) => {
  // Inland, and a little south of where the county's name is written.
  const [{ lat, lon }] = (await product.visitor.call('geocode', { q: 'Çankaya Ankara' })).items;
  const district = { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Kızılay' };
  const place = await product.addPlace({ ...district, lat: lat - 0.022, lon });
  await user.open(`/places/${place.id}`);
  await user.sees('Be the first to review');
  await expect(page.locator('canvas')).toHaveCount(0);
  await user.tap('Show on the map');
  await page.addStyleTag({
    content: '.maplibregl-marker svg, .maplibregl-ctrl { visibility: hidden }',
  });
  async function hasWriting(clip) {
    const { channels } = await sharp(await page.screenshot({ clip })).stats();
    return channels[0].min < 150;
  }

  const canvas = page.getByLabel('Where the place is');
  await expect.poll(async () => hasWriting(await canvas.boundingBox())).toBe(true);
  const tip = await middleOf(page.getByRole('img', { name: 'Örnek Sk. No:12' }));
  expect(await hasWriting({ x: tip.x - 8, y: tip.y - 40, width: 30, height: 40 })).toBe(false);
});

const STYLE = {
  version: 8,
  sources: {
    streets: {
      type: 'geojson',
      attribution: 'Sample streets',
      data: {
        type: 'LineString',
        coordinates: [
          [29, 41],
          [33, 40],
        ],
      },
    },
  },
  layers: [{ id: 'streets', type: 'line', source: 'streets' }],
};

const styled = test.extend({
  async settings({ browserName: _ }, use) {
    const server = createServer((_request, reply) =>
      reply.setHeader('access-control-allow-origin', '*').end(JSON.stringify(STYLE)),
    ).listen(0, '127.0.0.1');
    await once(server, 'listening');
    await use({ MAP_STYLE_URL: `http://127.0.0.1:${server.address().port}/style.json` });
    server.close().closeAllConnections();
  },
});

styled(
  'MAP_STYLE_URL replaces the outline, which stands in while it is down',
  async ({ user, page }) => {
    await page.route('**/style.json', (route) => route.abort(), { times: 1 });
    await user.open('/map');
    await user.sees('© OpenStreetMap, GeoNames');
    await user.tap('Streets did not load: Retry');
    await user.sees('Sample streets');
    await user.seesNo(/^(Show|Hide) streets/);
  },
);
