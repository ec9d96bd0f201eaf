import { sql } from 'kysely';
import { NOTIFICATIONS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';

/** News of someone else's review lasts while that review is public. */
export const currentNews = (db: Db) =>
  db
    .selectFrom('notifications as item')
    .leftJoin('reviews', 'reviews.id', 'item.subjectId')
    .leftJoin('notificationSettings as settings', 'settings.userId', 'item.userId')
    .where(sql<boolean>`(reviews.author_id = item.user_id or reviews.counted) is not false`);

export const IS_MUTED = sql<boolean>`coalesce(type = any(settings.muted), false)`;

export const inboxOf = (db: Db, userId: string) =>
  currentNews(db)
    .select(['item.id', 'type', 'action', 'reason', 'read', 'item.createdAt'])
    .select(['subjectType', 'subjectId', 'reviews.id as reviewId', 'placeId'])
    .where('item.userId', '=', userId);

export const listNotifications: Handler<'listNotifications'> = ({ db }, { cursor }, { user }) => {
  const query = inboxOf(db, user.id).select(IS_MUTED.as('muted'));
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
