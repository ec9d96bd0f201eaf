import { sql, type Expression, type Insertable } from 'kysely';
import { notFound } from '@rental/domain';
import { snakeCase } from './names';
import { prepareSql, type Slots } from './prepare';
import type { Db, Tables } from './tables';

/** Any number of rows as one parameter, so that one prepared statement serves every number. */
export const packRows = (rows: readonly object[]): string =>
  JSON.stringify(
    rows.map((row) => {
      const columns: Record<string, unknown> = {};
      for (const name in row) columns[snakeCase(name)] = row[name as keyof object];
      return columns;
    }),
  );

/** Reads `packRows` as rows of a table. The columns that they lack are null. */
export const unpackRows = (table: keyof Tables, packed: string | Expression<string>) =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${packed}::text::json)`;

export function prepareInsert<Table extends keyof Tables>(
  table: Table,
  names: readonly (keyof Insertable<Tables[Table]> & string)[],
) {
  const columns = sql.join(names.map((name) => sql.ref(name)));
  const insert = prepareSql(
    ({ packed }: Slots<{ packed: string }>) =>
      sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${unpackRows(table, packed)}`,
  );
  return async (db: Db, ...rows: Insertable<Tables[Table]>[]) => {
    await insert(db, { packed: packRows(rows) });
  };
}

export function withId<Row extends { id: string }>(id: string, rows: Row[]): Row {
  const row = rows.find((each) => each.id === id);
  if (!row) throw notFound();
  return row;
}
