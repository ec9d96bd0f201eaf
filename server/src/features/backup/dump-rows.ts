import { sql } from 'kysely';
import { dataTables, OUR_SCHEMA, type TableShape } from '../../infra/database/catalog';
import type { Db } from '../../infra/database/tables';
import type { RowCounts } from './contents';

const ROWS_PER_STATEMENT = 1000;

export async function countRows(trx: Db): Promise<RowCounts> {
  const counts: RowCounts = {};
  for (const { name } of await dataTables(trx)) {
    const { rows } = await sql.raw<{ count: number }>(`select count(*) from ${name}`).execute(trx);
    counts[name] = rows[0]?.count ?? 0;
  }
  return counts;
}

async function* dumpTable(trx: Db, { name, columns }: TableShape) {
  const run = async (query: string) => (await sql.raw<{ line: string }>(query).execute(trx)).rows;
  const values = columns.map((column) => `quote_nullable(${column})`).join();
  await run(`
    declare dump no scroll cursor for
    select array_to_string(array[${values}], ', ') as line from ${name}`);
  for (let rows; (rows = await run(`fetch ${ROWS_PER_STATEMENT} from dump`)).length > 0;) {
    const lines = rows.map(({ line }) => `\n\t(${line})`).join();
    yield `INSERT INTO ${name} (${columns.join(', ')}) OVERRIDING SYSTEM VALUE VALUES${lines};\n`;
  }
  await run('close dump');
}

/**
 * The rows of every table and the state of every sequence, laid out as pg_dump's inserts are. That
 * program is not used, since it must match the server's version and needs a connection of its own.
 */
export async function* dumpRows(trx: Db) {
  for (const table of await dataTables(trx)) yield* dumpTable(trx, table);
  const { rows } = await sql<{ call: string }>`
    select format('setval(%L, %s)', quote_ident(sequencename), last_value) as call
    from pg_sequences where schemaname = ${OUR_SCHEMA} and last_value is not null`.execute(trx);
  yield rows.map(({ call }) => `SELECT pg_catalog.${call};\n`).join('');
}
