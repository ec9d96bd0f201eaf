import { sql } from 'kysely';
import { lockName } from '../../../infra/database/locks';
import type { Db } from '../../../infra/database/tables';
import { OperatorError } from '../../../infra/operator-error';
import { readMapItems, type Boundary, type MapItem } from './map-items';
import { matchBoundaries } from './match-boundaries';
import { placeStreets, replaceGazetteer } from './place-streets';
import { stageMap } from './stage';

export interface Outcome {
  what: MapItem['is'];
  total: number;
  unmatched: number;
  /** The names of the first few that were not matched. */
  examples: string[];
}

const EXAMPLES = 20;
const PROGRESS_STEP_PERCENT = 5;

function boundaryOutcomes(all: Boundary[], unmatched: Boundary[]): Outcome[] {
  return (['county', 'neighbourhood'] as const).map((what) => {
    const names = unmatched.filter(({ is }) => is === what).map(({ name }) => name);
    const total = all.filter(({ is }) => is === what).length;
    return { what, total, unmatched: names.length, examples: names.slice(0, EXAMPLES) };
  });
}

async function streetOutcomes(trx: Db): Promise<Outcome[]> {
  const { rows } = await sql<Outcome>`
    with missed as (
      select what, name from staged_streets
      where not exists (select from staged_hits where street = id)
    )
    select what, count(*) as total,
      (select count(*) from missed where what = staged.what) as unmatched,
      array(
        select distinct name from missed where what = staged.what and name <> ''
        order by name limit ${sql.lit(EXAMPLES)}
      ) as examples
    from staged_streets as staged group by what order by what desc`.execute(trx);
  return rows;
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

    const unmatched = await matchBoundaries(trx, boundaries);
    if (unmatched.length === boundaries.length) {
      throw new OperatorError(
        `${path} has no boundary of a Turkish county (admin_level 6) or neighbourhood (admin_level 8), so its streets cannot be placed. Nothing was changed.`,
      );
    }
    say('Finding the district of each street');
    await placeStreets(trx);
    say('Saving');
    await replaceGazetteer(trx);
    return [...boundaryOutcomes(boundaries, unmatched), ...(await streetOutcomes(trx))];
  });
}
