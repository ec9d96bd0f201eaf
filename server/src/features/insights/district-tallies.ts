import { sql } from 'kysely';
import {
  addTally,
  districtLabel,
  medianOf,
  SECOND,
  tallyOf,
  type PlaceType,
  type Tally,
} from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import type { DistrictChange } from './tables';

const BATCH = 5000;

/** Few enough that their tallies are garbage before they reach the long-lived heap. */
const ROWS_AT_ONCE = 100;

/** The part that holds scores and facts. Every other part holds the rents of a currency and year. */
export const SCORES = '';

interface Key {
  district: string;
  type: PlaceType;
  part: string;
}

export type Deltas = Map<string, Key & { tally: Tally }>;

const idOf = ({ district, type, part }: Key) => `${district}|${type}|${part}`;

export const readTally = (row: { tally: string }) => JSON.parse(row.tally) as Tally;

export function addChange(
  deltas: Deltas,
  { sign, type, review, city, county, neighbourhood }: DistrictChange,
) {
  const parts: [string, Tally][] = [[SCORES, review ? tallyOf([review]) : { places: 1 }]];
  if (review?.rent) parts.push([`${review.currency} ${review.rentYear}`, { [review.rent]: 1 }]);

  for (const district of [{ city }, { city, county }, { city, county, neighbourhood }].map(
    districtLabel,
  )) {
    for (const [part, tally] of parts) {
      const id = idOf({ district, type, part });
      const delta = deltas.get(id) ?? { district, type, part, tally: {} };
      addTally(delta.tally, tally, sign);
      deltas.set(id, delta);
    }
  }
}

export const toRow = ({ tally, ...key }: Key & { tally: Tally }) => ({
  ...key,
  tally: JSON.stringify(tally),
  ...(key.part === SCORES ? { total: tally.reviews ?? 0, median: null } : medianOf(tally)),
});

const asRows = (rows: object[]) =>
  sql`json_populate_recordset(null::district_tallies, ${JSON.stringify(rows)}::text::json)`;

async function applyDeltas(trx: Db, deltas: Deltas) {
  const keys = [...deltas.values()].map(({ tally, ...key }) => key);
  const stored = await sql<Key & { tally: string }>`
    select district_tallies.* from ${asRows(keys)} as touched
    join district_tallies using (district, type, part)`.execute(trx);
  for (const row of stored.rows) addTally(deltas.get(idOf(row))?.tally ?? {}, readTally(row));

  await sql`
    insert into district_tallies select * from ${asRows([...deltas.values()].map(toRow))}
    on conflict (district, type, part) do update
    set (tally, total, median) = (excluded.tally, excluded.total, excluded.median)`.execute(trx);
}

async function foldBatch(trx: Db): Promise<number> {
  await lockName(trx, 'district-tallies');
  const changes = await trx
    .deleteFrom('districtChanges')
    .where(
      sql<boolean>`id = any(array(select id from district_changes order by id limit ${sql.lit(BATCH)}))`,
    )
    .returningAll()
    .execute();
  if (changes.length === 0) return 0;

  const deltas: Deltas = new Map();
  for (const change of changes) addChange(deltas, change);
  const touched = [...deltas];
  while (touched.length > 0) await applyDeltas(trx, new Map(touched.splice(0, ROWS_AT_ONCE)));
  return changes.length;
}

export const foldDistrictChanges: Job = {
  name: 'fold-district-changes',
  every: 2 * SECOND,
  async run({ db }) {
    while ((await db.transaction().execute(foldBatch)) === BATCH);
  },
};
