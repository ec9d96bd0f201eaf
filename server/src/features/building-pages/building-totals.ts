import { sql } from 'kysely';
import { BUILDING_PROBLEMS, groupBy, poolPlaces, STAR_SUMS, type Pooled } from '@rental/domain';
import { deleteRows, upsertRows } from '../../infra/database/bulk';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { KEY_OF_PLACE } from '../places/mark-stale';
import { IS_LISTED } from '../places/place-queries';
import { HELPFUL_RANK } from '../places/public-reviews';

/** With the estates that they are in, and those that they have just left. */
async function withEstates(trx: Db, ids: string[]) {
  const { rows } = await sql<{ estateId: string | null }>`
    select estate_id from buildings where id = any(${ids})
    union select estate_id from building_totals where building_id = any(${ids})`.execute(trx);
  return [...new Set([...ids, ...rows.flatMap(({ estateId }) => estateId ?? [])])];
}

/** The listed places of some buildings and estates, each under the `whole` that it counts toward. */
function placesIn(trx: Db, ids: string[]) {
  const wholes = sql<{ id: string; estateId: string | null; partId: string }>`(
    select id, estate_id, id as part_id from buildings where id = any(${ids})
    union all select estate_id, null, id from buildings where estate_id = any(${ids}))`;
  return trx
    .selectFrom(wholes.as('whole'))
    .innerJoin('places', 'places.buildingId', 'whole.partId')
    .where(IS_LISTED);
}

async function storeTotals(trx: Db, ids: string[]) {
  const places = await placesIn(trx, ids)
    .innerJoin('placeTotals', 'placeTotals.placeId', 'places.id')
    .select(['whole.id', 'estateId', 'type', 'answers', ...STAR_SUMS])
    .select([
      sql<string | null>`nullif(part_id, whole.id)`.as('blockId'),
      sql<Pooled['dues']>`
        jsonb_path_query_first(summary, '$.amounts[*] ? (@.fact == "dues")') - 'fact'`.as('dues'),
    ])
    .execute();
  const placesOf = groupBy(places, ({ id }) => id);
  const rows = [...placesOf].map(([buildingId, its]) => ({
    buildingId,
    estateId: its[0].estateId,
    pooled: poolPlaces(its),
  }));
  const emptied = ids.flatMap((buildingId) => (placesOf.has(buildingId) ? [] : { buildingId }));
  await deleteRows(trx, 'buildingTotals', emptied);
  await upsertRows(trx, 'buildingTotals', ['buildingId'], rows);
}

async function storeReviews(trx: Db, ids: string[]) {
  const wanted = placesIn(trx, ids)
    .innerJoin('reviews', 'reviews.placeId', 'places.id')
    .select(['whole.id as buildingId', 'reviews.id as reviewId'])
    .select([
      sql`reviews.newest_rank`.as('newestRank'),
      HELPFUL_RANK.as('helpfulRank'),
      'reviews.verified',
    ])
    .select(
      sql`array(select fact from unnest(${BUILDING_PROBLEMS}::text[]) as fact
        where reviews.facts ->> fact = 'yes')`.as('problems'),
    )
    .where(sql<boolean>`counted`);
  await sql`
    with wanted as ${wanted},
    stored as (select * from building_reviews where building_id = any(${ids})),
    gone as (
      delete from building_reviews where building_id = any(${ids}) and (building_id, newest_rank, review_id) in (
        select building_id, newest_rank, review_id from stored
        except select building_id, newest_rank, review_id from wanted))
    insert into building_reviews (table wanted except table stored)
    on conflict (building_id, newest_rank, review_id) do update
    set (helpful_rank, verified, problems) = (excluded.helpful_rank, excluded.verified, excluded.problems)`.execute(
    trx,
  );
}

/** All that the page of a building or an estate shows of its places' reviews. */
export const buildingTotals: Derivation = {
  name: 'building-totals',
  version: `1 ${BUILDING_PROBLEMS.join()}`,
  tables: ['buildingTotals', 'buildingReviews'],
  allKeys: sql`select ${KEY_OF_PLACE['building-totals']} from places where listed
    union all select building_id from building_totals`,
  batchSize: 500,
  async recompute(trx, keys) {
    const ids = await withEstates(trx, keys);
    await storeTotals(trx, ids);
    await storeReviews(trx, ids);
  },
};
