import {
  Refusal,
  revealsUnit,
  subjectOf,
  type PlaceDecision,
  type ReportStatus,
} from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { recordChange } from '../cases/events';
import { closeReports } from '../cases/reports';
import { notify, type News } from '../notifications/notify';
import { discountClaimants } from '../owners/discount-claimants';
import { coversPlace } from '../places/claims-on';
import { lockPlace } from '../places/lock-place';
import { survivorOf } from '../places/place-queries';
import { requireAddress } from '../places/require-address';
import { updatePlace } from '../places/update-place';
import type { Viewer } from './case-parts';
import { decision, madeBy } from './decision';
import { readPlaceCase } from './place-case';

const NOTICES_BECOME: Partial<Record<PlaceDecision, ReportStatus>> = {
  dismiss_notices: 'dismissed',
  uphold_notices: 'upheld',
  withdraw_place: 'upheld',
};

export async function lockPlaceAsSeen(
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

export const decidePlace = decision<'decidePlace'>({
  async apply(trx, { id, version, ...given }, viewer) {
    const event = { ...given, ...madeBy(viewer) };
    const { action } = event;
    const { id: placeId, actions } = await lockPlaceAsSeen(trx, { id, version }, viewer);
    if (!actions.includes(action)) throw new Refusal('stale_version');

    if (action === 'withdraw_place' || action === 'restore_place') {
      const withdrawnAt = action === 'withdraw_place' ? viewer.now : null;
      await updatePlace(trx, placeId, { withdrawnAt });
      await tellAuthors(trx, placeId, { ...event, action });
    }
    const subject = subjectOf('place', placeId);
    if (NOTICES_BECOME[action]) await closeReports(trx, subject, NOTICES_BECOME[action]);
    await recordChange(trx, subject, event);
  },
  answer: (db, { id }, viewer) => readPlaceCase(db, id, viewer),
});

/** A merge, a move or a new address can bring a place's reviews under further claims. */
export const discountClaimantsOf = (services: Services, placeId: string) =>
  discountClaimants(services, coversPlace(survivorOf(services.db, placeId)));

export const correctPlace = decision<'correctPlace'>({
  async apply(trx, { id, version, note, ...changes }, viewer) {
    const stored = await lockPlaceAsSeen(trx, { id, version }, viewer);
    const corrected = requireAddress({ ...stored, ...changes });
    // With or without reviews: a refusal that depended on them would betray a pending one.
    if (revealsUnit(stored, corrected)) throw new Refusal('merge_reveals_unit');

    await updatePlace(trx, stored.id, { ...changes, ...corrected });
    const subject = subjectOf('place', stored.id);
    await recordChange(trx, subject, { action: 'correct_place', note, ...madeBy(viewer) });
  },
  follow: (services, { id }) => discountClaimantsOf(services, id),
  answer: (db, { id }, viewer) => readPlaceCase(db, id, viewer),
});
