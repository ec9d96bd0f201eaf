import { useQuery } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { MAX_SAVED_PLACES } from '@rental/domain';
import { store } from '../platform/store';
import { change } from './change';
import { failedWith, Failure } from './failure';
import { useApi } from './queries';
import { PUBLIC, queryClient } from './query-client';
import { session } from './session';

// What is saved without an account stays on the device, until an account takes it over.

const PREFIX = 'shortlist/';
const ON_DEVICE = { queryKey: [PUBLIC, PREFIX] };

/** Latest first. */
async function savedOnDevice(): Promise<string[]> {
  const saved = await store.list<{ id: string; savedAt: number }>(PREFIX);
  return saved.sort((a, b) => b.savedAt - a.savedAt).map(({ id }) => id);
}

async function saveOnDevice(id: string) {
  if ((await savedOnDevice()).length >= MAX_SAVED_PLACES) throw new Failure('too_many_saved');
  await store.set({ [PREFIX + id]: { id, savedAt: Date.now() } });
  await queryClient.invalidateQueries(ON_DEVICE);
}

async function removeFromDevice(id: string) {
  await store.remove(PREFIX + id);
  await queryClient.invalidateQueries(ON_DEVICE);
}

const saveInAccount = (id: string) => change('savePlace', { id }, { andWait: true });

export const addToShortlist = (id: string) => (session.user ? saveInAccount(id) : saveOnDevice(id));

export async function removeFromShortlist(id: string) {
  if (session.user) await change('unsavePlace', { id }, { andWait: true });
  await removeFromDevice(id);
}

/** The ids of all that is saved, and the cards that the account's list brings along. */
export function useShortlist() {
  const account = useApi('listSavedPlaces', {}, { enabled: session.user !== null });
  const device = useQuery({ ...ON_DEVICE, queryFn: savedOnDevice, staleTime: 0 });
  const cards = account.data?.items ?? [];
  return {
    ids: [...new Set([...(device.data ?? []), ...cards.map(({ id }) => id)])],
    cardOf: (id: string) => cards.find((card) => card.id === id),
    loading: account.isLoading || device.isLoading,
    account,
  };
}

async function moveToAccount() {
  for (const id of (await savedOnDevice()).reverse()) {
    await saveInAccount(id).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
    });
    await removeFromDevice(id);
  }
}

/** What cannot be moved now stays in the list, and is tried again at the next launch. */
export const joinShortlistsAtSignIn = () =>
  reaction(
    () => session.user?.id,
    (userId) => void (userId && moveToAccount().catch(() => undefined)),
    { fireImmediately: true },
  );
