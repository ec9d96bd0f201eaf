import { sql, type AliasableExpression } from 'kysely';
import type { Db } from './tables';

const BATCH = 100;

/**
 * Reads all of a query's rows, a few at a time, in the order of `keys`, which must tell any two
 * apart. Unlike a cursor, it holds no connection while a slow reader takes its time.
 */
export async function* inBatches<Row extends object>(
  db: Db,
  query: AliasableExpression<Row>,
  ...keys: (keyof Row & string)[]
): AsyncGenerator<Row[]> {
  const order = sql.join(keys.map((key) => sql.ref(key)));
  let isUnread = sql`true`;
  for (;;) {
    const { rows } = await sql<Row>`
      select * from ${query} as found where ${isUnread}
      order by ${order} limit ${sql.lit(BATCH)}`.execute(db);
    if (rows.length > 0) yield rows;
    const last = rows[BATCH - 1];
    if (!last) return;
    isUnread = sql`(${order}) > (${sql.join(keys.map((key) => last[key]))})`;
  }
}
