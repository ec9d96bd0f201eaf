import { sql, type RawBuilder } from 'kysely';
import { AMOUNT_FACTS, FEWEST_FOR_MEDIAN, RATING_NAMES } from '@rental/domain';
import { foldChanges } from '../../infra/database/fold-changes';
import type { Db } from '../../infra/database/tables';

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

const ENOUGH = sql`count >= ${sql.lit(FEWEST_FOR_MEDIAN)}`;

/** The median of `amounts`, and how many of them lie below and above it. */
const MIDDLE = sql`
  select (min(amount) filter (where seen * 2 >= count) + min(amount) filter (where seen * 2 > count)) / 2,
    coalesce(max(seen) filter (where seen * 2 <= count), 0),
    count - min(seen) filter (where seen * 2 >= count)
  from (
    select key::float8 as amount, sum(value::int) over (order by key::float8 rows unbounded preceding) as seen
    from jsonb_each(amounts)
  ) as ascending
  where ${ENOUGH}`;

/** The same without reading every amount, in the usual case that the median has not moved. */
const UNMOVED_MIDDLE = sql`
  select stored.median, cheaper, dearer from (
    select stored.cheaper + sum(value::int * (key::float8 < stored.median)::int) as cheaper,
      stored.dearer + sum(value::int * (key::float8 > stored.median)::int) as dearer
    from jsonb_each(excluded.amounts)
  ) as sides
  where ${ENOUGH} and cheaper * 2 < count and dearer * 2 < count`;

const ADD_RENTS = sql`
  insert into district_rents as stored
  select changed.*, middle.* from (
    select ${KEY}, currency, year, sum(count) as count, jsonb_object_agg(rent, count) as amounts from (
      select ${LEVEL_KEY}, currency, year, rent, sum(sign)::int as count
      from changes where rent is not null
      group by currency, year, rent, ${LEVELS} having sum(sign) <> 0
    ) as counts group by ${KEY}, currency, year
  ) as changed, lateral (${MIDDLE}) as middle
  on conflict (${KEY}, currency, year) do update set (count, amounts, median, cheaper, dearer) = (
    select * from (
      select stored.count + excluded.count as count, ${addedCounts('amounts')} as amounts offset 0
    ) as added, lateral (${UNMOVED_MIDDLE} union all ${MIDDLE} limit 1) as middle)`;

const FOLD = sql`
  with changes as (delete from district_changes returning *), scores as (${ADD_SCORES}) ${ADD_RENTS}`;

/** Moves what the triggers on places and reviews have noted into their districts' totals. */
export const foldDistrictChanges = (db: Db) => foldChanges(db, 'districtChanges', FOLD);
