import type { Handler } from '../../http/handler';
import { CARD_COLUMNS, survivorOfAny } from './place-queries';
import { followAddress } from './recalc-place';
import { requireAddress } from './require-address';
import { refuseWithdrawnAddress } from './same-place';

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
      await refuseWithdrawnAddress(trx, fields);
      await spend(trx);
      await followAddress(trx, id);
    }
    return links.card(
      await trx
        .selectFrom('places')
        .select(CARD_COLUMNS)
        .where('id', '=', survivorOfAny(trx, id))
        .executeTakeFirstOrThrow(),
    );
  });
