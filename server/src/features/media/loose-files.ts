import { HOUR } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { after } from '../../infra/time';

/** Call before storing files: if their row is never written, they are removed again. */
export async function expectFiles({ db, now }: Services, reviewId: string, keys: string[]) {
  const checkAfter = after(now(), HOUR);
  await db
    .insertInto('looseFiles')
    .values(keys.map((storageKey) => ({ reviewId, storageKey, checkAfter })))
    .execute();
}

async function keysInUse(trx: Db, reviewId: string) {
  const photos = trx.selectFrom('photos').where('reviewId', '=', reviewId);
  const rows = await trx
    .selectFrom('proofDocuments')
    .select('storageKey')
    .where('reviewId', '=', reviewId)
    .unionAll([photos.select('storageKey'), photos.select('thumbnailKey as storageKey')])
    .execute();
  return rows.map(({ storageKey }) => storageKey);
}

export async function removeLooseFiles({ db, files, now }: Services) {
  const loose = await db
    .selectFrom('looseFiles')
    .selectAll()
    .where('checkAfter', '<=', now().toISOString())
    .orderBy('id')
    .limit(1000)
    .execute();
  for (const { id, reviewId, storageKey } of loose) {
    await db.transaction().execute(async (trx) => {
      // A new proof takes the old one's key, under this same lock.
      await lockName(trx, storageKey);
      if (!(await keysInUse(trx, reviewId)).includes(storageKey)) await files.remove(storageKey);
      await trx.deleteFrom('looseFiles').where('id', '=', id).execute();
    });
  }
}
