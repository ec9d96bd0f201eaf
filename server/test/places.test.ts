import { expect, test } from 'vitest';
import { aPlace, CAFERAGA } from '../../test/support/samples';
import { invalid, refused, testServer } from './support/test-server';

const server = await testServer();

test('a place is stored under the official district names', async () => {
  expect(
    await server.addPlace({ city: 'ISTANBUL', county: 'kadikoy', neighbourhood: 'caferaga mh' }),
  ).toMatchObject({ ...CAFERAGA, avgOverall: null, reviewCount: 0 });
});

test.each([
  [{ county: 'Çankaya' }, 'county', 'unknown_district'],
  [{ neighbourhood: 'constructor' }, 'neighbourhood', 'unknown_district'],
  [{ lat: 29.02 }, 'lat', 'outside_turkey'],
  [{ addressText: 'x'.repeat(201) }, 'addressText', 'too_long'],
  [{ addressText: 'Caferağa, 34710 Kadıköy/İstanbul' }, 'addressText', 'no_street'],
  [{ type: 'castle' }, 'type', 'invalid'],
])('%j is refused', async (fields, field, code) => {
  const member = await server.member();
  expect(await member.send('createPlace', aPlace(fields))).toMatchObject(invalid(field, code));
});

test('floors are kept as typed, and a blank or a dash is no unit', async () => {
  for (const floor of ['0', '-1', 'Zemin', 'Bahçe katı'])
    expect((await server.addPlace({ floor })).floor).toBe(floor);
  expect(await server.addPlace({ floor: 0, unit: 3 })).toMatchObject({ floor: '0', unit: '3' });
  for (const unit of ['', '  ', '-']) expect((await server.addPlace({ unit })).unit).toBeNull();
});

test('an account adds 30 places a day, and retries are free', async () => {
  const member = await server.member();
  const first = aPlace();
  const retries = await Promise.all([1, 2, 3].map(() => member.call('createPlace', first)));
  expect(new Set(retries.map(({ id }) => id)).size).toBe(1);
  for (let count = 1; count < 30; count++) await member.call('createPlace', aPlace());
  expect(await member.send('createPlace', aPlace())).toMatchObject(refused(429, 'rate_limited'));
  expect(await member.call('createPlace', first)).toEqual(retries[0]);
});

test('nearby lists every place within 30 m, the same type and unit first', async () => {
  const pin = { lat: 40.97, lon: 29.06 };
  const north = (metres) => ({ ...pin, lat: pin.lat + metres / 111_195 });
  const office = await server.addPlace({ ...north(5), type: 'office', unit: '3' });
  const same = await server.addPlace({ ...north(29), unit: 'Daire 3' });
  await server.addPlace({ ...north(31), unit: '3' });
  const { items } = await server.visitor.call('listNearbyPlaces', {
    ...pin,
    type: 'home',
    unit: 'd.3',
  });
  expect(items).toMatchObject([
    { id: same.id, likelySame: true, distanceMetres: 29 },
    { id: office.id, likelySame: false },
  ]);
});

test('an address is stored tidied, with its floor and flat in their own fields', async () => {
  expect(
    await server.addPlace({ addressText: 'gül sitesi, b blok, kat 4 D:14 kadıköy' }),
  ).toMatchObject({
    addressText: 'Gül Sitesi B Blok',
    floor: '4',
    unit: '14',
  });
});
