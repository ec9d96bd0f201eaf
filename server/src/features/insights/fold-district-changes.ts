import { sql, type RawBuilder } from 'kysely';
import { AMOUNT_FACTS, FEWEST_FOR_MEDIAN, RATING_NAMES, SECOND } from '@rental/domain';
import { foldChanges } from '../../infra/database/fold-changes';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';

export const TOTALS = ['places', 'reviews', ...RATING_NAMES] as const;

const KEY = sql`city, county, neighbourhood, type`;

// Each change counts for its neighbourhood, its county and its city.
const LEVELS = sql`city, type, rollup(changes.county, changes.neighbourhood)`;
const LEVEL_KEY = sql`city, coalesce(county, '') as county, coalesce(neighbourhood, '') as neighbourhood, type`;

/** Adds up a column of counts by name. A name goes with its last count, so a deleted rent leaves no trace. */
const addedCounts = (column: string) => sql`(
  select (stored.${sql.ref(column)} || coalesce(jsonb_object_agg(key, total), '{}'))
    - coalesce(array_agg(key) filter (where total = 0), '{}')
  from (
    select key, value::int + coalesce((stored.${sql.ref(column)} -> key)::int, 0) as total
    from jsonb_each(excluded.${sql.ref(column)})
  ) as totals)`;

const forEach = (names: readonly string[], write: (name: RawBuilder<unknown>) => unknown) =>
  sql.join(names.map((name) => write(sql.ref(name))));

const ANSWERS = sql`
  select coalesce(jsonb_object_agg(key || '.' || value, count), '{}') from (
    select key collate "C", value collate "C", sum(each.sign)::int as count
    from unnest(signs, facts) as each (sign, facts), jsonb_each_text(each.facts)
    group by 1, 2 having sum(each.sign) <> 0
  ) as counts`;

const ADD_SCORES = sql`
  insert into district_scores as stored
  select ${KEY}, ${forEach(TOTALS, (name) => name)}, (${ANSWERS}) from (
    select ${LEVEL_KEY}, array_agg(sign) as signs, array_agg(facts - array[${sql.join(AMOUNT_FACTS.map((name) => sql.lit(name)))}]) as facts,
      sum(sign * (overall = 0)::int) as places, sum(sign * (overall > 0)::int) as reviews,
      ${forEach(RATING_NAMES, (name) => sql`sum(sign * ${name}) as ${name}`)}
    from changes group by ${LEVELS}
  ) as sums
  on conflict (${KEY}) do update set answers = ${addedCounts('answers')},
    ${forEach(TOTALS, (name) => sql`${name} = stored.${name} + excluded.${name}`)}`;

const MEDIAN = sql`case when count >= ${sql.lit(FEWEST_FOR_MEDIAN)} then (
  select (min(amount) filter (where seen * 2 >= count) + min(amount) filter (where seen * 2 > count)) / 2
  from (
    select key::float8 as amount, sum(value::int) over (order by key::float8 rows unbounded preceding) as seen
    from jsonb_each(amounts)
  ) as ascending
) end`;

const ADD_RENTS = sql`
  insert into district_rents as stored
  select ${KEY}, currency, year, count, ${MEDIAN}, amounts from (
    select ${KEY}, currency, year, sum(count) as count, jsonb_object_agg(rent, count) as amounts from (
      select ${LEVEL_KEY}, currency, year, rent, sum(sign)::int as count
      from changes where rent is not null
      group by currency, year, rent, ${LEVELS} having sum(sign) <> 0
    ) as counts group by ${KEY}, currency, year
  ) as changed
  on conflict (${KEY}, currency, year) do update set (count, median, amounts) = (
    select count, ${MEDIAN}, amounts from (
      select stored.count + excluded.count as count, ${addedCounts('amounts')} as amounts offset 0
    ) as added)`;

const FOLD = sql`
  with changes as (delete from district_changes returning *), scores as (${ADD_SCORES}) ${ADD_RENTS}`;

/** Moves what the triggers on places and reviews have noted into their districts' totals. */
export const foldDistrictChanges = (db: Db) => foldChanges(db, 'districtChanges', FOLD);

const A_FEW = 100;
export const SLOWEST_FOLD = 10 * SECOND;

/** A few changes are folded at once. A flood is left to gather, so that more of it shares a row. */
export const districtJobs: Job[] = [
  {
    name: 'fold-few-district-changes',
    every: 2 * SECOND,
    async run({ db }) {
      const more = sql`select from district_changes offset ${sql.lit(A_FEW)} limit 1`;
      if ((await more.execute(db)).rows.length === 0) await foldDistrictChanges(db);
    },
  },
  { name: 'fold-district-changes', every: SLOWEST_FOLD, run: ({ db }) => foldDistrictChanges(db) },
];
