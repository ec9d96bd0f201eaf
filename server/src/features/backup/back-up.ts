import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { create } from 'tar';
import { appliedMigrations } from '../../infra/database/migrate';
import type { Db } from '../../infra/database/tables';
import { OperatorError } from '../../infra/operator-error';
import { copyPhotos, DUMP_FILE, MIGRATIONS_FILE, withContents, type Stores } from './archive';

/** Rows only, as statements that any Postgres version loads. The migrations rebuild the rest. */
const DUMP_OPTIONS = [
  '--data-only',
  '--column-inserts',
  '--rows-per-insert=200',
  '--encoding=UTF8',
  '--schema=public',
  '--exclude-table=migrations',
];

async function gather({ settings, engine, files }: Stores, trx: Db, folder: string) {
  const migrations = await appliedMigrations(trx);
  if (migrations.length === 0)
    throw new OperatorError('This database has never been used. Check DATABASE_URL and DATA_DIR.');
  await writeFile(join(folder, MIGRATIONS_FILE), migrations.join('\n'));

  // Servers may be writing to Postgres, so the dump must see the moment that the photo list does.
  const { rows } = settings.DATABASE_URL
    ? await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(trx)
    : { rows: [] };
  const snapshot = rows.map(({ id }) => `--snapshot=${id}`);
  await engine.dump([...DUMP_OPTIONS, ...snapshot], join(folder, DUMP_FILE));

  return copyPhotos(trx, async (key) => {
    const path = join(folder, key);
    await mkdir(dirname(path), { recursive: true });
    const stored = await files.get(key);
    if (stored) await pipeline(stored, createWriteStream(path));
    return stored !== null;
  });
}

export const backUp = (stores: Stores, file: string) =>
  withContents(stores, async (folder) => {
    const photos = await stores.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((trx) => gather(stores, trx, folder));

    // An earlier backup of that name stays until this one is whole.
    const unfinished = `${file}.unfinished`;
    try {
      const archive = create({ cwd: folder, gzip: true, portable: true }, await readdir(folder));
      await pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true }));
      await rename(unfinished, file);
    } finally {
      await rm(unfinished, { force: true });
    }
    return photos;
  });
