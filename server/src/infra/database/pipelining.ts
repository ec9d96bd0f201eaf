import { setImmediate as endOfTurn } from 'node:timers/promises';
import { toDb, type Connection, type Engine } from './engine';
import type { Db } from './tables';

// A round trip to Postgres costs more than most of our queries do, so these send several in one.

const MOST_PER_TRIP = 32;

/** For single statements only: those that arrive in one turn of the event loop travel together. */
export function sharingConnections(engine: Engine): Engine {
  let boarding: { riders: number; connection: Promise<Connection> } | undefined;
  let ridingAlong = 0;

  function newTrip() {
    const trip = {
      riders: 0,
      connection: endOfTurn().then((): Promise<Connection> => {
        if (boarding === trip) boarding = undefined;
        const others = trip.riders - 1;
        ridingAlong += others;
        return engine.connect().finally(() => (ridingAlong -= others));
      }),
    };
    return trip;
  }

  return {
    ...engine,
    waiting: () => engine.waiting() + ridingAlong,
    async connect() {
      const trip = (boarding ??= newTrip());
      if (++trip.riders === MOST_PER_TRIP) boarding = undefined;
      const { run, release } = await trip.connection;
      return { run, release: () => void (--trip.riders === 0 && release()) };
    },
  };
}

/**
 * A transaction in which statements that are started together travel together, and run in the
 * order in which they were started. Kysely's own would send them one by one.
 */
export async function pipelinedTransaction<Result>(
  engine: Engine,
  work: (trx: Db) => Promise<Result>,
  lockTimeout?: number,
) {
  const begin = lockTimeout ? `begin; set local lock_timeout = ${lockTimeout}` : 'begin';
  const { run, release } = await engine.connect();
  let open = true;
  const whileOpen: Connection['run'] = (...query) =>
    open ? run(...query) : Promise.reject(new Error('The transaction has ended'));
  const trx = toDb({ ...engine, connect: () => Promise.resolve({ run: whileOpen, release() {} }) });
  try {
    const [, result] = await Promise.all([run(begin, []), work(trx)]).finally(() => (open = false));
    await run('commit', []);
    return result;
  } catch (error) {
    // A connection too broken to roll back is not used again.
    await run('rollback', []).catch(() => undefined);
    throw error;
  } finally {
    release();
  }
}
