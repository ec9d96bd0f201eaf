import { sql } from 'kysely';
import { SHORTEST_PREFIX, streetResult, type Match, type SearchPlan } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { matchRows, past } from '../search/matches';
import type { GazetteerEntry } from './tables';

/** Namesakes beyond these are not worth a look-up each. */
const MOST_DISTRICTS = 20;

const firstStreets = prepareSql(
  ({ candidates }: Slots<{ candidates: string }>) => sql<{ streets: GazetteerEntry[] }>`
    select streets
    from rows from (jsonb_to_recordset(${candidates}::text::jsonb) as (matches jsonb, districts jsonb))
      with ordinality as candidate (matches, districts, rank)
    cross join lateral (
      select json_agg(street order by whole desc, of_kind desc, door desc, name) as streets from (
        select street.*
        from ${matchRows(sql`matches`)},
          jsonb_to_recordset(candidate.districts) as asked (city text, county text, neighbourhood text),
          lateral (
            select *, kind = any(match.kinds) as of_kind from (
              select * from gazetteer where match.begun is null and term = match.term and door = match.door
              union all
              select * from gazetteer where match.begun is null and term = match.term and door = ''
              union all
              select * from gazetteer
              where match.begun and term >= match.term and term < ${past(sql`match.term`)} and door = ''
            ) as named
            where city >= coalesce(asked.city, '') and city <= coalesce(asked.city, ${past(sql`''`)})
              and county = coalesce(asked.county, county) and (whole or match.whole is not true)
              -- A street that the map puts in no neighbourhood may be in any of its county's.
              and neighbourhood in ('', coalesce(asked.neighbourhood, neighbourhood))
            limit 20
          ) as street
        limit 20
      ) as street
      having count(*) > 0
    ) as found
    order by rank limit 1`,
);

const isWorthTrying = ({ term, begun }: Match) => term.length >= (begun ? SHORTEST_PREFIX : 1);

/** The streets and house numbers of the imported map that a text most likely means. */
export async function importedStreets(db: Reader, plan: SearchPlan) {
  const candidates = [...plan.likely, ...plan.unlikely(new Map())]
    .flat()
    .filter(({ relation }) => relation !== 'similar')
    .map(({ matches, districts }) => ({
      matches: matches.filter(
        (match) => isWorthTrying(match) && (match.kinds?.includes('road') ?? !match.beside),
      ),
      districts:
        districts.length > MOST_DISTRICTS
          ? [{}]
          : districts.map(({ city, county, neighbourhood }) => ({ city, county, neighbourhood })),
    }));
  const [found] = await firstStreets(db, { candidates: JSON.stringify(candidates) });
  const results = found?.streets.map(streetResult) ?? [];
  return [...new Map(results.map((result) => [result.formatted, result])).values()];
}
