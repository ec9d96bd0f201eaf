import { notFound } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';

const lock = prepare((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('places')
    .select(['id', 'mergedInto', 'withdrawnAt'])
    .where('id', '=', id)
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
  const [place] = await lock(trx, { id });
  if (!place) throw notFound();
  return place.mergedInto ? lockPlace(trx, place.mergedInto) : place;
}
