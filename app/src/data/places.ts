import type { PlaceCard } from '@rental/domain';
import { prefetchApi } from './queries';
import { PUBLIC, queryClient } from './query-client';

const keyOfCard = (id: string) => [PUBLIC, 'card', id];

/** Lets the next screen draw a place's header at once, and asks for the rest before it renders. */
export function prepareToOpen(card: PlaceCard) {
  const { id } = card;
  queryClient.setQueryData(keyOfCard(id), card);
  prefetchApi('getPlace', { id });
  prefetchApi('getPlaceSummary', { id });
}

export const rememberedCard = (id: string) => queryClient.getQueryData<PlaceCard>(keyOfCard(id));
