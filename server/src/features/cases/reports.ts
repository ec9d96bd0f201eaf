import { sql, type Expression, type Insertable, type Selectable } from 'kysely';
import type { ReportSource, ReportStatus, Subject } from '@rental/domain';
import type { Db, Tables } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { openCase, updateCase } from './cases';

export const OWN_REPORT_COLUMNS = ['id', 'reason', 'note', 'status', 'createdAt'] as const;

const countOpen = (column: string, matching = sql`true`) =>
  sql<number>`(select count(*) from reports
    where reports.subject_id = ${sql.ref(column)} and status = 'open' and ${matching})`;

/** How many reports are open on the subject whose id is in `column`, and how many of them are flags. */
export const openReportsOn = (column: string) =>
  [
    countOpen(column).as('openReports'),
    countOpen(column, sql`source = 'flag'`).as('openFlags'),
  ] as const;

export const isUnderNotice = (subjectId: string | Expression<unknown>) =>
  sql<boolean>`exists (select from reports
    where subject_id = ${subjectId} and source = 'notice' and reports.status = 'open')`;

/** For a query of `reports`: this person's that keep them from reporting `revision`. */
export const rulesOutAnother = (reporterId: string, source: ReportSource, revision: unknown) =>
  sql<boolean>`(${isSamePerson('reporterId', reporterId)} and source = ${source}
    and (reports.status = 'open' or reports.revision = ${revision}))`;

/** Gives nothing if this person has an open report on the subject, or reported this revision. */
export async function fileReport(
  trx: Db,
  subject: Subject,
  report: Omit<Insertable<Tables['reports']>, 'subjectId'>,
) {
  await openCase(trx, subject);
  if (report.reporterId) {
    const earlier = await trx
      .selectFrom('reports')
      .select('id')
      .where('subjectId', '=', subject.subjectId)
      .where(rulesOutAnother(report.reporterId, report.source, report.revision ?? null))
      .executeTakeFirst();
    if (earlier) return undefined;
  }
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

/** The matching reports on a locked review stay open, but no longer help to hide it. */
export async function discountReports(trx: Db, subjectId: string, matching: Expression<boolean>) {
  await trx
    .updateTable('reports')
    .set({ counts: false })
    .where('subjectId', '=', subjectId)
    .where(matching)
    .execute();
}

/** An open report stays, without who sent it or their words, so that moderators see why it waits. */
export async function forgetReporter(trx: Db, subject: Subject, reporterId: string) {
  await openCase(trx, subject);
  const theirs = { subjectId: subject.subjectId, reporterId };
  await trx
    .updateTable('reports')
    .set({ reporterId: null, note: null })
    .where((eb) => eb.and({ ...theirs, status: 'open' }))
    .execute();
  await trx
    .deleteFrom('reports')
    .where((eb) => eb.and(theirs))
    .execute();
}

/** Part of a decision, which the caller then records. */
export async function closeReports(trx: Db, subject: Subject, status: ReportStatus) {
  await openCase(trx, subject);
  return trx
    .updateTable('reports')
    .set({ status })
    .where((eb) => eb.and({ subjectId: subject.subjectId, status: 'open' }))
    .returning('pattern')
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
