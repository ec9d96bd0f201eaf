import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../infra/database/tables';
import type { LockedPlace } from './lock-place';
import { recalcPlace } from './recalc-place';

/** Adds a place that nobody can find or open until it has a published review. */
export async function addConcealedPlace(
  trx: Db,
  place: Omit<Insertable<Tables['places']>, 'card'>,
): Promise<LockedPlace> {
  const added = await trx
    .insertInto('places')
    .values({ ...place, id: randomUUID(), card: '', concealed: true })
    .returning(['id', 'withdrawnAt', 'concealed', 'createdBy'])
    .executeTakeFirstOrThrow();
  await recalcPlace(trx, added.id);
  return added;
}
