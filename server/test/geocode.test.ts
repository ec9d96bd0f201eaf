import { expect, test } from 'vitest';
import { localGeocoder, SAMPLE_STREETS } from '../../dev/geocoder';
import { addStreets } from '../../dev/demo/streets';
import { updatePlace } from '../src/features/places/update-place';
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
  await server.db.transaction().execute((trx) => updatePlace(trx, id, { withdrawnAt: new Date() }));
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
      addressText: 'Tütüncü Mehmet Cd.',
      buildingId: null,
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
  await addStreets(server, SAMPLE_STREETS);
  for (const q of ['örnek sokağı, Moda', 'Örnek Martı Sk. Ankara', 'Bilinmeyen Sk. Şişli'])
    expect((await localGeocoder.search(q))[0]).toEqual(await best(q));
});

test('known streets, buildings and estates are suggested as they are typed, with their pins', async () => {
  const pin = { lat: 40.9911, lon: 29.0311 };
  const { buildingId } = await server.addPlace({
    addressText: 'Sardunya Sk. No:4 Palmiye Sitesi B Blok',
    unit: '7',
    ...pin,
  });
  expect(await best('sardun')).toMatchObject({
    addressText: 'Sardunya Sk.',
    precision: 'street',
    ...pin,
  });
  expect(await best('palmiy')).toMatchObject({
    formatted: 'Palmiye Sitesi, Caferağa, Kadıköy, İstanbul',
    ...pin,
  });
  expect(await best('palmiye b blok')).toMatchObject({
    addressText: 'Sardunya Sk. No:4 Palmiye Sitesi B Blok',
    precision: 'address',
    buildingId,
  });
});

test.each([
  ['Ataköy', 'Bakırköy'],
  ['Bahçeşehir', 'Başakşehir'],
  ['Alsancak', 'Konak'],
  ['Batıkent', 'Yenimahalle'],
  ['Florya', 'Bakırköy'],
  ['K.Çekmece', 'Küçükçekmece'],
  ['Evka 3', 'Bornova'],
])("%s is first the big city's, in %s", async (q, county) => {
  expect(await best(q)).toMatchObject({ county });
});

test('a namesake that has places comes before them', async () => {
  const district = { city: 'Ankara', county: 'Etimesgut' };
  await server.addPlace({ ...district, neighbourhood: 'Alsancak', addressText: '2101. Sk. No:1' });
  expect(await best('Alsancak')).toMatchObject(district);
});
