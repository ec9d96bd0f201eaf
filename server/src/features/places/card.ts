import { hash } from 'node:crypto';
import buildSerializer, { type AnySchema } from 'fast-json-stringify';
import { placeCard, type Page, type PlaceAddress, type PlaceCard } from '@rental/domain';
import { toJsonSchema } from '../../http/json-schema';
import { Serialized } from '../../http/serialized';
import type { PhotoLinks, StoredCard } from '../../infra/photo-links';

// Reading and serializing every field anew would be most of what a page of results costs, so each
// place stores its card as JSON. The photo is left out, because its URL expires.

const schema = toJsonSchema(placeCard.omit(['photo']));
export const cardOf: (card: Omit<PlaceCard, 'photo'>) => string = buildSerializer(
  schema as AnySchema,
);

/** Differs whenever the card's fields do. */
export const CARD_SHAPE = hash('sha1', JSON.stringify(schema));

export type CardPlace = PlaceAddress &
  Pick<PlaceCard, 'lat' | 'lon' | 'approximate' | 'buildingId'>;

/** A page of `placeCard`s, without parsing them. */
export function pageOfCards({ items, nextCursor }: Page<StoredCard>, links: PhotoLinks) {
  const cards = items.map(
    ({ card, photoId }) =>
      `${card.slice(0, -1)},"photo":${photoId && JSON.stringify(links.thumbnail(photoId))}}`,
  );
  return new Serialized(`{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
}
