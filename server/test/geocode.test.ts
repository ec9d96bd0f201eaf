import { expect, test } from 'vitest';
import { localGeocoder } from '../../dev/geocoder';
import { addStreets } from '../../dev/demo/streets';
import { testServer } from './support/test-server';

const server = await testServer();
const geocode = async (q) => (await server.visitor.call('geocode', { q })).items;
const best = async (q) => (await geocode(q))[0];

test.each([
  ['İzmir', 'İzmir', 'city'],
  ['kadı', 'Kadıköy, İstanbul', 'county'],
  ['Bilinmeyen Sk. No:3, Şişli', 'Şişli, İstanbul', 'county'],
  ['Şişli Bilinmeyen Sk.', 'Şişli, İstanbul', 'county'],
  ['Ankara Cd. 5 Gül Apt. Moda', 'Caferağa, Kadıköy, İstanbul', 'county'],
])('with no streets known, %s is at the centre of %s', async (q, formatted, precision) => {
  expect(await best(q)).toMatchObject({ formatted, precision });
});

test('text that names nothing has no answer', async () => {
  for (const q of ['Bilinmeyen Sk. 3', '%', "' OR 1=1"]) expect(await geocode(q)).toEqual([]);
});

test('approximate and unlisted places teach nothing', async () => {
  const texts = ['Gizli Sk. 1 Erenköy Kadıköy', 'Gizli Sk.', 'Erenköy Kadıköy'];
  const before = await Promise.all(texts.map(geocode));
  const address = { addressText: 'Gizli Sk. No:1', neighbourhood: 'Erenköy' };
  await server.addPlace({ ...address, approximate: true });
  const { id } = await server.addPlace(address);
  await server.db
    .updateTable('places')
    .set({ withdrawnAt: new Date() })
    .where('id', '=', id)
    .execute();
  expect(await Promise.all(texts.map(geocode))).toEqual(before);
});

test('pins teach a door, its street and its neighbourhood, and outvote a stray one', async () => {
  for (const [door, lat] of [
    [1, 40.971],
    [3, 40.972],
    [5, 41.9],
  ]) {
    const addressText = `Gül Apt. Tütüncü Mehmet Cd.No:${door} D:2`;
    await server.addPlace({ addressText, neighbourhood: 'Göztepe', lat, lon: 29.06 });
  }
  expect(await best('tutuncu mehmet caddesi 1')).toMatchObject({
    precision: 'address',
    lat: 40.971,
  });
  for (const q of ['Tütüncümehmet Cd. 9, Kadıköy', 'Tütüncü Mehmet Cd. eczanenin üstü, Kadıköy']) {
    expect(await best(q)).toEqual({
      formatted: 'Tütüncü Mehmet Cd., Göztepe, Kadıköy, İstanbul',
      ...{ city: 'İstanbul', county: 'Kadıköy', suburb: 'Göztepe' },
      ...{ lat: 40.972, lon: 29.06, precision: 'street' },
    });
  }
  expect(await best('Gül Sk. Göztepe Kadıköy')).toMatchObject({
    precision: 'neighbourhood',
    lat: 40.972,
  });
  expect(await best('Tütüncü Mehmet Cd. Ankara')).toMatchObject({ precision: 'city' });
});

test('the stand-in answers as a server with the sample streets does', async () => {
  await addStreets(server);
  for (const q of ['örnek sokağı, Moda', 'Örnek Martı Sk. Ankara', 'Bilinmeyen Sk. Şişli'])
    expect((await localGeocoder.search(q))[0]).toEqual(await best(q));
});
