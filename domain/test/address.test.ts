import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressTerms, buildingKey } from '../src';

test.each([
  [
    'ornek sokak 12',
    [
      'Örnek Sk. No:12',
      'ornek sok 12',
      'ÖRNEK SOKAĞI NO 012',
      'Örnek Sk.No:12/3',
      'Örnek Sk. No:12/D:3',
      'Örnek Sk. No:12 D:3',
      'Örnek Sk. 12 Gül Apt. Kat 2 Daire 5',
      'Örnek Sk. Gül Apt. No:12, 3. kat',
      'Gül Apt. Örnek Sk. No:12',
      'No:12 Örnek Sk.',
      'Örnek Sk. Dış Kapı No:12 İç Kapı No:4',
      'Caferağa Mah. Bağdat Cd. Örnek Sk. No:12 34710 Kadıköy/İstanbul',
      '19 Mayıs Mah. Örnek Sk., 12',
    ],
  ],
  [
    'ornek sokak 12 a',
    [
      'Örnek Sk. No:12 A Blok',
      'Örnek Sk. No:12/A Blok D:3',
      'Örnek Sk. Gül Sitesi A Blok No:12',
      'Örnek Sk. No:12 Blok A',
      'Örnek Sk. 12A',
      'Örnek Sk. No:12/A D:3',
    ],
  ],
  ['ornek sokak 12 d', ['Örnek Sk. No:12 D Blok D:3', 'Örnek Sk. No:12-D']],
  [
    'ornek sokak 12 b2',
    ['Örnek Sk. No:12 B2 Blok', 'Örnek Sk. B-2 Blok No:12', 'Örnek Sk. No:12 B-2 Blok'],
  ],
  ['ornek cadde 12', ['Örnek Caddesi 12']],
  ['1453/2 sokak 5', ['1453/2 Sk. No:5', '1453 / 2. sokak 5/1']],
  ['1453 sokak 2', ['1453. Sk. 2/5', "1453'üncü Sokak No 2", '1453 nolu sk 2']],
  ['19mayis cadde 7', ['19 Mayıs Cd. 7']],
  ['doktoresatisik cadde 3', ['Dr. Esat Işık Cd. 3', 'Doktor Esatışık Caddesi No:3']],
  ['cakmaksitesi sokak 1', ['Çakmak Sitesi Sokağı 1']],
  ['ahsen cikmaz 1', ['Ahsen Çıkmazı Sokağı 1', 'Ahsen Çk. 1']],
  ['d100yanyol 8', ['D-100 Yanyol No:8']],
  [null, ['Örnek Sk.', '1453/2 Sk.', 'Örnek Sk. Gül Apt. D:3', 'Örnek Sk. 34710', 'No:12', '%']],
])('the building %s', (key, spellings) => {
  for (const text of spellings) expect([text, buildingKey(text)]).toEqual([text, key]);
});

test('an address is found by any run of words in its street or building', () => {
  expect(Object.fromEntries(addressTerms('Moda Mah. Esat Işık Cd. 3 Gül Apt.').terms)).toEqual({
    esatisik: 'cadde',
    esat: 'cadde',
    isik: 'cadde',
    gul: 'other',
    'isik+gul': 'other',
  });
});

test('any text gives plain terms', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (wide, ascii) => {
      const { door, terms } = addressTerms(wide + ascii);
      expect([door, ...terms.keys()].join('')).toMatch(/^[a-z\d/+]*$/);
    }),
  );
});
