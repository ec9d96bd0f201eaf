import { sql } from 'kysely';
import { SECOND } from '@rental/domain';
import type { Db } from './tables';

/** For a running server, whose callers give up by then. One-off commands have no limit. */
export const STATEMENT_TIMEOUT = 10 * SECOND;

/** A statement that begins so also lifts our own limit on waiting for Postgres. */
export const NO_TIMEOUT = 'set local statement_timeout = 0';

/** Lets the rest of a transaction take as long as it needs. */
export async function liftTimeouts(trx: Db) {
  await sql.raw(`${NO_TIMEOUT}; set local idle_in_transaction_session_timeout = 0`).execute(trx);
}

export const withoutTimeLimit = <Result>(db: Db, work: (trx: Db) => Promise<Result>) =>
  db.transaction().execute(async (trx) => {
    await liftTimeouts(trx);
    return work(trx);
  });
