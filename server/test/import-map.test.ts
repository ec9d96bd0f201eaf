import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importMap } from '../src/features/geo/import/import-map';
import { testServer } from './support/test-server';

const server = await testServer();
const { db } = server;

const feature = (type, coordinates, properties) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const ring = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const boundary = (admin_level, name, ...rings) =>
  feature('MultiPolygon', [rings], { boundary: 'administrative', admin_level, name });
const road = (name, ...line) => feature('LineString', line, { highway: 'residential', name });
const house = (number, street) => ({ 'addr:housenumber': number, 'addr:street': street });

const BOUNDARIES = [
  boundary(
    '8',
    'Caferağa Mahallesi',
    ring(29.02, 40.98, 29.03, 40.99),
    ring(29.021, 40.988, 29.023, 40.989),
  ),
  boundary(8, 'Osmanağa Mahallesi', ring(29.03, 40.98, 29.04, 40.99)),
  boundary('8', 'Uydurma Mahallesi', ring(29.04, 40.98, 29.05, 40.99)),
  boundary('6', 'Kadıköy', ring(29, 40.95, 29.1, 41)),
];
const FEATURES = [
  feature('Point', [29.0241, 40.9851], house('12/A', 'Örnek Sokak')),
  feature('Polygon', [ring(29.025, 40.985, 29.026, 40.986)], house('14;16', 'Örnek Sk.')),
  feature('Point', [29.0241, 40.9851], house('3')),
  feature('Point', [29.025, 40.985], { highway: 'bus_stop', name: 'Durak' }),
  { type: 'Feature', geometry: null, properties: null },
  road('Örnek Caddesi', [29.022, 40.982], [29.038, 40.982]),
  road('Örnek Sokağı', [29.024, 40.985], [29.026, 40.985]),
  road('Dr. Sınır Bey Sokağı', [29.03, 40.984], [29.03, 40.986]),
  road('Ada Sokağı', [29.0215, 40.9885], [29.0225, 40.9885]),
  road('Bo\0zuk Sokak', [29.024, 40.983], [29.026, 40.983]),
  road('Uzak Sokak', [32, 39], [32.001, 39]),
  ...BOUNDARIES,
];

const asCollection = (features) => JSON.stringify({ features, type: 'FeatureCollection' }, null, 1);
const asLines = (features, start = '\x1E') =>
  features.map((each) => `${start}${JSON.stringify(each)}\n`).join('');

function load(content, say = () => undefined) {
  const path = join(server.services.settings.DATA_DIR, 'map.geojson');
  writeFileSync(path, content);
  return importMap(db, path, say);
}
const gazetteer = async () =>
  (await db.selectFrom('gazetteer').selectAll().execute()).map((row) => JSON.stringify(row)).sort();
const best = async (q) => (await server.visitor.call('geocode', { q })).items[0];
const one = (why, ...examples) => ({ why, count: 1, examples });

test('an import shows progress, and reports what it could not match', async () => {
  const progress = [];
  expect(await load(asLines(FEATURES), (line) => progress.push(line))).toEqual([
    { what: 'county', total: 1, leftOut: [] },
    { what: 'neighbourhood', total: 3, leftOut: [one('unlisted', 'Uydurma Mahallesi')] },
    {
      what: 'road',
      total: 6,
      leftOut: [one('incomplete', '\uFFFD'), one('outside', 'Uzak Sokak')],
    },
    { what: 'house number', total: 4, leftOut: [one('incomplete')] },
  ]);
  expect(progress).toContain('Reading the file: 100%');
});

test.each([
  ['ornek sk no:12/3', 'Örnek Sokak 12, Caferağa', { precision: 'address', lon: 29.0241 }],
  [
    'ornek sk 16 moda',
    'Örnek Sk. 16, Caferağa',
    { precision: 'address', lat: 40.9855, lon: 29.0255 },
  ],
  ['ornek sk 120', 'Örnek Sokağı, Caferağa', { precision: 'street', lat: 40.985, lon: 29.025 }],
  ['osmanaga mh ornek cd', 'Örnek Caddesi, Osmanağa', { lon: expect.closeTo(29.034, 3) }],
  ['dr sinir bey sk caferaga', 'Dr. Sınır Bey Sokağı, Caferağa', { lon: 29.03 }],
  ['sinirbey sk osmanaga', 'Dr. Sınır Bey Sokağı, Osmanağa', { lon: 29.03 }],
  ['ada sk kadikoy', 'Ada Sokağı', { precision: 'street', suburb: null }],
  ['ada sk, erenkoy, kadikoy', 'Ada Sokağı', { precision: 'street', suburb: null }],
  [
    'bilinmeyen sk osmanaga kadikoy',
    'Osmanağa',
    { precision: 'neighbourhood', lon: expect.closeTo(29.035, 5) },
  ],
])('%s is then %s', async (q, start, fields) => {
  expect(await best(q)).toMatchObject({ formatted: `${start}, Kadıköy, İstanbul`, ...fields });
});

