import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { SECOND } from '@rental/domain';
import { brokenInvariants } from '../../../dev/invariants';
import { startPgBouncer } from '../../../scripts/pgbouncer';
import { runSql } from '../../../scripts/postgres';
import { backUp } from '../../src/features/backup/back-up';
import { migrate } from '../../src/infra/database/migrate';
import { openDatabase } from '../../src/infra/database/open';
import { PREPARED_SQL_BUDGET } from '../../src/infra/database/statement-names';
import { createLog } from '../../src/infra/log';
import { Outage } from '../../src/infra/outage';
import { runCommand } from '../support/command';
import { addCommunity } from '../support/community';
import { emptyInstallation } from '../support/empty-installation';
import { openLine } from '../support/line';
import { testServer } from '../support/test-server';

const { DATABASE_URL, DATA_DIR } = await emptyInstallation('postgres');
await runSql(DATABASE_URL, "alter role current_user set datestyle = 'SQL, DMY'");
const pooler = await startPgBouncer(DATABASE_URL);
afterAll(pooler.stop);

async function open(url, statementTimeout) {
  const database = await openDatabase({ DATABASE_URL: url }, createLog('silent'), statementTimeout);
  onTestFinished(database.engine.end);
  return database;
}
const many = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

describe.each([
  ['directly', DATABASE_URL],
  ['through PgBouncer', pooler.url],
])('connected %s', (_way, url) => {
  test("dates, numbers and isolation are right whatever the database's settings", async () => {
    const { db, reader } = await open(url);
    const query = (index) => sql`
      select ${index}::int as index, '2027-01-08'::date as day, 40.98512::float8 as lat,
        '2027-01-08 23:30+00'::timestamptz as moment,
        current_setting('transaction_isolation') as isolation`;
    await many(60, async (index) => {
      const run = (executor) => query(index).execute(executor);
      const { rows } = await (index % 3 ? run(reader) : db.transaction().execute(run));
      expect(rows).toEqual([
        {
          index,
          day: '2027-01-08',
          lat: 40.98512,
          moment: '2027-01-08T23:30:00.000Z',
          isolation: 'read committed',
        },
      ]);
    });
  });

  test('a statement that fails does not fail those that share its trip', async () => {
    const { reader } = await open(url);
    const divide = (by) =>
      sql`select 6 / ${by}::int as share`.execute(reader).then(
        ({ rows }) => rows[0].share,
        ({ code }) => code,
      );
    expect(await Promise.all([2, 0, 3].map(divide))).toEqual([3, '22012', 2]);
  });

  test('Postgres is given a statement limit', async () => {
    const { db } = await open(url, 10 * SECOND);
    expect((await sql`show statement_timeout`.execute(db)).rows).toEqual([
      { statementTimeout: '9s' },
    ]);
  });
});

describe('a server behind PgBouncer', async () => {
  const server = await testServer({ DATABASE_URL: pooler.url, DATA_DIR });
  const target = await emptyInstallation('postgres');

  test("serves, and leaves no setting to the pooler's other clients", async () => {
    const { place } = await addCommunity(server, await server.member({ role: 'moderator' }));
    await many(20, () => server.addReview(place.id));
    const places = await many(100, () => server.visitor.call('getPlace', { id: place.id }));
    expect(places.map(({ reviewCount }) => reviewCount)).toEqual(Array(100).fill(22));
    await server.runJobs();
    expect(await brokenInvariants(server.db)).toEqual([]);
    expect(await runSql(pooler.url, 'show plan_cache_mode')).toEqual([{ plan_cache_mode: 'auto' }]);
  });

  test('is backed up and restored through it', async () => {
    const file = join(DATA_DIR, 'saved');
    await backUp(server.services, file);
    const { url, stop } = await startPgBouncer(target.DATABASE_URL);
    onTestFinished(stop);
    expect(
      (await runCommand(['restore', file], { ...target, DATABASE_URL: url })).stdout,
    ).toContain('with 23 reviews');
  });
});

test('when open connections go silent, one statement fails and the next ones work', async () => {
  const line = await openLine(DATABASE_URL);
  onTestFinished(line.close);
  const { db } = await open(line.url, 3 * SECOND);
  const ping = () => sql`select pg_sleep(0.05)`.execute(db);
  await many(10, ping);

  line.silenceOpenConnections();
  await expect(db.transaction().execute(() => Promise.resolve())).rejects.toThrow(Outage);
  expect(await many(10, ping)).toHaveLength(10);
});

test('statements whose text varies without end neither fill Postgres nor crowd out the others', async () => {
  const { db } = await open(DATABASE_URL);
  const sizes = [];
  for (let index = 0; index < 25; index++) {
    const padding = sql.raw(String(index).padEnd(PREPARED_SQL_BUDGET / 10, '.'));
    const { rows } = await sql`
      select sum(length(statement)) /* ${padding} */ from pg_prepared_statements where ${true}`.execute(
      db,
    );
    sizes.push(rows[0].sum);
  }
  expect(Math.max(...sizes)).toBeLessThanOrEqual(PREPARED_SQL_BUDGET);
  expect(sizes.at(-1)).toBeGreaterThan(sizes.at(-2));
});

test("a schema of the user's name that is made later gets no second set of tables", async () => {
  const { db } = await open(DATABASE_URL);
  await db.transaction().execute(migrate);
  await sql`create schema authorization current_user`.execute(db);
  await db.transaction().execute(migrate);
  const schemas = sql`select schemaname from pg_tables where tablename = 'reviews'`;
  expect((await schemas.execute(db)).rows).toEqual([{ schemaname: 'public' }]);
});
