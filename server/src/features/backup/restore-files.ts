import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { dataTables } from '../../infra/database/catalog';
import type { Db } from '../../infra/database/tables';
import type { FileStore } from '../../infra/files/file-store';
import { joinStore, type Stores } from '../../infra/files/ownership';
import { releaseStrayFiles } from '../files/loose-files';
import { dropProofFiles } from '../media/expire-proofs';
import { readArchive } from './archive';
import { FEW_AT_ONCE, photoKeys } from './photo-keys';

const FOLDERS = ['photos', 'thumbnails', 'proofs'];

/** Any other table's `storage_key` names a private file, such as a proof. Gives the keys by table. */
async function privateKeys(trx: Db) {
  const keys = new Map<string, string[]>();
  for (const { name, columns } of await dataTables(trx)) {
    if (!columns.includes('storage_key') || ['photos', 'loose_files'].includes(name)) continue;
    const { rows } = await sql<{ key: string }>`
      select storage_key as key from ${sql.raw(name)} where storage_key is not null`.execute(trx);
    keys.set(
      name,
      rows.map(({ key }) => key),
    );
  }
  return keys;
}

/** Stores the archive's files that are `wanted`, and gives the keys of those that it lacks. */
async function storePhotos(files: FileStore, file: string, wanted: string[]) {
  const missing = new Set(wanted);
  async function* photos() {
    for await (const { name, content } of readArchive(file))
      if (missing.delete(name)) yield [name, await buffer(content)];
  }
  const put = ([key, bytes]: [string, Buffer]) => files.put(key, bytes);
  if (missing.size > 0) await Readable.from(photos()).forEach(put, FEW_AT_ONCE);
  return [...missing];
}

/**
 * Makes the restored rows and the store agree, whether the store is new or outlived its database.
 * Gives the keys of the photo files that are in neither the archive nor the store.
 */
export async function restoreFiles(stores: Stores, file: string) {
  const { db: trx, files } = stores;
  const photos = [...(await photoKeys(trx)).keys()];
  const others = await privateKeys(trx);
  const needed = new Set([photos, ...others.values()].flat());

  const stored = new Set<string>();
  for (const folder of new Set([...FOLDERS, ...needed].map((key) => key.replace(/\/.*/, ''))))
    for await (const key of files.list(folder)) stored.add(key);
  const notStored = (keys: string[]) => keys.filter((key) => !stored.has(key));
  await joinStore(stores, { isEmpty: stored.size === 0 });

  for (const [table, keys] of others) {
    const gone = sql<boolean>`storage_key in (select unnest(${notStored(keys)}::text[]))`;
    await dropProofFiles(trx, gone);
    await sql`update ${sql.raw(table)} set storage_key = null where ${gone}`.execute(trx);
  }
  await releaseStrayFiles(
    trx,
    [...stored].filter((key) => !needed.has(key)),
  );
  return storePhotos(files, file, notStored(photos));
}
