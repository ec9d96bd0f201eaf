import { useQuery } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { MAX_SAVED_PLACES, type Page } from '@rental/domain';
import { store } from '../platform/store';
import { change } from './change';
import { failedWith, Failure } from './failure';
import { useApi } from './queries';
import { PUBLIC, queryClient } from './query-client';
import type { Output } from './request';
import { session } from './session';

// What is saved without an account stays on the device, until an account takes it over.

const KINDS = {
  place: {
    prefix: 'shortlist/',
    list: 'listSavedPlaces',
    save: 'savePlace',
    unsave: 'unsavePlace',
  },
  building: {
    prefix: 'saved-buildings/',
    list: 'listSavedBuildings',
    save: 'saveBuilding',
    unsave: 'unsaveBuilding',
  },
} as const;

export type SavedKind = keyof typeof KINDS;

const onDevice = (kind: SavedKind) => ({ queryKey: [PUBLIC, KINDS[kind].prefix] });

/** Latest first. */
async function savedOnDevice(kind: SavedKind): Promise<string[]> {
  const saved = await store.list<{ id: string; savedAt: number }>(KINDS[kind].prefix);
  return saved.sort((a, b) => b.savedAt - a.savedAt).map(({ id }) => id);
}

async function saveOnDevice(kind: SavedKind, id: string) {
  if ((await savedOnDevice(kind)).length >= MAX_SAVED_PLACES) throw new Failure('too_many_saved');
  await store.set({ [KINDS[kind].prefix + id]: { id, savedAt: Date.now() } });
  await queryClient.invalidateQueries(onDevice(kind));
}

async function removeFromDevice(kind: SavedKind, id: string) {
  await store.remove(KINDS[kind].prefix + id);
  await queryClient.invalidateQueries(onDevice(kind));
}

const saveInAccount = (kind: SavedKind, id: string) =>
  change(KINDS[kind].save, { id }, { andWait: true });

export const addToShortlist = (kind: SavedKind, id: string) =>
  session.user ? saveInAccount(kind, id) : saveOnDevice(kind, id);

export async function removeFromShortlist(kind: SavedKind, id: string) {
  if (session.user) await change(KINDS[kind].unsave, { id }, { andWait: true });
  await removeFromDevice(kind, id);
}

/** The ids of all that is saved, and the cards that the account's list brings along. */
export function useShortlist<Kind extends SavedKind>(kind: Kind) {
  type Card = Output<(typeof KINDS)[Kind]['list']> extends Page<infer Item> ? Item : never;
  const account = useApi(KINDS[kind].list, {}, { enabled: session.user !== null });
  const device = useQuery({ ...onDevice(kind), queryFn: () => savedOnDevice(kind), staleTime: 0 });
  const cards = account.data?.items ?? [];
  return {
    ids: [...new Set([...(device.data ?? []), ...cards.map(({ id }) => id)])],
    cardOf: (id: string) => cards.find((card) => card.id === id) as Card | undefined,
    loading: account.isLoading || device.isLoading,
    account,
  };
}

async function moveToAccount() {
  for (const kind of Object.keys(KINDS) as SavedKind[])
    for (const id of (await savedOnDevice(kind)).reverse()) {
      await saveInAccount(kind, id).catch((error: unknown) => {
        if (!failedWith(error, 'not_found')) throw error;
      });
      await removeFromDevice(kind, id);
    }
}

/** What cannot be moved now stays in the list, and is tried again at the next launch. */
export const joinShortlistsAtSignIn = () =>
  reaction(
    () => session.user?.id,
    (userId) => void (userId && moveToAccount().catch(() => undefined)),
    { fireImmediately: true },
  );
