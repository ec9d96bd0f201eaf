import { sql } from 'kysely';
import { answerDecisionsFor, notFound, type AnswerCase } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { versionOf } from '../cases/cases';
import { openReportsOn } from '../cases/reports';
import { OPEN_TO_MODERATORS } from '../cases/waiting';
import { answersWithClaims, lockAnswer } from '../owners/answers';
import { settleAnswer } from '../owners/decisions';
import { lockReview } from '../reviews/lock-review';
import { PLACE } from '../reviews/review-columns';
import { historyOf, reportsOn, type Viewer } from './case-parts';
import { checkDecision } from './check-decision';
import { decision, madeBy } from './decision';

export const moderatorAnswers = (db: Db, moderatorId: string) =>
  answersWithClaims(db)
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .select([
      PLACE,
      sql<boolean>`${isSamePerson('userId', moderatorId)} or ${isSamePerson('authorId', moderatorId)}`.as(
        'own',
      ),
    ])
    .where(OPEN_TO_MODERATORS);

async function readAnswerCase(db: Db, id: string, viewer: Viewer): Promise<AnswerCase> {
  const answer = await moderatorAnswers(db, viewer.user.id)
    .select([
      'answers.revision',
      'reviews.title as reviewTitle',
      'reviews.body as reviewBody',
      'reviews.status as reviewStatus',
      versionOf('answers.id').as('version'),
      ...openReportsOn('answers.id'),
      reportsOn(db, id, viewer).as('reports'),
      historyOf(db, id, viewer).as('history'),
    ])
    .where('answers.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (answer.own) return { ...answer, actions: [], reports: [], history: [] };
  return { ...answer, actions: answerDecisionsFor(answer.status, answer.openReports) };
}

export const getAnswerCase: Handler<'getAnswerCase'> = ({ db, now }, { id }, caller) =>
  readAnswerCase(db, id, { ...caller, now: now() });

export const decideAnswer = decision<'decideAnswer'>({
  async apply(trx, { id, version, ...event }, viewer) {
    const answer = await lockAnswer(trx, id, lockReview);
    checkDecision(await readAnswerCase(trx, id, viewer), version, event.action);
    await settleAnswer(trx, answer, { ...event, ...madeBy(viewer) });
  },
  answer: (db, { id }, viewer) => readAnswerCase(db, id, viewer),
});
