import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { CARD_COLUMNS, hasReviews, survivorOf } from './place-queries';
import { followAddress } from './recalc-place';
import { requireAddress } from './require-address';
import { updatePlace } from './update-place';

const wasModerated = async (db: Db, placeId: string) =>
  (await db.selectFrom('events').select('id').where('subjectId', '=', placeId).execute()).length >
  0;

export const createPlace: Handler<'createPlace'> = (
  { db, now },
  { idempotencyKey, ...input },
  { user, links, spend },
) =>
  db.transaction().execute(async (trx) => {
    const key = { createdBy: user.id, idempotencyKey };
    const fields = { ...input, ...requireAddress(input) };
    const created = await trx
      .insertInto('places')
      .values({ ...fields, ...key, card: '', createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    const { id } =
      created ??
      (await trx
        .selectFrom('places')
        .select('id')
        .where((eb) => eb.and(key))
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow());

    if (created) {
      await spend(trx);
      await followAddress(trx, id);
    } else if (!(await hasReviews(trx, id)) && !(await wasModerated(trx, id))) {
      // After a lost reply its author may have moved the pin before trying again.
      await updatePlace(trx, id, fields);
    }
    return links.card(
      await trx
        .selectFrom('places')
        .select(CARD_COLUMNS)
        .where('id', '=', survivorOf(trx, id))
        .executeTakeFirstOrThrow(),
    );
  });
