import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type Expression } from 'kysely';
import { SECOND } from '@rental/domain';
import type { Db } from '../database/tables';
import type { Services } from '../services';
import type { FileStore } from './file-store';
import { ownsStore } from './ownership';

// A backup holds what people delete after it was made. So each deletion leaves an empty file in the
// store, by which a restore repeats it. Its name is a hash, which means nothing without the row.

declare module '../database/tables' {
  interface Tables {
    deletionNotes: { hash: string };
  }
}

const FOLDER = 'deleted';

/** The name of the note about something. The first part is its id. */
export const noteAbout = (...parts: Expression<unknown>[]) =>
  sql<string>`encode(sha256(concat_ws(' ', ${sql.join(parts.map((part) => sql`${part}::text`))})::bytea), 'hex')`;

export async function storeDeletionNotes(services: Services) {
  const { db, files } = services;
  const notes = await db.selectFrom('deletionNotes').select('hash').limit(1000).execute();
  if (notes.length === 0 || !(await ownsStore(services))) return;
  for (const { hash } of notes) {
    await files.put(`${FOLDER}/${hash}`, Buffer.alloc(0));
    await db.deleteFrom('deletionNotes').where('hash', '=', hash).execute();
  }
}

export async function noteDeletion(trx: Db, ...parts: (string | number | null)[]) {
  await trx
    .insertInto('deletionNotes')
    .values({ hash: noteAbout(...parts.map((part) => sql.val(part))) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Stores the notes before a request is answered. If the store is down or slow, a job does it. */
export async function flushDeletionNotes(services: Services) {
  const stored = storeDeletionNotes(services).catch((err: unknown) =>
    services.log.warn({ err }, 'deletion notes not stored yet'),
  );
  await Promise.race([stored, sleep(2 * SECOND, undefined, { ref: false })]);
}

export async function deletingTransaction<Result>(
  services: Services,
  work: (trx: Db) => Promise<Result>,
) {
  const result = await services.db.transaction().execute(work);
  await flushDeletionNotes(services);
  return result;
}

export async function readDeletionNotes(files: FileStore) {
  const hashes = [];
  for await (const key of files.list(FOLDER)) hashes.push(key.slice(FOLDER.length + 1));
  return hashes;
}
