import { notFound, Refusal, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { sentClaims } from '../owners/claim-queries';
import { moderatorAnswers } from './answer-case';
import { moderatorReviews } from './moderator-reviews';

async function findWriter(db: Db, moderatorId: string, id: string) {
  const queries = {
    review: moderatorReviews(db, moderatorId)
      .select('authorId as userId')
      .where('reviews.id', '=', id),
    answer: moderatorAnswers(db, moderatorId).select('userId').where('answers.id', '=', id),
    claim: sentClaims(db)
      .select(['userId', isSamePerson('userId', moderatorId).as('own')])
      .where('id', '=', id),
  };
  for (const type of ['review', 'answer', 'claim'] as const) {
    const found = await queries[type].executeTakeFirst();
    if (found?.own) throw new Refusal(type === 'review' ? 'own_review' : 'own_case');
    if (found) return { subject: subjectOf(type, id), userId: found.userId };
  }
  throw notFound();
}

/** Who wrote a case's subject, or one of its reports. Moderators have no other way to an account. */
export async function findAccount(
  db: Db,
  moderatorId: string,
  subjectId: string,
  reportId?: string,
) {
  const writer = await findWriter(db, moderatorId, subjectId);
  if (!reportId) return writer;
  const report = await db
    .selectFrom('reports')
    .select('reporterId')
    .where((eb) => eb.and({ subjectId, id: reportId }))
    .executeTakeFirst();
  if (!report?.reporterId) throw notFound();
  return { ...writer, userId: report.reporterId };
}
