import { findPersonalData } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { ReviewRow } from './tables';

/**
 * Keeps one open report on a review whose new text holds personal data, and takes it back once an
 * edit has removed the data. The review stays as it is: a phone number may be the fire brigade's.
 */
export async function flagPersonalData(
  trx: Db,
  { id: reviewId, title, body }: Pick<ReviewRow, 'id' | 'title' | 'body'>,
  at: Date,
) {
  const earlier = await trx
    .deleteFrom('reports')
    .where((eb) => eb.and({ reviewId, source: 'flag', status: 'open' }))
    .returning('createdAt')
    .executeTakeFirst();
  if ([title, body].flatMap(findPersonalData).length === 0) return;
  await trx
    .insertInto('reports')
    .values({
      reviewId,
      revision: trx.selectFrom('reviews').select('revision').where('id', '=', reviewId),
      source: 'flag',
      reason: 'personal_data',
      createdAt: earlier?.createdAt ?? at,
    })
    .execute();
}
