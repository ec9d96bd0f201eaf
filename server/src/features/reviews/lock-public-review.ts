import { notFound, Refusal } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { areSamePerson } from '../accounts/people';
import { readablePlace } from '../places/place-queries';
import { lockReview } from './lock-review';

/** A review that readers cannot see is "not found", which does not tell whether it exists. */
export async function lockPublicReview(trx: Db, id: string) {
  const review = await lockReview(trx, id);
  if (!review.counted) throw notFound();
  await readablePlace(trx, review.placeId).select('id').executeTakeFirstOrThrow(notFound);
  return review;
}

export async function lockOthersReview(trx: Db, id: string, readerId: string) {
  const review = await lockPublicReview(trx, id);
  if (await areSamePerson(trx, review.authorId, readerId)) throw new Refusal('own_review');
  return review;
}
