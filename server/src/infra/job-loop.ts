import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { SECOND } from '@rental/domain';
import type { Db } from './database/tables';
import type { Services } from './services';
import { after } from './time';

/** Recurring work. It may be killed halfway or, rarely, overlap itself, and must be safe then. */
export interface Job {
  name: string;
  every: number;
  run: (services: Services) => Promise<unknown>;
}

const TICK = SECOND / 2;

/** When a job that failed, or whose instance died, is tried again. */
const RETRY_AFTER = 60 * SECOND;

/** Takes the due jobs that no other instance is taking, by moving their time on. */
function claim({ db, now }: Services, jobs: Job[]): Promise<Job[]> {
  return db.transaction().execute(async (trx) => {
    const due = await trx
      .selectFrom('jobs')
      .select('name')
      .where('name', '=', sql<string>`any(${jobs.map(({ name }) => name)})`)
      .where('dueAt', '<=', now().toISOString())
      .forUpdate()
      .skipLocked()
      .execute();
    const claimed = jobs.filter((job) => due.some(({ name }) => name === job.name));
    for (const { name, every } of claimed) {
      const dueAt = after(now(), Math.min(every, RETRY_AFTER));
      await trx.updateTable('jobs').set({ dueAt }).where('name', '=', name).execute();
    }
    return claimed;
  });
}

/** Makes every job run as soon as a server starts. */
export async function makeJobsDue(db: Db) {
  await db.deleteFrom('jobs').execute();
}

/** Runs each job when it is due, on whichever instance gets to it first. Gives the way to stop. */
export async function startJobLoop(services: Services, jobs: Job[]): Promise<() => Promise<void>> {
  const { db, now, log } = services;
  for (const { name } of jobs) {
    await db
      .insertInto('jobs')
      .values({ name, dueAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  // Side by side, so that a long job does not hold up a frequent one.
  const running = new Map<Job, Promise<void>>();
  async function run(job: Job) {
    try {
      const dueAt = after(now(), job.every);
      await job.run(services);
      if (job.every > RETRY_AFTER)
        await db.updateTable('jobs').set({ dueAt }).where('name', '=', job.name).execute();
    } catch (err) {
      log.error({ err, job: job.name }, 'job failed');
    }
  }

  const stopping = new AbortController();
  async function loop() {
    while (jobs.length > 0 && !stopping.signal.aborted) {
      try {
        for (const job of await claim(
          services,
          jobs.filter((each) => !running.has(each)),
        )) {
          running.set(
            job,
            run(job).finally(() => running.delete(job)),
          );
        }
      } catch (err) {
        log.warn({ err }, 'jobs could not be claimed');
      }
      await sleep(TICK, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
    await Promise.all(running.values());
  }

  const stopped = loop();
  return () => {
    stopping.abort();
    return stopped;
  };
}
