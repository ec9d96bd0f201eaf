import { expect, test } from 'vitest';
import { DAY } from '@rental/domain';
import { aPlace, aReview } from '../../test/support/samples';
import { BUILDING_COLUMNS, readableBuilding } from '../src/features/buildings/building-queries';
import { findBuilding } from '../src/features/buildings/find-building';
import { testServer } from './support/test-server';

const server = await testServer();
const { db } = server;

const add = (addressText, fields = {}) => server.addPlace({ addressText, ...fields });
const buildingOf = async ({ id }) => (await server.visitor.call('getPlace', { id })).buildingId;
const read = (id) => readableBuilding(db, id).select(BUILDING_COLUMNS).executeTakeFirst();
const allBuildings = () => db.selectFrom('buildings').selectAll().orderBy('id').execute();

async function moderate(endpoint, { id }, input) {
  const moderator = await server.member({ role: 'moderator' });
  const { version } = await moderator.call('getPlaceCase', { id });
  await moderator.call(endpoint, { id, version, ...input });
}

test('flats that are added together share one building, whose title has no unit', async () => {
  const flats = await Promise.all(
    ['Lale Sk. No:1 D:3', 'lale sokak 1/4', 'LALE SK 1'].map((text) => add(text)),
  );
  expect(new Set(flats.map(({ buildingId }) => buildingId)).size).toBe(1);
  expect(await read(flats[0].buildingId)).toMatchObject({ title: 'Lale Sk. No:1', estateId: null });
});

test('an address finds its building and estate, and writes nothing', async () => {
  const { buildingId } = await add('Nergis Sk. No:4 Gül Sitesi', { unit: 'A Blok D:3' });
  const { estateId, block } = await read(buildingId);
  expect([block, (await read(estateId)).title]).toEqual(['A Blok', 'Gül Sitesi']);

  const before = await allBuildings();
  const find = (addressText) => findBuilding(db, aPlace({ addressText }));
  expect(await find('gul sitesi a blok')).toEqual({ buildingId, estateId });
  expect(await find('Nergis Sk. No:4 F Blok')).toEqual({ buildingId: null, estateId });
  expect(await find('Nergis Sk. No:5')).toEqual({ buildingId: null, estateId: null });
  expect(await allBuildings()).toEqual(before);
});

test('an unlisted place shapes no building until its review is published', async () => {
  const [byDoor, byName] = [await add('Sümbül Sk. No:2'), await add('Sümbül Sk. Deniz Apt.')];
  const before = await allBuildings();
  const author = await server.member();
  const unlisted = await author.call(
    'createPlace',
    aPlace({ addressText: 'Sümbül Sk. No:2 Deniz Apt.', unit: '5', concealed: true }),
  );
  expect([unlisted.buildingId, await allBuildings()]).toEqual([null, before]);

  await author.call('createReview', aReview(unlisted.id));
  for (const place of [byName, unlisted]) expect(await buildingOf(place)).toBe(byDoor.buildingId);
  expect(await read(byName.buildingId)).toMatchObject({
    id: byDoor.buildingId,
    title: 'Sümbül Sk. No:2 Deniz Apt.',
  });
});

test('a corrected place leaves the building to its neighbours, and a restored one gets its own back', async () => {
  const [first, second] = [
    await add('Zambak Sk. No:1'),
    await add('Zambak Sk. No:1', { type: 'office' }),
  ];
  await moderate('correctPlace', first, { addressText: 'Zambak Sk. No:3' });
  const own = await buildingOf(first);
  expect(own).not.toBe(first.buildingId);
  expect(await buildingOf(second)).toBe(first.buildingId);

  await moderate('decidePlace', first, { action: 'withdraw_place', reason: 'other' });
  expect(await read(own)).toBeUndefined();
  await moderate('decidePlace', first, { action: 'restore_place' });
  expect(await buildingOf(first)).toBe(own);
});

test('a purge leaves no building that only its places described', async () => {
  const before = await allBuildings();
  const member = await server.member();
  await member.call('createPlace', aPlace({ addressText: 'Yalnız Sitesi A Blok' }));
  await member.call('createPlace', aPlace({ addressText: 'Lale Sk. No:1 Huzur Apt.' }));
  await member.call('deleteMe');
  server.advanceClock(2 * DAY);
  await server.runJobs();
  expect(await allBuildings()).toEqual(before);
});
