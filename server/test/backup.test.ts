import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { sql } from 'kysely';
import { list } from 'tar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { CLI } from '../../test/support/product';
import { launch } from '../../scripts/launch';
import { blankDataDir } from '../../test/support/data-dir';
import { withStores } from '../src/cli/with-services';
import { readArchive, writeArchive } from '../src/features/backup/archive';
import { backUp } from '../src/features/backup/back-up';
import { checkArchive } from '../src/features/backup/contents';
import { restore } from '../src/features/backup/restore';
import { dataStatements, rowsIn } from '../src/features/backup/statements';
import { dropProofFiles } from '../src/features/media/expire-proofs';
import { discardUnsentMail } from '../src/features/notifications/mail-news';
import { releaseMail } from '../src/features/outbox/hold';
import { dataTables } from '../src/infra/database/catalog';
import { appliedMigrations, migrate, missingMigrations } from '../src/infra/database/migrate';
import { diskStore } from '../src/infra/files/disk';
import { readSettings } from '../src/infra/settings';
import { runCommand } from './support/command';
import { addCommunity, AWKWARD_BODY } from './support/community';
import { emptyInstallation } from './support/empty-installation';
import { anImage, aPdf, upload } from './support/files';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const { TEST_DATABASE_URL } = process.env;
const RELEASED_BACKUP = 'server/test/releases/0.1.0/backup.tar.gz';
/** Under another secret, a server would hash every mailbox anew. */
const JWT_SECRET = randomUUID();
const folder = scratchFolder();

async function everyRow(db) {
  const tables = {};
  for (const { name } of await dataTables(db)) {
    const { rows } = await sql`select each_row::text from ${sql.table(name)} each_row`.execute(db);
    tables[name] = rows.map(({ eachRow }) => eachRow).sort();
  }
  return tables;
}

const JOURNEYS = TEST_DATABASE_URL
  ? [
      ['embedded', 'postgres'],
      ['postgres', 'a schema'],
      ['a schema', 'postgres'],
      ['postgres', 'embedded'],
    ]
  : [['embedded', 'embedded']];

describe.each(JOURNEYS)('a backup from %s, restored into %s', async (from, to) => {
  const source = await testServer({ ...(await emptyInstallation(from)), JWT_SECRET });
  const { place, verified, waiting } = await addCommunity(
    source,
    await source.member({ role: 'moderator' }),
  );
  // A migration adds these, and a restore must not bring them back.
  await source.db.deleteFrom('ads').execute();
  const file = join(folder, randomUUID());
  await backUp(source.services, file);
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -40));

  const target = await emptyInstallation(to);
  const attempts = [];
  for (const each of [`${file}.cut`, file, file])
    attempts.push(await runCommand(['restore', each], target));
  const restored = await testServer({ ...target, JWT_SECRET });

  test('is private, and holds no proof', () => {
    const paths = [];
    list({ file, sync: true, onReadEntry: ({ path }) => paths.push(path.split('/')[0]) });
    expect(new Set(paths)).toEqual(
      new Set(['database', 'manifest.json', 'migrations.txt', 'photos', 'thumbnails']),
    );
    expect(statSync(file).mode & 0o077).toBe(0);
  });

  test('ends up with every index', async () => {
    const indexes = sql`select indexname from pg_indexes where schemaname = current_schema() order by 1`;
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

  test('gives the same rows and photos, less proof files and unsent mail', async () => {
    await dropProofFiles(source.db);
    await discardUnsentMail(source.db);
    await releaseMail(restored.db);
    expect(await everyRow(restored.db)).toEqual(await everyRow(source.db));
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
    unit: fc.constantFrom("'", ';', '\n', '\r', '--', '\\', 'INSERT INTO ', '\n\t('),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(text), fc.integer({ min: 1, max: 40 }), async (texts, size) => {
      const statements = texts.map(
        (each) => `INSERT INTO t VALUES\n\t('${each.replaceAll("'", "''")}');\n`,
      );
      const dump = `-- it's a dump\nSET a = '';\n${statements.join('\n')}\\unrestrict\n`;
      const found = [];
      for await (const each of dataStatements(dump.match(new RegExp(`[^]{1,${size}}`, 'g'))))
        found.push(each);
      expect(found).toEqual(statements);
      expect(found.map(rowsIn)).toEqual(texts.map(() => 1));
    }),
  );
});

