import { notFound } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';

export interface LockedPlace {
  id: string;
  withdrawnAt: string | null;
  concealed: boolean;
  createdBy: string | null;
}

const lockRow = prepare((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('places')
    .select(['id', 'mergedInto', 'withdrawnAt', 'concealed', 'createdBy'])
    .where('id', '=', id)
    .forNoKeyUpdate(),
);

/**
 * Locks a place, or the one it was merged into. Whatever changes a review takes this lock first:
 * without it simultaneous writers miscount, and taking it later deadlocks.
 */
export async function lockAnyPlace(trx: Db, id: string): Promise<LockedPlace> {
  const [place] = await lockRow(trx, { id });
  if (!place) throw notFound();
  return place.mergedInto ? lockAnyPlace(trx, place.mergedInto) : place;
}

/** The same for an id that a caller gave. A concealed place is not found. */
export async function lockPlace(trx: Db, id: string) {
  const place = await lockAnyPlace(trx, id);
  if (place.concealed) throw notFound();
  return place;
}

/** Call it before locking several listed places. Those who do take turns, so any order is safe. */
export const takeTurnForSeveralPlaces = (trx: Db) => lockName(trx, 'several places');
