import { sql } from 'kysely';
import { MAX_SAVED_PLACES, notFound, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import { wholeList } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { lockPlace } from '../places/lock-place';
import { CARD_COLUMNS, IS_LISTED, survivorOf } from '../places/place-queries';

export const savedPlaces = (db: Db, userId: string) =>
  db
    .selectFrom('savedPlaces')
    .innerJoin('places', 'places.id', 'savedPlaces.placeId')
    .where('userId', '=', userId)
    .where(IS_LISTED)
    .orderBy('savedAt', 'desc');

export const listSavedPlaces: Handler<'listSavedPlaces'> = async (
  { db },
  _input,
  { user, links },
) => wholeList((await savedPlaces(db, user.id).select(CARD_COLUMNS).execute()).map(links.card));

export const savePlace: Handler<'savePlace'> = ({ db, now }, { id }, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockName(trx, `shortlist ${user.id}`);
    const place = await lockPlace(trx, id);
    if (place.withdrawnAt) throw notFound();
    const saved = await savedPlaces(trx, user.id).select('placeId').execute();
    if (saved.some(({ placeId }) => placeId === place.id)) return;
    if (saved.length >= MAX_SAVED_PLACES) throw new Refusal('too_many_saved');
    await trx
      .insertInto('savedPlaces')
      .values({ userId: user.id, placeId: place.id, savedAt: now() })
      .execute();
  });

export const unsavePlace: Handler<'unsavePlace'> = async ({ db }, { id }, { user }) => {
  await db
    .deleteFrom('savedPlaces')
    .where('userId', '=', user.id)
    .where('placeId', '=', survivorOf(db, id))
    .execute();
};

/** Whoever saved a merged place now has the one that it joined. */
export async function moveSavedPlaces(trx: Db, fromId: string, intoId: string) {
  await sql`
    with moved as (delete from saved_places where place_id = ${fromId} returning *)
    insert into saved_places (user_id, place_id, saved_at)
    select user_id, ${intoId}, saved_at from moved on conflict do nothing`.execute(trx);
}
