import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { recentYears, SECOND, type RecentYears } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { markStale } from '../../infra/derived/derivation';
import type { Job } from '../../infra/job-loop';
import { readCpi } from '../cpi/read-cpi';
import { KEY_OF_PLACE } from '../places/mark-stale';

/** Stored, so that typical rents are computed from rows alone, and never from a clock. */
export async function readRecentYears(db: Db): Promise<RecentYears> {
  const rows = await db.selectFrom('recentYears').selectAll().execute();
  return Object.fromEntries(rows.map(({ year, worth }) => [year, worth]));
}

/** Has typical rents recomputed once the index has moved, or a year has grown too old. */
export async function updateRecentYears(db: Db, now: Date) {
  const years = recentYears(await readCpi(db), now);
  if (isDeepStrictEqual(years, await readRecentYears(db))) return;
  const rows = Object.entries(years).map(([year, worth]) => ({ year: Number(year), worth }));
  await db.transaction().execute(async (trx) => {
    await lockName(trx, 'recent years');
    await trx.deleteFrom('recentYears').execute();
    await trx.insertInto('recentYears').values(rows).execute();
    await markStale(trx, {
      districts: sql`select ${KEY_OF_PLACE.districts} from district_totals
        where neighbourhood <> '' and rented_buildings <> ''`,
    });
  });
}

export const followPrices: Job = {
  name: 'follow-prices',
  every: 10 * SECOND,
  run: ({ db, now }) => updateRecentYears(db, now()),
};
