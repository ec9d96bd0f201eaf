import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { formatBox, PLACE_TYPES, TURKEY, boxOfCells, cellsCovering } from '@rental/domain';
import { seededRandom } from '../../dev/random';
import { MOST_COUNTED } from '../src/features/map/read-cells';
import { markTotalsStale } from '../src/features/places/mark-stale';
import { releasePlace } from '../src/features/places/release-place';
import { updatePlace } from '../src/features/places/update-place';
import { updateRows } from '../src/infra/database/bulk';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { db, visitor } = server;
const random = seededRandom(1);

const around = ({ lat, lon }, degrees) => ({
  west: lon - degrees,
  south: lat - degrees,
  east: lon + degrees,
  north: lat + degrees,
});
const view = (box, zoom, filters = {}) =>
  visitor.call('getMap', { bbox: formatBox(box), zoom, ...filters });
const total = ({ clusters, places }) =>
  clusters.reduce((sum, { count }) => sum + count, places.length);

async function insert(count, fields) {
  const places = Array.from({ length: count }, fields);
  const ids = await server.insertPlaces(places);
  // Ratings without the thousands of reviews that would make them.
  const ratings = places.map(({ avgOverall = null }, index) => ({ id: ids[index], avgOverall }));
  await updateRows(db, 'places', ratings);
  await server.runJobs();
  return ids;
}

