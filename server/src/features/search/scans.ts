import { sql } from 'kysely';
import {
  addressTerms,
  DISTRICT_LEVELS,
  type District,
  type NameKind,
  type PlaceAddress,
  type PlaceType,
  type Reading,
} from '@rental/domain';
import type { Slots } from '../../infra/database/prepare';
import { isInScope, scopesOf, type Scope } from './scopes';

/** A question that ranges of one index on `address_terms` answer. */
export interface Scan extends Scope {
  term?: string;
  /** Terms that start with this and go on. */
  prefix?: string;
  door?: string;
  kind?: NameKind;
  notKind?: NameKind;
}

/** A reading's scans, best first: Örnek Sk. comes before Örnek Caddesi. */
export function scansOf(reading: Reading, chosen: Partial<District>): Scan[] {
  const { term, kind, door, districts, begun } = reading;
  const name = begun === 'term' ? { prefix: term } : { term };
  const scopes = scopesOf(districts, chosen)
    // Only in a village or neighbourhood is a door without a street an address.
    .filter((scope) => term || !door || scope.neighbourhood);
  return (kind ? [{ kind }, { notKind: kind }] : [{}]).flatMap((kinds) =>
    scopes.map((scope) => ({ door, ...scope, ...name, ...kinds })),
  );
}

/** A FROM item that gives the `place_id` of each match, in index order, as they are asked for. */
export function matchesOf(given: Slots<Scan & { type?: PlaceType }>) {
  const { term, prefix, door, kind, notKind, type } = given;
  const finest = DISTRICT_LEVELS.findLast((level) => given[level]);
  const conditions = [
    ...DISTRICT_LEVELS.filter((level) => given[level]).map((level) =>
      level === finest
        ? sql`${sql.ref(level)} = district`
        : sql`${sql.ref(level)} = any(${given[level]}::text[])`,
    ),
    term && sql`term = ${term}`,
    prefix &&
      sql`term > ${prefix} and term < ${prefix} || '~' and shared_letters < length(${prefix})`,
    !term && !prefix && sql`shared_letters < 0`,
    door && sql`door = ${door}`,
    kind && sql`kind = ${kind}`,
    notKind && sql`kind <> ${notKind}`,
    type && sql`type = ${type}`,
  ].filter(Boolean);

  // Districts are looped over, because "= any" would make Postgres fetch every match and sort them.
  return sql`
    ${finest ? sql`unnest(${given[finest]}::text[]) as district cross join` : sql``}
    lateral (
      select place_id from address_terms where ${sql.join(conditions, sql` and `)}
      order by term, door, place_id
    ) as matches`;
}

/** Whether a scan finds a place: `matchesOf` for one place at hand. */
export function finds(scan: Scan, place: PlaceAddress): boolean {
  if (!isInScope(place, scan)) return false;
  const { door, terms } = addressTerms(place.addressText);
  if (scan.door && scan.door !== door) return false;
  const { prefix } = scan;
  if (prefix) return [...terms.keys()].some((term) => term.startsWith(prefix));
  if (!scan.term) return true;
  const kind = terms.get(scan.term);
  return kind !== undefined && kind !== scan.notKind && kind === (scan.kind ?? kind);
}
