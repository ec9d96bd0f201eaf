import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildingKey, placeTitle, tidyAddress, withLettersOf } from '../src';

const CAFERAGA = { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa' };
const tidy = (addressText, others = {}) =>
  tidyAddress({ ...CAFERAGA, addressText, floor: null, unit: null, ...others });

test.each([
  ['moda cad no 12 kadıköy istanbul', 'Moda Cd. No:12'],
  ['Caferağa Mah. Moda Caddesi No : 12, 34710 Kadıköy / İSTANBUL', 'Moda Cd. No:12'],
  ['istanbul, kadikoy, moda cd 12', 'Moda Cd. No:12'],
  ['Kadıköy Caferağa mh. moda cd.no12', 'Moda Cd. No:12'],
  ['ÖRNEK SOKAĞI 5', 'Örnek Sk. No:5'],
  ['örnek sok, 5 moda', 'Örnek Sk. No:5'],
  ['IŞIK ÇIKMAZI NUMARA 3/a', 'Işık Çıkmazı No:3/A'],
  ['ISTIKLAL CADDESI 7', 'Istiklal Cd. No:7'],
  ['istiklal caddesi 7', 'İstiklal Cd. No:7'],
  ['dr.esat ışık cad gül apartmanı no 4', 'Dr. Esat Işık Cd. Gül Apt. No:4'],
  ['1453/2 sokak 5', '1453/2 Sk. No:5'],
  ['bağdat cad 2.sokak 2', 'Bağdat Cd. 2. Sk. No:2'],
  ['toki konutları b-2 blk', 'TOKİ Konutları B-2 Blok'],
  ['Örnek Sk.No:12/D:3', 'Örnek Sk. No:12, D:3'],
  ['örnek sk dış kapı no 12 iç kapı no 4', 'Örnek Sk. No:12, D:4'],
  ['kadıköy', 'Kadıköy'],
])('%s gets the title %s', (typed, title) => {
  const tidied = tidy(typed);
  expect(placeTitle(tidied)).toBe(title);
  expect(tidyAddress(tidied)).toEqual(tidied);
  expect(buildingKey(tidied.addressText)).toBe(buildingKey(typed));
});

test.each([
  'Örnek Sk. No:12/3',
  'Kadıköy Sk. No:3',
  'Eski İstanbul Cd. No:3',
  'İstanbul Yolu No:3',
  'Örnek Sk. No:3 Moda Apt.',
  'Örnek Sk. No:3 Marmara İstanbul',
  'Osmanağa Mah. Örnek Sk. No:3',
  'Örnek Sk. Yeni Bulvar Apt. No:3',
  'D-100 Yanyol No:8 İSKİ Lojmanları',
  "II. Selim Cd. No:1 McDonald's Üstü",
  '100. Yıl Blv. No:19',
  '10001 Sk. No:4',
])('%s stays as it is', (typed) => expect(tidy(typed).addressText).toBe(typed));

test('a floor and a flat move to their own fields, unless those say otherwise', () => {
  const moved = { addressText: 'Örnek Sk. No:12', floor: '2', unit: '5' };
  expect(tidy('örnek sk 12 kat 2 daire 5')).toMatchObject(moved);
  expect(tidy('örnek sk 12, d.5, 2. kat', { unit: 'DAİRE 05' })).toMatchObject(moved);
  expect(tidy('örnek sk 12 d 5', { unit: 'a blok daire 6' })).toMatchObject({
    addressText: 'Örnek Sk. No:12 D:5',
    unit: 'A Blok D:6',
  });
});

test('no text is tidied away altogether', () =>
  fc.assert(
    fc.property(fc.string({ minLength: 1, unit: 'grapheme' }), (typed) => {
      expect(tidy(typed).addressText).not.toBe('');
    }),
  ));

test('a known street lends its Turkish letters', () =>
  expect(withLettersOf('Örnek Işık Sk.', 'ornek isik sok 5 gul apt')).toBe(
    'Örnek Işık sok 5 gul apt',
  ));
