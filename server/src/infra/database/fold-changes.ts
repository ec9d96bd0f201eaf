import { sql, type RawBuilder } from 'kysely';
import { lockName } from './locks';
import type { Db } from './tables';

/** Runs the statement that empties a table of changes, if it has any, on one instance at a time. */
export async function foldChanges(db: Db, table: string, fold: RawBuilder<unknown>) {
  const { rows } = await sql`select from ${sql.table(table)} limit 1`.execute(db);
  if (rows.length === 0) return;
  await db.transaction().execute(async (trx) => {
    await lockName(trx, table);
    // A backlog too long for the time limit would only ever grow. The limit on idling stays, to
    // free the lock of an instance that freezes here.
    await sql`set local statement_timeout = 0; set local work_mem = '32MB'`.execute(trx);
    await fold.execute(trx);
  });
}
