import { sql } from 'kysely';
import { DERIVED } from '../../src/derived';
import { rebuild } from '../../src/infra/derived/rebuild';

const TABLES = DERIVED.flatMap(({ tables }) => tables);

export async function derivedRows(db) {
  const rowsOf = async (table) =>
    (await sql`select stored::text from ${sql.table(table)} as stored order by 1`.execute(db)).rows;
  return Promise.all(TABLES.map(rowsOf));
}

/** Spoils or deletes all that is derived. */
export async function forgetDerived(db) {
  await db.updateTable('places').set({ card: '{}', reviewCount: 99, avgOverall: 1 }).execute();
  for (const table of TABLES) if (table !== 'places') await db.deleteFrom(table).execute();
}

export async function rebuiltFromNothing(db) {
  await forgetDerived(db);
  await rebuild(db, DERIVED);
  return derivedRows(db);
}
