import { sql, type Expression } from 'kysely';
import { LONGEST_LIST, notFound, Refusal, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { areSamePerson, isSamePerson } from '../accounts/people';
import { eraseCase } from '../cases/cases';
import { recordChange } from '../cases/events';
import { fileReport } from '../cases/reports';
import { IS_PUBLIC } from '../notifications/inbox';
import { claimToAnswerWith } from '../places/claims-on';
import { survivorOf } from '../places/place-queries';
import { lockOthersReview, lockPublicReview } from '../reviews/lock-public-review';
import type { lockReview } from '../reviews/lock-review';

const ANSWER_COLUMNS = (
  ['id', 'reviewId', 'claimId', 'role', 'text', 'status', 'reason', 'writtenAt'] as const
).map((column) => `answers.${column}` as const);

export const answersWithClaims = (db: Db) =>
  db.selectFrom('answers').innerJoin('claims', 'claims.id', 'claimId').select(ANSWER_COLUMNS);

/** Locks an answer's review, in the given way, and then the answer. */
export async function lockAnswer(trx: Db, id: string, lockItsReview: typeof lockReview) {
  const answer = answersWithClaims(trx).select(['userId', 'revision']).where('answers.id', '=', id);
  const { reviewId } = await answer.executeTakeFirstOrThrow(notFound);
  const review = await lockItsReview(trx, reviewId);
  return { ...(await answer.forUpdate('answers').executeTakeFirstOrThrow(notFound)), review };
}

/** Gives how many there were. */
export async function eraseAnswers(trx: Db, matching: Expression<boolean>) {
  const erased = await trx.deleteFrom('answers').where(matching).returning('id').execute();
  for (const { id } of erased) await eraseCase(trx, id);
  return erased.length;
}

export const saveAnswer: Handler<'saveAnswer'> = (
  { db, now },
  { id: reviewId, text },
  { user, spend },
) =>
  db.transaction().execute(async (trx) => {
    const { placeId, title: reviewTitle } = await lockOthersReview(trx, reviewId, user.id);
    // Locked, so that a claim which is being revoked leaves no answer behind.
    const claim = await claimToAnswerWith(trx, user.id, placeId)
      .select(['id as claimId', 'role'])
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('claim_needed'));
    const earlier = await answersWithClaims(trx)
      .select(['userId', 'revision'])
      .where('reviewId', '=', reviewId)
      .where(isSamePerson('userId', user.id))
      .executeTakeFirst();
    if (earlier && earlier.userId !== user.id) throw new Refusal('already_answered');
    if (earlier?.text === text) return { ...earlier, reviewTitle };

    await spend(trx);
    const writtenAt = now();
    const revision = (earlier?.revision ?? 0) + 1;
    const waiting = {
      ...claim,
      text,
      revision,
      status: 'waiting',
      reason: null,
      writtenAt,
    } as const;
    const answer = await trx
      .insertInto('answers')
      .values({ ...waiting, id: earlier?.id, reviewId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(waiting))
      .returning(ANSWER_COLUMNS)
      .executeTakeFirstOrThrow();
    await recordChange(trx, subjectOf('answer', answer.id), {
      action: earlier ? 'edit' : 'write_answer',
      createdAt: writtenAt,
    });
    return { ...answer, reviewTitle };
  });

export const deleteAnswer: Handler<'deleteAnswer'> = (services, { id }, { user }) =>
  deletingTransaction(services, async (trx) => {
    const mine = sql`claim_id in (select id from claims where user_id = ${user.id})`;
    const shown = sql`(select ${IS_PUBLIC} from reviews where reviews.id = review_id)`;
    if (!(await eraseAnswers(trx, sql`id = ${id} and ${mine} and ${shown}`))) throw notFound();
    await noteDeletion(trx, id);
  });

export const answersBy = (db: Db, userId: string) =>
  answersWithClaims(db)
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .where('claims.userId', '=', userId)
    .where(IS_PUBLIC);

export const listMyAnswers: Handler<'listMyAnswers'> = async (
  { db },
  { placeId, reviewId },
  { user },
) => {
  let answers = answersBy(db, user.id).select('reviews.title as reviewTitle');
  if (placeId) answers = answers.where('reviews.placeId', '=', survivorOf(db, placeId));
  if (reviewId) answers = answers.where('reviewId', '=', reviewId);
  return { items: await answers.orderBy('writtenAt', 'desc').limit(LONGEST_LIST).execute() };
};

export const reportAnswer: Handler<'reportAnswer'> = (
  { db, now },
  { id, ...given },
  { user, spend },
) =>
  db.transaction().execute(async (trx) => {
    const { status, userId, revision } = await lockAnswer(trx, id, lockPublicReview);
    if (status !== 'published') throw notFound();
    if (await areSamePerson(trx, userId, user.id)) throw new Refusal('own_case');
    const report = await fileReport(trx, subjectOf('answer', id), {
      ...given,
      revision,
      source: 'user',
      reporterId: user.id,
      createdAt: now(),
    });
    if (!report) throw new Refusal('already_reported');
    await spend(trx);
    return report;
  });
