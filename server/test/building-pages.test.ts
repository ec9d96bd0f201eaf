import { expect, test } from 'vitest';
import { DAY, NEIGHBOURS_IN_SUMMARY } from '@rental/domain';
import { derivedRows, rebuiltFromNothing } from './support/derived';
import { refused, testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;
const moderator = await server.member({ role: 'moderator' });

const dues = (amount, tenancyEnd, facts = {}) => ({
  tenancyEnd,
  facts: { dues: { amount, currency: 'TRY' }, ...facts },
});

async function read(id) {
  await server.runJobs();
  return visitor.call('getBuilding', { id });
}

async function allIds(name, input) {
  const { items, nextCursor } = await visitor.call(name, input);
  const rest = nextCursor ? await allIds(name, { ...input, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...rest];
}

test("a building and its estate pool what neighbours share, and never an owner's part", async () => {
  const inBlock = (block, fields) =>
    server.addPlace({ addressText: `Çınar Sitesi ${block} Blok`, ...fields });
  const flat = await inBlock('A', { unit: '1' });
  const shop = await inBlock('A', { type: 'business' });
  const far = await inBlock('B', { unit: '7' });
  await inBlock('B', { unit: '8' });
  await server.addReview(flat.id, dues(900, '2024-01', { damp: 'yes', pressure: 'yes' }));
  await server.addReview(flat.id, { building: 4, ...dues(3000, '2026-01', { damp: 'no' }) });
  await server.addReview(shop.id, dues(9000, '2025-12', { damp: 'yes', parking: 'no' }));
  await server.addReview(far.id, { building: 1, location: 5, ...dues(3000, '2026-02') });

  const block = await read(flat.buildingId);
  expect(block).toMatchObject({
    title: 'Çınar Sitesi A Blok',
    types: ['home', 'business'],
    ...{ blockCount: 0, placeCount: 2, reviewCount: 3, avgBuilding: 3.3, avgLocation: 2 },
    dues: { amount: 3000, currency: 'TRY', year: 2026 },
    facts: [
      { fact: 'damp', count: 2, total: 3 },
      { fact: 'parking', count: 0, total: 1 },
    ],
  });
  expect(JSON.stringify(block)).not.toMatch(/owner|overall/i);

  const { blocks, estate, ...card } = await read(block.estateId);
  expect([estate, block.estate]).toEqual([null, card]);
  expect(card).toMatchObject({
    ...{ kind: 'estate', title: 'Çınar Sitesi', blockCount: 2, placeCount: 4 },
    ...{ reviewedPlaceCount: 3, reviewCount: 4, avgBuilding: 2.8, avgLocation: 2.8 },
  });
  expect(blocks).toEqual([
    { id: flat.buildingId, name: 'A Blok', reviewCount: 3, avgBuilding: 3.3 },
    { id: far.buildingId, name: 'B Blok', reviewCount: 1, avgBuilding: 1 },
  ]);

  const alone = await inBlock('C', { unit: '2' });
  await server.runJobs();
  expect((await visitor.call('getPlaceSummary', { id: alone.id })).building).toMatchObject({
    otherUnits: [],
    estate: { id: card.id, reviewCount: 4 },
  });
});

test("an estate's places and reviews come a page at a time, each once, and a summary stays short", async () => {
  const places = [];
  for (let unit = 1; unit <= 23; unit++)
    places.push(
      await server.addPlace({ addressText: `Ladin Sitesi ${'ABC'[unit % 3]} Blok`, unit }),
    );
  const reviews = [];
  for (const [index, { id }] of [...places.slice(0, 12), places[5]].entries())
    reviews.unshift(await server.addReview(id, { facts: { noise: index % 4 ? 'no' : 'yes' } }));
  const ids = reviews.map((review) => review.id);
  const { estateId: id } = await read(places[0].buildingId);

  const listed = await allIds('listBuildingPlaces', { id });
  expect(listed[0]).toBe(places[5].id);
  expect(listed.sort()).toEqual(places.map((place) => place.id).sort());
  expect(await allIds('listBuildingReviews', { id })).toEqual(ids);
  expect((await visitor.call('listBuildingReviews', { id })).items[0]).toMatchObject({
    block: 'A Blok',
    unit: '6',
  });
  expect(await allIds('listBuildingReviews', { id, verified: 'true' })).toEqual([]);
  expect(await allIds('listBuildingReviews', { id, problem: 'noise' })).toEqual(
    ids.filter((_, index) => index % 4 === 0),
  );

  await moderator.call('addVote', { id: ids[11] });
  await server.runJobs();
  const byVotes = await allIds('listBuildingReviews', { id, sort: 'helpful' });
  expect([byVotes[0], new Set(byVotes).size]).toEqual([ids[11], ids.length]);

  const { building } = await visitor.call('getPlaceSummary', { id: places[2].id });
  expect(building.otherUnits).toHaveLength(NEIGHBOURS_IN_SUMMARY);
  expect(building.otherUnits[0].id).toBe(places[5].id);
});

test('what moderators take down leaves the list at once, and the totals with the next job', async () => {
  const add = (unit) => server.addPlace({ addressText: 'Kavak Sk. No:5', unit });
  const [first, second] = [await add('1'), await add('2')];
  const hidden = await server.addReview(first.id);
  await server.addReview(second.id);
  const { id } = await read(first.buildingId);
  const withdraw = (place) =>
    moderator.call('decidePlace', { id: place.id, action: 'withdraw_place', reason: 'spam' });

  await moderator.call('decideReview', {
    id: hidden.id,
    version: 1,
    action: 'hide',
    reason: 'spam',
  });
  await withdraw(second);
  expect(await allIds('listBuildingReviews', { id })).toEqual([]);
  expect(await read(id)).toMatchObject({ placeCount: 1, reviewCount: 0, avgBuilding: null });

  await withdraw(first);
  for (const name of ['getBuilding', 'listBuildingPlaces', 'listBuildingReviews'])
    expect(await visitor.send(name, { id })).toMatchObject(refused(404, 'not_found'));
  await server.runJobs();
  expect(await derivedRows(server.db)).toEqual(await rebuiltFromNothing(server.db));
});

test('a saved building or estate brings news once, follows a join, and goes with the account', async () => {
  const [a, b, annex] = await Promise.all(
    ['Meşe Sitesi A Blok', 'Meşe Sitesi B Blok', 'Ek Sk. No:1'].map((addressText) =>
      server.addPlace({ addressText }),
    ),
  );
  const { estateId } = await read(a.buildingId);
  const [keen, other] = [await server.member(), await server.member()];
  const saved = async (member) =>
    (await member.call('listSavedBuildings')).items.map(({ id }) => id);
  const news = async (member) =>
    (await member.call('listNotifications')).items.map(({ reviewId }) => reviewId);
  await keen.call('savePlace', a);
  for (const id of [annex.buildingId, a.buildingId, estateId, estateId])
    await keen.call('saveBuilding', { id });
  await other.call('saveBuilding', { id: annex.buildingId });

  await moderator.call('joinBuildings', { id: annex.buildingId, into: a.buildingId, version: 1 });
  const [inA, inB] = [await server.addReview(a.id), await server.addReview(b.id)];
  expect(await saved(keen)).toEqual([estateId, a.buildingId]);
  expect([await news(keen), await news(other)]).toEqual([[inB.id, inA.id], [inA.id]]);

  await other.call('unsaveBuilding', { id: a.buildingId });
  expect(await saved(other)).toEqual([]);
  expect((await keen.call('exportMyData')).savedBuildings).toHaveLength(2);
  await keen.call('deleteMe');
  server.advanceClock(2 * DAY);
  await server.runJobs();
  expect(await server.db.selectFrom('savedBuildings').selectAll().execute()).toEqual([]);
});
