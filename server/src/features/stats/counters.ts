import { sql } from 'kysely';
import { currentDay } from '@rental/domain';
import type { Db, Tables } from '../../infra/database/tables';
import type { CountName } from './tables';

/** Counts in memory until `save`, so that a search never waits for a write. A crash loses what is unsaved. */
export function createCounters(db: Db, now: () => Date) {
  const unsaved = new Map<string, Tables['dailyCounts']>();
  return {
    count(name: CountName, city = '') {
      const day = currentDay(now());
      const key = `${day} ${name} ${city}`;
      unsaved.set(key, { day, name, city, value: (unsaved.get(key)?.value ?? 0) + 1 });
    },
    async save() {
      const rows = [...unsaved.values()];
      unsaved.clear();
      // One by one, or two instances could lock them in opposite orders.
      for (const row of rows) {
        await db
          .insertInto('dailyCounts')
          .values(row)
          .onConflict((conflict) =>
            conflict
              .columns(['day', 'name', 'city'])
              .doUpdateSet({ value: sql`daily_counts.value + excluded.value` }),
          )
          .execute();
      }
    },
  };
}

export type Counters = ReturnType<typeof createCounters>;
