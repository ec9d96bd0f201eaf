import {
  Refusal,
  revealsUnit,
  subjectOf,
  type PlaceDecision,
  type ReportStatus,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { recordChange } from '../cases/events';
import { closeReports } from '../cases/reports';
import { notify, type News } from '../notifications/notify';
import { lockPlace } from '../places/lock-place';
import { requireAddress } from '../places/require-address';
import { updatePlace } from '../places/update-place';
import type { Viewer } from './case-parts';
import { readPlaceCase } from './place-case';

const NOTICES_BECOME: Partial<Record<PlaceDecision, ReportStatus>> = {
  dismiss_notices: 'dismissed',
  uphold_notices: 'upheld',
  withdraw_place: 'upheld',
};

export async function lockAsSeen(
  trx: Db,
  { id, version }: { id: string; version?: number },
  viewer: Viewer,
) {
  await lockPlace(trx, id);
  const place = await readPlaceCase(trx, id, viewer);
  // After a merge the id leads to another place, which the moderator has not seen.
  if (version !== undefined && (place.id !== id || place.version !== version))
    throw new Refusal('stale_version');
  return place;
}

/** Tells the authors whose reviews go, or come back, with their place. */
async function tellAuthors(trx: Db, placeId: string, news: News) {
  const reviews = await trx
    .selectFrom('reviews')
    .select(['id', 'authorId'])
    .where((eb) => eb.and({ placeId, counted: true }))
    .execute();
  for (const { id, authorId } of reviews)
    await notify(trx, [authorId], subjectOf('review', id), news);
}

export const decidePlace: Handler<'decidePlace'> = (
  { db, now },
  { id, version, ...decision },
  caller,
) =>
  db.transaction().execute(async (trx) => {
    const { action } = decision;
    const createdAt = now();
    const viewer = { ...caller, now: createdAt };
    const { id: placeId, actions } = await lockAsSeen(trx, { id, version }, viewer);
    if (!actions.includes(action)) throw new Refusal('stale_version');

    if (action === 'withdraw_place' || action === 'restore_place') {
      const withdrawnAt = action === 'withdraw_place' ? createdAt : null;
      await updatePlace(trx, placeId, { withdrawnAt });
      await tellAuthors(trx, placeId, { ...decision, action, createdAt });
    }
    const subject = subjectOf('place', placeId);
    if (NOTICES_BECOME[action]) await closeReports(trx, subject, NOTICES_BECOME[action]);
    await recordChange(trx, subject, { ...decision, actorId: caller.user.id, createdAt });
    return readPlaceCase(trx, placeId, viewer);
  });

export const correctPlace: Handler<'correctPlace'> = (
  { db, now },
  { id, version, note, ...changes },
  caller,
) =>
  db.transaction().execute(async (trx) => {
    const viewer = { ...caller, now: now() };
    const stored = await lockAsSeen(trx, { id, version }, viewer);
    const placeId = stored.id;
    const corrected = requireAddress({ ...stored, ...changes });
    // With or without reviews: a refusal that depended on them would betray a pending one.
    if (revealsUnit(stored, corrected)) throw new Refusal('merge_reveals_unit');
    await updatePlace(trx, placeId, { ...changes, ...corrected });
    await recordChange(trx, subjectOf('place', placeId), {
      action: 'correct_place',
      actorId: caller.user.id,
      note,
      createdAt: now(),
    });
    return readPlaceCase(trx, placeId, viewer);
  });
