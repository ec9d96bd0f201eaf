import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAddress } from '../src';

function read(text) {
  const { street, building, estate, door, entrance, phase, block, floor, unit } =
    parseAddress(text);
  const name = (part) => part && [...part.words, part.label].filter(Boolean).join(' ');
  const numbers = Object.entries({ door, entrance, phase, block, floor, unit });
  return [
    ...[street, building, estate].map(name),
    ...numbers.map(([field, value]) => value && `${field} ${value}`),
  ]
    .filter(Boolean)
    .join(', ');
}

test.each([
  [
    'ornek sokak, door 12',
    [
      'Örnek Sk. No:12',
      'ornek sok 12',
      'ÖRNEK SOKAĞI NO 012',
      'No:12 Örnek Sk.',
      'ÖRNEK S.NO:12',
      'Örnek Sk. No:١٢',
      'ÖRNEK SOKAKNO:12',
      'Örnek Sokak 12 numara',
      '12 Örnek Sokak, Kadıköy, Turkey',
      'Örnek Sk. 12\r\nTürkiye',
      'Örnek Sk. No：１２'.normalize('NFD'),
      'Adres: Caferağa Mah. Bağdat Cd. Örnek Sk. No:12 34710 Kadıköy/İstanbul',
      'Kiralık 2+1 daire Örnek Sk. No:12, 95 m², 35.000 TL',
      '19 Mayıs Mah. Örnek Sk., 12',
    ],
  ],
  [
    'ornek sokak, door 12, unit 3',
    [
      'Örnek Sk.No:12/3',
      'Örnek Sk. No:12/D:3',
      'örnek sk no12d3',
      'Örnek Sk. No:12 Apt 3',
      'Örnek Sk. No:12 Bağımsız Bölüm 3',
      'Örnek Sk. No:12 (Daire 3)',
      'Örnek Sk. No:12 3 numaralı daire',
      'Örnek Sk. Dış Kapı No:12 İç Kapı No:3',
      '12 Örnek Sokak, flat 3',
    ],
  ],
  [
    'ornek sokak, gul building, door 12, floor 2, unit 5',
    [
      'Örnek Sk. 12 Gül Apt. Kat 2 Daire 5',
      'Gül Apt. Örnek Sk. No:12 K2 D5',
      'Örnek Sk. Gül Apartmanı No:12/5, 2. kat',
      'Örnek Sk. 12 Gül Apt. Kat:2 No:5',
      'Örnek Sk. 12 Gül Apt. No:5 Kat:2',
    ],
  ],
  ['ornek sokak, door 12, floor Zemin', ['Örnek Sk. No:12 Zemin Kat', 'Örnek Sk. 12 K:Zemin']],
  ['ornek sokak, door 12, floor -1', ['Örnek Sk. No:12 Kat:-1', 'Örnek Sk. 12 -1. kat']],
  [
    'ornek sokak, door 12, entrance /A',
    ['Örnek Sk. No:12/A', 'örnek sk no : 12 / a', 'Örnek Sk. 12 A'],
  ],
  [
    'ornek sokak, door 12, entrance /1, unit 3',
    ['Örnek Sk. No:12/1 İç Kapı No:3', 'Örnek Sk. 12/1/3'],
  ],
  [
    'ornek sokak, door 12, block A',
    ['Örnek Sk. No:12 A Blok', 'Örnek Sk. No:12/A Blok', 'Örnek Sk. No:12 Blok A'],
  ],
  ['lale sokak, door 4, block CK-1', ['Lale Sk. No:4 CK-1 Blok']],
  ['gul estate, door 30, block B, unit 1', ['Gül Knt. B Blok 30/1']],
  ['lale sokak, door 6, block B1-A', ['Lale Sk. B1-A Blok No:6']],
  ['lale sokak, door 10, block 3', ['Lale Sk. Blok 3 No:10', 'Lale Sk. No:10 3. Blok']],
  ['altin 2 building, door 162, entrance /B', ['Altın 2 Plaza 5 No:162/B']],
  [
    'gul estate, phase 1, block A, unit 14',
    ['Gül Sitesi 1. Etap, A Blok, D:14', 'gül sit. etap 1 a blk 14'],
  ],
  ['gul building, unit 5', ['Gül Apt. 5', 'Gül Apt. D.5']],
  ['lider centrio, block A', ['Lider Centrio A Blok']],
  ['ornek building', ['Örnek İşhanı', 'örnek iş hanı']],
  ['pruva 34 estate', ['Pruva 34 Sitesi']],
  ['1453/2 sokak, door 5', ['1453/2 Sk. No:5', '1453 / 2. sokak 5']],
  ['1453 sokak, door 2', ["1453'üncü Sokak No 2", '1453 nolu sk 2']],
  ['71405 sokak, door 4', ['71405. Sk. No:4', '71405. Sk. (233. Sk.) No:4']],
  ['19 mayis cadde, door 7', ['19 Mayıs Cd. 7']],
  ['doktor esat isik cadde, door 3', ['Dr. Esat Işık Cd. 3', 'Doktor Esat Işık Caddesi No:3']],
  ['cakmak sitesi sokak, door 1', ['Çakmak Sitesi Sokağı 1']],
  ['ahsen cikmaz, door 1', ['Ahsen Çıkmazı Sokağı 1', 'Ahsen Çk. 1']],
  ['d 100 yanyol road, door 8', ['D-100 Yanyol No:8']],
  ['ornek sokak', ['Örnek Sk.', 'Örnek Sk. 34710', "Örnek Sokak'ta"]],
  ['', ['%', '...']],
])('%s', (expected, spellings) => {
  for (const text of spellings) expect([text, read(text)]).toEqual([text, expected]);
});

test('any text gives plain words', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (wide, ascii) => {
      const { parts, door = '' } = parseAddress(wide + ascii);
      expect(door + parts.flatMap(({ words }) => words).join('')).toMatch(/^[a-z\d/]*$/);
    }),
  );
});
