import { sql, type Expression } from 'kysely';
import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { notify } from '../notifications/notify';

/** Takes the month from the scheduled reviews that match, so that each waits for its author's word. */
export async function holdScheduledReviews(
  trx: Db,
  matching: Expression<boolean>,
  createdAt: Date,
) {
  const held = await trx
    .updateTable('reviews')
    .set({ publishMonth: null })
    .where(sql<boolean>`status = 'pending' and not superseded and publish_month is not null`)
    .where(matching)
    .returning(['id', 'authorId'])
    .execute();
  for (const { id, authorId } of held)
    await notify(trx, [authorId], subjectOf('review', id), { action: 'hold', createdAt });
  return held.length;
}
