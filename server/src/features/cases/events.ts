import type { LoggedAction, Subject } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { updateCase } from './cases';

/** Something that an author, a moderator or the server did. */
export interface CaseEvent<Action extends LoggedAction = LoggedAction> {
  action: Action;
  /** Left out when the server acts by itself. */
  actorId?: string;
  /** The author reads it. */
  reason?: string | null;
  /** Only moderators read it. */
  note?: string | null;
  createdAt: Date;
}

/** Logs what leaves a case's version and queues as they are, such as a look at its proof. */
export async function logEvent(db: Db, subject: Subject | null, event: CaseEvent) {
  await db
    .insertInto('events')
    .values({ ...subject, ...event })
    .execute();
}

/** Logs a change that has been made to a subject, and brings its case up to date. */
export async function recordChange(trx: Db, subject: Subject, event: CaseEvent) {
  await logEvent(trx, subject, event);
  await updateCase(trx, subject);
}

/** The log of something deleted keeps what moderators decided, but not who wrote it. */
export async function eraseEventsBy(trx: Db, actorId: string, subjectId: string) {
  await trx
    .deleteFrom('events')
    .where((eb) => eb.and({ actorId, subjectId }))
    .execute();
}
