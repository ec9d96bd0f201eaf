import { DAY, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import { spendLimit } from '../../infra/rate-limits';
import { keyedHash } from '../../infra/secret';
import type { Services } from '../../infra/services';
import { appleApi } from './apple-api';
import { startSession } from './sessions';
import { findOrCreateUser, USER_COLUMNS } from './users';

/** Longer than an identity token lasts. */
const USES_PER_NONCE = { name: 'apple-nonce', max: 1, window: 2 * DAY };

export const signInWithApple: Handler<'signInWithApple'> = async (
  services,
  { identityToken, nonce, authorizationCode, locale = 'tr' },
  { spend },
) => {
  const { db, now, secret } = services;
  const apple = appleApi(services);
  if (!apple) throw new Refusal('apple_refused');
  const { subject, email } = await apple.verify(identityToken, nonce);
  // Kept only so that it can be revoked when the account is deleted.
  const refreshToken = await apple.refreshTokenFor(authorizationCode);

  return db.transaction().execute(async (trx) => {
    await lockName(trx, `apple ${subject}`);
    await spendLimit(trx, USES_PER_NONCE, keyedHash(secret, 'nonce', nonce), now()).catch(
      (error: unknown) => {
        throw error instanceof Refusal ? new Refusal('apple_refused') : error;
      },
    );
    const known = await trx
      .selectFrom('appleAccounts')
      .innerJoin('users', 'users.id', 'userId')
      .select(USER_COLUMNS)
      .where('subject', '=', subject)
      .executeTakeFirst();
    const user =
      known ?? (await findOrCreateUser(services, trx, { email, appleSubject: subject }, locale));
    await trx
      .insertInto('appleAccounts')
      .values({ subject, userId: user.id, refreshToken })
      .onConflict((conflict) => conflict.column('subject').doUpdateSet({ refreshToken }))
      .execute();
    await spend(trx, user.personId);
    return startSession(services, trx, user);
  });
};

export async function revokeAppleTokens(services: Services) {
  const { db, log } = services;
  const apple = appleApi(services);
  if (!apple) return;
  for (const { refreshToken } of await db.selectFrom('appleRevocations').selectAll().execute()) {
    try {
      await apple.revoke(refreshToken);
      await db.deleteFrom('appleRevocations').where('refreshToken', '=', refreshToken).execute();
    } catch (err) {
      log.warn({ err }, 'an Apple token could not be revoked yet');
    }
  }
}
