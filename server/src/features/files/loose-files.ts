import { sql } from 'kysely';
import { HOUR } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { ownsStore } from '../../infra/files/ownership';
import type { Services } from '../../infra/services';
import { after } from '../../infra/time';

/** Every stored file that a row of this owner refers to. */
function keysInUse(db: Db, ownerId: string) {
  const photos = db.selectFrom('photos').where('reviewId', '=', ownerId);
  return db
    .selectFrom(
      db
        .selectFrom('proofDocuments')
        .select('storageKey')
        .where('subjectId', '=', ownerId)
        .where('storageKey', 'is not', null)
        .unionAll([photos.select('storageKey'), photos.select('thumbnailKey as storageKey')])
        .as('used'),
    )
    .select('storageKey');
}

/** Call before storing files: if their row is never written, they are removed again. */
export async function expectFiles({ db, now }: Services, ownerId: string, keys: string[]) {
  const checkAfter = after(now(), HOUR);
  await db
    .insertInto('looseFiles')
    .values(keys.map((storageKey) => ({ ownerId, storageKey, checkAfter })))
    .execute();
}

/** Call before deleting rows that refer to files: those that then have no row are removed. */
export async function releaseFiles(trx: Db, ownerId: string) {
  await trx
    .insertInto('looseFiles')
    .columns(['storageKey', 'ownerId'])
    .expression(
      keysInUse(trx, ownerId).select((eb) => eb.cast(eb.val(ownerId), 'uuid').as('ownerId')),
    )
    .execute();
}

/** For files whose rows were lost. The first id in a key is that of its owner, or of its upload. */
export async function releaseStrayFiles(trx: Db, keys: string[]) {
  await sql`
    insert into loose_files (storage_key, owner_id)
    select key, coalesce((select review_id from uploads where id = first_id::uuid), first_id::uuid)
    from unnest(${keys}::text[]) as key,
      substring(key from '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}') as first_id
    where first_id is not null`.execute(trx);
}

export async function removeLooseFiles(services: Services) {
  const { db, files, now } = services;
  const loose = await db
    .selectFrom('looseFiles')
    .selectAll()
    .where('checkAfter', '<=', now().toISOString())
    .orderBy('id')
    .limit(1000)
    .execute();
  if (loose.length === 0 || !(await ownsStore(services))) return;
  for (const { id, ownerId, storageKey } of loose) {
    await db.transaction().execute(async (trx) => {
      // A new proof takes the old one's key, under this same lock.
      await lockName(trx, storageKey);
      const used = await keysInUse(trx, ownerId).where('storageKey', '=', storageKey).execute();
      if (used.length === 0) await files.remove(storageKey);
      await trx.deleteFrom('looseFiles').where('id', '=', id).execute();
    });
  }
}
