import { sql } from 'kysely';
import {
  distanceMetres,
  districtLabel,
  districtsNamedBy,
  foldedWords,
  groupBy,
  spellingsOf,
  type FoundDistrict,
} from '@rental/domain';
import type { Db } from '../../../infra/database/tables';
import { districtIndex } from '../../places/districts';
import type { Boundary } from './map-items';
import type { Reason } from './report';
import { batchesInto } from './stage';

/** The district on the list that a boundary stands for, or why there is none. */
type Verdict = { district: FoundDistrict; why?: never } | { district?: never; why: Reason };

export type Match = Boundary & Verdict;

/** How far a county may reach from its main town, the only point of it that the list knows. */
const COUNTY_REACH_METRES = 80_000;
/** Any further from the town, a lone namesake may be standing in for one that the list lacks. */
const NEAR_TOWN_METRES = 25_000;

/** The map says "Bolu" for the list's Merkez, and "Yenice" or "Yenice Mahallesi" for Yenice Köyü. */
function namesakes({ is, name }: Boundary): FoundDistrict[] {
  const words = foldedWords(name);
  const bare = foldedWords(name.replace(/\(.*\)/, '')).filter(
    (word) => !['merkez', 'ilcesi', 'mahallesi', 'koyu'].includes(word),
  );
  return [words, bare, [...bare, is === 'county' ? 'merkez' : 'koyu']].flatMap((spelling) =>
    districtsNamedBy(districtIndex(), spelling).filter(
      ({ level, neighbourhood }) =>
        level === is &&
        // An everyday name such as Batıkent leads to neighbourhoods that have other boundaries.
        (!neighbourhood ||
          spellingsOf(neighbourhood).some((own) => spelling.join('').includes(own))),
    ),
  );
}

const withinReach = (districts: FoundDistrict[], boundary: Boundary) =>
  districts
    .filter((district) => distanceMetres(district, boundary) <= COUNTY_REACH_METRES)
    .sort((a, b) => distanceMetres(a, boundary) - distanceMetres(b, boundary));

const verdictOf = (district: FoundDistrict | undefined, named: FoundDistrict[]): Verdict =>
  district ? { district } : { why: named.length > 0 ? 'elsewhere' : 'unlisted' };

function matchCounty(boundary: Boundary): Verdict {
  const named = namesakes(boundary);
  return verdictOf(withinReach(named, boundary)[0], named);
}

function matchInCounty(boundary: Boundary, county: FoundDistrict): Verdict {
  const named = namesakes(boundary);
  return verdictOf(
    named.find(({ parent }) => parent === county),
    named,
  );
}

/**
 * For a neighbourhood outside the counties that the file draws. The nearest town often belongs to
 * the county next door, so only a name that one county around has is certain.
 */
function matchByName(boundary: Boundary, drawn: Set<FoundDistrict | undefined>): Verdict {
  const named = namesakes(boundary);
  const possible = named.filter(({ parent }) => !drawn.has(parent));
  if (possible.length === 0) return verdictOf(undefined, named);
  const [nearest, ...others] = withinReach(possible, boundary);
  const isCertain =
    nearest &&
    distanceMetres(nearest, boundary) <= NEAR_TOWN_METRES &&
    others.every(({ parent }) => parent === nearest.parent);
  return isCertain ? { district: nearest } : { why: 'uncertain' };
}

/** Of two boundaries in different spots that lead to one district by name alone, either may be wrong. */
function contested(matches: Match[]): Match[] {
  const claims = matches.filter(({ district }) => district);
  return [...groupBy(claims, ({ district }) => districtLabel(district ?? {})).values()]
    .filter((rivals) => new Set(rivals.map(({ lat, lon }) => `${lat},${lon}`)).size > 1)
    .flat();
}

/** For each boundary, the id of the county boundary around it. */
async function countiesAround(trx: Db, boundaries: Boundary[]) {
  const points = JSON.stringify(
    boundaries.map(({ lat, lon }, id) => ({ id, spot: `${lon},${lat}` })),
  );
  // "offset 0" keeps Postgres from unpacking every county's outline for every point.
  const { rows } = await sql<{ id: number; boundary: number }>`
    select id, boundary from json_to_recordset(${points}::text::json) as asked (id int, spot point)
    cross join lateral (
      select * from staged_polygons where level = 'county' and extent && box(spot) offset 0
    ) as nearby
    where spot <@ outline and not spot <@ any(holes)`.execute(trx);
  return new Map(rows.map(({ id, boundary }) => [id, boundary]));
}

function matchAll(boundaries: Boundary[], around: Map<number, number>): Match[] {
  const counties = boundaries.map((each) => (each.is === 'county' ? matchCounty(each) : undefined));
  const drawn = new Set(counties.map((verdict) => verdict?.district));
  const countyAround = (id: number) => counties[around.get(id) ?? -1]?.district;

  const matches = boundaries.map((boundary, id): Match => {
    const county = countyAround(id);
    const verdict =
      counties[id] ?? (county ? matchInCounty(boundary, county) : matchByName(boundary, drawn));
    return { ...boundary, ...verdict };
  });
  const byName = matches.filter(({ is }, id) => is === 'neighbourhood' && !countyAround(id));
  const doubted = new Set(contested(byName));
  return matches.map((match) =>
    doubted.has(match) ? { ...match, district: undefined, why: 'uncertain' } : match,
  );
}

/** Stages the district on the list that each boundary stands for, where that is certain. */
export async function matchBoundaries(trx: Db, boundaries: Boundary[]): Promise<Match[]> {
  const matches = matchAll(boundaries, await countiesAround(trx, boundaries));
  const columns = ['boundary', 'lat', 'lon', 'city', 'county', 'neighbourhood'];
  const districts = batchesInto(trx, 'staged_districts', columns);
  for (const [boundary, { district, lat, lon }] of matches.entries())
    if (district) await districts.add({ neighbourhood: '', ...district, lat, lon, boundary });
  await districts.flush();
  await sql`delete from staged_polygons where boundary not in (select boundary from staged_districts);
    analyze staged_districts`.execute(trx);
  return matches;
}
