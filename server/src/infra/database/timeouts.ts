import { sql } from 'kysely';
import { SECOND } from '@rental/domain';
import type { Db } from './tables';

/** For a running server, whose callers give up by then. One-off commands have no limit. */
export const STATEMENT_TIMEOUT = 10 * SECOND;

/** Lets the rest of a transaction take as long as it needs. */
export async function liftTimeouts(trx: Db) {
  await sql`set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`.execute(
    trx,
  );
}
