import { sql } from 'kysely';
import { DAY, mailboxOf, SIGN_IN_CODE } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { hashNetwork } from '../../infra/network';
import { spendLimit, spentUntil } from '../../infra/rate-limits';
import { keyedHash } from '../../infra/secret';
import type { Services } from '../../infra/services';

// A stranger can use up any of these, so they bind only short codes. The owner then gets a long one.
const GUESSES_PER_CODE = { fromOneNetwork: 5, inAll: 100 };
const GUESSES_FROM_ONE_NETWORK = { name: 'guesses-from-network', max: 20, window: DAY };
const GUESSES_IN_ALL = { name: 'guesses', max: 100, window: DAY };

export const hashEmail = (secret: string, email: string) => keyedHash(secret, 'email', email);
export const hashCode = (secret: string, email: string, code: string) =>
  keyedHash(secret, 'code', `${email} ${code}`);

/** Locks an address's mailbox, and tells how its unused codes stand for the caller's network. */
export async function lockCodes(
  services: Services,
  trx: Db,
  email: string,
  request: { ip: string },
) {
  const hashes = {
    emailHash: hashEmail(services.secret, email),
    mailboxHash: hashEmail(services.secret, mailboxOf(email)),
    networkHash: hashNetwork(services, request),
  };
  const { emailHash, mailboxHash, networkHash } = hashes;
  const guesser = `${mailboxHash} ${networkHash}`;

  await lockName(trx, mailboxHash);
  const now = services.now();
  const barredUntil = await spentUntil(trx, GUESSES_FROM_ONE_NETWORK, guesser, now);
  const underAttack = Boolean(await spentUntil(trx, GUESSES_IN_ALL, mailboxHash, now));
  const ofMailbox = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('mailboxHash', '=', mailboxHash)
    .orderBy('createdAt', 'desc')
    .execute();

  const ofAddress = ofMailbox.filter((code) => code.emailHash === emailHash);
  const hasGuessesLeft = ({ guessedFrom }: { guessedFrom: string[] }) =>
    !barredUntil &&
    guessedFrom.length < GUESSES_PER_CODE.inAll &&
    guessedFrom.filter((from) => from === networkHash).length < GUESSES_PER_CODE.fromOneNetwork;
  const working = ofAddress
    // Mails arrive out of order, so earlier codes work too, but only where they were asked for:
    // each one that works raises a guess's odds.
    .filter((code, index) => index === 0 || code.networkHash === networkHash)
    .filter((code) => new Date(code.expiresAt) > now)
    .filter((code) => code.length === SIGN_IN_CODE.longDigits || hasGuessesLeft(code));

  return {
    hashes,
    now,
    /** Newest first. */
    ofMailbox,
    working,
    lastSentIfWorking: working.find((code) => code === ofAddress[0]),
    barredUntil,
    nextLength: barredUntil || underAttack ? SIGN_IN_CODE.longDigits : SIGN_IN_CODE.digits,

    async countWrongGuess() {
      await trx
        .updateTable('signInCodes')
        .set({ guessedFrom: sql`array_append(guessed_from, ${networkHash})` })
        .where('id', '=', sql<string>`any(${working.map(({ id }) => id)})`)
        .where('length', '<', SIGN_IN_CODE.longDigits)
        .execute();
      await spendLimit(trx, GUESSES_FROM_ONE_NETWORK, guesser, now);
      if (!underAttack) await spendLimit(trx, GUESSES_IN_ALL, mailboxHash, now);
    },
  };
}

export type LockedCodes = Awaited<ReturnType<typeof lockCodes>>;
