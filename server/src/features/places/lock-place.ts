import { sql } from 'kysely';
import { withId } from '../../infra/database/many-rows';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import { ADDRESS_COLUMNS } from './place-queries';

/** Locks these very places, merged or not. More than one takes a `groupCommit`, or it may deadlock. */
export const lockPlaces = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('places')
    .select([...ADDRESS_COLUMNS, 'mergedInto', 'withdrawnAt'])
    .where(sql<boolean>`id = any(${ids})`)
    .forNoKeyUpdate(),
);

/**
 * Locks a place, or the one it was merged into. Whatever changes a review takes this lock first:
 * without it simultaneous writers miscount, and taking it later deadlocks.
 */
export async function lockPlace(
  trx: Db,
  id: string,
): Promise<{ id: string; withdrawnAt: string | null }> {
  const place = withId(id, await lockPlaces(trx, { ids: [id] }));
  return place.mergedInto ? lockPlace(trx, place.mergedInto) : place;
}
