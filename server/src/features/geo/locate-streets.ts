import { sql } from 'kysely';
import {
  DISTRICT_LEVELS,
  districtLabel,
  parseAddress,
  roadTerms,
  streetAsWritten,
  streetKind,
  streetResult,
  toTerm,
  type District,
  type Point,
  type Reading,
} from '@rental/domain';
import { prepare, prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { matchesOf, scansOf, type Scan } from '../search/scans';
import { IS_PINNED, PINS_SAMPLED } from './pins';
import type { GazetteerEntry } from './tables';

type Street = Omit<GazetteerEntry, 'term'>;

const importedStreets = prepare((db, given: Slots<Scan>) => {
  const { term = '', door = '', kind, notKind } = given;
  let query = db
    .selectFrom('gazetteer')
    .selectAll()
    .where('term', '=', term)
    .where('door', 'in', ['', door]);
  for (const level of DISTRICT_LEVELS) {
    // A street that the map puts in no neighbourhood may be in any of its county's.
    const unplaced = level === 'neighbourhood' && given.county ? sql`|| array['']` : sql``;
    if (given[level])
      query = query.where(level, '=', sql<string>`any(${given[level]}::text[] ${unplaced})`);
  }
  if (kind) query = query.where('kind', '=', kind);
  if (notKind) query = query.where('kind', '<>', notKind);
  return query.orderBy('whole', 'desc').orderBy('door', 'desc').limit(sql.lit(20));
});

const pinnedPlaces = prepareSql(
  (given: Slots<Scan>) => sql<District & Point & { addressText: string }>`
    select place.* from ${matchesOf(given)} cross join lateral (
      select address_text, city, county, neighbourhood, lat, lon
      from places where id = place_id and ${IS_PINNED} limit 1
    ) as place limit ${PINS_SAMPLED}`,
);

/** The streets of the places that a scan finds, each at the middle one of its pins. */
async function pinnedStreets(db: Reader, scan: Scan): Promise<Street[]> {
  const pinsByStreet = new Map<string, Street[]>();
  for (const { addressText: name, ...place } of await pinnedPlaces(db, scan)) {
    const { street } = parseAddress(name);
    const term = toTerm(street?.words ?? []);
    if (!street || !term.endsWith(scan.term ?? '')) continue;
    const kind = streetKind(street);
    const key = `${term} ${kind} ${districtLabel(place)}`;
    const pin = { ...place, name, kind, whole: term === scan.term, door: scan.door ?? '' };
    pinsByStreet.set(key, [...(pinsByStreet.get(key) ?? []), pin]);
  }
  return [...pinsByStreet.values()].flatMap((pins) => {
    const middle = pins.sort((a, b) => a.lat - b.lat || a.lon - b.lon)[pins.length >> 1];
    return middle ? [{ ...middle, name: streetAsWritten(middle.name) }] : [];
  });
}

function identity({ name, door, ...district }: Street) {
  const { terms, kind } = roadTerms(name);
  return [terms[0], kind, door, districtLabel(district)].join();
}

/** The closest names first; then a door before its street, and the imported map before pins. */
export async function locateStreets(db: Reader, readings: Reading[], limit: number) {
  const found = new Map<string, Street & { score: number }>();
  for (const scan of readings.flatMap((reading) => scansOf(reading, {}))) {
    const streets = [
      ...(await importedStreets(db, scan)),
      ...(scan.door ? await pinnedStreets(db, scan) : []),
      ...(await pinnedStreets(db, { ...scan, door: undefined })),
    ];
    for (const street of streets) {
      const score = (street.whole ? 4 : 0) + (scan.notKind ? 0 : 2) + (street.door ? 1 : 0);
      const key = identity(street);
      if (!found.has(key)) found.set(key, { ...street, score });
    }
    if (found.size >= limit) break;
  }
  return [...found.values()].sort((a, b) => b.score - a.score).map(streetResult);
}