test('the imported map is trusted over a pin', async () => {
  await server.addPlace({ addressText: 'Örnek Sk. No:12', lon: 29.09 });
  expect(await best('Örnek Sk. 12')).toMatchObject({ lon: 29.0241 });
});

test.each([
  ['a FeatureCollection', asCollection(FEATURES)],
  ['plain lines from Windows', `\uFEFF${asLines(FEATURES, '').replaceAll('\n', '\r\n').trim()}`],
])('the same map as %s changes nothing', async (_form, content) => {
  const before = await gazetteer();
  await load(content);
  expect(await gazetteer()).toEqual(before);
});

test.each([
  ['cut short', asCollection(BOUNDARIES).slice(0, -2), /Could not read/],
  ['with half a line', asLines(BOUNDARIES).slice(0, -9), /near feature 4/],
  [
    'in metres',
    asLines([...BOUNDARIES, road('A Sk.', [3e6, 5e6], [3e6, 6e6])]),
    /longitude and latitude/,
  ],
  ['in another encoding', Buffer.from(asLines(BOUNDARIES), 'latin1'), /UTF-8/],
  ['of other JSON', '{"elements":[]}', /not a GeoJSON feature/],
  ['that is empty', '', /no boundary/],
])('a file %s is refused and changes nothing', async (_fault, content, message) => {
  const before = await gazetteer();
  await expect(load(content)).rejects.toThrow(message);
  expect(await gazetteer()).toEqual(before);
});

test('a later map replaces the districts that it covers, and no others', async () => {
  const bolu = [
    boundary('6', 'Bolu Merkez', ring(31.5, 40.6, 31.7, 40.8)),
    road('Çam Sokağı', [31.6, 40.7], [31.601, 40.7]),
  ];
  await load(
    asLines([...bolu, BOUNDARIES[1], road('Yeni Sokak', [29.034, 40.985], [29.036, 40.985])]),
  );
  expect(await best('cam sk')).toMatchObject({ city: 'Bolu', county: 'Merkez' });
  expect(await best('yeni sk')).toMatchObject({ suburb: 'Osmanağa', precision: 'street' });
  expect(await best('ornek cd osmanaga kadikoy')).toMatchObject({ precision: 'neighbourhood' });
  expect(await best('ornek cd caferaga')).toMatchObject({ precision: 'street', lat: 40.982 });
});

describe('without county boundaries', () => {
  const square = (name, lat, lon) =>
    boundary(8, name, ring(lon - 0.004, lat - 0.004, lon + 0.004, lat + 0.004));
  // In Yenimahalle, although Pursaklar has a Yunus Emre too.
  const YUNUS_EMRE = [
    square('Yunus Emre Mahallesi', 39.97, 32.814),
    road('Deneme Sokağı', [32.813, 39.97], [32.815, 39.97]),
  ];
  const leftOut = async (...features) =>
    (await load(asLines([BOUNDARIES[0], ...features])))[1].leftOut;

  test('a name that two counties around have waits for its county, and so do its streets', async () => {
    expect(await leftOut(...YUNUS_EMRE)).toEqual([one('uncertain', 'Yunus Emre Mahallesi')]);
    expect((await gazetteer()).join()).not.toContain('Ankara');

    const county = boundary(6, 'Yenimahalle', ring(32.6, 39.92, 32.83, 40.05));
    expect(await leftOut(...YUNUS_EMRE, county)).toEqual([]);
    expect(await best('deneme sk')).toMatchObject({ county: 'Yenimahalle', precision: 'street' });
  });

  test('a file with nothing certain is refused with the reason', async () => {
    await expect(load(asLines(YUNUS_EMRE))).rejects.toThrow(/no certain county.*Yunus Emre/);
  });

  test.each([
    ['far from its town', 'uncertain', [square('Poyraz Mahallesi', 39.9, 32)]],
    [
      'outside the one county that has it',
      'elsewhere',
      [square('Zühtüpaşa', 41.02, 29.05), BOUNDARIES[3]],
    ],
    ['that is only an everyday one', 'unlisted', [square('Florya', 40.975, 28.79)]],
  ])('a name %s is %s', async (_case, why, features) => {
    expect(await leftOut(...features)).toEqual([one(why, features[0].properties.name)]);
  });

  test('two boundaries cannot both be the only one of their name', async () => {
    const [real, other] = [square('Zühtüpaşa', 40.985, 29.04), square('Zühtüpaşa', 41.05, 29.1)];
    expect(await leftOut(real, real)).toEqual([]);
    expect(await leftOut(real, other)).toMatchObject([{ why: 'uncertain', count: 2 }]);
  });
});
