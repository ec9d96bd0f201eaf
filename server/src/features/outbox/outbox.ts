import type { Db } from '../../infra/database/tables';
import type { Mail } from '../../infra/mail';

/** The mail goes out if, and only if, the transaction commits. */
export async function queueMail(trx: Db, { to, ...mail }: Mail & { userId?: string }, now: Date) {
  await trx
    .insertInto('outbox')
    .values({ ...mail, recipient: to, dueAt: now })
    .execute();
}

export async function cancelMailTo(trx: Db, userId: string) {
  await trx.deleteFrom('outbox').where('userId', '=', userId).execute();
}

export async function cancelAllMail(trx: Db) {
  await trx.deleteFrom('outbox').execute();
}
