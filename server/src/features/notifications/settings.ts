import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';

export const notificationSettingsOf = async (db: Db, userId: string) =>
  (await db
    .selectFrom('notificationSettings')
    .select('muted')
    .where('userId', '=', userId)
    .executeTakeFirst()) ?? { muted: [] };

export const getNotificationSettings: Handler<'getNotificationSettings'> = (
  { db },
  _input,
  { user },
) => notificationSettingsOf(db, user.id);

export const setNotificationSettings: Handler<'setNotificationSettings'> = (
  { db },
  { muted },
  { user },
) =>
  db
    .insertInto('notificationSettings')
    .values({ userId: user.id, muted })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ muted }))
    .returning('muted')
    .executeTakeFirstOrThrow();

/** A phone that changes hands must not stay tied to the account that had it before. */
export const setPushToken: Handler<'setPushToken'> = async ({ db }, { pushToken }, { user }) => {
  await db
    .updateTable('users')
    .set({ pushToken: sql`case when id = ${user.id} then ${pushToken} end` })
    .where(sql<boolean>`id = ${user.id} or push_token = ${pushToken}`)
    .execute();
};
