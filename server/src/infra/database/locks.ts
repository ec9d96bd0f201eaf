import { sql } from 'kysely';
import type { Db } from './tables';

/** Holds off other transactions that lock the same name, where there is no row to lock. */
export async function lockName(trx: Db, name: string) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(trx);
}

/** Holds off `lockName`, but not others who share the name. */
export async function shareName(trx: Db, name: string) {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(trx);
}
