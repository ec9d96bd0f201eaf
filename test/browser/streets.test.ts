import { OPEN_FREE_MAP } from '@rental/domain';
import { reachPin } from '../acceptance/finding';
import { test as base, expect, expectAccessible } from './fixtures';

const SHOW = 'Show streets: Connects to OpenFreeMap';
const FAILED = 'Streets did not load';
const CREDIT = 'Credit of the street tiles';
const OUTLINE_CREDIT = '© OpenStreetMap, GeoNames';

/** As the service lays it out: a style names a tile list, which holds the credit and names the tiles. */
const REPLIES = {
  styles: {
    json: {
      version: 8,
      sources: { streets: { type: 'vector', url: `${OPEN_FREE_MAP}/planet` } },
      layers: [{ id: 'roads', type: 'line', source: 'streets', 'source-layer': 'transportation' }],
    },
  },
  planet: { json: { tiles: [`${OPEN_FREE_MAP}/tiles/{z}/{x}/{y}.pbf`], attribution: CREDIT } },
  tiles: { body: '' },
};

const test = base.extend({
  answeredLocally: OPEN_FREE_MAP,
  async service({ context }, use) {
    const service = { asked: [], broken: '' };
    await context.route(`${OPEN_FREE_MAP}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const [, part] = pathname.split('/');
      service.asked.push({ pathname, referer: route.request().headers().referer });
      return part === service.broken ? route.abort() : route.fulfill(REPLIES[part]);
    });
    await use(service);
  },
});

test('streets come only when asked for, are remembered, and can be switched off', async ({
  service,
  user,
  product,
  page,
}) => {
  await user.open('/map');
  await user.sees(OUTLINE_CREDIT);
  await user.findsEnabled(SHOW);
  await expectAccessible(page);
  expect(service.asked).toEqual([]);

  await user.tap(SHOW);
  await user.sees(CREDIT);
  expect(service.asked[0]).toEqual({ pathname: '/styles/liberty', referer: `${product.url}/` });

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await user.open('/');
  await user.sees(CREDIT);
  expect(service.asked.map(({ pathname }) => pathname)).toContain('/styles/dark');

  await user.tap('Hide streets');
  await user.sees(OUTLINE_CREDIT);
  service.asked = [];
  await page.reload();
  await user.sees(OUTLINE_CREDIT);
  expect(service.asked).toEqual([]);
});

test('whichever part of the streets fails, the outline stays and says so', async ({
  service,
  user,
  page,
}) => {
  await user.open('/map');
  for (const part of Object.keys(REPLIES)) {
    service.broken = part;
    await user.tap(SHOW);
    await user.sees(FAILED);
    await user.sees(OUTLINE_CREDIT);
    if (part === 'styles') await expectAccessible(page);

    service.broken = '';
    await user.tap(`${FAILED}: Retry`);
    await user.sees(CREDIT);
    await user.seesNo(FAILED);
    await user.tap('Hide streets');
  }
});

test('the pin can be placed on streets', async ({ service: _, user, product }) => {
  await reachPin(user, product);
  await user.sees(OUTLINE_CREDIT);
  await user.tap(SHOW);
  await user.sees(CREDIT);
  await user.dragPin();
  await user.sees('Confirm pin');
});
