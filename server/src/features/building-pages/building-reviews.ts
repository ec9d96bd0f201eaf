import { sql } from 'kysely';
import { REVIEWS_PER_PAGE } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { hiddenLimit, pageLimit, toPage, type Position } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import { sealedCursors } from '../../infra/database/sealed-cursors';
import { requireBuilding, survivingBuilding } from '../buildings/building-queries';
import { IS_LISTED } from '../places/place-queries';
import { forReaders, publicReviews } from '../places/public-reviews';

type Criteria = { buildingId: string; verified?: string; problem?: string } & Partial<Position>;

const reviewsBy = (rank: `sorted.${'newest' | 'helpful'}Rank`) =>
  prepare((db, given: Slots<Criteria>) => {
    // The stored order lags by a second, but a review that was taken down must go at once.
    const ifStillPublic = publicReviews(db)
      .innerJoin('places', 'places.id', 'reviews.placeId')
      .innerJoin('buildings', 'buildings.id', 'places.buildingId')
      .select(['places.type as placeType', 'places.unit', 'buildings.block'])
      .where('reviews.id', '=', sql.ref<string>('sorted.reviewId'))
      .where(IS_LISTED)
      .limit(sql.lit(1));
    let inOrder = db
      .selectFrom('buildingReviews as sorted')
      .selectAll()
      .where('buildingId', '=', survivingBuilding(given.buildingId))
      .orderBy(rank, 'desc')
      .orderBy('reviewId', 'desc')
      .limit(hiddenLimit(sql.lit(null)));
    if (given.id)
      inOrder = inOrder.where(
        sql<boolean>`(${sql.ref(rank)}, sorted.review_id) < (${given.rank}::bigint, ${given.id})`,
      );

    let page = db
      .selectFrom(inOrder.as('sorted'))
      .crossJoinLateral(ifStillPublic.as('review'))
      .selectAll('review')
      .select(sql.ref<number>(rank).as('rank'))
      .orderBy(rank, 'desc')
      .orderBy('sorted.reviewId', 'desc')
      .limit(pageLimit(REVIEWS_PER_PAGE));
    if (given.verified) page = page.where(sql<boolean>`sorted.verified`);
    if (given.problem) page = page.where(sql<boolean>`${given.problem} = any(sorted.problems)`);
    return page;
  });

const SORTS = { newest: reviewsBy('sorted.newestRank'), helpful: reviewsBy('sorted.helpfulRank') };

export const listBuildingReviews: Handler<'listBuildingReviews'> = async (
  { db, secret },
  { id, sort = 'newest', cursor, ...filters },
  { links },
) => {
  const cursors = sealedCursors(secret);
  const found = await SORTS[sort](db, { buildingId: id, ...filters, ...cursors.read(cursor) });
  if (found.length === 0) await requireBuilding(db, id);
  return toPage(await forReaders(db, found, links), REVIEWS_PER_PAGE, cursors.write);
};
