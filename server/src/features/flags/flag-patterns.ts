import { randomUUID } from 'node:crypto';
import { findPatterns, SECOND, subjectOf, type Finding } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import { fileReport, withdrawReports } from '../cases/reports';
import { forEachLockedReview } from '../reviews/lock-review';
import type { ReviewRow } from '../reviews/tables';
import { markChecked } from '../reviews/unchecked-reviews';
import { readEvidence, readPublished, rememberText } from './evidence';

/** A flood of reviews is worked off at this pace, and so cannot slow the server. */
const CHECKS_PER_RUN = 100;

/** The ring that any of these reviews is in, after joining them if there are several; or a new one. */
async function ringFor(db: Db, reviewIds: string[]) {
  const rings = await db
    .selectFrom('ringMembers')
    .select('ringId')
    .distinct()
    .where('reviewId', 'in', reviewIds)
    .execute();
  const [ringId = randomUUID(), ...others] = rings.map((ring) => ring.ringId);
  if (others.length > 0)
    await db.updateTable('ringMembers').set({ ringId }).where('ringId', 'in', others).execute();
  return ringId;
}

/** Keeps one open flag for a pattern, unless a moderator has ruled on it for this wording. */
async function flag(
  trx: Db,
  { id: reviewId, counted, revision }: ReviewRow,
  { pattern, count }: Finding,
  ringId: string,
  now: Date,
) {
  const known = await trx
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ subjectId: reviewId, pattern, revision }))
    .where((eb) => eb('status', '!=', 'open').or('patternCount', '>=', count))
    .executeTakeFirst();
  if (known || !counted) return;

  const subject = subjectOf('review', reviewId);
  const [earlier] = await withdrawReports(trx, subject, { pattern, status: 'open' });
  await fileReport(trx, subject, {
    source: 'flag',
    reason: 'other',
    pattern,
    patternCount: count,
    revision,
    createdAt: earlier?.createdAt ?? now,
  });
  await trx
    .insertInto('ringMembers')
    .values({ reviewId, ringId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function check(db: Db, id: string, now: Date) {
  const [review] = await readPublished(db, [id]);
  if (!review) return;
  for (const finding of findPatterns(review, await readEvidence(db, review))) {
    const ringId = await ringFor(db, finding.reviewIds);
    const suspects = finding.reviewIds.map((id) => ({ id }));
    await forEachLockedReview(db, suspects, (trx, each) => flag(trx, each, finding, ringId, now));
  }
  await rememberText(db, review);
}

export const flagPatterns: Job = {
  name: 'flag-patterns',
  every: 10 * SECOND,
  async run({ db, now }) {
    const due = await db
      .selectFrom('uncheckedReviews')
      .selectAll()
      .orderBy('id')
      .limit(CHECKS_PER_RUN)
      .execute();
    for (const { id, reviewId } of due) {
      await check(db, reviewId, now());
      await markChecked(db, id);
    }
  },
};
