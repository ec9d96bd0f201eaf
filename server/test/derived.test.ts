import { expect, test } from 'vitest';
import { formatBox, TURKEY } from '@rental/domain';
import { DERIVED } from '../src/derived';
import { outdated, rebuild } from '../src/infra/derived/rebuild';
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

test('a new version is outdated until a rebuild has run to its end', async () => {
  const [first, ...others] = DERIVED;
  const upgraded = { ...first, version: 'next' };
  const killed = { ...upgraded, recompute: () => Promise.reject(new Error('killed')) };
  await expect(rebuild(db, [killed])).rejects.toThrow('killed');
  expect(await outdated(db, [upgraded, ...others])).toEqual([upgraded]);
  await rebuild(db, [upgraded]);
  expect(await outdated(db, [upgraded, ...others])).toEqual([]);
});

test('a withdrawn place loses its pin at once, before the job has run', async () => {
  const moderator = await server.member({ role: 'moderator' });
  await moderator.call('decidePlace', { id: office.id, action: 'withdraw_place', reason: 'spam' });
  expect(await wholeMap({ type: 'office' })).toEqual({ clusters: [], places: [] });
});
