import { notFound } from '@rental/domain';
import type { Db } from '../../infra/database/tables';

/**
 * Locks a place, or the one it was merged into. Whatever changes a review takes this lock first:
 * without it simultaneous writers miscount, and taking it later deadlocks.
 */
export async function lockPlace(
  trx: Db,
  id: string,
): Promise<{ id: string; withdrawnAt: string | null }> {
  const place = await trx
    .selectFrom('places')
    .select(['id', 'mergedInto', 'withdrawnAt'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  return place.mergedInto ? lockPlace(trx, place.mergedInto) : place;
}
