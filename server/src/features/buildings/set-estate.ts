import { sql, type Expression } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { markStale } from '../../infra/derived/derivation';

/** The one way to put buildings into an estate, so that the totals of the old and the new one follow. */
export async function setEstate(
  trx: Db,
  which: Expression<boolean>,
  estateId: string | Expression<string>,
) {
  const { rows } = await sql<{ id: string }>`
    update buildings set estate_id = ${estateId}
    where ${which} and estate_id is distinct from ${estateId} returning id`.execute(trx);
  if (rows.length === 0) return;
  await markStale(trx, {
    'building-totals': sql`select unnest(${rows.map(({ id }) => id)}::uuid[])`,
  });
}
