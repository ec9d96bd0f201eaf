import { sql } from 'kysely';
import { currentDay, MINUTE } from '@rental/domain';
import type { Job } from '../../infra/job-loop';

export const noteLongestWait: Job = {
  name: 'note-longest-wait',
  every: MINUTE,
  run: ({ db, now }) =>
    sql`
      insert into daily_counts (day, name, city, value)
      select ${currentDay(now())}, 'longestWaitMinutes', '',
        extract(epoch from ${now()}::timestamptz - min(waiting_since)) / 60
      from queue_items having count(*) > 0
      on conflict (day, name, city) do update set value = greatest(daily_counts.value, excluded.value)`.execute(
      db,
    ),
};
