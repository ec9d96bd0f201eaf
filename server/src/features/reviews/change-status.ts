import {
  Refusal,
  statusAfter,
  subjectOf,
  type AppealStatus,
  type ReportStatus,
  type StatusAction,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { closeAppeal } from '../cases/appeals';
import { recordChange, type CaseEvent } from '../cases/events';
import { closeReports } from '../cases/reports';
import { recalcPlace } from '../places/recalc-place';
import { recordAction } from './record-action';
import type { ReviewRow } from './tables';

const REPORTS_BECOME: Partial<Record<StatusAction, ReportStatus>> = {
  uphold: 'upheld',
  dismiss: 'dismissed',
  restore: 'dismissed',
};

const APPEAL_BECOMES: Partial<Record<StatusAction, AppealStatus>> = {
  grant: 'granted',
  deny: 'denied',
};

/** The only code that alters a review's status. The caller holds `lockReview`. */
export async function changeStatus(trx: Db, review: ReviewRow, event: CaseEvent<StatusAction>) {
  const { action, reason, note, createdAt } = event;
  const status = statusAfter(review, action);
  if (!status) throw new Refusal('wrong_status');

  await trx
    .updateTable('reviews')
    .set({
      status,
      final: action === 'deny',
      removalReason: status === 'published' ? null : (reason ?? review.removalReason),
      publishedAt: action === 'publish' ? createdAt : undefined,
    })
    .where('id', '=', review.id)
    .execute();
  const subject = subjectOf('review', review.id);
  const closed =
    REPORTS_BECOME[action] && (await closeReports(trx, subject, REPORTS_BECOME[action]));
  if (APPEAL_BECOMES[action]) await closeAppeal(trx, review.id, APPEAL_BECOMES[action], note);
  // A suspicion of the server's that came to nothing is no news for the author.
  if (status === review.status && closed?.every(({ pattern }) => pattern))
    await recordChange(trx, subject, event);
  else await recordAction(trx, review, event);
  await recalcPlace(trx, review.placeId);
}
