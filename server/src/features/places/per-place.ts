import { sql } from 'kysely';
import { SECOND } from '@rental/domain';
import { markStale, type Derivation } from '../../infra/derived/derivation';

/** For what writers keep up to date themselves, by calling `recompute` under a place's lock. */
export const perPlace = (derivation: Omit<Derivation, 'allKeys' | 'batchSize'>): Derivation => ({
  ...derivation,
  allKeys: sql`select id from places`,
  batchSize: 500,
  hasSeparateKeys: true,
  every: 10 * SECOND,
  async recompute(trx, ids) {
    // Waiting for one place while holding others could deadlock, so a busy one is left to the job.
    const batch = sql<{ id: string }>`select id from places where id = any(${ids})`;
    const locked = await sql<{ id: string }>`${batch} for no key update skip locked`.execute(trx);
    const free = locked.rows.map(({ id }) => id);
    await derivation.recompute(trx, free);
    if (free.length < ids.length)
      await markStale(trx, { [derivation.name]: sql`${batch} and id <> all(${free})` });
  },
});
