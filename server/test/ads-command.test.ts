import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { apiClient } from '../../dev/api-client';
import { launch } from '../../scripts/launch';
import { blankDataDir } from '../../test/support/data-dir';
import { CLI } from '../../test/support/product';

const DATA_DIR = blankDataDir();
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const ads = (...words) =>
  spawnSync(process.execPath, [CLI, 'ads', ...words], {
    cwd: DATA_DIR,
    env: { DATA_DIR },
    encoding: 'utf8',
  });

test(
  'the operator adds an ad, removes a house ad and reads the reports',
  { timeout: 180_000 },
  async () => {
    const refusal = ads('add', '--title', 'Nakliyat', '--link', 'example.com', '--city', 'Paris');
    expect(refusal.status).toBe(1);
    expect(refusal.stderr).toContain('--link must be a URL that starts with https://');
    expect(refusal.stderr).toContain("--city must be one of Turkey's 81 cities");
    expect(ads('remove', 'nonsense')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No ad has'),
    });

    const options = '--title Nakliyat --link https://example.com --city urfa --until 2099-12-31';
    const [id] = ads('add', ...options.split(' ')).stdout.match(/\S{36}/);
    const [, houseAd] = ads('list').stdout.match(/(\S{36}).*\n {2}Eski evinizi anlatın/);
    expect(ads('remove', houseAd).stdout).toContain('Removed "Eski evinizi anlatın".');

    const server = await launch([CLI, 'local'], { DATA_DIR });
    try {
      const visitor = apiClient(server.url);
      const { items } = await visitor.call('listAds', { city: 'Şanlıurfa' });
      expect(items.map(({ link }) => link)).toEqual(['https://example.com/', '/profile']);
      await visitor.call('reportAd', { id, reason: 'misleading' });
    } finally {
      await server.stop();
    }
    expect(ads('list').stdout).toContain(
      `${id}  tr, Şanlıurfa, until 2099-12-31\n  Nakliyat\n  https://example.com/\n  Reports: 1 misleading`,
    );
  },
);
