import { DAY } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { spend } from '../../infra/rate-limits';
import { requireDistrict } from './districts';
import { CARD_COLUMNS, survivorOf } from './place-queries';

const PLACES_PER_DAY = { name: 'places', max: 30, window: DAY };

export const createPlace: Handler<'createPlace'> = ({ db, now }, input, { user, links }) =>
  db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('places')
      .values({ ...input, ...requireDistrict(input), createdBy: user.id, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(CARD_COLUMNS)
      .executeTakeFirst();
    if (created) {
      await spend(trx, PLACES_PER_DAY, user.id, now());
      return links.card(created);
    }

    const earlier = await trx
      .selectFrom('places')
      .select('id')
      .where('createdBy', '=', user.id)
      .where('idempotencyKey', '=', input.idempotencyKey)
      .executeTakeFirstOrThrow();
    return trx
      .selectFrom('places')
      .select(CARD_COLUMNS)
      .where('id', '=', survivorOf(trx, earlier.id))
      .executeTakeFirstOrThrow()
      .then(links.card);
  });
