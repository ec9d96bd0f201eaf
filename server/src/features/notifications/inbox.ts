import { sql } from 'kysely';
import { NOTIFICATIONS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { newestFirst } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';

/**
 * A condition on `reviews`: readers see it. All that others have of a review, be it news, a vote or an
 * answer, shows only for that long, or its staying would tell a removed review from a deleted one.
 */
export const IS_PUBLIC = sql<boolean>`(reviews.counted
  and (select listed from places where places.id = reviews.place_id))`;

export const currentNews = (db: Db) =>
  db
    .selectFrom('notifications as item')
    .leftJoin('reviews', 'reviews.id', 'item.subjectId')
    .leftJoin('notificationSettings as settings', 'settings.userId', 'item.userId')
    .where(sql<boolean>`(reviews.author_id = item.user_id or ${IS_PUBLIC}) is not false`);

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
    .where('createdAt', '<=', currentNews(db).select('item.createdAt').where('item.id', '=', upTo))
    .execute();
};
