import { sql } from 'kysely';
import { HOUR, MINUTE, SECOND } from '@rental/domain';
import { isRehearsal } from '../../infra/files/ownership';
import type { Job } from '../../infra/job-loop';
import type { Services } from '../../infra/services';
import { after } from '../../infra/time';
import { isMailHeld } from './hold';

const waitAfter = (attempts: number) => Math.min(MINUTE * 2 ** (attempts - 1), 4 * HOUR);

/** These span between four and five days, as long as mail servers keep trying among themselves. */
export const MAX_ATTEMPTS = 36;

/** Stopping the server waits for a run to end. */
const MAILS_PER_RUN = 50;

/** Sets the next attempt's time first: no other instance takes the mail, and a crash cannot lose it. */
const claimMail = ({ db, now }: Services) =>
  db.transaction().execute(async (trx) => {
    const mail = await trx
      .selectFrom('outbox')
      .select(['id', 'attempts', 'recipient as to', 'subject', 'text', 'unsubscribeUrl'])
      .where('dueAt', '<=', now().toISOString())
      .orderBy('dueAt')
      .limit(sql.lit(1))
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!mail) return undefined;
    const attempts = mail.attempts + 1;
    const dueAt = after(now(), waitAfter(attempts));
    await trx.updateTable('outbox').set({ attempts, dueAt }).where('id', '=', mail.id).execute();
    return { ...mail, attempts };
  });

/** What Nodemailer adds to an error when the mail server answered. */
interface SmtpFailure {
  command?: string;
  response?: string;
  responseCode?: number;
}

/** Status 5.7.x refuses the sender, as for relaying without a password, which the operator can mend. */
const isUnknownMailbox = ({ command, response = '' }: SmtpFailure) =>
  command === 'RCPT TO' && /^55[013](?![ -]5\.7\.)/.test(response);

export const sendOutbox: Job = {
  name: 'send-outbox',
  every: 2 * SECOND,
  async run(services) {
    const { db, sendMail, log } = services;
    if (await isMailHeld(db)) return;
    for (let count = 0; count < MAILS_PER_RUN; count++) {
      const claimed = await claimMail(services);
      if (!claimed) return;
      // A snapshot or pg_dump makes a copy without a hold. A store that is down must not stop mail.
      if (count === 0 && (await isRehearsal(services).catch(() => false))) return;
      const { id, attempts, ...mail } = claimed;
      const failure = await sendMail({ id, ...mail }).catch((error: SmtpFailure) => error);
      const done = !failure || isUnknownMailbox(failure) || attempts >= MAX_ATTEMPTS;
      if (done) await db.deleteFrom('outbox').where('id', '=', id).execute();
      if (!failure) continue;

      const { responseCode } = failure;
      log.warn({ err: failure, responseCode, attempts }, done ? 'mail given up' : 'mail put off');
      // The mail server cannot be reached, so the rest would only wait out its timeouts.
      if (!responseCode) return;
    }
  },
};
