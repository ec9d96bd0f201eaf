import { sql } from 'kysely';
import { commonDistrict, districtOfPath, districtPath, type Candidate } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { matchingTerms } from './matches';

/** From here on, walking the sorted list of places until a page of them match beats sorting the matches. */
const CROWDED = 600;

/** Only sorting can put the typed flat first, so it must reach across the largest building. */
const MOST_FLATS = 2500;

/** Of the places that are only near, this many are looked at. */
const MOST_NEAR = 200;

/** More than a page of items and the places near them together. */
const CLOSEST = 50;

interface Found {
  rank: number;
  count: number;
  /** Lists of ids as Postgres writes them, which go back to it unparsed. */
  ids: string | null;
  idsOfFlat: string | null;
  /** By door number. */
  closest: string[];
  /** Each was found by its door, or by a building's or estate's name. */
  namesBuilding: boolean;
  namesEstate: boolean;
  firstDistrict: string;
  lastDistrict: string;
}

const firstFound = prepareSql(
  ({
    ranks,
    scopes,
    door,
    flat,
  }: Slots<{ ranks: string; scopes: string; door: number; flat: string }>) => sql<Found>`
    select rank::int, found.*
    from rows from (jsonb_to_recordset(${ranks}::text::jsonb) as (matches jsonb, most int))
      with ordinality as ranks (matches, most, rank)
    cross join lateral (
      select count(*), min(district) as first_district, max(district) as last_district,
        case when count(*) < most then array_agg(place_id)::text end as ids,
        (array_agg(place_id) filter (where flat <> '' and flat = ${flat}))::text as ids_of_flat,
        to_json((array_agg(place_id order by abs(nullif(door, '')::int - nullif(${door}::int, 0))))[:${sql.lit(CLOSEST)}]) as closest,
        bool_and(by_door or kind in ('building', 'estate')) as names_building,
        bool_and(kind = 'estate' and not by_door and not by_block) as names_estate
      from (
        select stored.*, match.door is not null as by_door, match.block is not null as by_block
        from ${matchingTerms(sql`matches`, sql`jsonb_array_elements_text((select ${scopes}::text::jsonb) -> match.scope)`)}
        limit most
      ) as terms
      having count(*) > 0
    ) as found
    order by ranks.rank limit 1`,
);

/** The places of the first rank that has any. Later ranks cost nothing. */
export async function findBest(db: Reader, ranks: Candidate[][], { door = '', flat = '' }) {
  if (ranks.length === 0) return undefined;
  const scopes = [...new Set(ranks.flat().map(({ districts }) => districts))];
  const mostSorted = door || flat ? MOST_FLATS : CROWDED;
  const packed = ranks.map((rank) => ({
    most: rank[0]?.relation ? MOST_NEAR : mostSorted,
    matches: rank.flatMap(({ matches, districts }) =>
      matches.map((match) => ({ scope: scopes.indexOf(districts), ...match })),
    ),
  }));
  const [found] = await firstFound(db, {
    ranks: JSON.stringify(packed),
    scopes: JSON.stringify(scopes.map((districts) => districts.map(districtPath))),
    door: Number(door),
    flat,
  });
  const candidates = found && ranks[found.rank - 1];
  if (!found || !candidates?.[0]) return undefined;
  const district = commonDistrict([found.firstDistrict, found.lastDistrict].map(districtOfPath));
  return { candidates, district, ...candidates[0], ...found };
}

export type Best = NonNullable<Awaited<ReturnType<typeof findBest>>>;
