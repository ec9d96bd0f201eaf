import { invalidField, notFound, Refusal, type Api, type InputOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { addConcealedPlace } from './add-concealed-place';
import { hasClaimedConcealed } from './claims-on';
import { lockAnyPlace, type LockedPlace } from './lock-place';
import { requireAddress } from './require-address';
import { lockAwaitedAs, lockKnownAs, lockKnownTwin } from './same-place';

type Target = Pick<InputOf<Api['createReview']>, 'place' | 'placeId'>;

async function lockById(trx: Db, id: string, authorId: string) {
  const place = await lockAnyPlace(trx, id);
  if (!place.concealed) return place;
  if (place.createdBy !== authorId) throw notFound();
  return (await lockKnownTwin(trx, place.id)) ?? place;
}

async function lockTarget(
  trx: Db,
  { place, placeId }: Target,
  authorId: string,
  createdAt: Date,
): Promise<LockedPlace> {
  if (place && placeId) throw invalidField('place', 'invalid');
  if (placeId) return lockById(trx, placeId, authorId);
  if (!place) throw invalidField('placeId', 'required');

  const wanted = { ...place, ...requireAddress(place) };
  const known = (await lockAwaitedAs(trx, wanted, authorId)) ?? (await lockKnownAs(trx, wanted));
  if (known?.withdrawnAt) throw new Refusal('address_withdrawn');
  return known ?? addConcealedPlace(trx, { ...wanted, createdBy: authorId, createdAt });
}

/** Locks the place of a new review. A new address is concealed until it has a published review. */
export async function lockPlaceToReview(trx: Db, target: Target, authorId: string, now: Date) {
  const place = await lockTarget(trx, target, authorId, now);
  if (place.concealed && (await hasClaimedConcealed(trx, authorId, place.id)))
    throw new Refusal('own_property');
  return place;
}
