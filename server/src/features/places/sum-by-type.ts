import type { Insertable, Selectable, Updateable } from 'kysely';
import { groupBy, PLACE_TYPES, type PlaceType } from '@rental/domain';
import { deleteRows, upsertRows } from '../../infra/database/bulk';
import type { Db, Tables } from '../../infra/database/tables';

/**
 * For a table with one row for each area and type of place. Replaces the rows of `areas` by the
 * sums of `parts`, each of which has the columns of the area that it lies in.
 */
export async function sumByType<
  Table extends keyof Tables,
  Area extends object,
  Part extends Area & { type: PlaceType },
>(
  trx: Db,
  table: Table,
  areas: Area[],
  parts: Part[],
  sum: (parts: Part[]) => Omit<Insertable<Tables[Table]>, keyof Area | 'type'>,
) {
  const key = [...Object.keys(areas[0] ?? {}), 'type'];
  const nameOf = (row: Area) => key.map((column) => row[column as keyof Area]).join('|');
  const partsOf = groupBy(parts, nameOf);
  const [filled, empty]: [object[], object[]] = [[], []];
  for (const row of areas.flatMap((area) => PLACE_TYPES.map((type) => ({ type, ...area })))) {
    const itsParts = partsOf.get(nameOf(row));
    if (itsParts) filled.push(Object.assign(row, sum(itsParts)));
    else empty.push(row);
  }
  await deleteRows(trx, table, empty as Updateable<Tables[Table]>[]);
  await upsertRows(
    trx,
    table,
    key as (keyof Selectable<Tables[Table]> & string)[],
    filled as Insertable<Tables[Table]>[],
  );
}

/** The areas one level up, each once. */
export const parentsOf = <Area>(areas: Area[], parentOf: (area: Area) => Area) => [
  ...new Map(areas.map(parentOf).map((parent) => [JSON.stringify(parent), parent])).values(),
];
