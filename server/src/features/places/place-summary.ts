import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import {
  AMOUNT_FACTS,
  averageOf,
  factCountsOf,
  factOf,
  notFound,
  STARS,
  tallyOf,
  type Money,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { prepare, type Slots } from '../../infra/database/prepare';
import { CARD_COLUMNS, IS_LISTED, readablePlace } from './place-queries';

const findBuilding = prepare((db, { id }: Slots<{ id: string }>) =>
  readablePlace(db, id)
    .leftJoin('placeBuildings as own', 'own.placeId', 'places.id')
    .select((eb) => [
      'places.id',
      'places.type',
      jsonArrayFrom(
        eb
          .selectFrom('placeBuildings as other')
          .innerJoin('places', 'places.id', 'other.placeId')
          .select(CARD_COLUMNS)
          .whereRef('other.building', '=', 'own.building')
          .whereRef('other.placeId', '<>', 'own.placeId')
          .where(IS_LISTED)
          .orderBy('reviewCount', 'desc')
          .orderBy('places.id'),
      ).as('otherUnits'),
    ]),
);

const findReviews = prepare((db, { placeIds }: Slots<{ placeIds: string[] }>) =>
  db
    .selectFrom('reviews')
    .select([
      'placeId',
      'overall',
      'owner',
      'building',
      'location',
      'fees',
      'facts',
      'verified',
      'rent',
      'currency',
    ])
    .select([
      sql<number>`date_part('year', tenancy_start)`.as('firstYear'),
      sql<number>`coalesce(rent_year,
        date_part('year', coalesce(tenancy_end, published_at + interval '3 hours')))`.as(
        'lastYear',
      ),
    ])
    .where(sql<boolean>`place_id = any(${placeIds}) and counted`)
    .orderBy('publishedAt', 'desc'),
);

type Review = Awaited<ReturnType<typeof findReviews>>[number];

const latest = (amounts: (Money & { year: number })[]) =>
  amounts.sort((a, b) => b.year - a.year)[0];

function amountsOf(reviews: Review[]) {
  const rents = reviews.flatMap(({ rent, currency, lastYear }) =>
    rent && currency ? { amount: rent, currency, year: lastYear } : [],
  );
  const amounts = AMOUNT_FACTS.flatMap((fact) => {
    const newest = latest(
      reviews.flatMap(({ facts, firstYear, lastYear }) => {
        const given = facts[fact];
        return typeof given === 'object'
          ? { year: factOf(fact).atStart ? firstYear : lastYear, ...given }
          : [];
      }),
    );
    return newest ? { fact, ...newest } : [];
  });
  return { rent: latest(rents) ?? null, amounts };
}

export const getPlaceSummary: Handler<'getPlaceSummary'> = async ({ db }, input, { links }) => {
  const [place] = await findBuilding(db, input);
  if (!place) throw notFound();
  const inBuilding = await findReviews(db, {
    placeIds: [place, ...place.otherUnits].map(({ id }) => id),
  });
  const own = inBuilding.filter(({ placeId }) => placeId === place.id);
  const buildingStars = inBuilding.reduce((sum, { building }) => sum + building, 0);

  return {
    histogram: STARS.map((stars) => own.filter(({ overall }) => overall === stars).length),
    verifiedCount: own.filter(({ verified }) => verified).length,
    facts: factCountsOf(tallyOf(own), place.type),
    ...amountsOf(own),
    building:
      place.otherUnits.length === 0
        ? null
        : {
            otherUnits: place.otherUnits.map(links.card),
            reviewCount: inBuilding.length,
            avgBuilding: averageOf(buildingStars, inBuilding.length),
            facts: factCountsOf(tallyOf(inBuilding), place.type),
          },
  };
};
