import { sql } from 'kysely';
import { QUOTE_LENGTH, RATING_NAMES } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import { PHOTOS } from './public-reviews';

/** What places' cards and totals are made from, newest first. */
export const findCountedReviews = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('reviews')
    .select([...RATING_NAMES, 'id', 'placeId', 'facts', 'verified'])
    .select(['rent', 'currency', 'rentYear', 'tenancyStart', 'tenancyEnd'])
    .select(sql<string>`published_at`.as('publishedAt'))
    .select(sql<string>`left(body, ${sql.lit(2 * QUOTE_LENGTH)})`.as('body'))
    .select(PHOTOS)
    .where(sql<boolean>`place_id = any(${ids}) and counted`)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc'),
);

export type CountedReview = Awaited<ReturnType<typeof findCountedReviews>>[number];
