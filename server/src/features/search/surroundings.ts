import { sql } from 'kysely';
import {
  MOST_NAMED_BUILDINGS,
  PLACES_PER_PAGE,
  type BuildingCard,
  type NamedBuilding,
  type Relation,
  type SearchPlan,
} from '@rental/domain';
import { prepare, prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import type { StoredCard } from '../../infra/photo-links';
import { BUILDING_CARD, buildingCardOf } from '../buildings/building-card';
import { findBest, type Best } from './find-best';

const buildingsOf = prepare((db, { ids }: Slots<{ ids: string[] }>) =>
  db
    .selectFrom('buildings')
    .select(BUILDING_CARD)
    .where(
      sql<boolean>`id = any(array(
        select unnest(array[building_id, (select estate_id from buildings where id = building_id)])
        from places where id = any(${ids})))`,
    )
    .orderBy('title')
    .orderBy('id'),
);

/** The buildings that a text names. Several blocks of one estate give way to the estate. */
export async function namedBuildings(db: Reader, best: Best): Promise<BuildingCard[]> {
  if (!best.namesBuilding || best.relation === 'similar') return [];
  const all = (await buildingsOf(db, { ids: best.closest })).map(buildingCardOf);
  const standsForBlocks = (id: string | null) =>
    id &&
    (best.namesEstate ||
      best.relation === 'estate' ||
      all.filter(({ estateId }) => estateId === id).length > 1);
  return all.filter(({ kind, id, estateId }) =>
    kind === 'estate' ? standsForBlocks(id) : !standsForBlocks(estateId),
  );
}

interface Neighbours {
  buildingId: string | null;
  estateId: string | null;
  /** Other places, and the relation of each. */
  ids: string[];
  relations: Relation[];
  shownIds: string[];
}

const MOST = sql.lit(PLACES_PER_PAGE);

const nearPlaces = prepareSql(
  ({ buildingId, estateId, ids, relations, shownIds }: Slots<Neighbours>) => {
    const mostReviewedIn = (id: typeof buildingId) => sql`
    select id, card, photo_id from places where listed and building_id = ${id} and id <> all(${shownIds})
    order by review_count desc, id desc limit ${MOST}`;
    return sql<StoredCard & { id: string; relation: Relation }>`
    select *, 'building' as relation from (${mostReviewedIn(buildingId)}) as place
    union all
    select place.*, 'estate'
    from (select id from buildings where estate_id = ${estateId} order by title, id) as block,
      lateral (${mostReviewedIn(sql`block.id`)}) as place
    union all
    select place.*, relation from unnest(${ids}::uuid[], ${relations}::text[]) as other (id, relation),
      lateral (select id, card, photo_id from places where id = other.id offset 0) as place
    limit ${MOST}`;
  },
);

/** The places close to those that were asked for, closest first. */
async function placesNear(
  db: Reader,
  plan: SearchPlan,
  best: Best,
  buildings: NamedBuilding[],
  shownIds: string[],
) {
  const districts = best.district.neighbourhood ? [best.district] : best.districts;
  const further = await findBest(
    db,
    best.nearby?.map((each) => [{ districts, ...each }]) ?? [],
    plan,
  );
  const others = [best, further]
    .flatMap((found) =>
      found?.relation
        ? found.closest.map((id) => ({ id, relation: found.relation as Relation }))
        : [],
    )
    .filter(({ id }) => !shownIds.includes(id));
  const [only] = buildings.length === 1 ? buildings : [];
  if (!only && others.length === 0) return [];

  const places = await nearPlaces(db, {
    buildingId: only?.id ?? null,
    estateId: only?.estateId ?? only?.id ?? null,
    ids: others.map(({ id }) => id),
    relations: others.map(({ relation }) => relation),
    shownIds,
  });
  return places.filter((place) => place === places.find(({ id }) => id === place.id));
}

/** What a first page shows around its items. `shownIds` are all of those, unless they fill more pages. */
export async function surroundingsOf(
  db: Reader,
  plan: SearchPlan,
  best: Best,
  shownIds?: string[],
) {
  const named = await namedBuildings(db, best);
  const buildings = named.length <= MOST_NAMED_BUILDINGS ? named : [];
  return { buildings, near: shownIds ? await placesNear(db, plan, best, buildings, shownIds) : [] };
}
