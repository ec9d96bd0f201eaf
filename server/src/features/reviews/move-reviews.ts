import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { recalcPlace } from '../places/recalc-place';

/** An author barred from either place is barred from the merged one, for the longer time. */
async function moveBlocks(trx: Db, fromId: string, intoId: string) {
  await sql`
    with moved as (delete from review_blocks where place_id = ${fromId} returning *)
    insert into review_blocks as kept (author_id, place_id, expires_at)
    select author_id, ${intoId}, expires_at from moved
    on conflict (author_id, place_id) do update set expires_at = excluded.expires_at
    where kept.expires_at < coalesce(excluded.expires_at, 'infinity')`.execute(trx);
}

/** For a merge, which holds both places' locks. */
export async function moveReviews(
  trx: Db,
  fromId: string,
  intoId: string,
  supersededIds: string[],
) {
  await trx
    .updateTable('reviews')
    .set({ superseded: true })
    .where(sql<boolean>`id = any(${supersededIds}::uuid[])`)
    .execute();
  await trx.updateTable('reviews').set({ placeId: intoId }).where('placeId', '=', fromId).execute();
  await moveBlocks(trx, fromId, intoId);
  for (const placeId of [fromId, intoId]) await recalcPlace(trx, placeId);
}
