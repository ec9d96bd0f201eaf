import { sql, type Insertable, type Selectable } from 'kysely';
import type { ReportStatus, Subject } from '@rental/domain';
import type { Db, Tables } from '../../infra/database/tables';
import { openCase, updateCase } from './cases';

export const OWN_REPORT_COLUMNS = ['id', 'reason', 'note', 'status', 'createdAt'] as const;

/** How many reports are open on the subject whose id is in `column`. */
export const openReportsOn = (column: string) =>
  sql<number>`(select count(*) from reports
    where reports.subject_id = ${sql.ref(column)} and status = 'open')`;

/** Gives nothing if this reporter has an open report on the subject, or reported this revision. */
export async function fileReport(
  trx: Db,
  subject: Subject,
  report: Omit<Insertable<Tables['reports']>, 'subjectId'>,
) {
  await openCase(trx, subject);
  const filed = await trx
    .insertInto('reports')
    .values({ ...report, subjectId: subject.subjectId })
    .onConflict((conflict) => conflict.doNothing())
    .returning(OWN_REPORT_COLUMNS)
    .executeTakeFirst();
  // So that no decision closes a report that its moderator has not read.
  if (filed) await updateCase(trx, subject);
  return filed;
}

/** Deletes those of a subject's reports that match, and gives when they were filed. */
export async function withdrawReports(
  trx: Db,
  subject: Subject,
  matching: Partial<Selectable<Tables['reports']>>,
) {
  const { subjectId } = subject;
  // The case before its reports, the order in which deleting it locks them.
  await trx
    .selectFrom('cases')
    .select('version')
    .where('subjectId', '=', subjectId)
    .forNoKeyUpdate()
    .execute();
  const withdrawn = await trx
    .deleteFrom('reports')
    .where((eb) => eb.and({ ...matching, subjectId }))
    .returning('createdAt')
    .execute();
  if (withdrawn.length > 0) await updateCase(trx, subject);
  return withdrawn;
}

/** Part of a decision, which the caller then records. */
export async function closeReports(trx: Db, subject: Subject, status: ReportStatus) {
  await openCase(trx, subject);
  await trx
    .updateTable('reports')
    .set({ status })
    .where((eb) => eb.and({ subjectId: subject.subjectId, status: 'open' }))
    .execute();
}

/** Part of a merge, which the caller then records on both subjects. */
export async function moveReports(trx: Db, from: Subject, into: Subject) {
  for (const subject of [from, into]) await openCase(trx, subject);
  await trx
    .updateTable('reports')
    .set({ subjectId: into.subjectId })
    .where('subjectId', '=', from.subjectId)
    .execute();
}
