import type { FastifyRequest } from 'fastify';
import { HOUR, type Photo, type PlaceCard, type Thumbnail } from '@rental/domain';
import type { Services } from './services';
import { apiUrlOf, sign } from './signed-links';

/** A `reader`'s link works only while the review is published; an author's or moderator's always. */
type Audience = 'reader' | 'insider';

export type StoredPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

export interface StoredCard {
  card: string;
  photoId: string | null;
}

export const parseCard = ({ card }: StoredCard) => JSON.parse(card) as Omit<PlaceCard, 'photo'>;

export const photoGrant = (id: string, audience: Audience) => `photo ${id} ${audience}`;

/** Turns the photo ids in query results into the signed URLs of replies. */
export function photoLinks(services: Services, request: FastifyRequest) {
  const base = `${apiUrlOf(services, request)}/photos`;
  const until = services.now().getTime() + HOUR;

  function urlsOf(id: string, audience: Audience) {
    const query = `?signature=${sign(services, photoGrant(id, audience), until)}`;
    return {
      id,
      url: `${base}/${id}/full${query}`,
      thumbnailUrl: `${base}/${id}/thumbnail${query}`,
    };
  }
  const photo = <Stored extends StoredPhoto>(
    stored: Stored,
    audience: Audience,
  ): Stored & Photo => ({
    ...stored,
    ...urlsOf(stored.id, audience),
  });
  const thumbnail = (id: string): Thumbnail => ({
    id,
    thumbnailUrl: urlsOf(id, 'reader').thumbnailUrl,
  });

  return {
    photo,
    thumbnail,
    review: <Review extends { photos: StoredPhoto[] }>(review: Review, audience: Audience) =>
      Object.assign(review as Omit<Review, 'photos'>, {
        photos: review.photos.map((each) => photo(each, audience)),
      }),
    card: <Row extends StoredCard>(row: Row): Row & PlaceCard =>
      Object.assign(row, parseCard(row), {
        photo: row.photoId === null ? null : thumbnail(row.photoId),
      }),
  };
}

export type PhotoLinks = ReturnType<typeof photoLinks>;
