import { expect, test } from 'vitest';
import { PLACE_SORTS } from '@rental/domain';
import { CAFERAGA } from '../../test/support/samples';
import { anImage, upload } from './support/files';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const ANKARA = {
  city: 'Ankara',
  county: 'Çankaya',
  neighbourhood: 'Kavaklıdere',
  lat: 39.91,
  lon: 32.86,
};

for (const [addressText, stars, fields] of [
  ['twice five', [5, 5]],
  ['thrice low', [2, 3, 3], { type: 'office' }],
  ['once five', [5]],
  ['unrated', []],
  ['elsewhere', [4], { neighbourhood: 'Göztepe', lon: 29.06 }],
]) {
  const place = await server.addPlace({ addressText, ...fields });
  for (const overall of stars) await server.addReview(place.id, { overall });
}
for (let count = 0; count < 45; count++) await server.addPlace(ANKARA);

test.each([
  [CAFERAGA, ['unrated', 'once five', 'thrice low', 'twice five']],
  [{ ...CAFERAGA, sort: 'highest' }, ['twice five', 'once five', 'thrice low', 'unrated']],
  [{ ...CAFERAGA, sort: 'most_reviewed' }, ['thrice low', 'twice five', 'once five', 'unrated']],
  [{ city: 'istanbul', county: 'KADIKÖY', neighbourhood: 'goztepe mah.' }, ['elsewhere']],
  [{ neighbourhood: 'Göztepe' }, ['elsewhere']],
  [{ county: 'KADIKÖY', neighbourhood: 'goztepe mah.' }, ['elsewhere']],
  [{ county: 'kadikoy', type: 'office' }, ['thrice low']],
  [{ neighbourhood: 'Moda', type: 'office' }, ['thrice low']],
  [{ city: 'istanbul', neighbourhood: 'caferaga', type: 'office' }, ['thrice low']],
  [{ city: 'ankara', neighbourhood: 'caferaga' }, []],
  [{ county: '%' }, []],
  [{ type: 'office', minRating: 2.7 }, ['thrice low']],
  [{ minRating: 4.5, city: '' }, ['once five', 'twice five']],
  [{ bbox: '29.05,40.9,29.1,41' }, ['elsewhere']],
  [{ city: '%' }, []],
  [{ city: "' OR 1=1" }, []],
])('%j finds %j', async (query, addresses) => {
  const { items } = await server.visitor.call('searchPlaces', query);
  expect(items.map(({ addressText }) => addressText.toLowerCase())).toEqual(addresses);
});

test.each([
  [{ county: 'merkez' }, 'city'],
  [{ city: 'istanbul', neighbourhood: 'goztepe' }, 'county'],
])('%j fits several districts, so its %s is asked for', async (query, field) => {
  expect(await server.visitor.send('searchPlaces', query)).toMatchObject(
    invalid(field, 'required'),
  );
});

test.each(PLACE_SORTS)('paging by %s returns each place once', async (sort) => {
  const ids = [];
  let cursor;
  do {
    const page = await server.visitor.call('searchPlaces', { city: 'Ankara', sort, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
});

test.each([
  ['cursor', 'forged'],
  ['bbox', '1,2,3'],
  ['sort', 'cheapest'],
  ['minRating', 'high'],
])('a bad %s is named', async (field, value) => {
  expect(await server.visitor.send('searchPlaces', { [field]: value })).toMatchObject(
    invalid(field, 'invalid'),
  );
});

test('a stored card has exactly the fields and values of its place', async () => {
  const { id } = await server.addPlace({
    ...ANKARA,
    addressText: 'A "quoted" \\ street}',
    floor: '0',
    unit: '3',
  });
  await upload(await server.addReview(id), 'Photo', await anImage().jpeg().toBuffer());
  const { reviews, photos, underReviewCount, photo, ...place } = await server.visitor.call(
    'getPlace',
    { id },
  );
  const [card] = (await server.visitor.call('searchPlaces')).items;
  expect(card).toEqual({ ...place, photo: { ...photo, thumbnailUrl: expect.any(String) } });
  expect((await fetch(card.photo.thumbnailUrl)).status).toBe(200);
});

test('a box lists the same places, in order, whether it holds few or very many', async () => {
  await server.insertPlaces(
    Array.from({ length: 2500 }, (_, index) => index + 1).map((n) => ({
      type: n % 25 === 0 ? 'office' : 'home',
      addressText: String(n),
      lat: 38.5 + (n % 49) / 1000,
      lon: 43.3 + (n % 51) / 1000,
      createdAt: new Date(n * 1000),
    })),
  );
  const numbers = Array.from({ length: 100 }, (_, index) => 2500 - index * 25);
  const inBox = numbers.filter((n) => n % 49 >= 3 && n % 51 <= 46);

  // Until the map's job has counted them, the box passes for a sparse one.
  for (const prepare of [() => {}, server.runJobs]) {
    await prepare();
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const query = { bbox: '43.29,38.5025,43.3465,38.56', type: 'office', cursor };
      const page = await server.visitor.call('searchPlaces', query);
      listed.push(...page.items.map(({ addressText }) => Number(addressText)));
      cursor = page.nextCursor;
    }
    expect(listed).toEqual(inBox);
  }
});
