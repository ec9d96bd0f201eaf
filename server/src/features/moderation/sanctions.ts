import { sql, type NotNull } from 'kysely';
import type { Sanctions } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { personOf } from '../accounts/people';
import { isUnderNotice } from '../cases/reports';

export async function sanctionsOf(db: Db, userId: string): Promise<Sanctions> {
  const mine = db.selectFrom('reviews').where('authorId', '=', userId);
  const columns = ['reviews.id as reviewId', 'events.reason', 'events.createdAt'] as const;
  const [suspension, photosTakenDown, placesWithdrawn, noticed] = await Promise.all([
    db
      .selectFrom('suspensions')
      .select(['reason', 'createdAt'])
      .where('personId', '=', personOf(userId))
      .executeTakeFirst(),
    mine
      .innerJoin('events', 'events.subjectId', 'reviews.id')
      .select(columns)
      .where('action', '=', 'take_down_photo')
      .orderBy('events.createdAt', 'desc')
      .$narrowType<{ reason: NotNull }>()
      .execute(),
    mine
      .innerJoin('places', 'places.id', 'reviews.placeId')
      .innerJoin('events', 'events.subjectId', 'places.id')
      .select(columns)
      .where('action', '=', 'withdraw_place')
      .whereRef('events.createdAt', '=', 'places.withdrawnAt')
      .$narrowType<{ reason: NotNull }>()
      .execute(),
    mine
      .select('id')
      .where(isUnderNotice(sql.ref('reviews.id')))
      .execute(),
  ]);
  const underNotice = noticed.map(({ id }) => id);
  return { suspension: suspension ?? null, photosTakenDown, placesWithdrawn, underNotice };
}

export const getMySanctions: Handler<'getMySanctions'> = ({ db }, _input, { user }) =>
  sanctionsOf(db, user.id);
