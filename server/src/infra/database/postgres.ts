import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND } from '@rental/domain';
import { isOutage, Outage } from '../outage';
import { PARSERS, type Connection, type Engine } from './engine';
import { isPooled, throughPooler } from './pooler';
import { sessionSettings } from './session';
import { StatementNames } from './statement-names';
import { NO_TIMEOUT } from './timeouts';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT = 8 * SECOND;

const unreachable = ({ message, code }: NodeJS.ErrnoException) =>
  new Outage(`Postgres cannot be reached: ${message || code}`);

const hangUp = (client: pg.ClientBase) => (client as pg.Client).connection.stream.destroy();

/** A `statementTimeout` of 0 sets no limit. */
export function postgresEngine(url: string, log: Logger, statementTimeout = 0): Engine {
  const types = new pg.TypeOverrides();
  for (const [id, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(id), parse);
  const transactionSettings = sessionSettings('local', statementTimeout);

  /** Has no entry for a connection through a pooler, where nothing outlasts a transaction. */
  const prepared = new WeakMap<pg.ClientBase, StatementNames>();
  async function setUp(client: pg.ClientBase) {
    const timer = setTimeout(hangUp, CONNECT_TIMEOUT, client);
    try {
      if (await isPooled(client)) return;
      await client.query(sessionSettings('session', statementTimeout));
      prepared.set(client, new StatementNames());
    } finally {
      clearTimeout(timer);
    }
  }

  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: POOL_SIZE,
    pipeline: true,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits it
    onConnect: setUp,
  });
  // Without listeners, a connection that drops would end the process. The pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => {
    client.on('error', (err) => log.warn({ err }, 'database connection lost'));
  });

  const idle = new Set<pg.PoolClient>();
  pool.on('release', (_error, client) => idle.add(client));
  pool.on('acquire', (client) => idle.delete(client));
  pool.on('remove', (client) => idle.delete(client));

  function lend(client: pg.PoolClient): Connection {
    const names = prepared.get(client);
    let timeout = statementTimeout;
    let broken = false;

    async function run(text: string, values: unknown[]) {
      if (text.startsWith(NO_TIMEOUT)) timeout = 0;
      const name = values.length > 0 ? names?.nameOf(text) : undefined;
      const query = { name, text, values, rowMode: 'array', query_timeout: timeout } as const;
      // Statements that start together leave in one packet.
      const { stream } = client.connection;
      stream.cork();
      process.nextTick(() => stream.uncork());
      try {
        const result = await client.query(query);
        return Array.isArray(result) ? (result.at(-1) as typeof result) : result;
      } catch (thrown) {
        const error = thrown as Error;
        // A failover silences every open connection, and each would cost a request to find out.
        if (error.message === 'Query read timeout') idle.forEach(hangUp);
        // pg reports a lost connection as a plain Error.
        const failure = error.constructor === Error ? unreachable(error) : error;
        broken ||= isOutage(failure);
        throw failure;
      }
    }

    return {
      run: names ? run : throughPooler(run, transactionSettings),
      release: () => client.release(broken || names?.full),
    };
  }

  async function connect(): Promise<Connection> {
    const client = await pool.connect().catch((error: Error) => {
      throw unreachable(error);
    });
    if (!client.connection.stream.destroyed) return lend(client);
    // We hung up a moment ago, and the pool has yet to notice.
    client.release(true);
    return connect();
  }

  return { connect, waiting: () => pool.waitingCount, end: () => pool.end() };
}
