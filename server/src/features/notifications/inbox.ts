import { sql } from 'kysely';
import { NOTIFICATIONS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';

/** A user's notifications. News of someone else's review lasts while it is public. */
export const inboxOf = (db: Db, userId: string) =>
  db
    .selectFrom('notifications as item')
    .innerJoin('reviews', 'reviews.id', 'item.reviewId')
    .select(['item.id', 'type', 'action', 'reason', 'read', 'item.createdAt'])
    .select(['reviewId', 'placeId'])
    .where('item.userId', '=', userId)
    .where(sql<boolean>`(type <> 'saved_place_reviewed' or reviews.counted)`);

export const listNotifications: Handler<'listNotifications'> = ({ db }, { cursor }, { user }) => {
  const query = inboxOf(db, user.id)
    .leftJoin('notificationSettings as settings', 'settings.userId', 'item.userId')
    .select(sql<boolean>`coalesce(type = any(settings.muted), false)`.as('muted'));
  return newestFirst(query, { table: 'item', size: NOTIFICATIONS_PER_PAGE, cursor });
};

export const markNotificationsRead: Handler<'markNotificationsRead'> = async (
  { db },
  { upTo },
  { user },
) => {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId: user.id, read: false }))
    .where(
      'createdAt',
      '<=',
      db.selectFrom('notifications').select('createdAt').where('id', '=', upTo),
    )
    .execute();
};
