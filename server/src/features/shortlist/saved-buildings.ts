import { sql } from 'kysely';
import { MAX_SAVED_PLACES, notFound, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import { wholeList } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { BUILDING_CARD, buildingCardOf } from '../buildings/building-card';
import {
  HAS_LISTED_PLACE,
  readableBuilding,
  survivingBuilding,
} from '../buildings/building-queries';

const LEADS_TO = survivingBuilding(sql.ref('savedBuildings.buildingId'));

/** Two that were saved and have since been joined come once. */
export function savedBuildings(db: Db, userId: string) {
  const saved = db
    .selectFrom('savedBuildings')
    .select((eb) => [LEADS_TO.as('savedId'), eb.fn.max('savedAt').as('savedAt')])
    .where('userId', '=', userId)
    .groupBy('savedId');
  return db
    .selectFrom(saved.as('saved'))
    .innerJoin('buildings', 'buildings.id', 'savedId')
    .where(HAS_LISTED_PLACE)
    .orderBy('savedAt', 'desc');
}

export const listSavedBuildings: Handler<'listSavedBuildings'> = async ({ db }, _input, { user }) =>
  wholeList(
    (await savedBuildings(db, user.id).select(BUILDING_CARD).execute()).map(buildingCardOf),
  );

export const saveBuilding: Handler<'saveBuilding'> = ({ db, now }, input, { user }) =>
  db.transaction().execute(async (trx) => {
    await lockName(trx, `shortlist ${user.id}`);
    const { id: buildingId } = await readableBuilding(trx, input.id)
      .select('id')
      .forKeyShare()
      .executeTakeFirstOrThrow(notFound);
    const saved = await savedBuildings(trx, user.id).select('id').execute();
    if (saved.some(({ id }) => id === buildingId)) return;
    if (saved.length >= MAX_SAVED_PLACES) throw new Refusal('too_many_saved');
    await trx
      .insertInto('savedBuildings')
      .values({ userId: user.id, buildingId, savedAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

export const unsaveBuilding: Handler<'unsaveBuilding'> = async ({ db }, { id }, { user }) => {
  await db
    .deleteFrom('savedBuildings')
    .where('userId', '=', user.id)
    .where(LEADS_TO, '=', survivingBuilding(id))
    .execute();
};
