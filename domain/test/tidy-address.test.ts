import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeTitle, tidyAddress, withLettersOf, withoutUnit } from '../src';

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
  ['Gül Sitesi, B Blok, D:14', 'Gül Sitesi B Blok, D:14'],
  ['moda cd 12/3', 'Moda Cd. No:12, D:3'],
  ['12 Moda Street, flat 3', 'Moda Street No:12, D:3'],
  ['Lale Sk. No:12/1 İç Kapı No:3', 'Lale Sk. No:12/1, D:3'],
  ['LALE SK. NO:6 DÜKKAN NO:63', 'Lale Sk. No:6, Dükkan 63'],
  ['Evka 3 Mah. 121 Sok. No:42', '121 Sk. No:42'],
  ['BASIN SİTESİ MAH. İNÖNÜ CAD. NO:7', 'İnönü Cd. No:7'],
  ['Kadıköy Esat Işık Cd. 40', 'Esat Işık Cd. No:40'],
  ['Yıldız Sk No 19/B Kozyatağı KADIKÖY/İSTANBUL', 'Yıldız Sk. No:19/B Kozyatağı'],
  ['ABİDE-İ HÜRRİYET CAD. NO: 61/BD', 'Abide-i Hürriyet Cd. No:61/BD'],
  ['Şehi\u0307t Turan Cad.', 'Şehit Turan Cd.'],
  ['gül sitesi manolya blok', 'Gül Sitesi Manolya Blok'],
])('%s gets the title %s', (typed, title) => {
  const tidied = tidy(typed);
  expect(placeTitle(tidied)).toBe(title);
  expect(tidyAddress(tidied)).toEqual(tidied);
});

test.each([
  '71405. Sk. (233. Sk.) No:4',
  'Pruva 34',
  'Kadıköy Sk. No:3',
  'Eski İstanbul Cd. No:3',
  'İstanbul Yolu No:3',
  'Örnek Sk. No:3 Moda Apt.',
  'Örnek Sk. No:3 Marmara İstanbul',
  'Örnek Sk. Yeni Bulvar Apt. No:3',
  'D-100 Yanyol No:8 İSKİ Lojmanları',
  "II. Selim Cd. No:1 McDonald's Üstü",
  '100. Yıl Blv. No:19',
  '10001 Sk. No:4',
])('%s stays as it is', (typed) => expect(tidy(typed).addressText).toBe(typed));

test('a floor and a flat leave the text, and fill their own fields if those are empty', () => {
  const moved = { addressText: 'Örnek Sk. No:12', floor: '2', unit: '5' };
  expect(tidy('örnek sk 12 kat 2 daire 5')).toMatchObject(moved);
  expect(tidy('örnek sk 12, d.5, 2. kat', { unit: 'DAİRE 05' })).toMatchObject(moved);
  expect(tidy('örnek sk 12 d 5', { unit: 'a blok daire 6' })).toMatchObject({
    addressText: 'Örnek Sk. No:12',
    unit: 'A Blok D:6',
  });
});

test.each(['...', 'شارع 5', 'kadıköy', 'Caferağa, 34710 Kadıköy/İstanbul', 'Kat 2 D:3'])(
  '%s names no street or building',
  (typed) => expect(tidy(typed).addressText).toBe(''),
);

test('a county that is a first name stays in its streets', () => {
  const fatih = { county: 'Fatih', neighbourhood: 'Balat' };
  expect(tidy('fatih sultan mehmet cd 3', fatih).addressText).toBe('Fatih Sultan Mehmet Cd. No:3');
});

test('a building without its unit keeps the block, and gains no flat from its door', () => {
  const building = withoutUnit(tidy('Lale Sk. No:12/1 Kat 2', { unit: 'B Blok D:3' }));
  expect(building).toMatchObject({
    addressText: 'Lale Sk. No:12-1 B Blok',
    floor: null,
    unit: null,
  });
  expect(tidyAddress(building)).toEqual(building);
});

test('however an address is put together, tidying leaves its street and door, and no flat', () => {
  const anyOf = fc.constantFrom;
  const pieces = fc.tuple(
    anyOf('', 'Adres:', 'Caferağa Mah.', 'CAFERAĞA MH', 'Moda,'),
    anyOf('Lale Sk.', 'lale sokak', 'LALE SOKAĞI,', 'Lale sok'),
    anyOf('No:12', 'no 12', 'NO : 12', 'No.12', '12', 'Kapı No:12'),
    anyOf('', 'Kat:4', 'k4', '4. kat', 'Kat 4,'),
    anyOf('D:37', 'daire 37', 'd37', 'İç Kapı No:37', 'Daire No: 37'),
    anyOf('', '34710 Kadıköy/İstanbul', 'kadikoy istanbul', 'Kadıköy, Türkiye'),
  );
  fc.assert(
    fc.property(pieces, (typed) => {
      expect(tidy(typed.join(' '))).toMatchObject({ addressText: 'Lale Sk. No:12', unit: '37' });
    }),
  );
});

test('a known street lends its Turkish letters', () =>
  expect(withLettersOf('Örnek Işık Sk.', 'ornek isik sok 5 gul apt')).toBe(
    'Örnek Işık sok 5 gul apt',
  ));
