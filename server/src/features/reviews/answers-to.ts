import { subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';

/** The answers to a review, whose cases follow it when it is deleted or set aside. */
export async function answersTo(trx: Db, reviewId: string) {
  const answers = await trx
    .selectFrom('answers')
    .select('id')
    .where('reviewId', '=', reviewId)
    .forUpdate()
    .execute();
  return answers.map(({ id }) => subjectOf('answer', id));
}