describe('a backup', async () => {
  const server = await testServer();
  const { services } = server;
  const review = await server.addReview((await server.addPlace()).id);
  const addPhoto = async () =>
    (await upload(review, 'Photo', await anImage(64, 48).jpeg().toBuffer())).body;
  await addPhoto();
  const file = join(folder, 'daily.tar.gz');
  await backUp(services, file);

  /** A sound archive in which `change` has replaced or, by giving nothing, dropped each file. */
  async function altered(original, change) {
    async function* entries() {
      for await (const { name, content } of readArchive(original)) {
        const changed = change(name, String(await buffer(content)));
        if (changed) yield { name, content: changed };
      }
    }
    await writeArchive(`${file}.altered`, entries());
    return `${file}.altered`;
  }

  test.each([
    [
      file,
      (_name, text) => !text.includes('INTO reviews') && text,
      'reviews has 0 rows instead of 1',
    ],
    [file, (name, text) => !name.startsWith('thumb') && text, '1 photo files instead of 2'],
    [file, (name, text) => name !== 'manifest.json' && text, 'lacks manifest.json'],
    [RELEASED_BACKUP, (name, text) => (name === 'database.sql' ? '--\n' : text), 'holds no row'],
  ])('that lacks something is refused (%#)', async (original, change, message) => {
    await expect(checkArchive(await altered(original, change))).rejects.toThrow(message);
  });

  test('from the wrong folder is refused, and creates nothing there', async () => {
    const elsewhere = join(folder, 'elsewhere');
    mkdirSync(elsewhere);
    await expect(
      backUp({ ...services, files: diskStore(elsewhere) }, join(elsewhere, 'saved')),
    ).rejects.toThrow(/None of the database's photos is in the folder .*elsewhere.*DATA_DIR/);
    expect(await runCommand(['backup', 'saved'], {}, elsewhere)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("holds no database. Run this in the server's folder"),
    });
    expect(readdirSync(elsewhere)).toEqual([]);
  });

  test('fails whole when its folder is missing, or the store fails halfway', async () => {
    await expect(backUp(services, join(folder, 'absent', 'saved'))).rejects.toThrow('no folder');
    await expect(backUp(services, folder)).rejects.toThrow('Name a file');
    const get = (key) =>
      key.endsWith('.jpg') ? Promise.reject(new Error('gone')) : services.files.get(key);
    const before = readdirSync(folder);
    await expect(
      backUp({ ...services, files: { ...services.files, get } }, `${file}.2`),
    ).rejects.toThrow('gone');
    expect(readdirSync(folder)).toEqual(before);
  });

  test('holds a table that it was never told of, and a restore says when it has no place for it', async () => {
    await sql`create table "Notes" (id serial, text text); insert into "Notes" default values`.execute(
      server.db,
    );
    const { rows } = await backUp(services, `${file}.more`);
    expect(rows['"Notes"']).toBe(1);
    const target = readSettings({ DATA_DIR: blankDataDir() });
    onTestFinished(() => rmSync(target.DATA_DIR, { recursive: true }));
    expect(await withStores(target, (stores) => restore(stores, `${file}.more`))).toMatchObject({
      skippedTables: ['"Notes"'],
    });
  });

  test('is whole although a photo is deleted while it runs', async () => {
    const { id: photoId } = await addPhoto();
    async function get(key) {
      if (!key.includes(photoId)) return services.files.get(key);
      await review.author.call('deletePhoto', { id: review.id, photoId });
      return null;
    }
    const { manifest } = await backUp({ ...services, files: { ...services.files, get } }, file);
    expect(manifest.deletedPhotos).toContain(photoId);
  });

  test('that finds a photo lost says so, saves the rest, and keeps the earlier backup', async () => {
    const earlier = readFileSync(file);
    const key = `thumbnails/${(await addPhoto()).id}.jpg`;
    await services.files.remove(key);
    await expect(backUp(services, file)).rejects.toThrow(`1, such as ${key}`);
    expect(readFileSync(file)).toEqual(earlier);
    expect((await checkArchive(join(folder, 'daily.incomplete.tar.gz'))).photoFiles).toBe(3);
  });
});

