import { sql, type RawBuilder } from 'kysely';
import {
  DISTRICT_LEVELS,
  PLACE_SORTS,
  PLACES_PER_PAGE,
  type Box,
  type District,
  type PlaceSort,
} from '@rental/domain';
import { pageLimit, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { boxText, STORED_CARD, isInBox } from '../places/place-queries';
import { estimatePlacesIn } from './estimate-places';
import { passesFilters, type PlaceFilters } from './filters';
import { passesAnyMatch } from './matches';

export interface Criteria extends Partial<District>, PlaceFilters {
  box?: Box;
  /** From `packMatches`. */
  matches?: string;
  sort: PlaceSort;
}

export const RANKS = { newest: 'newestRank', highest: 'highestRank', most_reviewed: 'reviewCount' };

export const forEachSort = <Query>(build: (rank: RawBuilder<number>) => Query) =>
  Object.fromEntries(PLACE_SORTS.map((sort) => [sort, build(sql.ref(RANKS[sort]))])) as Record<
    PlaceSort,
    Query
  >;

export const isAfter = (rank: RawBuilder<number>, position: Slots<Partial<Position>>) =>
  position.id
    ? sql<boolean>`(${rank}, id) < (${position.rank}::bigint, ${position.id})`
    : sql.lit(true);

export const isWithinEdges = ({ west, south, east, north }: Slots<Partial<Box>>) =>
  west
    ? sql<boolean>`lat between ${south} and ${north} and lon between ${west} and ${east}`
    : sql.lit(true);

/** A crowded box is given by its edges, and a sparse one as text. */
type Values = Partial<District & Position & Box & { sparseBox: string; matches: string }> &
  PlaceFilters;

// Plans are made without the box, so each kind of box is written to rule out the other's index.
function pageQuery(db: Reader, rank: RawBuilder<number>, given: Slots<Values>) {
  const { sparseBox, matches } = given;
  const sorted = db
    .selectFrom('places')
    .orderBy(sparseBox ? sql`${rank} + 0` : rank, 'desc')
    .orderBy('id', 'desc');
  let page = sorted
    .where(passesFilters(given))
    .where(isWithinEdges(given))
    .where(isAfter(rank, given))
    .limit(pageLimit(PLACES_PER_PAGE));
  for (const level of DISTRICT_LEVELS) {
    if (given[level]) page = page.where(level, '=', given[level]);
  }
  if (matches) page = page.where(passesAnyMatch(matches));
  if (sparseBox) page = page.where(isInBox(sparseBox));
  // A planner that expects one row takes any index, unless only the right one has all the columns.
  const seemsRare = given.rooms ?? (given.neighbourhood && (given.type ?? given.minRating));
  // Most rows are passed over, so the ids come from an index alone and only a page of rows is read.
  if (sparseBox ?? matches ?? seemsRare)
    page = sorted.where(sql<boolean>`id = any(array${page.select('id')})`);
  return page.select([...STORED_CARD, rank.as('rank')]);
}

/** From here on, walking the sorted list until a page lies in the box beats sorting the box. */
const CROWDED = 1000;

const PAGES = forEachSort((rank) =>
  prepare((db, given: Slots<Values>) => pageQuery(db, rank, given)),
);

/** One page of places, and one more if there is one. */
export async function listPlaces(
  db: Reader,
  { sort, box, ...filters }: Criteria,
  after?: Position,
) {
  const sparse = box && (await estimatePlacesIn(db, box)) <= CROWDED;
  const area = sparse ? { sparseBox: boxText(box) } : box;
  return PAGES[sort](db, Object.assign(filters, area, after));
}
