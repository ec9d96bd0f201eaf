import type { Db } from '../../infra/database/tables';
import { leaveBuilding } from '../buildings/assign-buildings';
import { eraseCase } from '../cases/cases';
import { markTotalsStale } from './mark-stale';
import { lockAnyPlace } from './lock-place';
import { hasReviews, survivorOfAny } from './place-queries';
import { recalcFreePlaces } from './recalc-place';
import { updatePlace } from './update-place';

/**
 * For when the account that added a place is purged. A place that others' reviews need stays,
 * without a trace of who added it. Any other goes.
 */
export async function releasePlace(trx: Db, id: string) {
  // Merged places first, the order in which `lockPlace` follows an old link.
  const lockBy = (column: 'mergedInto' | 'id') =>
    trx.selectFrom('places').select('id').where(column, '=', id).forUpdate().execute();
  const merged = await lockBy('mergedInto');
  // It may have gone with the place that it was merged into.
  if ((await lockBy('id')).length === 0) return;

  // A merged place's reviews have moved, and others' links and drafts still lead through it.
  const reviews = await trx
    .selectFrom('reviews')
    .select(['status', 'placeId'])
    .where('placeId', '=', survivorOfAny(trx, id))
    .execute();
  const anonymous = { createdBy: null, idempotencyKey: null };
  if (reviews.some(({ status }) => status !== 'pending')) return updatePlace(trx, id, anonymous);

  for (const place of merged) await deletePlace(trx, place.id);
  if (!reviews.some(({ placeId }) => placeId === id)) return deletePlace(trx, id);
  // It must seem to go as well, or its staying would betray the scheduled reviews.
  await updatePlace(trx, id, { ...anonymous, concealed: true });
  await eraseCase(trx, id);
}

/** An address that was never public goes with its last review. The caller holds its lock. */
export async function forgetConcealedPlace(trx: Db, id: string) {
  const { concealed } = await lockAnyPlace(trx, id);
  if (concealed && !(await hasReviews(trx, id))) await releasePlace(trx, id);
}

async function deletePlace(trx: Db, id: string) {
  await markTotalsStale(trx, [id]);
  const neighbours = await leaveBuilding(trx, id);
  await trx.deleteFrom('places').where('id', '=', id).execute();
  await recalcFreePlaces(trx, neighbours);
  await eraseCase(trx, id);
}
