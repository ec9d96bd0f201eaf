import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { addStreet } from '../acceptance/finding';
import { blankDataDir } from '../support/data-dir';
import { CLI } from '../support/product';
import { test as base, expect, expectAccessible } from './fixtures';

const AD =
  '--title Movers --link https://movers.example/offer --locale en --image app/public/icon.svg';

const test = base.extend({
  async settings({ browserName: _ }, use) {
    const env = { DATA_DIR: blankDataDir(), DATABASE_URL: '' };
    execFileSync(process.execPath, [CLI, 'ads', 'add', ...AD.split(' ')], { env });
    await use(env);
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  },
});

test('an ad follows every 8th result across pages, and its request says nothing personal', async ({
  user,
  product,
  page,
}) => {
  await addStreet(product, 25);
  await page.setViewportSize({ width: 360, height: 5000 });
  const asked = page.waitForRequest('**/api/v1/ads?*');
  await user.open('/', { as: await product.member() });
  await user.sees('Örnek Sk. No:25');
  const cards = page.getByRole('link', { name: /^(Ad\.|Örnek)/ });
  await expect(cards).toHaveCount(28);
  const labels = await cards.evaluateAll((all) =>
    all.map((card) => card.ariaLabel ?? card.innerText),
  );
  const beforeAds = labels.filter((_, index) => labels[index + 1]?.startsWith('Ad.'));
  expect(beforeAds.map((label) => label.match(/\d+/)[0])).toEqual(['8', '16', '24']);
  await expect(cards.nth(8).locator('img')).toHaveJSProperty('naturalWidth', 216);
  await expectAccessible(page);

  expect(new URL((await asked).url()).search).toBe('?locale=en');
  expect((await asked).headers()).not.toHaveProperty('authorization');

  await page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await user.tap('Ad. movers.example. Movers');
  await expect.poll(() => page.evaluate(() => window.opened)).toBe('https://movers.example/offer');
});

for (const [part, url] of [
  ['the ads', '**/api/v1/ads?*'],
  ["an ad's image", '**/api/v1/ads/*/image'],
]) {
  test(`the slot collapses when ${part} cannot be loaded`, async ({ user, product, page }) => {
    await addStreet(product, 9);
    await page.route(url, (route) =>
      route.fulfill({ status: 500, json: { code: 'server_error' } }),
    );
    await Promise.all([page.waitForResponse(url), user.open('/')]);
    const top = async (door) => (await page.getByText(`Örnek Sk. No:${door}`).boundingBox()).y;
    await expect
      .poll(async () => (await top(9)) - (await top(8)))
      .toBe((await top(8)) - (await top(7)));
    await user.seesNo('Ad');
  });
}
