import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Refusal, SECOND } from '@rental/domain';

const MOST_WAITING = 32;
const REST_PER_WORK = 2;
/** Work that took this long was waiting for something, and not using the processor. */
const LONGEST_REST = SECOND;

/**
 * For costly work that anyone may ask for. It runs one task at a time and rests after each, so that
 * no flood gets more than a third of a core, or more than one connection to the database.
 */
export function createThrottle() {
  const inTurn = pLimit(1);
  let restsUntil = 0;
  return async <Result>(task: () => Promise<Result>): Promise<Result> => {
    if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal('unavailable', { retryAfter: 10 });
    return inTurn(async () => {
      await sleep(Math.max(0, restsUntil - performance.now()));
      const began = performance.now();
      try {
        return await task();
      } finally {
        const ended = performance.now();
        restsUntil = ended + Math.min((ended - began) * REST_PER_WORK, LONGEST_REST);
      }
    });
  };
}
