import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupIntoBuildings } from '../src';

const CAFERAGA = { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa' };

/** A text, or its fields with how many metres north it is pinned. */
function placeAt(given) {
  const { north = 0, ...fields } = typeof given === 'string' ? { addressText: given } : given;
  return { ...CAFERAGA, lat: 40.985 + north / 111_195, lon: 29.026, ...fields };
}
const at = (addressText, north, fields = {}) => ({ addressText, north, ...fields });
const group = (...places) => groupIntoBuildings(places.map(placeAt));

function relation(...places) {
  const { buildings, estates } = group(...places);
  if (buildings.length === 1) return 'one';
  return estates[0]?.members.length === 2 ? 'blocks' : 'two';
}

const OSMANAGA = { neighbourhood: 'Osmanağa' };
const APPROXIMATE = { approximate: true };

test.each([
  ['one', 'Dr. Esat Işık Caddesi No:40', at('Esat Işık Cad. 40', 200)],
  ['one', 'Dr. Esat Işık Caddesi No:40', '40 Esat Işık Street'],
  ['one', 'Dr. Esat Işık Caddesi No:40', 'Kadıköy Esat Işık Cd. 40'],
  ['one', 'Gazi Mustafa Kemal Blv. No:3', 'GMK BULVARI NO:3'],
  ['one', 'Halit Ağa Sk. No:3', 'Caferağa halitaga 3'],
  ['one', '71405. Sk. No:4', '71405. Sk. (233. Sk.) No:4'],
  ['two', 'Lale Sk. No:12', 'Lale Cd. No:12'],
  ['one', 'Lale Sk. No:12', 'Sarı Lale Sk. No:12'],
  ['two', 'Lale Sk. No:12', at('Sarı Lale Sk. No:12', 20)],
  ['one', 'Bülbülderesi Cd. No:12', 'Bülbülderesei Cd. No:12'],
  ['two', 'Lale Sk. No:12', 'Kale Sk. No:12'],
  ['one', '3158 Sk. No:12', '3158. Cd. No:12'],
  ['two', '1453 Sk. No:12', '11453 Sk. No:12'],
  ['one', 'Lale Sk. No:12/A', at('Lale Sk. No:12 A Blok', 40)],
  ['one', 'Lale Sk. No:12', 'Lale Sk. No:12 A Blok'],
  ['blocks', 'Lale Sk. No:12', at('Lale Sk. No:12 A Blok', 40)],
  ['blocks', 'Lale Sk. No:4 Gül Sitesi', 'Lale Sk. No:4 Gül Sitesi A Blok'],
  ['two', 'Lale Sk. No:12', 'Lale Sk. No:14'],

  ['one', 'Lale Sk. No:12', at('Lale Sk. No:12/A', 14)],
  ['two', 'Lale Sk. No:12', at('Lale Sk. No:12/A', 16)],
  ['two', 'Lale Sk. No:12', at('Lale Sk. No:12/A', 0, APPROXIMATE)],
  ['one', 'Lale Sk. No:12 Gül Apt.', at('Lale Sk. Gül Apartmanı No:12/A', 40)],
  ['two', 'Lale Sk. No:12/B', 'Lale Sk. No:12/A'],
  ['one', 'Lale Sk. No:12 D:3', at('Lale Sk. No:12/1', 40)],
  ['two', 'Lale Sk. No:12 D:3', at('Lale Sk. No:12/1 İç Kapı No:3', 40)],

  ['one', 'Lale Sk. No:12', at('Lale Sk. No:12', 290, OSMANAGA)],
  ['two', 'Lale Sk. No:12', at('Lale Sk. No:12', 310, OSMANAGA)],
  ['two', 'Lale Sk. No:12', at('Lale Sk. No:12', 0, { ...OSMANAGA, ...APPROXIMATE })],
  ['one', 'Lale Sk. No:12', at('Lale Sk. No:12', 3000, APPROXIMATE)],

  ['one', 'Gül Sitesi B Blok', at('GUL SIT. BLOK B', 100)],
  ['one', 'Lale Sk. Deniz Apt.', at('deniz apartmanı, lale sokak no 4', 100)],
  ['two', 'Lale Sk. Deniz Apt.', at('Nergis Sk. Deniz Apt.', 100)],
  ['two', 'Lale Sk. Deniz Apt.', 'Lale Sk. Huzur Apt.'],
  ['two', 'Lale Sk.', 'Lale Sk.'],
  ['two', 'No:7', at('No:7', 100)],
  ['two', 'Gül Sitesi B Blok', at('Gül Sitesi B Blok', 2000, OSMANAGA)],

  [
    'blocks',
    at('Lale Sk. No:4 Gül Sitesi', 0, { unit: 'A Blok D:3' }),
    at('Lale Sk. No:4 Gül Sitesi', 0, { unit: 'F Blok D:3' }),
  ],
  ['one', at('Lale Sk. No:4 Gül Sitesi', 0, { unit: 'A Blok D:3' }), 'Gül Sitesi A Blok'],
  ['blocks', 'Gül Sitesi Blok 25', 'Gül Sitesi Blok 26'],
  ['blocks', 'Gül Sitesi C Blok', 'Gül Sitesi Ç Blok'],
  ['blocks', 'Lale Sk. No:4 DG-1 Blok', 'Lale Sk. No:4 CK-1 Blok'],
  ['blocks', 'Gül Sitesi 1. Etap A Blok', 'Gül Sitesi 2. Etap A Blok'],
  ['blocks', 'Lale Sk. No:4 1. Etap A Blok', 'Lale Sk. No:4 2. Etap A Blok'],
  ['blocks', 'Gül Sitesi Manolya Apt.', 'Gül Sitesi Akasya Apt.'],
  ['blocks', 'Lale Sk. No:4 Gül Sitesi', 'Nergis Sk. No:9 Gül Sitesi'],
  ['blocks', 'Lider Centrio A Blok', 'Lider Centrio Sitesi B Blok'],
])('%s: %j and %j', (expected, a, b) => {
  expect([relation(a, b), relation(b, a)]).toEqual([expected, expected]);
});

test('an address with both a door and a name joins those that have one of them', () => {
  const { buildings } = group(
    'Lale Sk. Deniz Apt.',
    at('Lale Sk. No:4 D:2', 20),
    at('lale sk deniz apt 4', 900),
  );
  expect(buildings).toMatchObject([
    {
      description: {
        name: 'Deniz Apt.',
        addressText: 'Lale Sk. Deniz Apt. No:4',
        lat: placeAt({ north: 20 }).lat,
      },
    },
  ]);
});

test('in any order, no building has two doors or two blocks', () => {
  const address = fc.tuple(
    fc.constantFrom('', 'Lale Sk.', 'Lale Sk. No:4', 'Lale Sk. No:4/A', 'Lale Sk. No:6'),
    fc.constantFrom('Gül Sitesi', 'Gül Apt.', 'Deniz Apt.', ''),
    fc.constantFrom('', '', 'A Blok', 'B Blok'),
  );
  fc.assert(
    fc.property(fc.array(address, { maxLength: 12 }), (addresses) => {
      const { buildings } = group(...addresses.map((pieces) => pieces.join(' ')));
      expect(buildings.flatMap(({ members }) => members)).toHaveLength(addresses.length);
      for (const { members } of buildings) {
        const texts = members.map(({ place }) => place.addressText).join();
        for (const mark of [/No:\d/g, /. Blok/g])
          expect(new Set(texts.match(mark)).size).toBeLessThan(2);
      }
    }),
  );
});
