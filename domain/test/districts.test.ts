import cities from '@rental/data/cities.json';
import neighbourhoods from '@rental/data/neighbourhoods.json';
import { expect, test } from 'vitest';
import {
  DISTRICT_ALIASES,
  distanceMetres,
  districtFilter,
  districtLabel,
  findDistricts,
  indexDistricts,
} from '../src';

const index = indexDistricts(cities, neighbourhoods);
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

test.each([
  [['İSTANBUL', 'ISTANBUL', 'ıstanbul', 'İstanbul'.normalize('NFD')], 'İstanbul', {}],
  [['igdir'], 'Iğdır', {}],
  [['Urfa'], 'Şanlıurfa', {}],
  [['KADIKÖY', 'kadikoy', "Kadıköy'de", 'Kadıköy’de'], 'Kadıköy', { city: 'İstanbul' }],
  [['sisli'], 'Şişli', { city: 'İstanbul' }],
  [['kagithane'], 'Kağıthane', { city: 'İstanbul' }],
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
