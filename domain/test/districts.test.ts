import areas from '@rental/data/areas.json';
import cities from '@rental/data/cities.json';
import neighbourhoods from '@rental/data/neighbourhoods.json';
import { expect, test } from 'vitest';
import {
  addressFromText,
  CENTRAL_COUNTIES,
  DISTRICT_ALIASES,
  distanceMetres,
  districtFilter,
  districtLabel,
  districtPagePath,
  districtSlug,
  findDistricts,
  indexDistricts,
} from '../src';

const index = indexDistricts(cities, neighbourhoods, areas);
const find = (text) => findDistricts(index, text);

test('the list has every city and county, each near its city and with neighbourhoods', () => {
  const counties = cities.flatMap((city) => city.counties.map((county) => ({ city, county })));
  expect([cities.length, counties.length]).toEqual([81, 973]);
  expect(counties.filter(({ city, county }) => !(distanceMetres(city, county) < 200_000))).toEqual(
    [],
  );
  expect(
    counties.filter(({ city, county }) => !neighbourhoods[city.name][county.name].length),
  ).toEqual([]);
});

test('every district has a plain slug that none of its siblings has', () => {
  const counties = Object.values(neighbourhoods);
  const families = [
    Object.keys(neighbourhoods),
    ...counties.map(Object.keys),
    ...counties.flatMap(Object.values),
  ];
  const slugs = families.map((names) => names.map(districtSlug));
  expect(slugs.flat().length).toBeGreaterThan(50_000);
  expect(slugs.filter((siblings) => new Set(siblings).size < siblings.length)).toEqual([]);
  expect(slugs.flat().filter((slug) => !/^[a-z\d]+(-[a-z\d]+)*$/.test(slug))).toEqual([]);
});

test.each([
  [{}, '/'],
  [{ city: 'Iğdır', neighbourhood: 'Bağlar' }, '/city/igdir'],
  [
    { city: 'İstanbul', county: 'Bakırköy', neighbourhood: 'Ataköy 2-5-6. Kısım' },
    '/city/istanbul/bakirkoy/atakoy-2-5-6-kisim',
  ],
])('%o is at %s', (district, path) => expect(districtPagePath(district)).toBe(path));

test.each([
  [['İSTANBUL', 'ISTANBUL', 'ıstanbul', 'İstanbul'.normalize('NFD')], 'İstanbul', {}],
  [['igdir'], 'Iğdır', {}],
  [['Urfa'], 'Şanlıurfa', {}],
  [['KADIKÖY', 'kadikoy', "Kadıköy'de", 'Kadıköy’de'], 'Kadıköy', { city: 'İstanbul' }],
  [['sisli'], 'Şişli', { city: 'İstanbul' }],
  [['kagithane'], 'Kağıthane', { city: 'İstanbul' }],
  [['K.Çekmece'], 'Küçükçekmece', { city: 'İstanbul' }],
  [['12 şubat'], 'Onikişubat', { city: 'Kahramanmaraş' }],
  [['Evka 3'], 'Evka 3', { city: 'İzmir', county: 'Bornova' }],
  [['gazi osman paşa'], 'Gaziosmanpaşa', { city: 'İstanbul' }],
  [
    ['Caferağa Mah.', 'caferaga mh', 'Caferağa Mahallesi', 'Moda'],
    'Caferağa',
    { city: 'İstanbul', county: 'Kadıköy' },
  ],
  [['Mahmutbey', 'mahmutbey mah'], 'Mahmutbey', { city: 'İstanbul', county: 'Bağcılar' }],
])('%j finds %s in its picker and as free text', (texts, name, parent) => {
  const { city, county } = parent;
  const names = county
    ? neighbourhoods[city][county]
    : Object.keys(city ? neighbourhoods[city] : neighbourhoods);
  for (const text of texts) {
    expect(districtFilter(names, parent)(text)[0]).toBe(name);
    expect(find(text).map(districtLabel)).toContain(
      [name, county, city].filter(Boolean).join(', '),
    );
  }
});

test('a common name gives many districts, which the rest of an address narrows', () => {
  expect(new Set(find('Cumhuriyet Mah.').map(districtLabel)).size).toBeGreaterThan(100);
  expect(find('Cumhuriyet Mah. Örnek Sk. 3, Şişli').map(districtLabel)).toEqual([
    'Cumhuriyet, Şişli, İstanbul',
  ]);
  expect(find('Ankara Cd. 5 Kadıköy İstanbul').map(districtLabel)[0]).toBe('Kadıköy, İstanbul');
});

test.each(['%', '_', 'a & !b:*'])('%s is plain text', (text) => {
  expect(find(text)).toEqual([]);
  expect(districtFilter(['İzmir'])(text)).toEqual([]);
});

test.each(DISTRICT_ALIASES)('the alias %s names a district on the list', (alias, district) => {
  expect(find(alias).map(districtLabel)).toContain(districtLabel(district));
});

test.each([
  ['taksim', 'Cihangir'],
  ['nisantasi', 'Harbiye'],
  ['halkalı', 'Halkalı Merkez'],
  ['ataköy', 'Ataköy 7-8-9-10. Kısım'],
  ['Batıkent', 'Kentkoop'],
  ['Florya', 'Şenlikköy'],
])('the everyday name %s covers %s among others', (text, name) => {
  const names = find(text).map(({ neighbourhood }) => neighbourhood);
  expect(names).toContain(name);
  expect(names.length).toBeGreaterThan(1);
});

test('merkez finds the centre of every city', () => {
  for (const { name: city } of cities) {
    const central = CENTRAL_COUNTIES[city]?.split(' ') ?? ['Merkez'];
    const found = districtFilter(Object.keys(neighbourhoods[city]), { city })('merkez');
    expect(found.toSorted()).toEqual(central.toSorted());
  }
});

const KADIKOY = { city: 'İstanbul', county: 'Kadıköy' };

test.each([
  [
    'Caferağa Mah. Lale Sk. No:7 B Blok Kat:2 D:3, 34710 Kadıköy/İstanbul',
    {
      ...KADIKOY,
      neighbourhood: 'Caferağa',
      addressText: 'Lale Sk. No:7 B Blok',
      floor: '2',
      unit: '3',
    },
  ],
  ['lale sk 7 moda', { ...KADIKOY, neighbourhood: 'Caferağa', addressText: 'Lale Sk. No:7' }],
  ['Kadıköy Lale Sk. 7', { ...KADIKOY, addressText: 'Lale Sk. No:7' }],
  ['Cumhuriyet Mah. Lale Sk. 7', { addressText: 'Lale Sk. No:7' }],
  ['Fatih Sultan Mehmet Cd. 7', { addressText: 'Fatih Sultan Mehmet Cd. No:7' }],
  [
    'Osmaniye, Lale Sk. 7, Bakırköy',
    {
      city: 'İstanbul',
      county: 'Bakırköy',
      neighbourhood: 'Osmaniye',
      addressText: 'Lale Sk. No:7',
    },
  ],
])('pasting %s fills what is certain', (text, fields) => {
  expect(addressFromText(index, text)).toEqual({ floor: null, unit: null, ...fields });
});
