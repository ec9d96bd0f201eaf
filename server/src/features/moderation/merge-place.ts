import { sql } from 'kysely';
import { notFound, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { lockPlace } from '../places/lock-place';
import { survivorOf } from '../places/place-queries';
import { recalcPlace } from '../places/recalc-place';
import { logEvent } from '../reviews/events';
import { planMerge } from './merge-plan';
import { readPlaceCase } from './place-case';

/**
 * Merges take turns, so none can make a cycle. A writer who follows an old link locks the merged
 * place before the one it joined, so this locks them in that order too.
 */
async function lockForMerge(trx: Db, fromId: string, intoId: string) {
  await lockName(trx, 'merge');
  await trx
    .selectFrom('places')
    .select('id')
    .where('mergedInto', '=', fromId)
    .forNoKeyUpdate()
    .execute();
  await lockPlace(trx, fromId);
  await lockPlace(trx, (await survivorOf(trx, intoId).executeTakeFirstOrThrow(notFound)).id);
}

/** An author barred from either place is barred from the merged one, for the longer time. */
async function moveBlocks(trx: Db, fromId: string, intoId: string) {
  await sql`
    with moved as (delete from review_blocks where place_id = ${fromId} returning *)
    insert into review_blocks as kept (author_id, place_id, expires_at)
    select author_id, ${intoId}, expires_at from moved
    on conflict (author_id, place_id) do update set expires_at = excluded.expires_at
    where kept.expires_at < coalesce(excluded.expires_at, 'infinity')`.execute(trx);
}

export const mergePlace: Handler<'mergePlace'> = ({ db, now }, input, caller) =>
  db.transaction().execute(async (trx) => {
    await lockForMerge(trx, input.id, input.into);
    const plan = await planMerge(trx, input.id, input.into);
    const { from, into, refusal, decideFirst, supersededIds } = plan;
    if (refusal) throw new Refusal(refusal, { reviewId: decideFirst[0]?.id });

    await trx
      .updateTable('reviews')
      .set({ superseded: true })
      .where(sql<boolean>`id = any(${supersededIds}::uuid[])`)
      .execute();
    for (const table of ['reviews', 'reports'] as const)
      await trx
        .updateTable(table)
        .set({ placeId: into.id })
        .where('placeId', '=', from.id)
        .execute();
    await moveBlocks(trx, from.id, into.id);
    await trx
      .updateTable('places')
      .set({ mergedInto: into.id })
      .where((eb) => eb.or({ id: from.id, mergedInto: from.id }))
      .execute();

    const deed = { actorId: caller.user.id, note: input.note, createdAt: now() };
    for (const { id: placeId } of [from, into]) {
      await recalcPlace(trx, placeId);
      await logEvent(trx, { ...deed, action: 'merge_place', placeId });
    }
    return readPlaceCase(trx, into.id, { ...caller, now: now() });
  });
