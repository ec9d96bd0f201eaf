import type { Db } from '../../infra/database/tables';
import { leaveBuilding } from '../buildings/assign-buildings';
import { eraseCase } from '../cases/cases';
import { markTotalsStale } from './mark-stale';
import { survivorOf } from './place-queries';
import { recalcFreePlaces } from './recalc-place';
import { updatePlace } from './update-place';

/**
 * For when the account that added a place is purged. A place that others' reviews need stays,
 * without a trace of who added it. Any other goes.
 */
export async function releasePlace(trx: Db, id: string) {
  // Merged places first, the order in which `lockPlace` follows an old link.
  for (const column of ['mergedInto', 'id'] as const) {
    await trx.selectFrom('places').select('id').where(column, '=', id).forUpdate().execute();
  }
  // A merged place's reviews have moved, and others' links and drafts still lead through it.
  const reviews = await trx
    .selectFrom('reviews')
    .select('status')
    .where('placeId', '=', survivorOf(trx, id))
    .execute();
  if (reviews.length === 0) {
    await markTotalsStale(trx, [id]);
    const merged = await trx
      .selectFrom('places')
      .select('id')
      .where('mergedInto', '=', id)
      .execute();
    for (const place of [...merged, { id }]) {
      const neighbours = await leaveBuilding(trx, place.id);
      await trx.deleteFrom('places').where('id', '=', place.id).execute();
      await recalcFreePlaces(trx, neighbours);
      await eraseCase(trx, place.id);
    }
    return;
  }
  await updatePlace(trx, id, {
    createdBy: null,
    idempotencyKey: null,
    // A listed place that stayed although it looks empty would betray a pending review.
    ...(reviews.every(({ status }) => status === 'pending') && { concealed: true }),
  });
}
