import type { PlaceCard } from '@rental/domain';
import { PUBLIC, queryClient } from './query-client';

const keyOfCard = (id: string) => [PUBLIC, 'card', id];

/** Lets the next screen draw a place's header before the server answers. */
export const rememberCard = (card: PlaceCard) => queryClient.setQueryData(keyOfCard(card.id), card);

export const rememberedCard = (id: string) => queryClient.getQueryData<PlaceCard>(keyOfCard(id));