async function listed(query) {
  const ids = [];
  let cursor;
  do {
    const page = await visitor.call('searchPlaces', { ...query, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return new Set(ids).size;
}

test('a lone place is a pin at every zoom, and follows its reviews', async () => {
  const van = { lat: 38.5, lon: 43.4 };
  const { id } = await server.addPlace(van);
  await server.addReview(id, { overall: 4 });
  await server.addReview(id, { overall: 3 });
  await server.runJobs();
  for (const zoom of [0, 6, 14, 15, 22]) {
    expect(await view(around(van, 0.001), zoom, { minRating: 3.5 })).toEqual({
      clusters: [],
      places: [{ id, type: 'home', ...van, avgOverall: 3.5, reviewCount: 2 }],
    });
    expect(total(await view(around(van, 0.001), zoom, { minRating: 3.51 }))).toBe(0);
  }
});

test('pins and clusters obey the rooms filter as the list does, also after a correction', async () => {
  const spot = { lat: 39.75, lon: 37 };
  const flats = await server.insertPlaces([spot, spot, spot, spot]);
  const answer = (id, rooms) => server.addReview(id, { facts: { rooms } });
  async function expectCounts(counts) {
    await server.runJobs();
    for (const [rooms, count] of Object.entries(counts)) {
      expect(await listed({ bbox: formatBox(around(spot, 0.001)), rooms })).toBe(count);
      for (const zoom of [3, 16, 17])
        expect(total(await view(around(spot, 0.001), zoom, { type: 'home', rooms }))).toBe(count);
    }
    expect(total(await view(around(spot, 0.001), 16))).toBe(4);
  }
  for (const [index, rooms] of ['2+1', '2+1', '4+'].entries()) await answer(flats[index], rooms);
  await expectCounts({ '1+1': 0, '2+1': 2, '4+': 1 });
  await answer(flats[2], '1+1');
  await answer(flats[2], '1+1');
  await expectCounts({ '1+1': 1, '2+1': 2, '4+': 0 });
});

test('250 flats on one spot are one cluster, which leads to a list of them all', async () => {
  const spot = { lat: 37.5, lon: 35 };
  await insert(250, () => spot);
  let cluster = { ...spot, expandZoom: 5 };
  while (cluster.expandZoom) {
    const map = await view(around(cluster, 0.001), cluster.expandZoom);
    expect(map).toMatchObject({ clusters: [{ ...spot, count: 250 }], places: [] });
    [cluster] = map.clusters;
  }
  expect(await listed({ bbox: cluster.bbox })).toBe(250);
});

test('markers add up to the places in the cells shown, after every kind of change', async () => {
  const centre = { lat: 40.5, lon: 29 };
  // Half of them lie on the very edges of cells.
  const offset = () =>
    random.chance(0.5) ? random.spread() ** 5 : (random.between(-4, 4) * 3) / 128;
  const anywhere = () => ({
    lat: centre.lat + offset(),
    lon: centre.lon + offset(),
    type: random.pick(PLACE_TYPES),
    avgOverall: random.chance(0.2) ? null : random.between(10, 50) / 10,
  });
  const ids = await insert(3200, anywhere);
  for (const [index, id] of ids.slice(1, 120).entries()) {
    const change = [anywhere(), { withdrawnAt: new Date() }, { mergedInto: ids[0] }][index % 4];
    await db
      .transaction()
      .execute((trx) => (change ? updatePlace(trx, id, change) : releasePlace(trx, id)));
  }
  await Promise.all([server.runJobs(), server.runJobs()]);

  const places = await db.selectFrom('places').selectAll().where('listed', '=', true).execute();
  const anyView = fc.record({
    zoom: fc.integer({ min: 0, max: 21 }),
    degrees: fc.constantFrom(0.0005, 0.01, 0.1, 2, 45),
    type: fc.constantFrom(undefined, ...PLACE_TYPES),
    minRating: fc.option(
      fc.nat(100).map((step) => step / 20),
      { nil: undefined },
    ),
  });
  await fc.assert(
    fc.asyncProperty(anyView, async ({ zoom, degrees, ...filters }) => {
      const map = await view(around(centre, degrees), zoom, filters);
      const { west, south, east, north } = boxOfCells(cellsCovering(around(centre, degrees), zoom));
      const shown = places
        .filter(({ lat, lon }) => lon >= west && lon <= east && lat >= south && lat <= north)
        .filter(({ type }) => type === (filters.type ?? type))
        .filter(({ avgOverall }) => (avgOverall ?? 0) >= (filters.minRating ?? 0));
      expect(total(map)).toBe(shown.length);
      expect(map.clusters.filter(({ count }) => count < 2)).toEqual([]);
      expect(shown.map(({ id }) => id)).toEqual(
        expect.arrayContaining(map.places.map(({ id }) => id)),
      );
      expect(map.clusters.length + map.places.length).toBeLessThanOrEqual(200);
      expect(new Set(map.places.map(({ id }) => id)).size).toBe(map.places.length);
      for (const { bbox, count } of map.clusters.filter((each) => each.count < 40).slice(0, 2))
        expect(await listed({ bbox, ...filters })).toBe(count);
    }),
  );
  expect(total(await view(TURKEY, 20))).toBe(places.length);
  const best = { minRating: 5 };
  const [crowd] = (await view(around(centre, 1), 3, best)).clusters;
  expect(await listed({ bbox: crowd.bbox, ...best })).toBe(crowd.count);
});

test('panning keeps the markers that stay in view', async () => {
  await insert(200, () => ({ lat: 39 + random.spread() / 20, lon: 33 + random.spread() / 20 }));
  const { clusters } = await view(around({ lat: 39, lon: 33 }, 0.1), 12);
  expect(clusters.length).toBeGreaterThan(3);
  expect((await view(around({ lat: 39.02, lon: 33.03 }, 0.1), 12.2)).clusters).toEqual(clusters);
});

test('a close view with too many places to count gets the stored cells, and misses none', async () => {
  const spot = { lat: 37.9, lon: 40.2 };
  const { rows } = await sql`
    insert into places (type, address_text, city, county, neighbourhood, lat, lon, card, created_at)
    select 'home', 'Örnek Sk.', 'Diyarbakır', 'Sur', 'Melikahmet', ${spot.lat}, ${spot.lon}, '', now()
    from generate_series(0, ${MOST_COUNTED}::int) returning id`.execute(db);
  await markTotalsStale(db, [rows[0].id]);
  await server.runJobs();
  for (const [zoom, expandZoom] of [
    [17, 18],
    [18, null],
  ]) {
    const { clusters } = await view(around(spot, 0.001), zoom);
    expect(clusters).toMatchObject([{ count: MOST_COUNTED + 1, expandZoom }]);
  }
});

test('panning a large screen never changes the size of the cells', () => {
  const zooms = Array.from({ length: 50 }, (_, step) => {
    return cellsCovering(around({ lat: 39 + step / 1000, lon: 33 + step / 700 }, 0.178), 12).zoom;
  });
  expect(new Set(zooms).size).toBe(1);
});

test.each([
  [{ bbox: '1,2,3', zoom: 5 }, 'bbox', 'invalid'],
  [{ bbox: '26,36,45,42' }, 'zoom', 'required'],
  [{ bbox: '26,36,45,42', zoom: -1 }, 'zoom', 'too_small'],
])('%j is refused', async (query, field, code) => {
  expect(await visitor.send('getMap', query)).toMatchObject(invalid(field, code));
});
