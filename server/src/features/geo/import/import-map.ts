import { sql } from 'kysely';
import { lockName } from '../../../infra/database/locks';
import type { Db } from '../../../infra/database/tables';
import { OperatorError } from '../../../infra/operator-error';
import { readMapItems } from './map-items';
import { matchBoundaries, type Match } from './match-boundaries';
import { placeStreets, replaceGazetteer } from './place-streets';
import { describeOutcomes, MOST_EXAMPLES, type Outcome } from './report';
import { stageMap } from './stage';

const PROGRESS_STEP_PERCENT = 5;

function boundaryOutcomes(matches: Match[]): Outcome[] {
  return (['county', 'neighbourhood'] as const).map((what) => {
    const all = matches.filter(({ is }) => is === what);
    const reasons = new Set(all.flatMap(({ why }) => why ?? []));
    const leftOut = [...reasons].sort().map((why) => {
      const names = all.filter((each) => each.why === why).map(({ name }) => name);
      return { why, count: names.length, examples: [...new Set(names)].slice(0, MOST_EXAMPLES) };
    });
    return { what, total: all.length, leftOut };
  });
}

async function streetOutcomes(trx: Db): Promise<Outcome[]> {
  const { rows } = await sql<Outcome>`
    with missed as (
      select what, case when cardinality(probes) = 0 then 'incomplete' else 'outside' end as why,
        count(*), coalesce(array_agg(distinct name) filter (where name <> ''), '{}') as names
      from staged_streets where not exists (select from staged_hits where street = id)
      group by what, why
    )
    select what, count(*) as total, to_json(array(
      select json_build_object('why', why, 'count', count, 'examples', names[:${sql.lit(MOST_EXAMPLES)}])
      from missed where what = staged.what order by why
    )) as "leftOut"
    from staged_streets as staged group by what order by what desc`.execute(trx);
  return rows;
}

function refusalOf(path: string, matches: Match[]) {
  const cause =
    matches.length === 0
      ? `${path} has no boundary of a county (admin_level 6) or neighbourhood (admin_level 8)`
      : `${describeOutcomes(boundaryOutcomes(matches))}\nNo boundary in ${path} could be matched`;
  return new OperatorError(`${cause}, so its streets cannot be placed. Nothing was changed.`);
}

/** Loads a map in one transaction: geocoding answers from the old one until all of the new is in. */
export function importMap(db: Db, path: string, say: (progress: string) => void) {
  let shown = 0;
  function onRead(share: number) {
    const percent = Math.floor((share * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > shown) say(`Reading the file: ${(shown = percent)}%`);
  }

  return db.transaction().execute(async (trx): Promise<Outcome[]> => {
    await sql`set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(
      trx,
    );
    await lockName(trx, 'import-map');
    const boundaries = await stageMap(trx, readMapItems(path, onRead));

    const matches = await matchBoundaries(trx, boundaries);
    if (!matches.some(({ district }) => district)) throw refusalOf(path, matches);
    say('Finding the district of each street');
    await placeStreets(trx);
    say('Saving');
    await replaceGazetteer(trx);
    return [...boundaryOutcomes(matches), ...(await streetOutcomes(trx))];
  });
}
