import { expect, test } from 'vitest';
import { aPlace } from '../../test/support/samples';
import { PLACES_PER_FILE } from '../src/features/sitemap/list-files';
import { insertRows } from '../src/infra/database/bulk';
import { moderatedServer } from './support/moderating';
import { readSitemap } from './support/sitemap';

const server = await moderatedServer({ PUBLIC_URL: 'https://rental.test/' });
const { url, db, services, moderator, addPlace, addReview, runJobs } = server;
const text = async (path) => (await fetch(url + path)).text();
const listed = async () =>
  (await readSitemap(url)).filter(({ file }) => file !== '/sitemap-pages.xml');

test('robots.txt names the sitemap, unless the site is not to be indexed', async () => {
  expect(await text('/robots.txt')).toBe(
    'User-agent: *\nAllow: /\n\nSitemap: https://rental.test/sitemap.xml\n',
  );
  services.settings.NO_INDEX = true;
  expect(await text('/robots.txt')).toBe('User-agent: *\nDisallow: /\n');
  services.settings.NO_INDEX = false;
});

test('before the first review there are only the fixed pages', async () => {
  await addPlace({ addressText: 'Sessiz Sk. No:1', neighbourhood: 'Bostancı' });
  await runJobs();
  expect(await text('/sitemap.xml')).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<sitemapindex xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
<sitemap><loc>https://rental.test/sitemap-pages.xml</loc></sitemap>
</sitemapindex>
`);
  expect((await readSitemap(url)).map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/', '/rent-rise', '/rights', '/checklist', '/about/privacy']),
  );
});

test('it lists what has a published review, with the day of the newest', async () => {
  const reviewed = async (fields) => {
    const place = await addPlace(fields);
    return { ...place, review: await addReview(place.id) };
  };
  const kept = await reviewed({ addressText: 'Lale Sk. No:7' });
  const office = await reviewed({
    type: 'office',
    county: 'Şişli',
    neighbourhood: 'Harbiye',
    lat: 41.05,
    lon: 28.99,
  });
  const merged = await reviewed({ addressText: 'Lale Sk. No:9' });
  const withdrawn = await reviewed({ addressText: 'Hayal Sk. No:1' });
  const hidden = await reviewed({ addressText: 'Gizli Sk. No:2', neighbourhood: 'Osmanağa' });
  await addReview(undefined, {
    place: aPlace({ neighbourhood: 'Göztepe' }),
    publishMonth: '2029-01',
  });
  await server.decide(hidden.review, 'hide');
  await runJobs();

  // These two go at once, before any job has run.
  await moderator.call('mergePlace', { id: merged.id, into: kept.id });
  await moderator.call('decidePlace', {
    id: withdrawn.id,
    action: 'withdraw_place',
    reason: 'spam',
  });
  const paths = (await listed()).map(({ path }) => path);
  expect(paths.sort()).toEqual(
    [
      '/city/istanbul',
      '/city/istanbul/kadikoy',
      '/districts/istanbul/kadikoy',
      '/city/istanbul/kadikoy/caferaga',
      '/city/istanbul/sisli',
      '/city/istanbul/sisli/harbiye',
      ...[kept, office].flatMap(({ id, buildingId }) => [
        `/places/${id}`,
        `/buildings/${buildingId}`,
      ]),
    ].sort(),
  );

  server.setClock('2026-06-20T22:30:00Z');
  await addReview(kept.id);
  await runJobs();
  const days = Object.fromEntries((await listed()).map(({ path, lastmod }) => [path, lastmod]));
  expect(days).toMatchObject({
    [`/places/${kept.id}`]: '2026-06-21',
    [`/buildings/${kept.buildingId}`]: '2026-06-21',
    [`/places/${office.id}`]: '2026-06-15',
  });
});

test('more places make more files, and each place is in exactly one', async () => {
  const { idempotencyKey: _key, ...address } = aPlace();
  const rows = Array.from({ length: 2.2 * PLACES_PER_FILE }, () => ({
    ...address,
    id: crypto.randomUUID(),
    card: '',
    createdAt: services.now(),
    lastReviewedAt: services.now(),
  }));
  rows[0].id = '3fffffff-ffff-ffff-ffff-ffffffffffff';
  rows[1].id = '40000000-0000-0000-0000-000000000000';
  await insertRows(db, 'places', rows);
  await db
    .updateTable('districtTotals')
    .set({ places: rows.length })
    .where('type', '=', 'home')
    .execute();

  const places = (await listed()).filter(({ path }) => path.startsWith('/places/'));
  expect(places).toHaveLength(rows.length + 2);
  expect(new Set(places.map(({ path }) => path)).size).toBe(places.length);
  for (const part of [1, 2, 3, 4])
    expect(places.filter(({ file }) => file === `/sitemap-places-${part}.xml`).length).toBeLessThan(
      PLACES_PER_FILE,
    );
});

test.each(['places-0', 'places-5', 'districts-van', 'constructor'])(
  'there is no file %s',
  async (name) => {
    expect((await fetch(`${url}/sitemap-${name}.xml`)).status).toBe(404);
  },
);

test('a flood is told to come back, while the API answers', async () => {
  const flood = Array.from({ length: 200 }, () =>
    fetch(`${url}/sitemap-places-1.xml`, { method: 'HEAD' }),
  );
  expect((await server.visitor.send('countDistrictReviews')).status).toBe(200);
  const replies = (await Promise.all(flood)).map(
    ({ status, headers }) => `${status} ${headers.get('retry-after')}`,
  );
  expect(new Set(replies)).toEqual(new Set(['200 null', '503 10']));
});
