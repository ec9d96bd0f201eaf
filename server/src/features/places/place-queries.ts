import { sql, type Expression } from 'kysely';
import type { Box } from '@rental/domain';
import type { Reader } from '../../infra/database/tables';

export const ADDRESS_COLUMNS = [
  'places.id',
  'places.type',
  'places.addressText',
  'places.city',
  'places.county',
  'places.neighbourhood',
  'places.floor',
  'places.unit',
] as const;

export const pinnedPlaces = (db: Reader) =>
  db.selectFrom('places').select([...ADDRESS_COLUMNS, 'lat', 'lon', 'approximate']);

/** All that `links.card` needs. */
export const STORED_CARD = ['places.id', 'places.card', 'places.photoId'] as const;

/** For code that also looks at the place before it passes the row through `links.card`. */
export const CARD_COLUMNS = [
  ...ADDRESS_COLUMNS,
  'places.lat',
  'places.lon',
  'places.buildingId',
  'places.card',
  'places.photoId',
] as const;

/** Spelled as in the partial indexes, which a parameter would not match. */
export const IS_LISTED = sql<boolean>`places.listed`;

/** A `Box` as Postgres reads one. */
export const boxText = ({ west, south, east, north }: Box) =>
  `(${west},${south}),(${east},${north})`;

export const isInBox = (box: string | Expression<string>) =>
  sql<boolean>`point(places.lon, places.lat) <@ ${box}::text::box`;

/** The id of the place itself, or of the one it was merged into. */
export const survivorOfAny = (db: Reader, id: string | Expression<string>) =>
  db
    .selectFrom('places as asked')
    .select((eb) => eb.fn.coalesce('asked.mergedInto', 'asked.id').as('id'))
    .where('asked.id', '=', id);

/** The same for an id that a caller gave. That of a concealed place leads nowhere. */
export const survivorOf = (db: Reader, id: string | Expression<string>) =>
  survivorOfAny(db, id).where(sql<boolean>`not asked.concealed`);

/** The place that a reader who follows a link to `id` gets. */
export const readablePlace = (db: Reader, id: string | Expression<string>) =>
  db
    .selectFrom('places')
    .where('places.id', '=', survivorOf(db, id))
    .where('places.withdrawnAt', 'is', null);

/** In any status. */
export const hasReviews = async (db: Reader, placeId: string) =>
  (await db.selectFrom('reviews').select('id').where('placeId', '=', placeId).limit(1).execute())
    .length > 0;
