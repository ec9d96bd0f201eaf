import type pg from 'pg';
import type { Connection } from './engine';

/** A pooler such as PgBouncer greets with a process id of its own making. */
export async function isPooled(client: pg.ClientBase): Promise<boolean> {
  const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
  return !('processID' in client && client.processID === rows[0]?.pid);
}

const BEGIN = 'begin isolation level read committed';

/**
 * A pooler may give each transaction another connection, which others use too. So every statement
 * runs in a transaction, and every transaction applies our settings to itself alone.
 */
export function throughPooler(run: Connection['run'], settings: string): Connection['run'] {
  let inTransaction = false;
  return async (text, values) => {
    if (inTransaction) {
      inTransaction = text !== 'commit' && text !== 'rollback';
      return run(text, values);
    }
    inTransaction = text === 'begin' || text.startsWith('start transaction');
    if (inTransaction) return run(`${text === 'begin' ? BEGIN : text}; ${settings}`, []);
    const [, result] = await Promise.all([
      run(`${BEGIN}; ${settings}`, []),
      run(text, values),
      run('commit', []),
    ]);
    return result;
  };
}
