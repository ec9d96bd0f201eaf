import { sql, type Expression } from 'kysely';
import { districtPath, type Candidate } from '@rental/domain';

// Matches travel as JSON, so that a fixed set of statements serves every text.

/** A FROM item, `match`, with a row for each `Match` in a JSON list. */
export const matchRows = (json: Expression<unknown>) => sql`
  jsonb_to_recordset(${json}) as match (
    term text, begun boolean, whole boolean, kinds text[], door text, block text, beside text,
    "likelyDoor" text, "likelyEntrance" text, "likelyPhase" text, "likelyBlock" text, "likelyBeside" text,
    scope int, districts jsonb)`;

/** Whether a row of `address_terms`, as `stored`, passes `match` in all but its term, door and district. */
const PASSES_MATCH = sql<boolean>`
  (stored.whole or match.whole is not true)
  and (stored.kind = any(match.kinds) and stored.block = match.block and strpos(stored.beside, match.beside) > 0
    and stored.door in ('', match."likelyDoor") and stored.entrance in ('', match."likelyEntrance")
    and stored.phase in ('', match."likelyPhase") and stored.block in ('', match."likelyBlock")
    and (stored.beside = '' or strpos(stored.beside, match."likelyBeside") > 0)) is not false`;

/** Sorts after every text that starts with `prefix`. */
export const past = (prefix: Expression<unknown>) => sql`(${prefix} || U&'\\FFFF')`;

const COLUMNS = sql`place_id, whole, term, kind, door, entrance, phase, block, flat, beside, district`;
const IN_DISTRICT = sql`district >= path and district < ${past(sql`path`)}`;
const IS_NEIGHBOURHOOD = sql`path like '%|%|%|'`;

// Plans are made without the values, so each branch is written for one index, and only one of them runs.
const TERMS_IN_DISTRICT = sql`
  select ${COLUMNS} from address_terms
  where match.door is not null and door <> '' and term || ' ' || door = match.term || ' ' || match.door and ${IN_DISTRICT}
  union all
  select ${COLUMNS} from address_terms
  where match.door is null and match.begun is null and term = match.term and ${IN_DISTRICT}
  union all
  select ${COLUMNS} from address_terms
  where match.begun and not ${IS_NEIGHBOURHOOD}
    and term >= match.term and term < ${past(sql`match.term`)} and ${IN_DISTRICT}
  union all
  select ${COLUMNS} from address_terms
  where match.begun and ${IS_NEIGHBOURHOOD} and term <> ''
    and district || term >= path || match.term and district || term < ${past(sql`path || match.term`)}`;

/** A FROM clause: the terms, as `stored`, that pass a `match` in any of the districts that `paths` gives for it. */
export const matchingTerms = (matches: Expression<unknown>, paths: Expression<unknown>) => sql`
  ${matchRows(matches)}, ${paths} as path, lateral (${TERMS_IN_DISTRICT} offset 0) as stored
  where ${PASSES_MATCH}`;

export const packMatches = (candidates: Candidate[]) =>
  JSON.stringify(
    candidates.flatMap(({ matches, districts }) => {
      // As keys, which Postgres finds without going through the hundreds of others.
      const paths = Object.fromEntries(districts.map((district) => [districtPath(district), null]));
      return matches.map((match) => ({ districts: paths, ...match }));
    }),
  );

/** The limit keeps this a look-up for each place. */
const hasMatchingTerm = (matches: Expression<unknown>) => sql<boolean>`(
  select true from address_terms as stored, ${matchRows(matches)}
  where stored.place_id = places.id and ${PASSES_MATCH}
    and (stored.term = match.term or match.begun and stored.term ^@ match.term)
    and stored.door = coalesce(match.door, stored.door) and match.districts ?| array['', stored.district,
      split_part(stored.district, '|', 1) || '|',
      split_part(stored.district, '|', 1) || '|' || split_part(stored.district, '|', 2) || '|']
  limit 1)`;

/** With more matches than this, a page turns up so soon that collecting them all would cost more. */
const MOST_COLLECTED = sql.lit(6000);

/** Whether a row of `places` passes any of `packMatches`. */
export function passesAnyMatch(packed: Expression<string>) {
  const matches = sql`${packed}::text::jsonb`;
  const terms = matchingTerms(matches, sql`jsonb_object_keys(match.districts)`);
  const collected = sql`(select place_id from ${terms} limit ${MOST_COLLECTED})`;
  return sql<boolean>`case when (select count(*) from ${collected} as found) < ${MOST_COLLECTED}
    then places.id in ${collected} else ${hasMatchingTerm(matches)} end`;
}
