import { afterEach, expect, test } from 'vitest';
import { DERIVED } from '../../src/derived';
import { lockPlace } from '../../src/features/places/lock-place';
import { updatePlace } from '../../src/features/places/update-place';
import { rebuild } from '../../src/infra/derived/rebuild';
import { runCommand } from '../support/command';
import { derivedRows, forgetDerived, rebuiltFromNothing } from '../support/derived';
import { testServer } from '../support/test-server';

const server = await testServer();
const { db } = server;

afterEach(async () => {
  await server.runJobs();
  expect(await derivedRows(db)).toEqual(await rebuiltFromNothing(db));
});

test('a change that commits after the job has read its area is not lost', async () => {
  const { id } = await server.addPlace();
  await db.transaction().execute(async (trx) => {
    await updatePlace(trx, id, { type: 'office' });
    await server.runJobs();
  });
  expect(await db.selectFrom('mapCells').select('type').distinct().execute()).toEqual([
    { type: 'home' },
  ]);
});

test('a rebuild waits for no writer, and leaves a locked place to the job', async () => {
  const { id } = await server.addPlace();
  await forgetDerived(db);
  await db.transaction().execute(async (trx) => {
    await lockPlace(trx, id);
    await rebuild(db, DERIVED);
  });
  expect(await db.selectFrom('places').select('id').where('card', '=', '{}').execute()).toEqual([
    { id },
  ]);
});

test('the rebuild command runs beside writers and the job', async () => {
  const ids = await server.insertPlaces(
    Array.from({ length: 1500 }, (_, index) => ({ lat: 40 + index / 5000, lon: 29 })),
  );
  const { DATABASE_URL, DATA_DIR } = server.services.settings;
  let outcome;
  void runCommand(['rebuild'], { DATABASE_URL, DATA_DIR }).then((result) => (outcome = result));
  while (!outcome)
    await Promise.all([server.runJobs(), ...ids.slice(0, 5).map((id) => server.addReview(id))]);
  expect(outcome).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/places: (\d+) of \1/),
  });
});
