import { useQuery } from '@tanstack/react-query';
import { store } from '../platform/store';
import { PUBLIC, queryClient } from './query-client';

const KEY = 'viewing-ticks';
const MOST_VIEWINGS = 50;

interface Viewing {
  subject: string;
  ticked: string[];
}

/** Latest first. */
const viewings = {
  queryKey: [PUBLIC, KEY],
  queryFn: async () => (await store.get<Viewing[]>(KEY)) ?? [],
  staleTime: 0,
};

/** The questions that were ticked on this device for one address, place or building. */
export const useTicks = (subject: string): string[] =>
  useQuery(viewings).data?.find((each) => each.subject === subject)?.ticked ?? [];

export async function keepTicks(subject: string, ticked: string[]) {
  const others = (await viewings.queryFn()).filter((each) => each.subject !== subject);
  const kept =
    ticked.length > 0 ? [{ subject, ticked }, ...others].slice(0, MOST_VIEWINGS) : others;
  await store.set({ [KEY]: kept });
  await queryClient.invalidateQueries(viewings);
}
