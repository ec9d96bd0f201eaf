import { sql } from 'kysely';
import { DEFAULT_DISPLAY_NAME, notFound, type Locale, type Role, type User } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.role',
  'users.locale',
  'users.createdAt',
  sql<boolean>`users.suspended_at is not null`.as('suspended'),
] as const;

/** While mail goes to the terminal, whoever reads it can sign in as this moderator. */
export const LOCAL_MODERATOR = 'moderator@rental.test';

export async function setUpLocalModerator({ db, settings, now }: Services) {
  if (!settings.SMTP_URL) await findOrCreateUser(db, LOCAL_MODERATOR, 'tr', now());
  await setRole(db, LOCAL_MODERATOR, settings.SMTP_URL ? 'user' : 'moderator');
}

export async function setRole(db: Db, email: string, role: Role) {
  await db.updateTable('users').set({ role }).where('email', '=', email).execute();
}

export const findOrCreateUser = (
  db: Db,
  email: string | null,
  locale: Locale,
  now: Date,
): Promise<User> =>
  db
    .insertInto('users')
    .values({ email, locale, displayName: DEFAULT_DISPLAY_NAME, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();

export const setSuspendedAt = (trx: Db, userId: string, suspendedAt: Date | null) =>
  trx
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .returning('displayName')
    .executeTakeFirstOrThrow(notFound);
