import type { Insertable, Selectable, Updateable } from 'kysely';
import { groupBy } from '@rental/domain';
import { deleteRows, upsertRows } from '../database/bulk';
import type { Db, Tables } from '../database/tables';

/**
 * Replaces the rows with these primary keys by the sums of `parts`, each of which has the key of the
 * row that it counts toward. A row without parts goes.
 */
export async function replaceSums<
  Table extends keyof Tables,
  Key extends Updateable<Tables[Table]>,
  Part extends Key,
>(
  trx: Db,
  table: Table,
  keys: Key[],
  parts: Part[],
  sum: (parts: [Part, ...Part[]]) => Omit<Insertable<Tables[Table]>, keyof Key>,
) {
  const columns = Object.keys(keys[0] ?? {}) as (keyof Key &
    keyof Selectable<Tables[Table]> &
    string)[];
  const nameOf = (row: Key) => columns.map((column) => row[column]).join('|');
  const partsOf = groupBy(parts, nameOf);
  const rows = keys.flatMap((key) => {
    const itsParts = partsOf.get(nameOf(key));
    return itsParts
      ? (Object.assign(sum(itsParts), key) as unknown as Insertable<Tables[Table]>)
      : [];
  });
  const emptied = keys.filter((key) => !partsOf.has(nameOf(key)));
  await deleteRows(trx, table, emptied);
  await upsertRows(trx, table, columns, rows);
}

/** The keys one level up, each once. */
export const parentsOf = <Key>(keys: Key[], parentOf: (key: Key) => Key) => [
  ...new Map(keys.map(parentOf).map((parent) => [JSON.stringify(parent), parent])).values(),
];
