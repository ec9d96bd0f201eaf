import type { Db } from '../../infra/database/tables';

/** Mail then waits in the outbox. Sign-in codes, which people ask for, do not pass through it. */
export async function holdMail(trx: Db, since: Date) {
  await trx.insertInto('mailHolds').values({ since }).execute();
}

export async function releaseMail(db: Db) {
  await db.deleteFrom('mailHolds').execute();
}

export const isMailHeld = async (db: Db) =>
  (await db.selectFrom('mailHolds').select('since').execute()).length > 0;
