import { sql } from 'kysely';
import { addressTerms, type AddressTerm } from '@rental/domain';
import { insertRows } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import { perPlace } from './per-place';
import { ADDRESS_COLUMNS, IS_LISTED } from './place-queries';

declare module '../../infra/database/tables' {
  interface Tables {
    addressTerms: AddressTerm & { placeId: string };
  }
}

/** Lets places be found by their addresses, while they are listed. The caller holds their locks. */
export async function indexPlaces(trx: Db, ids: string[]) {
  const anyId = sql<string>`any(${ids})`;
  const places = await trx
    .selectFrom('places')
    .select(ADDRESS_COLUMNS)
    .where('id', '=', anyId)
    .where(IS_LISTED)
    .execute();
  await trx.deleteFrom('addressTerms').where('placeId', '=', anyId).execute();
  const terms = places.flatMap((place) =>
    addressTerms(place).map((term) => ({ placeId: place.id, ...term })),
  );
  await insertRows(trx, 'addressTerms', terms);
}

export const addressIndex = perPlace({
  name: 'addresses',
  version: '2',
  tables: ['addressTerms'],
  recompute: indexPlaces,
});
