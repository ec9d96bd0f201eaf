import { sql } from 'kysely';
import { PLACE_TYPES, cellSize, ZOOMS } from '@rental/domain';
import { foldChanges } from '../../infra/database/fold-changes';
import type { Db } from '../../infra/database/tables';

const { width, height } = cellSize(ZOOMS.lastStored);
const LAST_ZOOM = sql.lit(ZOOMS.lastStored);

const TOTALS = ['places', 'latSum', 'lonSum', ...PLACE_TYPES].map((name) => sql.ref(name));

const TALLIES = PLACE_TYPES.map(
  (type) =>
    sql`coalesce(sum(delta * rating_tally(rating)) filter (where type = ${sql.lit(type)}), 0)`,
);

const FOLD = sql`
  with changes as (delete from map_changes returning *),
  smallest_cells (x, y, ${sql.join(TOTALS)}) as (
    select floor(lon / ${sql.lit(width)})::int, floor(lat / ${sql.lit(height)})::int, sum(delta),
      sum(delta * (lat * 1e6)::int), sum(delta * (lon * 1e6)::int), ${sql.join(TALLIES)}
    from changes group by 1, 2
  )
  insert into map_cells (zoom, x, y, ${sql.join(TOTALS)})
  select zoom, x >> (${LAST_ZOOM} - zoom), y >> (${LAST_ZOOM} - zoom),
    ${sql.join(TOTALS.map((total) => sql`sum(${total})`))}
  from smallest_cells, generate_series(${sql.lit(ZOOMS.widest)}, ${LAST_ZOOM}) as zoom
  group by 1, 2, 3 order by 1, 2, 3
  on conflict (zoom, x, y) do update
  set ${sql.join(TOTALS.map((total) => sql`${total} = map_cells.${total} + excluded.${total}`))}`;

/** Moves what the triggers on `places` have noted into the cells of every stored zoom. */
export const foldMapChanges = (db: Db) => foldChanges(db, 'mapChanges', FOLD);
