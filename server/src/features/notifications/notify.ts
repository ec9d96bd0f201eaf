import { sql } from 'kysely';
import { NEWS, type NotifiedAction, type Subject } from '@rental/domain';
import type { Db } from '../../infra/database/tables';

export interface News {
  action: NotifiedAction;
  reason?: string | null;
  createdAt: Date;
}

/**
 * Tells users something: in their inbox at once, and by mail soon after. The caller holds the
 * subject's lock, so that no notification outlives it.
 */
export async function notify(
  trx: Db,
  userIds: string[],
  subject: Subject | null,
  { action, reason = null, createdAt }: News,
) {
  if (userIds.length === 0) return;
  const { subjectType = null, subjectId = null } = subject ?? {};
  await sql`
    insert into notifications (user_id, type, action, reason, subject_type, subject_id, created_at)
    select unnest(${userIds}::uuid[]), ${NEWS[action].type}, ${action}, ${reason},
      ${subjectType}, ${subjectId}::uuid, ${createdAt}::timestamptz`.execute(trx);
}

export async function eraseNewsAbout(trx: Db, subjectId: string) {
  await trx.deleteFrom('notifications').where('subjectId', '=', subjectId).execute();
}
