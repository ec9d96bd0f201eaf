import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, timeRank, toPage } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';

const ITEMS_PER_PAGE = 30;

/** A user's notifications, newest first. News of someone else's review lasts while it is public. */
export const inboxOf = (db: Db, userId: string) =>
  db
    .selectFrom('notifications as item')
    .innerJoin('reviews', 'reviews.id', 'item.reviewId')
    .select(['item.id', 'type', 'action', 'reason', 'read', 'item.createdAt'])
    .select(['reviewId', 'placeId'])
    .where('item.userId', '=', userId)
    .where(sql<boolean>`(type <> 'saved_place_reviewed' or reviews.counted)`)
    .orderBy('item.createdAt', 'desc')
    .orderBy('item.id', 'desc');

export const listNotifications: Handler<'listNotifications'> = async (
  { db },
  { cursor },
  { user },
) => {
  const last = readCursor(cursor);
  let query = inboxOf(db, user.id)
    .leftJoin('notificationSettings as settings', 'settings.userId', 'item.userId')
    .select([
      timeRank('item.createdAt'),
      sql<boolean>`coalesce(type = any(settings.muted), false)`.as('muted'),
    ]);
  if (last)
    query = query.where(
      sql<boolean>`(item.created_at, item.id) < (${new Date(last.rank)}, ${last.id})`,
    );
  return toPage(await query.limit(pageLimit(ITEMS_PER_PAGE)).execute(), ITEMS_PER_PAGE);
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
