import { sql } from 'kysely';
import type { QueueName, SubjectType } from '@rental/domain';
import type { Db } from '../../infra/database/tables';

interface Wait {
  queue: QueueName;
  /** Null if the subject does not wait in this queue. */
  since: string | null;
  /** Goes ahead of the rest. */
  urgent?: boolean;
}

/** A review that is pending, or set aside, is its author's secret. */
export const OPEN_TO_MODERATORS = sql<boolean>`(reviews.status <> 'pending' and not superseded)`;

const firstOpenReport = (subjectId: string) =>
  sql<string | null>`(select min(created_at) from reports
    where subject_id = ${subjectId} and status = 'open')`.as('reportedAt');

async function whileReported(db: Db, id: string): Promise<Wait[]> {
  const { reportedAt } = await db.selectNoFrom(firstOpenReport(id)).executeTakeFirstOrThrow();
  return [{ queue: 'reports', since: reportedAt }];
}

async function waitsOfReview(db: Db, id: string): Promise<Wait[]> {
  const review = await db
    .selectFrom('reviews')
    .select([
      'status',
      'publishedAt',
      firstOpenReport(id),
      sql<string | null>`(select max(created_at) from events
        where subject_id = reviews.id and action in ('hide', 'auto_hide'))`.as('hiddenAt'),
      sql<string | null>`(select created_at from appeals
        where review_id = reviews.id and status = 'open')`.as('appealedAt'),
      sql<string | null>`(select greatest(submitted_at, published_at) from proof_documents
        where review_id = reviews.id and status = 'submitted')`.as('proofSentAt'),
    ])
    .where('id', '=', id)
    .where(OPEN_TO_MODERATORS)
    .executeTakeFirst();
  if (!review) return [];

  const { status, publishedAt, reportedAt, hiddenAt } = review;
  const waits: Wait[] = [
    { queue: 'appeals', since: review.appealedAt },
    { queue: 'proofs', since: review.proofSentAt },
  ];
  // The server may have flagged it while it was pending. It waits only from its publication.
  const since = reportedAt && publishedAt && publishedAt > reportedAt ? publishedAt : reportedAt;
  if (status === 'published') waits.push({ queue: 'reports', since });
  if (status === 'hidden') waits.push({ queue: 'reports', since: since ?? hiddenAt, urgent: true });
  return waits;
}

async function waitsOfClaim(db: Db, claimId: string): Promise<Wait[]> {
  const proof = await db
    .selectFrom('proofDocuments')
    .select('submittedAt')
    .where((eb) => eb.and({ claimId, status: 'submitted' }))
    .executeTakeFirst();
  return [{ queue: 'proofs', since: proof?.submittedAt ?? null }];
}

async function waitsOfAnswer(db: Db, id: string): Promise<Wait[]> {
  const answer = await db
    .selectFrom('answers')
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .select(['answers.status', 'writtenAt', firstOpenReport(id)])
    .where('answers.id', '=', id)
    .where(OPEN_TO_MODERATORS)
    .executeTakeFirst();
  const unreadSince = answer?.status === 'waiting' ? answer.writtenAt : null;
  return [{ queue: 'reports', since: answer?.reportedAt ?? unreadSince }];
}

/** In which queues each type of subject waits, worked out from its own rows. */
export const WAITS: Record<SubjectType, (db: Db, id: string) => Promise<Wait[]>> = {
  review: waitsOfReview,
  place: whileReported,
  building: whileReported,
  claim: waitsOfClaim,
  answer: waitsOfAnswer,
};
