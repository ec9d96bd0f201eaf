import type { PlaceCard } from '@rental/domain';
import { prefetchApi } from './queries';
import { PUBLIC, queryClient } from './query-client';

const keyOfCard = (id: string) => [PUBLIC, 'card', id];

/** Lets the next screen draw a place's header before the server answers. */
export const rememberCard = (card: PlaceCard) => queryClient.setQueryData(keyOfCard(card.id), card);

/** Asks for what Place detail shows, so that the server works while the screen renders. */
export function prepareToOpen(card: PlaceCard) {
  const { id } = card;
  rememberCard(card);
  prefetchApi('getPlace', { id });
  prefetchApi('getPlaceSummary', { id });
}

export const rememberedCard = (id: string) => queryClient.getQueryData<PlaceCard>(keyOfCard(id));

export const linkToPlace = (card: PlaceCard) => ({
  to: { screen: 'Place', params: { id: card.id } } as const,
  onPress: () => prepareToOpen(card),
});
