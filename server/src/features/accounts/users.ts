import { DEFAULT_DISPLAY_NAME, RULES_VERSION, type Locale, type Role } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { findOrCreatePerson, type Identity } from './mailbox-hashes';
import { IS_SUSPENDED } from './people';

export const USER_COLUMNS = [
  'users.id',
  'users.personId',
  'users.displayName',
  'users.role',
  'users.locale',
  'users.createdAt',
  IS_SUSPENDED.as('suspended'),
] as const;

/** While mail goes to the terminal, whoever reads it can sign in as this moderator. */
export const LOCAL_MODERATOR = 'moderator@rental.test';

export async function setUpLocalModerator(services: Services) {
  const { db, settings } = services;
  if (!settings.SMTP_URL) await findOrCreateUser(services, db, { email: LOCAL_MODERATOR });
  await setRole(db, LOCAL_MODERATOR, settings.SMTP_URL ? 'user' : 'moderator');
}

export async function setRole(db: Db, email: string, role: Role) {
  await db.updateTable('users').set({ role }).where('email', '=', email).execute();
}

export async function findOrCreateUser(
  { secret, now }: Pick<Services, 'secret' | 'now'>,
  db: Db,
  identity: Identity,
  locale: Locale = 'tr',
) {
  const { email } = identity;
  const known = await db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();
  if (known) return known;
  const personId = await findOrCreatePerson(db, secret, identity);
  return db
    .insertInto('users')
    .values({ email, personId, locale, displayName: DEFAULT_DISPLAY_NAME, createdAt: now() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Sign in says that signing in accepts the community rules. This notes the first time for each version. */
export async function recordAcceptanceOfRules(trx: Db, userId: string, now: Date) {
  await trx
    .updateTable('users')
    .set({ rulesVersion: RULES_VERSION, rulesAcceptedAt: now })
    .where('id', '=', userId)
    .where('rulesVersion', 'is distinct from', RULES_VERSION)
    .execute();
}
