import type { Db } from '../../infra/database/tables';
import { markBuildingStale } from '../places/mark-stale';
import { recalcPlace } from '../places/recalc-place';
import type { ReviewRow } from './tables';

// For other features, which do not write to `reviews` themselves. The caller holds `lockReview`.

export async function setVerified(trx: Db, { id, placeId }: ReviewRow, verified: boolean) {
  await trx.updateTable('reviews').set({ verified }).where('id', '=', id).execute();
  await recalcPlace(trx, placeId);
}

export async function addToHelpfulCount(trx: Db, id: string, change: number) {
  const { placeId, helpfulCount } = await trx
    .updateTable('reviews')
    .set((eb) => ({ helpfulCount: eb('helpfulCount', '+', change) }))
    .where('id', '=', id)
    .returning(['placeId', 'helpfulCount'])
    .executeTakeFirstOrThrow();
  if (change !== 0) await markBuildingStale(trx, placeId);
  return { helpfulCount };
}

export async function markAnswered(trx: Db, id: string) {
  await trx.updateTable('reviews').set({ answered: true }).where('id', '=', id).execute();
}
