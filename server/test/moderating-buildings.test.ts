import { expect, test } from 'vitest';
import { derivedRows, rebuiltFromNothing } from './support/derived';
import { refused, testServer } from './support/test-server';

const server = await testServer();
const { db, visitor } = server;
const moderator = await server.member({ role: 'moderator' });
const colleague = await server.member({ role: 'moderator' });

const caseOf = ({ buildingId: id }) => moderator.call('getBuildingCase', { id });
const actionsIn = ({ history }) => history.map(({ action }) => action);

async function reviewed(addressText, fields = {}) {
  const place = await server.addPlace({ addressText, ...fields });
  await server.addReview(place.id);
  return place;
}

/** What readers get once the jobs have run, which a rebuild must leave as it is. */
async function settled({ buildingId: id }) {
  await server.runJobs();
  expect(await derivedRows(db)).toEqual(await rebuiltFromNothing(db));
  return visitor.call('getBuilding', { id });
}

test('of two names given at once one wins, and it lasts until it is taken back', async () => {
  const place = await reviewed('Han Sk. No:1');
  const { id, version } = await caseOf(place);
  const rename = { id, version, name: 'Köşe Han', note: 'As on its door' };
  const replies = await Promise.all(
    [moderator, colleague].map((each) => each.send('renameBuilding', rename)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  await server.addPlace({ addressText: 'Han Sk. No:1 Başka Apt.', unit: '2' });
  expect((await settled(place)).title).toBe('Köşe Han');
  expect((await caseOf(place)).history).toMatchObject([
    { action: 'rename_building', reason: 'Köşe Han', note: 'As on its door' },
  ]);
  expect(await moderator.call('renameBuilding', { id, version: 2, name: null })).toMatchObject({
    title: 'Han Sk. No:1 Başka Apt.',
  });
});

test('a joined building brings its reviews, its link and its later places', async () => {
  const at = { lat: 40.99 };
  const [corner, side] = [await reviewed('Köşe Cd. No:1', at), await reviewed('Yan Sk. No:2', at)];
  const { id, version, nearby } = await caseOf(side);
  expect(nearby).toMatchObject([{ id: corner.buildingId, distanceMetres: 0 }]);

  const join = (into) => moderator.send('joinBuildings', { id, version, into });
  expect(await join(id)).toMatchObject(refused(409, 'cannot_merge'));
  expect(actionsIn((await join(corner.buildingId)).body)).toEqual(['join_buildings']);
  expect(
    await colleague.send('joinBuildings', { id, version, into: corner.buildingId }),
  ).toMatchObject(refused(409, 'stale_version'));

  await reviewed('Yan Sk. No:2 D:5', at);
  expect(await settled(side)).toMatchObject({ id: corner.buildingId, reviewCount: 3 });
});

test('estates join estates only, and then pool all their blocks', async () => {
  const [first, second] = [
    await reviewed('Ada Sitesi A Blok'),
    await reviewed('Kule Sitesi B Blok'),
  ];
  const [{ estateId: into }, { estateId: id }] = [await settled(first), await settled(second)];
  for (const [name, input] of [
    ['joinBuildings', { id, into: first.buildingId }],
    ['movePlace', { id: first.id, buildingId: id }],
  ])
    expect(await moderator.send(name, { version: 1, ...input })).toMatchObject(
      refused(409, 'cannot_merge'),
    );

  await moderator.call('joinBuildings', { id, into, version: 1 });
  expect(await settled({ buildingId: id })).toMatchObject({
    id: into,
    blockCount: 2,
    reviewCount: 2,
  });

  await moderator.call('separateBuildings', { id: into, joinedId: id, version: 2 });
  for (const buildingId of [id, into])
    expect(await settled({ buildingId })).toMatchObject({ id: buildingId, reviewCount: 1 });
});

test('any join can be undone, and gives back what it had brought', async () => {
  const [a, b, c] = [
    await reviewed('Bir Sk. 1'),
    await reviewed('İki Sk. 2'),
    await reviewed('Üç Sk. 3'),
  ];
  const correct = async (name, place, input) =>
    moderator.send(name, { ...(await caseOf(place)), ...input });
  await correct('renameBuilding', b, { name: 'İkiz Han' });
  await correct('joinBuildings', a, { into: b.buildingId });
  await correct('joinBuildings', b, { into: c.buildingId });
  await reviewed('İki Sk. 2 D:7');
  expect(await settled(a)).toMatchObject({ id: c.buildingId, title: 'İkiz Han', reviewCount: 4 });

  const { body } = await correct('separateBuildings', c, { joinedId: b.buildingId });
  expect(body).toMatchObject({ id: b.buildingId, joined: [{ id: a.buildingId }] });
  expect(await settled(a)).toMatchObject({ id: b.buildingId, title: 'İkiz Han', reviewCount: 3 });
  expect(await settled(c)).toMatchObject({ title: 'Üç Sk. No:3', reviewCount: 1 });
  expect((await correct('separateBuildings', c, { joinedId: a.buildingId })).status).toBe(404);

  await correct('separateBuildings', b, { joinedId: a.buildingId });
  expect(await settled(a)).toMatchObject({ id: a.buildingId, reviewCount: 1 });
});

test('a moved place counts toward its new building, until it is moved back', async () => {
  const [home, stray] = [await reviewed('Ön Sk. No:3'), await reviewed('Arka Sk. No:4')];
  const move = (version, buildingId) =>
    moderator.send('movePlace', { id: stray.id, version, buildingId });

  const { body: moved } = await move(1, home.buildingId);
  expect(moved).toMatchObject({ buildingId: home.buildingId, moved: true, version: 2 });
  expect([moved, await caseOf(home)].map(actionsIn)).toEqual([['move_place'], ['move_place']]);
  expect((await settled(home)).reviewCount).toBe(2);

  expect(await move(1, null)).toMatchObject(refused(409, 'stale_version'));
  expect((await move(2, null)).body).toMatchObject({ buildingId: stray.buildingId, moved: false });
  expect((await settled(home)).reviewCount).toBe(1);
});
