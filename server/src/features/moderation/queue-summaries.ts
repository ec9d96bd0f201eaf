import { sql } from 'kysely';
import type { QueueItem, SubjectType } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { PLACE } from '../reviews/review-columns';

type Summary = Pick<QueueItem, 'id' | 'place'> &
  Partial<Pick<QueueItem, keyof typeof BLANK_SUMMARY>>;

export const BLANK_SUMMARY = { reviewId: null, title: null, status: null, own: false };

/** What a queue's list shows of each type of subject. */
export const SUMMARIES: Record<
  SubjectType,
  (db: Db, ids: string[], moderatorId: string) => Promise<Summary[]>
> = {
  review: (db, ids, moderatorId) =>
    db
      .selectFrom('reviews')
      .select(['id', 'id as reviewId', 'title', 'status', PLACE])
      .select(isSamePerson('authorId', moderatorId).as('own'))
      .where(sql<boolean>`id = any(${ids})`)
      .execute(),

  async place(db, ids) {
    const places = await db
      .selectFrom('places')
      .select(ADDRESS_COLUMNS)
      .where(sql<boolean>`id = any(${ids})`)
      .execute();
    return places.map((place) => ({ id: place.id, place }));
  },

  // Nothing is reported about a building, so none ever waits.
  building: () => Promise.resolve([]),
};
