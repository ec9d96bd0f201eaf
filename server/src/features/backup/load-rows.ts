import { sql } from 'kysely';
import { dataTables, OUR_SCHEMA } from '../../infra/database/catalog';
import type { Db } from '../../infra/database/tables';
import { withoutIndexes } from '../../infra/database/without-indexes';
import { forOurSchema, tableOf } from './statements';

const tableNames = async (db: Db) => (await dataTables(db)).map(({ name }) => name);

const WRITTEN_AT_START = ['jobs', 'derivations', 'recent_years'];

/** Whether there is an account, or any row that neither a migration nor starting a server wrote. */
export async function holdsData(db: Db): Promise<boolean> {
  for (const table of (await tableNames(db)).filter((name) => !WRITTEN_AT_START.includes(name))) {
    const written = table === 'users' ? '' : 'where xmin not in (select xmin from migrations)';
    const { rows } = await sql.raw(`select from ${table} ${written} limit 1`).execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Replaces every table's rows by a dump's. It takes the tables' owner, and no superuser. */
export async function loadRows(trx: Db, dump: AsyncIterable<string>) {
  const run = (statement: string) => sql.raw(statement).execute(trx);
  const tables = await tableNames(trx);
  const { rows: foreignKeys } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint
    where contype = 'f' and connamespace = quote_ident(${OUR_SCHEMA})::regnamespace`.execute(trx);

  // A row may come before the one it refers to, and an old dump holds what its triggers wrote.
  for (const { table, name } of foreignKeys)
    await run(`alter table ${table} drop constraint ${name}`);
  for (const table of tables)
    await run(`alter table ${table} disable trigger user; truncate ${table}`);

  await withoutIndexes(trx, async () => {
    for await (const statement of dump) {
      const table = tableOf(statement);
      // The operator may have kept tables of their own beside ours.
      if (!table || tables.includes(table)) await run(forOurSchema(statement));
    }
  });

  for (const table of tables)
    await run(`alter table ${table} enable trigger user; analyze ${table}`);
  for (const { table, name, definition } of foreignKeys)
    await run(`alter table ${table} add constraint ${name} ${definition}`);
}
