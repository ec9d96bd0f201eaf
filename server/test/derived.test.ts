import { expect, test } from 'vitest';
import { formatBox, TURKEY } from '@rental/domain';
import { DERIVED } from '../src/derived';
import { addressIndex } from '../src/features/places/index-place';
import { rebuild, rebuildOutdated } from '../src/infra/derived/rebuild';
import { derivedRows, forgetDerived } from './support/derived';
import { testServer } from './support/test-server';

const server = await testServer();
const { db, visitor } = server;

for (let count = 0; count < 30; count++) await server.addPlace();
const [best, office] = [await server.addPlace(), await server.addPlace({ type: 'office' })];
await server.addReview(best.id, { overall: 5, rent: 20_000, currency: 'TRY' });
await server.addReview(office.id, { overall: 2 });
await server.runJobs();

const wholeMap = (filters) =>
  visitor.call('getMap', { bbox: formatBox(TURKEY), zoom: 5, ...filters });

test.each([
  [{ minRating: 3 }, best],
  [{ type: 'home', minRating: 1 }, best],
  [{ type: 'office' }, office],
])('the one place that %j leaves in a full cell is its pin', async (filters, { id }) => {
  expect(await wholeMap(filters)).toMatchObject({ clusters: [], places: [{ id }] });
});

test('a rebuild mends what was lost, and reports its way', async () => {
  const sound = await derivedRows(db);
  await forgetDerived(db);
  const reports = [];
  await rebuild(db, DERIVED, (progress) => reports.push(progress));
  expect(await derivedRows(db)).toEqual(sound);
  expect(reports).toContainEqual({ name: 'places', done: 32, total: 32 });
  expect(await db.selectFrom('staleKeys').selectAll().execute()).toEqual([]);
});

test('a new version is rebuilt once, by servers that start together and after a kill', async () => {
  const done = [];
  const upgraded = (diesAfter) => ({
    ...addressIndex,
    version: 'next',
    batchSize: 2,
    async recompute(_trx, keys) {
      if (done.length >= diesAfter) throw new Error('killed');
      done.push(...keys);
    },
  });
  const start = (diesAfter) => rebuildOutdated(db, [upgraded(diesAfter)]);
  await expect(start(10)).rejects.toThrow('killed');
  const doneWhenItServes = () => start().then(() => new Set(done).size);
  expect(await Promise.all([doneWhenItServes(), doneWhenItServes()])).toEqual([32, 32]);
  await start();
  expect(done).toHaveLength(32);
});

test('a withdrawn place loses its pin at once, before the job has run', async () => {
  const moderator = await server.member({ role: 'moderator' });
  await moderator.call('decidePlace', { id: office.id, action: 'withdraw_place', reason: 'spam' });
  expect(await wholeMap({ type: 'office' })).toEqual({ clusters: [], places: [] });
});
