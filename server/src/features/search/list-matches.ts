import { sql } from 'kysely';
import { commonDistrict, PLACES_PER_PAGE, type Box } from '@rental/domain';
import { pageLimit, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { STORED_CARD } from '../places/place-queries';
import { passesFilters, type PlaceFilters } from './filters';
import type { Best } from './find-best';
import { forEachSort, isAfter, isWithinEdges, listPlaces, type Criteria } from './list-places';
import { packMatches } from './matches';

/** Above any rank, so that the flat that was typed comes first. */
const TYPED_FLAT = sql.lit(10 ** 13);

type Values = { ids: string; idsOfFlat: string | null } & PlaceFilters & Partial<Box & Position>;

const SORTED = forEachSort((column) =>
  prepare((db, given: Slots<Values>) => {
    const rank = sql<number>`${column} + case when id = any(${given.idsOfFlat}::text::uuid[]) then ${TYPED_FLAT} else 0 end`;
    return (
      db
        .selectFrom('places')
        .select([...STORED_CARD, rank.as('rank')])
        .where(sql<boolean>`id = any(${given.ids}::text::uuid[])`)
        // As one expression, which no index can serve, so that the places are read by their ids.
        .where(
          sql<boolean>`(${passesFilters(given)} and ${isWithinEdges(given)} and ${isAfter(rank, given)}) is true`,
        )
        .orderBy('rank', 'desc')
        .orderBy('id', 'desc')
        .limit(pageLimit(PLACES_PER_PAGE))
    );
  }),
);

/** One page of the places that a text found, and one more if there is one, sorted across them all. */
export function listMatches(db: Reader, best: Best, criteria: Criteria, after?: Position) {
  const { ids, idsOfFlat, candidates } = best;
  if (ids) {
    const { sort, box, city, county, neighbourhood, ...filters } = criteria;
    return SORTED[sort](db, { ids, idsOfFlat, ...filters, ...box, ...after });
  }
  const district = commonDistrict(candidates.flatMap(({ districts }) => districts));
  return listPlaces(db, { matches: packMatches(candidates), ...criteria, ...district }, after);
}
