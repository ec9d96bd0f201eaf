import { Refusal, revealsUnit, type PlaceDecision, type ReportStatus } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { requireDistrict } from '../places/districts';
import { indexPlace } from '../places/index-place';
import { lockPlace } from '../places/lock-place';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { logEvent } from '../reviews/events';
import { readPlaceCase } from './place-case';

const NOTICES_BECOME: Partial<Record<PlaceDecision, ReportStatus>> = {
  dismiss_notices: 'dismissed',
  uphold_notices: 'upheld',
  withdraw_place: 'upheld',
};

export const decidePlace: Handler<'decidePlace'> = ({ db, now }, { id, ...decision }, caller) =>
  db.transaction().execute(async (trx) => {
    const { id: placeId } = await lockPlace(trx, id);
    const { action } = decision;
    const createdAt = now();
    const viewer = { ...caller, now: createdAt };
    const { actions } = await readPlaceCase(trx, placeId, viewer);
    if (!actions.includes(action)) throw new Refusal('stale_version');

    if (action === 'withdraw_place' || action === 'restore_place') {
      const withdrawnAt = action === 'withdraw_place' ? createdAt : null;
      await trx.updateTable('places').set({ withdrawnAt }).where('id', '=', placeId).execute();
    }
    if (NOTICES_BECOME[action]) {
      await trx
        .updateTable('reports')
        .set({ status: NOTICES_BECOME[action] })
        .where((eb) => eb.and({ placeId, status: 'open' }))
        .execute();
    }
    await logEvent(trx, { ...decision, actorId: caller.user.id, placeId, createdAt });
    return readPlaceCase(trx, placeId, viewer);
  });

export const correctPlace: Handler<'correctPlace'> = (
  { db, now },
  { id, note, ...changes },
  caller,
) =>
  db.transaction().execute(async (trx) => {
    const { id: placeId } = await lockPlace(trx, id);
    const stored = await trx
      .selectFrom('places')
      .select(ADDRESS_COLUMNS)
      .where('id', '=', placeId)
      .executeTakeFirstOrThrow();
    const corrected = { ...stored, ...changes };
    // With or without reviews: a refusal that depended on them would betray a pending one.
    if (revealsUnit(stored, corrected)) throw new Refusal('merge_reveals_unit');
    const district = requireDistrict(corrected);
    await trx
      .updateTable('places')
      .set({ ...changes, ...district })
      .where('id', '=', placeId)
      .execute();
    await indexPlace(trx, { ...corrected, ...district });
    const deed = { actorId: caller.user.id, placeId, note, createdAt: now() };
    await logEvent(trx, { ...deed, action: 'correct_place' });
    return readPlaceCase(trx, placeId, { ...caller, now: now() });
  });
