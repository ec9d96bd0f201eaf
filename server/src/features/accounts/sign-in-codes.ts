import { randomInt } from 'node:crypto';
import { DAY, HOUR, Refusal, SECOND, SIGN_IN_CODE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import { limitedUntil, refuseIfSpent, spendLimit } from '../../infra/rate-limits';
import { keyedHash } from '../../infra/secret';
import { after, before } from '../../infra/time';
import { CODE_MAIL } from './code-mail';
import { startSession } from './sessions';
import { findOrCreateUser } from './users';

export const UNUSED_CODES = { max: 5, window: HOUR };
const GUESSES_PER_CODE = 5;
const GUESSES_PER_NETWORK = { name: 'guesses-from-network', max: 20, window: DAY };
const GUESSES_IN_ALL = { name: 'guesses', max: 100, window: DAY };

const randomCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');

export const hashEmail = (secret: string, email: string) => keyedHash(secret, 'email', email);
const hashCode = (secret: string, email: string, code: string) =>
  keyedHash(secret, 'code', `${email} ${code}`);

export const requestCode: Handler<'requestCode'> = async (
  { db, secret, sendMail, now, log },
  { email, locale = 'tr' },
  { request, spend },
) => {
  const emailHash = hashEmail(secret, email);
  const code = randomCode();

  const { id } = await db.transaction().execute(async (trx) => {
    await lockName(trx, emailHash);
    const unused = await trx
      .selectFrom('signInCodes')
      .select('createdAt')
      .where('emailHash', '=', emailHash)
      .where('createdAt', '>', before(now(), UNUSED_CODES.window).toISOString())
      .orderBy('createdAt', 'desc')
      .execute();
    const oldest = unused[UNUSED_CODES.max - 1];
    if (oldest) throw limitedUntil(after(oldest.createdAt, UNUSED_CODES.window), now());
    await spend(trx);

    return trx
      .insertInto('signInCodes')
      .values({ emailHash, codeHash: hashCode(secret, email, code), locale, createdAt: now() })
      .returning('id')
      .executeTakeFirstOrThrow();
  });

  try {
    await sendMail({ to: email, ...CODE_MAIL[locale](code) });
  } catch (err) {
    log.error({ err }, 'sign-in mail failed');
    await db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new Refusal('mail_unavailable');
  }
  return { expiresInSeconds: SIGN_IN_CODE.lifetime / SECOND, codeLength: code.length };
};

export const verifyCode: Handler<'verifyCode'> = async (
  services,
  { email, code },
  { request, spend },
) => {
  const { db, secret, now } = services;
  const emailHash = hashEmail(secret, email);
  const guessLimits = [
    [GUESSES_PER_NETWORK, keyedHash(secret, 'network', `${email} ${request.ip}`)],
    [GUESSES_IN_ALL, emailHash],
  ] as const;

  // A wrong guess must be committed, so it leaves the transaction as null instead of a refusal.
  const signedIn = await db.transaction().execute(async (trx) => {
    await lockName(trx, emailHash);
    for (const [limit, subject] of guessLimits) await refuseIfSpent(trx, limit, subject, now());

    // Any unexpired code works: mails arrive out of order, and a stranger can ask for a newer one.
    const match = await trx
      .deleteFrom('signInCodes')
      .where('emailHash', '=', emailHash)
      .where('codeHash', '=', hashCode(secret, email, code))
      .where('createdAt', '>', before(now(), SIGN_IN_CODE.lifetime).toISOString())
      .where('wrongGuesses', '<', GUESSES_PER_CODE)
      .returning('locale')
      .executeTakeFirst();
    if (match) {
      const user = await findOrCreateUser(trx, email, match.locale, now());
      await spend(trx, user.id);
      return startSession(services, trx, user);
    }

    await trx
      .updateTable('signInCodes')
      .set((eb) => ({ wrongGuesses: eb('wrongGuesses', '+', 1) }))
      .where('emailHash', '=', emailHash)
      .execute();
    for (const [limit, subject] of guessLimits) await spendLimit(trx, limit, subject, now());
    return null;
  });

  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
};
