import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { HOUR, SECOND } from '@rental/domain';
import { apiClient } from '../../../dev/api-client';
import { scratchDatabase } from '../../../scripts/postgres';
import { lockName } from '../../src/infra/database/locks';
import { appliedMigrations, migrate, missingMigrations } from '../../src/infra/database/migrate';
import { liftTimeouts } from '../../src/infra/database/timeouts';
import { spendLimit } from '../../src/infra/rate-limits';
import { openServices } from '../../src/infra/services';
import { readSettings } from '../../src/infra/settings';
import { startServer } from '../../src/start';
import { scratchFolder } from '../support/scratch-folder';
import { refused } from '../support/test-server';

const database = await scratchDatabase(process.env.TEST_DATABASE_URL);
const settings = readSettings({
  DATABASE_URL: database.url,
  DATA_DIR: scratchFolder(),
  PORT: '0',
  LOG_LEVEL: 'silent',
});
const instances = await Promise.all(
  [2 * SECOND, 0, 0, 0].map((statementTimeout) => openServices(settings, { statementTimeout })),
);
const [impatient, ...others] = instances;
const { url, stop } = await startServer(impatient, []);
afterAll(async () => {
  await Promise.all([stop(), ...others.map(({ db }) => db.destroy())]);
  await database.drop();
});

test('instances that start together on an empty database migrate it once', async () => {
  expect((await appliedMigrations(impatient.db)).sort()).toEqual(await missingMigrations([]));
});

test('a limit holds across instances', async () => {
  const limit = { name: 'test', max: 7, window: HOUR };
  const tries = instances.flatMap(({ db, now }) =>
    Array.from({ length: 5 }, () =>
      db.transaction().execute((trx) => spendLimit(trx, limit, 'someone', now())),
    ),
  );
  const outcomes = await Promise.allSettled(tries);
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(7);
});

test('a statement that runs out of time answers 503, and the next one works', async () => {
  const readPlace = () => apiClient(url).send('getPlace', { id: crypto.randomUUID() });
  await others[0].db.transaction().execute(async (trx) => {
    await sql`lock table places`.execute(trx);
    expect(await readPlace()).toMatchObject(refused(503, 'unavailable'));
  });
  expect(await readPlace()).toMatchObject(refused(404, 'not_found'));
});

test("an instance outwaits another's long migration", async () => {
  let migrated;
  await impatient.db.transaction().execute(async (trx) => {
    await liftTimeouts(trx);
    await lockName(trx, 'migrations');
    migrated = impatient.db.transaction().execute(migrate);
    await sql`select pg_sleep(2.5)`.execute(trx);
  });
  await expect(migrated).resolves.toBeUndefined();
});
