import { randomInt } from 'node:crypto';
import { HOUR, mailboxOf, Refusal, SECOND, SIGN_IN_CODE, type Locale } from '@rental/domain';
import type { Handler, Spend } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { after } from '../../infra/time';
import { CODE_MAIL } from './code-mail';
import { hashCode, lockCodes, type LockedCodes } from './sign-in-codes';
import { storeReviewCodeFor } from './store-review';

export const UNUSED_CODES = { fromOneNetwork: 5, inAll: 20, window: HOUR };

interface NewCode {
  id: string;
  code: string;
}

/** Milliseconds until the mailbox is under its caps again, if `more` codes were sent now. */
function mailboxWait({ ofMailbox, hashes, now }: LockedCodes, more = 0) {
  // Those sent past a cap would show in the wait, and so tell that an address has an account.
  const sent = ofMailbox.filter(({ pastCap }) => !pastCap);
  const fromHere = sent.filter(({ networkHash }) => networkHash === hashes.networkHash);
  const waits = [
    fromHere[UNUSED_CODES.fromOneNetwork - 1 - more],
    sent[UNUSED_CODES.inAll - 1 - more],
  ].map((oldest) =>
    oldest ? Date.parse(oldest.createdAt) + UNUSED_CODES.window - now.getTime() : 0,
  );
  return Math.max(0, ...waits);
}

/** Counts the request against its network, and gives the milliseconds until that is under its cap. */
const networkWait = (trx: Db, spend: Spend) =>
  spend(trx).then(
    () => 0,
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      return Number(error.details.retryAfter) * SECOND;
    },
  );

const hasAccount = async (trx: Db, email: string) =>
  Boolean(await trx.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst());

function chooseCode({ settings }: Services, email: string, length: number) {
  const fixed = storeReviewCodeFor(settings, email);
  if (fixed && fixed.length >= length) return fixed;
  return String(randomInt(10 ** length)).padStart(length, '0');
}

async function mailCode(services: Services, email: string, locale: Locale, { id, code }: NewCode) {
  if (code === storeReviewCodeFor(services.settings, email)) return;
  try {
    await services.sendMail({ to: email, ...CODE_MAIL[locale](code) });
  } catch (err) {
    services.log.error({ err }, 'sign-in mail failed');
    await services.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw new Refusal('mail_unavailable');
  }
}

async function storeCode(
  services: Services,
  trx: Db,
  codes: LockedCodes,
  { email, locale, wait }: { email: string; locale: Locale; wait: number },
): Promise<NewCode> {
  const pastCap = wait > 0;
  const code = chooseCode(services, email, pastCap ? SIGN_IN_CODE.longDigits : codes.nextLength);
  const { id } = await trx
    .insertInto('signInCodes')
    .values({
      ...codes.hashes,
      codeHash: hashCode(services.secret, email, code),
      length: code.length,
      locale,
      pastCap,
      createdAt: codes.now,
      expiresAt: after(codes.now, Math.max(SIGN_IN_CODE.lifetime, wait, mailboxWait(codes, 1))),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, code };
}

/**
 * A stranger can fill the caps on mails, so they never leave the owner without a code: the last one
 * sent works until they lift, and where it does not, one that cannot be guessed is sent past them.
 */
export const requestCode: Handler<'requestCode'> = async (
  services,
  { email, locale = 'tr' },
  { request, spend },
) => {
  const { wait, last, newCode } = await services.db.transaction().execute(async (trx) => {
    const codes = await lockCodes(services, trx, email, request);
    const forNetwork = await networkWait(trx, spend);
    const wait = Math.max(mailboxWait(codes), forNetwork);
    const last = codes.lastSentIfWorking;
    // Aliases and strangers' addresses are endless, so only these few are mailed past a cap.
    const mayPassCap =
      (await hasAccount(trx, email)) || (!forNetwork && email === mailboxOf(email));
    if (wait > 0 && (last || !mayPassCap)) return { wait, last };
    return { wait, newCode: await storeCode(services, trx, codes, { email, locale, wait }) };
  });

  const codeLength = newCode?.code.length ?? last?.length ?? SIGN_IN_CODE.longDigits;
  const mailing = newCode && mailCode(services, email, locale, newCode);
  if (wait > 0) {
    // Not awaited: the delay, or a failure, would tell that the address has an account.
    mailing?.catch(() => undefined);
    throw new Refusal('rate_limited', { retryAfter: Math.ceil(wait / SECOND), codeLength });
  }
  await mailing;
  return { expiresInSeconds: SIGN_IN_CODE.lifetime / SECOND, codeLength };
};
