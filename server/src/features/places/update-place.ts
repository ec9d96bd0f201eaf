import type { Updateable } from 'kysely';
import type { Db, Tables } from '../../infra/database/tables';
import { markBuildingStale, markTotalsStale } from './mark-stale';
import { followAddress } from './recalc-place';

/** The one way to change a place, so that all that is derived from it follows. The caller holds its lock. */
export async function updatePlace(trx: Db, id: string, changes: Updateable<Tables['places']>) {
  // Both where it was and where it is now.
  await markTotalsStale(trx, [id]);
  await trx.updateTable('places').set(changes).where('id', '=', id).execute();
  await markTotalsStale(trx, [id]);
  await followAddress(trx, id);
}

/** Makes a place, and those that were merged into it, lead to another. */
export async function redirectPlace(trx: Db, fromId: string, intoId: string) {
  const mergedInto = intoId;
  await trx.updateTable('places').set({ mergedInto }).where('mergedInto', '=', fromId).execute();
  await updatePlace(trx, fromId, { mergedInto, concealed: false });
  // It may have traded a review for one that adds up to the same totals.
  await markBuildingStale(trx, intoId);
}

/** Nothing is derived from it. The caller holds the place's lock. */
export async function markClaimed(trx: Db, id: string) {
  await trx.updateTable('places').set({ claimed: true }).where('id', '=', id).execute();
}
