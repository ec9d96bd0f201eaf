import { sql } from 'kysely';
import { addressTerms, type District, type NameKind, type PlaceType } from '@rental/domain';
import { insertRows } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import { perPlace } from './per-place';
import { ADDRESS_COLUMNS } from './place-queries';

interface Term {
  term: string;
  kind: NameKind;
  door: string;
  sharedLetters: number;
}

declare module '../../infra/database/tables' {
  interface Tables {
    addressTerms: Term & District & { placeId: string; type: PlaceType };
  }
}

function lettersInCommon(a: string, b: string) {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count++;
  return count;
}

export function termsOf(addressText: string): Term[] {
  const { door, terms } = addressTerms(addressText);
  // An address without a name gets the empty term, so that its district still finds it.
  return (terms.size > 0 ? [...terms.keys()].sort() : ['']).map((term, index, all) => ({
    term,
    kind: terms.get(term) ?? 'other',
    door,
    sharedLetters: index === 0 ? -1 : lettersInCommon(term, all[index - 1] ?? ''),
  }));
}

/** Lets places be found by their addresses. The caller holds their locks. */
export async function indexPlaces(trx: Db, ids: string[]) {
  const anyId = sql<string>`any(${ids})`;
  const places = await trx
    .selectFrom('places')
    .select(ADDRESS_COLUMNS)
    .where('id', '=', anyId)
    .execute();
  for (const table of addressIndex.tables)
    await sql`delete from ${sql.table(table)} where place_id = ${anyId}`.execute(trx);

  const terms = places.flatMap(({ id: placeId, addressText, type, city, county, neighbourhood }) =>
    termsOf(addressText).map((term) => ({ placeId, type, city, county, neighbourhood, ...term })),
  );
  await insertRows(trx, 'addressTerms', terms);
}

export const addressIndex = perPlace({
  name: 'addresses',
  version: '1',
  tables: ['addressTerms'],
  recompute: indexPlaces,
});
