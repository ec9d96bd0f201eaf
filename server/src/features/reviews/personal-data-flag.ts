import { findPersonalData } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { ReviewRow } from './tables';

type Text = Pick<ReviewRow, 'title' | 'body'>;

export const holdsPersonalData = ({ title, body }: Text): boolean =>
  [title, body].some((text) => findPersonalData(text).length > 0);

/**
 * Keeps one open report on a review whose new text holds personal data, and takes it back once an
 * edit has removed the data. The review stays as it is: a phone number may be the fire brigade's.
 */
export async function flagPersonalData(
  trx: Db,
  { id: reviewId, ...text }: Text & { id: string },
  at: Date,
) {
  const earlier = await trx
    .deleteFrom('reports')
    .where((eb) => eb.and({ reviewId, source: 'flag', status: 'open' }))
    .returning('createdAt')
    .executeTakeFirst();
  if (!holdsPersonalData(text)) return;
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
