import { Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { limitedUntil } from '../../infra/rate-limits';
import { startSession } from './sessions';
import { hashCode, lockCodes } from './sign-in-codes';
import { storeReviewCodeFor } from './store-review';
import { findOrCreateUser, setRole } from './users';

export const verifyCode: Handler<'verifyCode'> = async (
  services,
  { email, code },
  { request, spend },
) => {
  const given = hashCode(services.secret, email, code);

  // A wrong guess must be committed, so it leaves the transaction as null instead of a refusal.
  const signedIn = await services.db.transaction().execute(async (trx) => {
    const codes = await lockCodes(services, trx, email, request);
    const match = codes.working.find(({ codeHash }) => codeHash === given);
    if (!match) {
      if (codes.barredUntil) throw limitedUntil(codes.barredUntil, codes.now);
      await codes.countWrongGuess();
      return null;
    }

    await trx.deleteFrom('signInCodes').where('id', '=', match.id).execute();
    if (storeReviewCodeFor(services.settings, email)) await setRole(trx, email, 'user');
    const user = await findOrCreateUser(services, trx, { email }, match.locale);
    await spend(trx, user.personId);
    return startSession(services, trx, user);
  });

  if (!signedIn) throw new Refusal('wrong_code');
  return signedIn;
};
