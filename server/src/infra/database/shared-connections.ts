import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { Connection, Engine } from './engine';

const LARGEST_BATCH = 32;

/**
 * A round trip to Postgres costs more than most of our queries do, so the statements that start in
 * one turn of the event loop go over one connection together. That rules out transactions.
 */
export function sharingConnections(engine: Engine): Engine {
  let gathering: { size: number; connection: Promise<Connection> } | undefined;
  /** The engine counts a batch that waits for a connection as one caller. These are the rest. */
  let alsoWaiting = 0;

  function newBatch() {
    const batch = {
      size: 0,
      connection: endOfTurn().then((): Promise<Connection> => {
        if (gathering === batch) gathering = undefined;
        const others = batch.size - 1;
        alsoWaiting += others;
        return engine.connect().finally(() => (alsoWaiting -= others));
      }),
    };
    return batch;
  }

  return {
    ...engine,
    waiting: () => engine.waiting() + alsoWaiting,
    async connect() {
      const batch = (gathering ??= newBatch());
      if (++batch.size === LARGEST_BATCH) gathering = undefined;
      const { run, release } = await batch.connection;
      return { run, release: () => void (--batch.size === 0 && release()) };
    },
  };
}
