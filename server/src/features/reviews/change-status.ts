import {
  Refusal,
  statusAfter,
  type AppealStatus,
  type ReportStatus,
  type StatusAction,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { recalcPlace } from '../places/recalc-place';
import { recordAction, type Deed } from './record-action';
import type { ReviewRow } from './tables';

type Closing =
  { table: 'reports'; status: ReportStatus } | { table: 'appeals'; status: AppealStatus };

/** What each decision answers. */
const CLOSES: Partial<Record<StatusAction, Closing>> = {
  uphold: { table: 'reports', status: 'upheld' },
  dismiss: { table: 'reports', status: 'dismissed' },
  restore: { table: 'reports', status: 'dismissed' },
  grant: { table: 'appeals', status: 'granted' },
  deny: { table: 'appeals', status: 'denied' },
};

async function close(trx: Db, reviewId: string, { table, status }: Closing, note?: string | null) {
  await trx
    .updateTable(table)
    .set({ status, ...(table === 'appeals' && { moderatorNote: note }) })
    .where('reviewId', '=', reviewId)
    .where('status', '=', 'open')
    .execute();
}

/** The only code that alters a review's status. The caller holds `lockReview`. */
export async function changeStatus(trx: Db, review: ReviewRow, deed: Deed<StatusAction>) {
  const { action, reason, note, createdAt } = deed;
  const status = statusAfter(review, action);
  if (!status) throw new Refusal('wrong_status');

  // First, because the queue reads from the log since when a review is hidden.
  await recordAction(trx, review, deed);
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
  if (CLOSES[action]) await close(trx, review.id, CLOSES[action], note);
  await recalcPlace(trx, review.placeId);
}
