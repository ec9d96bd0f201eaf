import { sql } from 'kysely';
import {
  buildingAddressOf,
  districtLabel,
  groupBy,
  streetResult,
  type GeoResult,
} from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import type { Best } from '../search/find-best';
import { namedBuildings } from '../search/surroundings';
import { IS_PINNED } from './pins';

const pinnedPlaces = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('places')
    .select(['addressText', 'city', 'county', 'neighbourhood', 'lat', 'lon'])
    .where(sql<boolean>`id = any(${ids}) and (${IS_PINNED}) is true`)
    .orderBy('id'),
);

/** The streets that some places were found by, each at the middle one of its pins, the busiest first. */
async function pinnedStreets(db: Reader, { closest, candidates }: Best): Promise<GeoResult[]> {
  const terms = candidates
    .flatMap(({ matches }) => matches.map(({ term }) => term))
    .filter(Boolean);
  if (terms.length === 0) return [];
  const pins = (await pinnedPlaces(db, { ids: closest })).flatMap((place) => {
    const { street } = buildingAddressOf(place);
    const wasTyped = terms.some(
      (term) => street?.initials === term || street?.keys.some((key) => key.includes(term)),
    );
    return street && wasTyped
      ? { name: street.text, key: `${street.keys.at(-1)} ${street.kind}`, ...place }
      : [];
  });
  return [...groupBy(pins, (pin) => `${pin.key} ${districtLabel(pin)}`).values()]
    .sort((a, b) => b.length - a.length)
    .flatMap(
      (onStreet) =>
        onStreet.sort((a, b) => a.lat - b.lat || a.lon - b.lon)[onStreet.length >> 1] ?? [],
    )
    .map(streetResult);
}

/** The buildings, estates and streets that tenants' pins have taught. */
export async function pinnedAddresses(db: Reader, best: Best): Promise<GeoResult[]> {
  if (best.relation === 'similar') return [];
  const buildings = (await namedBuildings(db, best))
    .filter(({ approximate }) => !approximate)
    .map(({ id, title, addressText, ...where }): GeoResult => ({
      ...streetResult({ name: title, ...where }),
      precision: 'address',
      buildingId: id,
      addressText,
    }));
  return [...buildings, ...(await pinnedStreets(db, best))];
}