describe('a backup that is interrupted', async () => {
  const installation = await emptyInstallation(TEST_DATABASE_URL ? 'postgres' : 'embedded');
  const { DATA_DIR } = installation;
  await withStores(readSettings(installation), (stores) => restore(stores, RELEASED_BACKUP));
  const target = scratchFolder();
  const leftovers = () => [
    ...readdirSync(target),
    ...readdirSync(DATA_DIR).filter((name) => /^(backup|archive)/.test(name)),
  ];

  /** Ends a backup that has written its rows, and waits for a photo that never comes. */
  async function interrupt(signal) {
    const { value: key } = await diskStore(DATA_DIR).list('photos').next();
    const s3 = createServer(({ url }, reply) => {
      if (url.includes('list-type')) reply.end(`<Key>${key}</Key>`);
      else if (url.endsWith('.jpg')) s3.emit('photo');
      else reply.writeHead(404).end('<Code>NoSuchKey</Code>');
    });
    await once(s3.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => s3.close().closeAllConnections());
    const env = {
      ...installation,
      S3_ENDPOINT: `http://127.0.0.1:${s3.address().port}`,
      S3_BUCKET: 'rental',
      S3_ACCESS_KEY_ID: 'rental',
      S3_SECRET_ACCESS_KEY: 'secret',
    };
    const backup = spawn(process.execPath, [CLI, 'backup', 'saved'], { cwd: target, env });
    await once(s3, 'photo');
    await vi.waitUntil(() => existsSync(join(target, 'saved.unfinished')));
    backup.kill(signal);
    await once(backup, 'exit');
  }

  test('by Ctrl-C leaves nothing', async () => {
    await interrupt('SIGINT');
    expect(leftovers()).toEqual([]);
  });

  test('by kill -9, or under version 0.1.0, leaves nothing after the next start', async () => {
    await interrupt('SIGKILL');
    mkdirSync(join(DATA_DIR, 'archive-aB3xYz'));
    writeFileSync(join(DATA_DIR, 'archive-aB3xYz', 'database.sql'), '');
    writeFileSync(join(DATA_DIR, 'archive-202701'), 'The operator keeps this');
    await (await launch([CLI, 'local'], installation)).stop();
    expect(leftovers()).toEqual(['archive-202701']);
  });
});

describe('a database that is not upgraded yet', async () => {
  const [earlier, later] = [await emptyInstallation(), await emptyInstallation()].map((each) =>
    readSettings(each),
  );

  test('is backed up as it is, and migrated once its rows are restored', async () => {
    const all = await missingMigrations([]);
    const file = join(folder, 'earlier');
    await withStores(earlier, async (stores) => {
      const unreleased = all.filter((name) => name > '083');
      await stores.db.transaction().execute((trx) => migrate(trx, unreleased));
      await sql`
        insert into users (email, display_name, locale, created_at)
        values ('early@rental.test', 'Kiracı', 'tr', now())`.execute(stores.db);
      await backUp(stores, file);
    });
    await withStores(later, async (stores) => {
      await restore(stores, file);
      expect((await appliedMigrations(stores.db)).sort()).toEqual(all);
      expect(await stores.db.selectFrom('users').select('email').execute()).toEqual([
        { email: 'early@rental.test' },
      ]);
    });
  });
});
