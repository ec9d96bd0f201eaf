import type { NotificationSettings } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { cancelMailTo } from '../outbox/outbox';

export const notificationSettingsOf = async (db: Db, userId: string) =>
  (await db
    .selectFrom('notificationSettings')
    .select(['muted', 'mail'])
    .where('userId', '=', userId)
    .executeTakeFirst()) ?? { muted: [], mail: true };

export const getNotificationSettings: Handler<'getNotificationSettings'> = (
  { db },
  _input,
  { user },
) => notificationSettingsOf(db, user.id);

export async function saveSettings(
  trx: Db,
  userId: string,
  changes: Partial<NotificationSettings>,
) {
  if (changes.mail === false) await cancelMailTo(trx, userId);
  return trx
    .insertInto('notificationSettings')
    .values({ userId, ...changes })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .returning(['muted', 'mail'])
    .executeTakeFirstOrThrow();
}

export const setNotificationSettings: Handler<'setNotificationSettings'> = (
  { db },
  changes,
  { user },
) => db.transaction().execute((trx) => saveSettings(trx, user.id, changes));
