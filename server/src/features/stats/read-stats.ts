import { sql } from 'kysely';
import { currentDay, DAY, STATS_DAYS, type DayStats, type Stats } from '@rental/domain';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';
import type { CountName } from './tables';

const rowsOfDay = (table: string, column: string) =>
  sql`(select count(*) from ${sql.table(table)}
    where ${sql.ref(column)} >= start and ${sql.ref(column)} < start + interval '24 hours')`;

const countOfDay = (name: CountName) =>
  sql`(select coalesce(sum(value), 0) from daily_counts where day = days.day and name = ${name})`;

export async function readStats(
  { db, now, counters }: Services,
  { days = STATS_DAYS.usual }: { days?: number },
): Promise<Stats> {
  await counters.save();
  const { rows } = await sql<DayStats>`
    select day, ${rowsOfDay('users', 'createdAt')} as accounts,
      ${rowsOfDay('reviews', 'publishedAt')} as reviews,
      ${countOfDay('emptySearches')} as empty_searches, ${countOfDay('adTaps')} as ad_taps,
      round(${countOfDay('longestWaitMinutes')} / 60.0, 1) as longest_wait_hours
    from (select ${currentDay(now())}::date - back as day from generate_series(0, ${days}::int - 1) as back) as days,
      timezone(interval '3 hours', day::timestamp) as start
    order by day desc`.execute(db);

  const emptySearches = await db
    .selectFrom('dailyCounts')
    .select([sql<string | null>`nullif(city, '')`.as('city'), sql<number>`sum(value)`.as('count')])
    .where('name', '=', 'emptySearches')
    .where('day', '>', currentDay(before(now(), days * DAY)))
    .groupBy('city')
    .orderBy('count', 'desc')
    .orderBy('city')
    .execute();
  return { days: rows, emptySearches };
}
