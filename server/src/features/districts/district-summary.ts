import { sql } from 'kysely';
import {
  averagesOf,
  commonestProblems,
  factCountsOf,
  isEarlyScore,
  PLACE_TYPES,
  readTally,
  SIZES,
  STAR_SUMS,
  USUAL_SIZES,
  type Api,
  type District,
  type InputOf,
  type PlaceType,
  type Size,
  type StarSums,
  type TypicalRents,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { requireDistrict } from '../places/districts';

const scoresOf = (totals: StarSums & { places: number }) => ({
  placeCount: totals.places,
  reviewCount: totals.reviews,
  early: isEarlyScore(totals.reviews),
  ...averagesOf(totals),
});

const smallestFirst = (rents: TypicalRents) =>
  SIZES.flatMap((size) => (rents[size] ? { size, ...rents[size] } : []));

const findTotals = prepare((db, district: Slots<District>) =>
  db
    .selectFrom('districtTotals')
    .select(['type', 'answers', 'medianRents as rents', 'typicalRents', 'places', ...STAR_SUMS])
    .where((eb) => eb.and(district)),
);

export async function readSummaries(
  db: Reader,
  { city, county = '', neighbourhood = '' }: InputOf<Api['getDistrictSummary']>,
) {
  const rows = await findTotals(db, { city, county, neighbourhood });
  return rows
    .sort((a, b) => PLACE_TYPES.indexOf(a.type) - PLACE_TYPES.indexOf(b.type))
    .map((row) => {
      const { type, answers, rents } = row;
      const typicalRents = smallestFirst(row.typicalRents);
      const problems = commonestProblems(factCountsOf(readTally(answers), type));
      return { type, rents, typicalRents, problems, ...scoresOf(row) };
    });
}

export const getDistrictSummary: Handler<'getDistrictSummary'> = async ({ db }, typed) =>
  wholeList(await readSummaries(db, requireDistrict(typed)));

const findNeighbourhoods = prepare(
  (db, { size, ...county }: Slots<{ city: string; county: string; type: PlaceType; size: Size }>) =>
    db
      .selectFrom('districtTotals')
      .select(['neighbourhood', 'places', ...STAR_SUMS])
      .select(
        sql<number | null>`(typical_rents -> ${size}::text -> 'rent')::float8`.as('typicalRent'),
      )
      .where((eb) => eb.and(county))
      .where(sql<boolean>`neighbourhood > '' and reviews > 0`)
      .orderBy('neighbourhood'),
);

export async function readRanking(
  db: Reader,
  { city, county, type = 'home', size = USUAL_SIZES[type] }: InputOf<Api['rankNeighbourhoods']>,
) {
  return (await findNeighbourhoods(db, { city, county, type, size }))
    .map((row) => ({
      neighbourhood: row.neighbourhood,
      typicalRent: row.typicalRent,
      ...scoresOf(row),
    }))
    .sort(
      (a, b) =>
        Number(a.early) - Number(b.early) ||
        Number(b.avgOverall) - Number(a.avgOverall) ||
        b.reviewCount - a.reviewCount,
    );
}

export const rankNeighbourhoods: Handler<'rankNeighbourhoods'> = async ({ db }, typed) =>
  wholeList(await readRanking(db, requireDistrict(typed)));
