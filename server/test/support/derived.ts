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
  // Buildings' ids are in links, so only what describes them can be made anew.
  await sql`
    with spoilt as (
      update place_buildings set keys = '{}' from places where places.id = place_id and listed
      returning matched_id
    )
    update buildings set name = '?', address_text = '?', lat = 0, estate_id = null
    where id in (select matched_id from spoilt)`.execute(db);
  for (const table of TABLES)
    if (!['places', 'buildings', 'placeBuildings'].includes(table))
      await db.deleteFrom(table).execute();
}

export async function rebuiltFromNothing(db) {
  await forgetDerived(db);
  await rebuild(db, DERIVED);
  return derivedRows(db);
}
