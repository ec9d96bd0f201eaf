import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { remembering } from '../remembering';
import type { Db, Tables } from './tables';

// Any number of rows travel as one JSON parameter, so that one statement serves every number.

type Column<Table extends keyof Tables> = keyof Selectable<Tables[Table]> & string;

const snakeCase = remembering((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());

const list = (names: readonly string[], table?: string) =>
  sql.raw(names.map((name) => `${table ? `${table}.` : ''}"${snakeCase(name)}"`).join());

const columnsOf = (rows: object[]) => Object.keys(rows[0] ?? {});

export function rowsAsQuery(table: keyof Tables, rows: object[]) {
  const columns = columnsOf(rows);
  const json = JSON.stringify(
    rows.map((row) => {
      const renamed: Record<string, unknown> = {};
      for (const name of columns) renamed[snakeCase(name)] = row[name as keyof object];
      return renamed;
    }),
  );
  return sql`select ${list(columns)}
    from json_populate_recordset(null::${sql.table(table)}, ${json}::text::json)`;
}

const insert = (table: keyof Tables, rows: object[]) =>
  sql`insert into ${sql.table(table)} as stored (${list(columnsOf(rows))}) ${rowsAsQuery(table, rows)}`;

/** Leaves a row alone if it already has the values. */
const setFrom = (source: string, columns: string[], from = sql``) => sql`
  set (${list(columns)}) = row(${list(columns, source)}) ${from}
  where (${list(columns, 'stored')}) is distinct from (${list(columns, source)})`;

export async function insertRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
) {
  if (rows.length > 0) await insert(table, rows).execute(db);
}

/** Gives the keys of the rows that were new or different. */
export async function upsertRows<Table extends keyof Tables, Key extends Column<Table>>(
  db: Db,
  table: Table,
  key: readonly Key[],
  rows: Insertable<Tables[Table]>[],
) {
  if (rows.length === 0) return [];
  const changed = await sql<Pick<Selectable<Tables[Table]>, Key>>`
    ${insert(table, rows)} on conflict (${list(key)})
    do update ${setFrom('excluded', columnsOf(rows))} returning ${list(key)}`.execute(db);
  return changed.rows;
}

export async function updateRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: (Updateable<Tables[Table]> & { id: string })[],
) {
  if (rows.length === 0) return;
  // The list of ids keeps the planner, which expects a hundred rows, from reading the whole table.
  await sql`
    update ${sql.table(table)} as stored
    ${setFrom('given', columnsOf(rows), sql`from (${rowsAsQuery(table, rows)}) as given`)}
      and stored.id = given.id and stored.id = any(${rows.map(({ id }) => id)})`.execute(db);
}

export async function deleteRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  keys: Updateable<Tables[Table]>[],
) {
  if (keys.length === 0) return;
  await sql`delete from ${sql.table(table)}
    where (${list(columnsOf(keys))}) in (${rowsAsQuery(table, keys)})`.execute(db);
}
