import { sql } from 'kysely';
import {
  endsInFragment,
  oneSlipFrom,
  parseAddress,
  readAddress,
  respellings,
  SHORTEST_TYPO,
  withoutBuildings,
  withoutFragments,
  withoutLooseWords,
  type District,
  type ParsedAddress,
  type Reading,
} from '@rental/domain';
import type { Reader } from '../../infra/database/tables';
import { districtIndex } from '../places/districts';
import { IS_LISTED } from '../places/place-queries';
import { scansOf, type Scan } from './scans';

/** Each costs several hundred index look-ups. */
const MOST_NAMES_TO_CORRECT = 2;

/** The terms of listed places that are one slip from a reading's, at its door. */
async function correctionsOf(db: Reader, { term = '', door }: Reading): Promise<string[]> {
  const { rows } = await sql<{ spelling: string }>`
    select spelling from string_to_table(${oneSlipFrom(term).join()}, ',') as spelling
    cross join lateral (
      select from address_terms
      where term = spelling ${door ? sql`and door = ${door}` : sql``}
        and (select ${IS_LISTED} from places where id = place_id)
      order by door, place_id limit 1
    ) as used`.execute(db);
  return rows.map(({ spelling }) => spelling);
}

/** Ever looser ways to take a text. The first that finds anything gives all the results. */
export function attemptsAt(
  db: Reader,
  text: string,
  chosen: Partial<District>,
): (() => Scan[] | Promise<Scan[]>)[] {
  const index = districtIndex();
  const address = parseAddress(text);
  const readings = readAddress(index, address);
  const toScans = (all: Reading[]) => all.flatMap((reading) => scansOf(reading, chosen));
  const scansFor = (other: ParsedAddress) => toScans(readAddress(index, other));

  async function withOneTypo() {
    const suspects = readings.filter(
      ({ term, kind, door, begun }) =>
        term && begun !== 'term' && (kind || door || term.length >= SHORTEST_TYPO),
    );
    const corrected: Reading[] = [];
    for (const reading of suspects.slice(0, MOST_NAMES_TO_CORRECT))
      for (const term of await correctionsOf(db, reading)) corrected.push({ ...reading, term });
    const scans = [...toScans(corrected), ...respellings(index, text).flatMap(scansFor)];
    return scans.sort((a, b) => Number(Boolean(a.notKind)) - Number(Boolean(b.notKind)));
  }

  function byStreetAlone() {
    if (!address.street) return [];
    const street = withoutBuildings(address);
    if (readAddress(index, street).length === 0) return scansFor(withoutLooseWords(street));
    return street.parts.length < address.parts.length ? scansFor(street) : [];
  }

  return [
    () => toScans(readings),
    () => (address.parts.some(endsInFragment) ? scansFor(withoutFragments(address)) : []),
    withOneTypo,
    byStreetAlone,
  ];
}
