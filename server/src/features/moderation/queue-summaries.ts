import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { QueueItem, SubjectType } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { isInBuilding, survivingBuilding } from '../buildings/building-queries';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { PLACE } from '../reviews/review-columns';
import { moderatorAnswers } from './answer-case';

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

  // A manager's claim goes by the address of any place in the building.
  async claim(db, ids, moderatorId) {
    const inBuilding = isInBuilding(survivingBuilding(sql.ref('claims.buildingId')));
    const place = db
      .selectFrom('places')
      .select(ADDRESS_COLUMNS)
      .where(
        sql<boolean>`not concealed
          and id = coalesce(claims.place_id, (select id from places where ${inBuilding} limit 1))`,
      );
    const claims = await db
      .selectFrom('claims')
      .select(['id', 'role', jsonObjectFrom(place).as('place')])
      .select(isSamePerson('userId', moderatorId).as('own'))
      .where(sql<boolean>`id = any(${ids})`)
      .execute();
    return claims.flatMap(({ id, role, place, own }) =>
      place
        ? [{ id, own, place: role === 'owner' ? place : { ...place, unit: null, floor: null } }]
        : [],
    );
  },

  async answer(db, ids, moderatorId) {
    const answers = await moderatorAnswers(db, moderatorId)
      .where(sql<boolean>`answers.id = any(${ids})`)
      .execute();
    return answers.map(({ id, place, own }) => ({ id, place, own }));
  },

  // Nothing is reported about a building, so none ever waits.
  building: () => Promise.resolve([]),
};
