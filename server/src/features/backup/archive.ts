import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';

// A backup is a gzipped tar of these two files and of the photos, each under its key.
export const DUMP_FILE = 'database.sql';
export const MIGRATIONS_FILE = 'migrations.txt';

export type Stores = Pick<Services, 'settings' | 'db' | 'engine' | 'files'>;

/** Lends a private folder for an archive's contents. */
export async function withContents<Result>(
  { settings }: Stores,
  work: (folder: string) => Promise<Result>,
) {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(settings.DATA_DIR, 'archive-'));
  return work(folder).finally(() => rm(folder, { recursive: true, maxRetries: 3 }));
}

/** Calls `copy` with the key of every photo and thumbnail. It says whether the file was there. */
export async function copyPhotos(db: Db, copy: (key: string) => Promise<boolean>) {
  const photos = await db.selectFrom('photos').select(['storageKey', 'thumbnailKey']).execute();
  const keys = photos.flatMap(({ storageKey, thumbnailKey }) => [storageKey, thumbnailKey]);
  const few = pLimit(8);
  const found = await few.map(keys, copy).finally(few.clearQueue);
  const copied = found.filter(Boolean).length;
  return { copied, missing: keys.length - copied };
}
