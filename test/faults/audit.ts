import { buffer } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import sharp from 'sharp';
import { brokenInvariants } from '../../dev/invariants';
import { DERIVED } from '../../server/src/derived';
import { recomputeMarked } from '../../server/src/infra/derived/derivation';
import { rebuild } from '../../server/src/infra/derived/rebuild';
import { derivedRows } from '../../server/test/support/derived';
import { aPdf } from '../../server/test/support/files';

const FILES_ARE_WHOLE = {
  photos: (read, { storageKey, thumbnailKey }) =>
    Promise.all(
      [storageKey, thumbnailKey].map(async (key) =>
        sharp(await read(key))
          .raw()
          .toBuffer(),
      ),
    ),
  proofDocuments: async (read, { storageKey, reviewId }) =>
    String(await read(storageKey)) === aPdf(reviewId),
};

async function upkeepMissedNothing(db) {
  for (const derivation of DERIVED) await recomputeMarked(db, derivation);
  const kept = await derivedRows(db);
  await rebuild(db, DERIVED);
  return isDeepStrictEqual(kept, await derivedRows(db));
}

/** Holds the database and the file store against what the server acknowledged. */
export async function audit({ db, files }, acknowledged) {
  const read = async (key) => buffer(await files.get(key));
  const found = { lost: [], doubled: [], broken: await brokenInvariants(db) };
  if (!(await upkeepMissedNothing(db))) found.broken.push('a rebuild changed derived data');
  for (const [table, values] of acknowledged) {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(values))
      .execute();
    const whole =
      rows[0] && (await FILES_ARE_WHOLE[table]?.(read, rows[0]).catch(() => false)) !== false;
    if (!whole) found.lost.push({ table, ...values });
    if (rows.length > 1) found.doubled.push({ table, ...values });
  }
  return found;
}
