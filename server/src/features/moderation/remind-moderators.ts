import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Job } from '../../infra/job-loop';
import { before } from '../../infra/time';
import { notify } from '../notifications/notify';
import { readQueueStates } from './queues';

/** Moderators who keep up with the Queue need no reminder. */
const REMIND_AFTER = HOUR;

export const remindModerators: Job = {
  name: 'remind-moderators',
  every: 10 * MINUTE,
  run: ({ db, now }) =>
    db.transaction().execute(async (trx) => {
      const overdue = before(now(), REMIND_AFTER);
      const queues = Object.values(await readQueueStates(trx));
      if (!queues.some(({ waitingSince }) => waitingSince && new Date(waitingSince) <= overdue))
        return;

      await lockName(trx, 'remind-moderators');
      const moderators = await trx
        .selectFrom('users')
        .select('id')
        .where(
          sql<boolean>`role = 'moderator' and not exists (select from notifications
            where user_id = users.id and created_at > ${before(now(), DAY)} and action = 'queue_waiting')`,
        )
        .execute();
      const ids = moderators.map(({ id }) => id);
      await notify(trx, ids, null, { action: 'queue_waiting', createdAt: now() });
    }),
};
