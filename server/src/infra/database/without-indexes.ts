import { sql } from 'kysely';
import pLimit from 'p-limit';
import { OUR_SCHEMA } from './catalog';
import type { Db } from './tables';

/** For filling an empty database: building an index once is far quicker than keeping it up row by row. */
export async function withoutIndexes(db: Db, fill: () => Promise<void>) {
  const { rows } = await sql<{ indexname: string; indexdef: string }>`
    select indexname, indexdef from pg_indexes
    where schemaname = ${OUR_SCHEMA}
      and indexname not in (select conname from pg_constraint)`.execute(db);
  for (const { indexname } of rows) await db.schema.dropIndex(indexname).execute();
  await fill();
  await pLimit(db.isTransaction ? 1 : 3).map(rows, ({ indexdef }) => sql.raw(indexdef).execute(db));
}
