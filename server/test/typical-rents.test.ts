import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { importCpi } from '../src/features/cpi/import-cpi';
import { cpiDownload, laterMonths } from './support/cpi-download';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;
const folder = scratchFolder();
const county = { city: 'İzmir', county: 'Karşıyaka' };
const bostanli = { ...county, neighbourhood: 'Bostanlı' };

async function rentFlat(door, unit, review) {
  const place = await server.addPlace({ ...bostanli, addressText: `Lale Sk. No:${door}`, unit });
  const usual = { tenancyEnd: '2025-06', rent: 31_000, currency: 'TRY', facts: { rooms: '2+1' } };
  await server.addReview(place.id, { ...usual, ...review });
  return place;
}

async function typicalRents(district = bostanli) {
  await server.runJobs();
  return (await visitor.call('getDistrictSummary', district)).items[0].typicalRents;
}

test('a typical rent takes five buildings with a recent lira rent of one size', async () => {
  server.setClock('2027-01-08T09:00:00Z');
  for (const door of [1, 2, 3, 4]) await rentFlat(door, '1');
  await rentFlat(4, '2');
  await rentFlat(5, '1', { facts: { rooms: '4+' } });
  await rentFlat(6, '1', { currency: 'EUR' });
  await rentFlat(7, '1', { tenancyEnd: '2023-12' });
  await rentFlat(8, '1', { facts: {} });
  expect(await typicalRents()).toEqual([]);

  await rentFlat(9, '1');
  // The middle of ₺30–35 bin, times November 2026's index over 2025's.
  for (const district of [bostanli, county, { city: 'İzmir' }])
    expect(await typicalRents(district)).toEqual([{ size: '2+1', rent: 46_000, count: 6 }]);
  const ranked = async (size) =>
    (await visitor.call('rankNeighbourhoods', { ...county, size })).items;
  expect(await ranked()).toMatchObject([{ typicalRent: 46_000 }]);
  expect(await ranked('4+')).toMatchObject([{ typicalRent: null }]);
});

test('it follows an imported index, and the passing of time', async () => {
  const path = join(folder, 'cpi.csv');
  writeFileSync(path, cpiDownload(laterMonths(1, 10)));
  await importCpi(server.db, path);
  expect(await typicalRents(county)).toMatchObject([{ rent: 51_000 }]);

  server.setClock('2028-06-30T09:00:00Z');
  expect(await typicalRents(county)).toHaveLength(1);
  server.setClock('2028-07-01T09:00:00Z');
  expect(await typicalRents(county)).toEqual([]);
});

test('search filters by the rooms that most tenants gave, however the plus is sent', async () => {
  const { id } = await rentFlat(20, '1', { facts: { rooms: '1+0' } });
  for (const rooms of ['1+1', '1+1']) await server.addReview(id, { facts: { rooms } });
  const found = async (query) =>
    (await (await fetch(`${server.url}/api/v1/places?${query}`)).json()).items;
  for (const query of ['rooms=1%2B1', 'rooms=1+1&city=izmir', 'rooms=1%2B1&q=lale+sk'])
    expect(await found(query)).toMatchObject([{ id, size: '1+1' }]);
  expect(await found('rooms=4+')).toMatchObject([{ size: '4+' }]);
  expect(await found('rooms=1%2B0')).toEqual([]);
});
