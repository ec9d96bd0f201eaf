import { statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { appliedMigrations } from '../../infra/database/migrate';
import type { FileStore } from '../../infra/files/file-store';
import { ownsStore, storeId, type Stores } from '../../infra/files/ownership';
import { OperatorError, wrongFolder } from '../../infra/operator-error';
import { syncFolder } from '../../infra/sync-folder';
import { writeArchive, type Entry } from './archive';
import { checkArchive, dumpFile, MANIFEST_FILE, MIGRATIONS_FILE, type Manifest } from './contents';
import { countRows, dumpRows } from './dump-rows';
import { FEW_AT_ONCE, photoKeys } from './photo-keys';
import { withUnfinishedArchive } from './unfinished';

const isFolder = (path: string) => statSync(path, { throwIfNoEntry: false })?.isDirectory();

function refuseWrongTarget(file: string) {
  if (isFolder(file) || file.endsWith(sep))
    throw new OperatorError(`Name a file, such as ${join(file, 'rental.tar.gz')}.`);
  if (!isFolder(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
}

async function refuseWrongSettings({ db, files }: Stores) {
  if ((await appliedMigrations(db)).length === 0)
    throw wrongFolder('This database has never been used.');
  const photos = await photoKeys(db);
  if (photos.size === 0) return;
  for await (const key of files.list('photos')) if (photos.has(key)) return;
  throw wrongFolder(`None of the database's photos is in ${files.name}.`);
}

const fetchFiles = (files: FileStore, keys: Iterable<string>) =>
  Readable.from(keys).map(async (name: string) => {
    const stored = await files.get(name);
    return { name, content: stored && (await buffer(stored)) };
  }, FEW_AT_ONCE) as AsyncIterable<{ name: string; content: Buffer | null }>;

async function storeOfDeletionNotes(stores: Stores): Promise<Manifest['store']> {
  const { S3_BUCKET, DATA_DIR } = stores.settings;
  const id = await storeId(stores.files);
  if (!id || !(await ownsStore(stores))) return null;
  return { id, dataDir: S3_BUCKET ? undefined : DATA_DIR };
}

/** Servers may be writing, so the rows, their count and the list of photos are of one moment. */
async function* databaseEntries({ db }: Stores) {
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    // A row that a policy hides then fails the backup, instead of going missing from it.
    await sql`set local row_security = off`.execute(trx);
    yield { name: MIGRATIONS_FILE, content: (await appliedMigrations(trx)).join('\n') };
    let part = 0;
    for await (const content of dumpRows(trx)) yield { name: dumpFile(++part), content };
    return { rows: await countRows(trx), photos: await photoKeys(trx) };
  } finally {
    await trx.rollback().execute();
  }
}

/** Gives the keys of the photo files that the store should have, and lacks. */
async function write(stores: Stores, path: string) {
  const lost: string[] = [];
  async function* entries(): AsyncIterable<Entry> {
    const store = await storeOfDeletionNotes(stores);
    const { rows, photos } = yield* databaseEntries(stores);
    const manifest: Manifest = { rows, photoFiles: 0, deletedPhotos: [], store };
    for await (const { name, content } of fetchFiles(stores.files, [...photos.keys()])) {
      if (!content) continue;
      yield { name, content };
      manifest.photoFiles++;
      photos.delete(name);
    }
    const stillNeeded = photos.size > 0 ? await photoKeys(stores.db) : photos;
    for (const [key, id] of photos) {
      if (stillNeeded.has(key)) lost.push(key);
      else manifest.deletedPhotos.push(id);
    }
    yield { name: MANIFEST_FILE, content: JSON.stringify(manifest) };
  }
  await writeArchive(path, entries());
  return lost;
}

export async function backUp(stores: Stores, file: string) {
  refuseWrongTarget(file);
  await refuseWrongSettings(stores);
  return withUnfinishedArchive(stores.settings.DATA_DIR, file, async (unfinished) => {
    const lost = await write(stores, unfinished);
    const contents = await checkArchive(unfinished);
    // One lost photo must neither end all backups, nor replace the last one that holds it.
    const name = lost.length > 0 ? file.replace(/(\.tar\.gz)?$/, '.incomplete$1') : file;
    await rename(unfinished, name);
    syncFolder(dirname(name));
    if (lost.length === 0) return contents;
    throw new OperatorError(
      `Photo files missing from ${stores.files.name}: ${lost.length}, such as ${lost[0]}. All the rest is saved in ${name}.`,
    );
  });
}
