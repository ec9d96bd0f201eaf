import { sql } from 'kysely';
import type { Subject } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { eraseNewsAbout } from '../notifications/notify';
import { requeue } from './queue-items';

/** That of a subject which has not changed since its creation, and so has no row yet. */
const FIRST_VERSION = 1;

/** The version of the subject whose id is in `column`. */
export const versionOf = (column: string) =>
  sql<number>`coalesce(
    (select version from cases where subject_id = ${sql.ref(column)}), ${sql.lit(FIRST_VERSION)})`;

/** Makes sure that a case has its row, and locks it. */
export async function openCase(trx: Db, subject: Subject, changes = 0) {
  await trx
    .insertInto('cases')
    .values({ ...subject, version: FIRST_VERSION + changes })
    .onConflict((conflict) =>
      conflict
        .column('subjectId')
        .doUpdateSet((eb) => ({ version: eb('cases.version', '+', changes) })),
    )
    .execute();
}

/**
 * Call after any change that a decision could rest on. It makes stale the decisions that have not
 * seen the change, and puts the subject into the queues where it now belongs. The case's lock makes
 * simultaneous callers take turns, so the last one sees what all of them wrote.
 */
export async function updateCase(trx: Db, subject: Subject) {
  await openCase(trx, subject, 1);
  await requeue(trx, subject);
}

/** Call after deleting a subject. Its reports, queue items and notifications go; its log stays. */
export async function eraseCase(trx: Db, subjectId: string) {
  await trx.deleteFrom('cases').where('subjectId', '=', subjectId).execute();
  await eraseNewsAbout(trx, subjectId);
}
