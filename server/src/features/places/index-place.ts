import {
  addressTerms,
  buildingKey,
  districtLabel,
  type District,
  type NameKind,
  type PlaceAddress,
  type PlaceType,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';

interface Term {
  term: string;
  kind: NameKind;
  door: string;
  sharedLetters: number;
}

declare module '../../infra/database/tables' {
  interface Tables {
    addressTerms: Term & District & { placeId: string; type: PlaceType };
    placeBuildings: { placeId: string; building: string };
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

/** Lets a place be found by its address. Call it whenever its address, district or type is written. */
export async function indexPlace(trx: Db, place: Omit<PlaceAddress, 'floor' | 'unit'>) {
  const { id: placeId, addressText, type, city, county, neighbourhood } = place;
  for (const table of ['addressTerms', 'placeBuildings'] as const)
    await trx.deleteFrom(table).where('placeId', '=', placeId).execute();

  const common = { placeId, type, city, county, neighbourhood };
  const terms = termsOf(addressText).map((term) => ({ ...term, ...common }));
  await trx.insertInto('addressTerms').values(terms).execute();

  const key = buildingKey(addressText);
  if (!key) return;
  const building = `${key}, ${districtLabel(place)}`;
  await trx.insertInto('placeBuildings').values({ placeId, building }).execute();
}
