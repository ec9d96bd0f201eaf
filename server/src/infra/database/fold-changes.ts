import { sql, type RawBuilder } from 'kysely';
import { lockName } from './locks';
import type { Db } from './tables';
import { liftTimeouts } from './timeouts';

/** Runs the statement that empties a table of changes, if it has any, on one instance at a time. */
export async function foldChanges(db: Db, table: string, fold: RawBuilder<unknown>) {
  const { rows } = await sql`select from ${sql.table(table)} limit 1`.execute(db);
  if (rows.length === 0) return;
  await db.transaction().execute(async (trx) => {
    await lockName(trx, table);
    // A backlog too long for the time limit would only ever grow.
    await liftTimeouts(trx);
    await sql`set local work_mem = '32MB'; ${fold}`.execute(trx);
  });
}
