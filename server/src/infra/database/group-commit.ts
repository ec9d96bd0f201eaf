import { setImmediate as endOfTurn, setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';
import { oncePer } from '../once-per';
import { isOutage } from '../outage';
import type { Engine } from './engine';
import { pipelinedTransaction } from './pipelining';
import type { Db } from './tables';

const LARGEST_GROUP = 50;

/** The most that a group waits, in milliseconds, for the one before it or for a lock. */
const PATIENCE = 30;

/**
 * Lets writes of one kind share a transaction: those that arrive while a group is at work form the
 * next one. If `work` throws, each of the group is tried alone, so none fails for another's fault.
 */
export function groupCommit<Item extends object, Result>(
  work: (trx: Db, items: readonly Item[]) => Promise<Result[]>,
) {
  return oncePer((engine: Engine) => {
    let atWork: Promise<unknown> = Promise.resolve();

    async function alone(item: Item) {
      const [result] = await pipelinedTransaction(engine, (trx) => work(trx, [item]));
      return result as Result;
    }

    // Giving up on a lock also keeps a group, which holds several, out of deadlocks.
    const together = (items: readonly Item[]) =>
      pipelinedTransaction(engine, (trx) => work(trx, items), PATIENCE).catch((error: Error) => {
        if (isOutage(error)) throw error;
        return items.map(() => undefined);
      });

    const groups = new DataLoader<Item, Result | undefined>(
      (items) => {
        const results = items.length > 1 ? together(items) : Promise.all(items.map(alone));
        atWork = Promise.race([results, sleep(PATIENCE)]).catch(() => undefined);
        return results;
      },
      {
        cache: false,
        maxBatchSize: LARGEST_GROUP,
        batchScheduleFn: (start) => void atWork.then(endOfTurn).then(start),
      },
    );
    return async (item: Item) => (await groups.load(item)) ?? alone(item);
  });
}
