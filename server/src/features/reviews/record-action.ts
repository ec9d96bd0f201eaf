import { isNews, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { recordChange, type CaseEvent } from '../cases/events';
import { notify } from '../notifications/notify';
import type { ReviewRow } from './tables';

/** Records what has been done to a locked review, and tells its author if it is news to them. */
export async function recordAction(trx: Db, { id, authorId }: ReviewRow, event: CaseEvent) {
  const subject = subjectOf('review', id);
  await recordChange(trx, subject, event);
  const { action } = event;
  if (isNews(action)) await notify(trx, [authorId], subject, { ...event, action });
}
