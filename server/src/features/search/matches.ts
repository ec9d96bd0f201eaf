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
export const PASSES_MATCH = sql<boolean>`
  (stored.whole or match.whole is not true)
  and (stored.kind = any(match.kinds) and stored.block = match.block and strpos(stored.beside, match.beside) > 0
    and stored.door in ('', match."likelyDoor") and stored.entrance in ('', match."likelyEntrance")
    and stored.phase in ('', match."likelyPhase") and stored.block in ('', match."likelyBlock")
    and (stored.beside = '' or strpos(stored.beside, match."likelyBeside") > 0)) is not false`;

/** Sorts after every text that starts with `prefix`. */
export const past = (prefix: Expression<unknown>) => sql`(${prefix} || U&'\\FFFF')`;

export const packMatches = (candidates: Candidate[]) =>
  JSON.stringify(
    candidates.flatMap(({ matches, districts }) => {
      // As keys, which Postgres finds without going through the hundreds of others.
      const paths = Object.fromEntries(districts.map((district) => [districtPath(district), null]));
      return matches.map((match) => ({ districts: paths, ...match }));
    }),
  );

/** Whether a row of `places` passes any of `packMatches`. The limit keeps this a look-up for each place. */
export const passesAnyMatch = (packed: Expression<string>) => sql<boolean>`(
  select true from address_terms as stored, ${matchRows(sql`${packed}::text::jsonb`)}
  where stored.place_id = places.id and ${PASSES_MATCH}
    and (stored.term = match.term or match.begun and stored.term ^@ match.term)
    and stored.door = coalesce(match.door, stored.door) and match.districts ?| array['', stored.district,
      split_part(stored.district, '|', 1) || '|',
      split_part(stored.district, '|', 1) || '|' || split_part(stored.district, '|', 2) || '|']
  limit 1)`;
