import { NOTIFICATION_FOR, type LoggedAction } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { logEvent } from './events';
import type { ReviewRow } from './tables';

export interface Deed<Action extends LoggedAction = LoggedAction> {
  action: Action;
  /** Left out when the server acts by itself. */
  actorId?: string;
  reason?: string | null;
  note?: string | null;
  createdAt: Date;
}

/** Makes stale any decision that has not seen the locked review as it now is. */
export async function raiseVersion(trx: Db, reviewId: string) {
  await trx
    .updateTable('reviews')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', reviewId)
    .execute();
}

/** Logs what was done to a locked review, and tells its author if it was a decision. */
export async function recordAction(trx: Db, { id: reviewId, authorId }: ReviewRow, deed: Deed) {
  await raiseVersion(trx, reviewId);
  await logEvent(trx, { ...deed, reviewId });
  const { action, reason, createdAt } = deed;
  const type = NOTIFICATION_FOR[action];
  if (!type) return;
  await trx
    .insertInto('notifications')
    .values({ userId: authorId, type, action, reason, reviewId, createdAt })
    .execute();
}
