import { sql } from 'kysely';
import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { updateCase } from '../cases/cases';
import { notify } from '../notifications/notify';
import { recalcPlace } from '../places/recalc-place';
import { answersTo } from './answers-to';

/** Sets a review aside: from now on only its author sees it. */
export async function supersedeReview(trx: Db, id: string, createdAt: Date) {
  const { authorId } = await trx
    .updateTable('reviews')
    .set({ superseded: true })
    .where('id', '=', id)
    .returning('authorId')
    .executeTakeFirstOrThrow();
  const subject = subjectOf('review', id);
  for (const each of [subject, ...(await answersTo(trx, id))]) await updateCase(trx, each);
  await notify(trx, [authorId], subject, { action: 'supersede', createdAt });
}

/** They count nowhere yet, so neither place changes. */
export async function moveScheduledReviews(trx: Db, ids: string[], placeId: string) {
  await trx
    .updateTable('reviews')
    .set({ placeId })
    .where(sql<boolean>`id = any(${ids})`)
    .execute();
}

/** The caller holds both places' locks. */
export async function moveReviews(trx: Db, fromId: string, intoId: string) {
  await trx.updateTable('reviews').set({ placeId: intoId }).where('placeId', '=', fromId).execute();
  // Someone barred from either place is barred from the merged one, for the longer time.
  await sql`
    with moved as (delete from review_blocks where place_id = ${fromId} returning *)
    insert into review_blocks as kept (person_id, place_id, expires_at)
    select person_id, ${intoId}, expires_at from moved
    on conflict (person_id, place_id) do update set expires_at = excluded.expires_at
    where kept.expires_at < coalesce(excluded.expires_at, 'infinity')`.execute(trx);
  for (const placeId of [fromId, intoId]) await recalcPlace(trx, placeId);
}
