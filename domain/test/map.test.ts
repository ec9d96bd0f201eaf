import fc from 'fast-check';
import { expect, test } from 'vitest';
import cities from '@rental/data/cities.json';
import {
  adAfter,
  closeUp,
  formatBox,
  MARKER_GAP_IN_POINTS,
  markersOf,
  parseBox,
  pointsApart,
  roundViewport,
  strayKilometres,
} from '../src';

const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + ((max - min) * n) / 1e6);

test('markers lose no place, never cover each other, and ignore the order of the reply', () => {
  const pin = fc.record({ id: fc.uuid(), lat: between(41, 41.01), lon: between(29, 29.01) });
  const pins = fc.uniqueArray(pin, { selector: ({ id }) => id, maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(pins, fc.integer({ min: 12, max: 19 }), (places, zoom) => {
      const markers = markersOf({ clusters: [], places }, zoom);
      expect(markers.reduce((sum, { count }) => sum + count, 0)).toBe(places.length);
      const gaps = markers.flatMap((a, index) =>
        markers.slice(0, index).map((b) => pointsApart(a, b, zoom)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(MARKER_GAP_IN_POINTS - 1);
      expect(markersOf({ clusters: [], places: places.toReversed() }, zoom)).toEqual(markers);
    }),
  );
});

test("a building across a cell's edge is one marker, whose list holds all of it", () => {
  const cluster = {
    key: 'cell',
    lat: 41,
    lon: 28.99999,
    count: 2,
    bbox: '28.9995,40.9999,29,41.0002',
    expandZoom: null,
  };
  const reply = { clusters: [cluster], places: [{ id: 'flat', lat: 41, lon: 29.00001 }] };
  expect(markersOf(reply, 18)).toEqual([
    { ...cluster, count: 3, bbox: '28.9995,40.9999,29.00001,41.0002' },
  ]);
  expect(markersOf(reply, 17)).toMatchObject([{ expandZoom: 18 }]);
});

test('a close-up parts any two places that are not on one spot', () => {
  const here = { id: 'here', lat: 41, lon: 29 };
  expect(closeUp([here, { lat: 41.0001, lon: 29 }])).toBeNull();
  fc.assert(
    fc.property(between(41.0003, 41.5), between(29, 29.01), (lat, lon) => {
      const places = [here, { id: 'there', lat, lon }];
      expect(markersOf({ clusters: [], places }, Math.round(closeUp(places).zoom))).toHaveLength(2);
    }),
  );
});

test('a rounded viewport is on Earth, and holds all of the Earth that was shown', () => {
  fc.assert(
    fc.property(between(-180, 180), between(-85, 85), between(0, 20), (lon, lat, zoom) => {
      const reach = 400 / 2 ** zoom;
      const shown = {
        west: lon - reach,
        south: lat - reach,
        east: lon + reach,
        north: lat + reach,
      };
      const box = parseBox(formatBox(roundViewport({ box: shown, zoom }).box));
      expect(box.west).toBeLessThanOrEqual(Math.max(shown.west, -180));
      expect(box.south).toBeLessThanOrEqual(Math.max(shown.south, -90));
      expect(box.east).toBeGreaterThanOrEqual(Math.min(shown.east, 180));
      expect(box.north).toBeGreaterThanOrEqual(Math.min(shown.north, 90));
    }),
  );
});

test.each([
  ['İstanbul', 'Kadıköy', 'Bostancı, at its far end', 40.953, 29.1, false],
  ['İstanbul', 'Kadıköy', 'Şişli', 41.06, 28.987, true],
  ['İstanbul', 'Kadıköy', 'the Black Sea', 42.2, 30, true],
  ['İstanbul', 'Eyüpsultan', 'Göktürk, 15 km out', 41.181, 28.888, false],
  ['Ankara', 'Çankaya', 'Çayyolu', 39.88, 32.69, false],
  ['Antalya', 'Alanya', 'Okurcalar, 30 km out', 36.65, 31.7, false],
  ['Antalya', 'Alanya', 'Manavgat', 36.787, 31.443, true],
])('%s, %s: a pin in %s', (city, county, _where, lat, lon, stray) => {
  expect(strayKilometres({ lat, lon }, { city, county }, cities) !== null).toBe(stray);
});

test('the ads take turns after every 8th result', () => {
  const slots = (ads) =>
    Array.from({ length: 30 }, (_, index) => [index + 1, adAfter(index, ads)]).filter(
      ([, ad]) => ad,
    );
  expect(Object.fromEntries(slots(['a', 'b']))).toEqual({ 8: 'a', 16: 'b', 24: 'a' });
  expect(slots([])).toEqual([]);
});
