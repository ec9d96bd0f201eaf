import type { InferType } from 'yup';
import type { api } from '@rental/domain';
import { otherTabs } from '../platform/other-tabs';
import { store } from '../platform/store';
import { call } from './call';
import { refresh } from './change';
import { loadDrafts } from './drafts/drafts';
import { session } from './session';

interface AddedPlace {
  id: string;
  request: Omit<InferType<typeof api.createPlace.input>, 'concealed'>;
}

const keyOf = (accountId: string, placeId = '') => `added-places/${accountId}/${placeId}`;

/** Adds a place unlisted: its author may choose to publish later, and the address would give them away. */
export async function addPlace(request: AddedPlace['request']) {
  const { user } = session;
  const place = await call('createPlace', { ...request, concealed: true });
  const added: AddedPlace = { id: place.id, request };
  // Without this record, the place waits for its first published review.
  if (user) await store.set({ [keyOf(user.id, place.id)]: added }).catch(() => undefined);
  return place;
}

/** Forgets one place, or without `placeId` all of them. */
export const forgetAddedPlaces = (accountId: string, placeId?: string) =>
  store.remove(keyOf(accountId, placeId)).catch(() => undefined);

/** For an open review form, which has no draft while it is blank. Gives the function that ends it. */
export const keepUnlisted = (accountId: string, placeId: string) =>
  otherTabs.hold(keyOf(accountId, placeId));

/** Makes public the places that this person added and then left without writing. */
export async function listAddedPlaces(accountId: string) {
  for (const { id, request } of await store.list<AddedPlace>(keyOf(accountId))) {
    if (await otherTabs.isHeld(keyOf(accountId, id))) continue;
    const drafts = await loadDrafts(accountId);
    if (session.user?.id !== accountId || drafts.some(({ place }) => place.id === id)) continue;
    // The server applies a repeated request only while the place has no review of any kind.
    await call('createPlace', { ...request, concealed: false });
    await forgetAddedPlaces(accountId, id);
    await refresh(['scores']);
  }
}
