import { sql } from 'kysely';
import { Refusal, SECOND } from '@rental/domain';
import { prepareSql, type Slots } from './database/prepare';
import type { Db } from './database/tables';
import { after } from './time';

interface RateLimit {
  name: string;
  max: number;
  window: number;
}

export const limitedUntil = (moment: Date | string, now: Date): Refusal =>
  new Refusal('rate_limited', {
    retryAfter: Math.ceil((new Date(moment).getTime() - now.getTime()) / SECOND),
  });

type Use = { name: string; max: number; subject: string; now: Date; resetsAt: Date };

const countUse = prepareSql(({ name, max, subject, now, resetsAt }: Slots<Use>) => {
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  return sql<{ refusedUntil: string | null }>`
    insert into rate_limits (subject, name, used, resets_at)
    values (${subject}, ${name}, 1, ${resetsAt})
    on conflict (subject, name) do update set
      used = 1 + case when ${lapsed} then 0 else rate_limits.used end,
      resets_at = case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end
    returning case when used > ${max} then resets_at end as refused_until`;
});

/**
 * Counts one use, or refuses. Call it inside the action's transaction: a refused or
 * failed action then costs nothing, and the count holds across instances.
 */
export async function spendLimit(
  trx: Db,
  { name, max, window }: RateLimit,
  subject: string,
  now: Date,
) {
  const [use] = await countUse(trx, { name, max, subject, now, resetsAt: after(now, window) });
  if (use?.refusedUntil) throw limitedUntil(use.refusedUntil, now);
}

/** When the limit lifts, if nothing is left of it. Counts no use. */
export async function spentUntil(db: Db, { name, max }: RateLimit, subject: string, now: Date) {
  const spent = await db
    .selectFrom('rateLimits')
    .select('resetsAt')
    .where((eb) => eb.and({ name, subject }))
    .where('used', '>=', max)
    .where('resetsAt', '>', now.toISOString())
    .executeTakeFirst();
  return spent?.resetsAt;
}

export async function forgetLimitsOf(db: Db, subject: string) {
  await db.deleteFrom('rateLimits').where('subject', '=', subject).execute();
}
