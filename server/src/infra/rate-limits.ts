import { sql } from 'kysely';
import { Refusal, SECOND } from '@rental/domain';
import { prepare, type Slots } from './database/prepare';
import type { Db } from './database/tables';
import { after } from './time';

export interface RateLimit {
  name: string;
  max: number;
  window: number;
}

export const limitedUntil = (moment: Date | string, now: Date): Refusal =>
  new Refusal('rate_limited', {
    retryAfter: Math.ceil((new Date(moment).getTime() - now.getTime()) / SECOND),
  });

const countUse = prepare(
  (db, { now, ...row }: Slots<{ name: string; subject: string; now: Date; resetsAt: Date }>) => {
    const lapsed = sql`rate_limits.resets_at <= ${now}`;
    return db
      .insertInto('rateLimits')
      .values({ ...row, used: 1 })
      .onConflict((conflict) =>
        conflict.columns(['subject', 'name']).doUpdateSet({
          used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
        }),
      )
      .returning(['used', 'resetsAt']);
  },
);

/**
 * Counts one use, or refuses. Call it inside the action's transaction: a refused or failed action
 * then costs nothing, and the count holds across instances.
 */
export async function spend(trx: Db, { name, max, window }: RateLimit, subject: string, now: Date) {
  const [count] = await countUse(trx, { name, subject, now, resetsAt: after(now, window) });
  if (count && count.used > max) throw limitedUntil(count.resetsAt, now);
}

/** Refuses when nothing is left, without counting a use. */
export async function refuseIfSpent(db: Db, { name, max }: RateLimit, subject: string, now: Date) {
  const spent = await db
    .selectFrom('rateLimits')
    .select('resetsAt')
    .where((eb) => eb.and({ name, subject }))
    .where('used', '>=', max)
    .where('resetsAt', '>', now.toISOString())
    .executeTakeFirst();
  if (spent) throw limitedUntil(spent.resetsAt, now);
}
