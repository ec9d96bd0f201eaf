import { randomUUID } from 'node:crypto';
import { readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { sql } from 'kysely';
import { list } from 'tar';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { runSql, scratchDatabase } from '../../scripts/postgres';
import { blankDataDir } from '../../test/support/data-dir';
import { withDatabase } from '../src/cli/with-services';
import { findOrCreateUser } from '../src/features/accounts/users';
import { backUp } from '../src/features/backup/back-up';
import { dataStatements } from '../src/features/backup/statements';
import { appliedMigrations, migrate, missingMigrations } from '../src/infra/database/migrate';
import { readSettings } from '../src/infra/settings';
import { runCommand } from './support/command';
import { addCommunity, AWKWARD_BODY } from './support/community';
import { aPdf, upload } from './support/files';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const { TEST_DATABASE_URL } = process.env;
const folder = scratchFolder();

/** Settings for an empty installation. Its Postgres user owns the database, and is no superuser. */
async function emptyTarget(engine) {
  const DATA_DIR = blankDataDir();
  afterAll(() => rmSync(DATA_DIR, { recursive: true }));
  if (engine === 'embedded') return { DATA_DIR, DATABASE_URL: undefined };
  const { name, url, drop } = await scratchDatabase(TEST_DATABASE_URL);
  afterAll(drop);
  await runSql(
    url,
    `create user ${name} password 'p@ss:/'; alter database ${name} owner to ${name}`,
  );
  const owner = { username: name, password: encodeURIComponent('p@ss:/') };
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(url), owner).href };
}

async function everyRow(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select each_row::text from ${sql.table(name)} each_row`.execute(db);
    tables[name] = rows.map(({ eachRow }) => eachRow).sort();
  }
  return tables;
}

const JOURNEYS = TEST_DATABASE_URL
  ? [
      ['embedded', 'postgres'],
      ['postgres', 'postgres'],
      ['postgres', 'embedded'],
    ]
  : [['embedded', 'embedded']];

describe.each(JOURNEYS)('a backup from %s, restored into %s', async (from, to) => {
  const source = await testServer(from === 'embedded' ? { DATABASE_URL: undefined } : {});
  const { place, verified, waiting } = await addCommunity(
    source,
    await source.member({ role: 'moderator' }),
  );
  // A migration adds these, and a restore must not bring them back.
  await source.db.deleteFrom('ads').execute();
  const file = join(folder, randomUUID());
  await backUp(source.services, file);
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -40));

  const target = await emptyTarget(to);
  const attempts = [];
  for (const each of [`${file}.cut`, file, file])
    attempts.push(await runCommand(['restore', each], target));
  const restored = await testServer(target);

  test('is private, and holds no proof', () => {
    const paths = [];
    list({ file, sync: true, onReadEntry: ({ path }) => paths.push(path.split('/')[0]) });
    expect(new Set(paths)).toEqual(
      new Set(['database.sql', 'migrations.txt', 'photos', 'thumbnails']),
    );
    expect(statSync(file).mode & 0o077).toBe(0);
  });

  test('ends up with every index', async () => {
    const indexes = sql`select indexname from pg_indexes where schemaname = 'public' order by 1`;
    expect((await indexes.execute(restored.db)).rows).toEqual(
      (await indexes.execute(source.db)).rows,
    );
  });

  test('loads only when whole, and only into an empty database', () => {
    expect(attempts).toMatchObject([
      { status: 1, stderr: expect.stringContaining('cannot be read') },
      { status: 0, stderr: '' },
      { status: 1, stderr: expect.stringContaining('already holds data') },
    ]);
  });

  test('gives the same rows and photos', async () => {
    await sql`update proof_documents set storage_key = null, status = replace(status, 'submitted', 'expired')`.execute(
      source.db,
    );
    const [before, after] = [await everyRow(source.db), await everyRow(restored.db)];
    // Its ids follow the order in which the update above happened to meet the proofs.
    expect(after).toEqual({
      ...before,
      loose_files: before.loose_files.map(() => expect.any(String)),
    });
    const photo = await source.db.selectFrom('photos').selectAll().executeTakeFirstOrThrow();
    for (const key of [photo.storageKey, photo.thumbnailKey]) {
      const bytesIn = async ({ services }) => buffer(await services.files.get(key));
      expect(await bytesIn(restored)).toEqual(await bytesIn(source));
    }
  });

  test('carries on, and asks again for a proof that was waiting', async () => {
    const { reviews } = await restored.visitor.call('getPlace', { id: place.id });
    expect(reviews.items.find(({ id }) => id === verified.id)).toMatchObject({
      verified: true,
      body: AWKWARD_BODY,
    });
    const author = await restored.member(waiting.author);
    expect((await author.call('listMyReviews')).items[0].proof.status).toBe('expired');
    expect((await upload({ ...waiting, author }, 'Proof', aPdf())).body.status).toBe('submitted');
    await restored.addReview(place.id);
    expect(await brokenInvariants(restored.db)).toEqual([]);
    await expect(restored.db.deleteFrom('places').execute()).rejects.toThrow('foreign key');
  });
});

test('a dump splits into its statements whatever text they hold, and wherever chunks end', () => {
  const text = fc.string({
    unit: fc.constantFrom("'", ';', '\n', '\r', '--', '\\', 'INSERT INTO '),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(text), fc.integer({ min: 1, max: 40 }), async (texts, size) => {
      const statements = texts.map(
        (each) => `INSERT INTO t VALUES\n('${each.replaceAll("'", "''")}');\n`,
      );
      const dump = `-- it's a dump\nSET a = '';\n${statements.join('\n')}\\unrestrict\n`;
      const found = [];
      for await (const each of dataStatements(dump.match(new RegExp(`[^]{1,${size}}`, 'g'))))
        found.push(each);
      expect(found).toEqual(statements);
    }),
  );
});

test('a backup from an earlier version is loaded first and migrated afterwards', async () => {
  const earlier = { DATA_DIR: blankDataDir() };
  const later = { DATA_DIR: blankDataDir() };
  onTestFinished(() =>
    [earlier, later].forEach(({ DATA_DIR }) => rmSync(DATA_DIR, { recursive: true })),
  );
  const all = await missingMigrations([]);
  await withDatabase(readSettings(earlier), ({ db }) =>
    db.transaction().execute(async (trx) => {
      await migrate(trx, all.slice(-1));
      await findOrCreateUser(trx, 'early@rental.test', 'tr', new Date());
    }),
  );

  await runCommand(['backup', 'earlier'], earlier, folder);
  await runCommand(['restore', 'earlier'], later, folder);
  await withDatabase(readSettings(later), async ({ db }) => {
    expect((await appliedMigrations(db)).sort()).toEqual(all);
    expect(await db.selectFrom('users').select('email').execute()).toEqual([
      { email: 'early@rental.test' },
    ]);
  });
});
