import type { Db } from '../../infra/database/tables';
import { ADDRESS_COLUMNS } from './place-queries';
import { recalcPlace } from './recalc-place';

/** Adds a place at another's address, which stays unlisted until it has a published review. */
export async function addUnlistedCopy(
  trx: Db,
  placeId: string,
  createdBy: string,
  createdAt: Date,
) {
  const original = await trx
    .selectFrom('places')
    .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'approximate'])
    .where('id', '=', placeId)
    .executeTakeFirstOrThrow();
  const id = crypto.randomUUID();
  await trx
    .insertInto('places')
    .values({ ...original, id, card: '', concealed: true, createdBy, createdAt })
    .execute();
  await recalcPlace(trx, id);
  return id;
}
