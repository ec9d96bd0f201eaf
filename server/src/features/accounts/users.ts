import { sql } from 'kysely';
import { DEFAULT_DISPLAY_NAME, type Locale, type User } from '@rental/domain';
import type { Db } from '../../infra/database/tables';

export const USER_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.role',
  'users.locale',
  'users.createdAt',
  sql<boolean>`users.suspended_at is not null`.as('suspended'),
] as const;

export const findOrCreateUser = (db: Db, email: string, locale: Locale, now: Date): Promise<User> =>
  db
    .insertInto('users')
    .values({ email, locale, displayName: DEFAULT_DISPLAY_NAME, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
