import { sql } from 'kysely';
import {
  averagesOf,
  DISTRICT_LEVELS,
  districtLabel,
  factCountsOf,
  factOf,
  invalidField,
  isEarlyScore,
  PLACE_TYPES,
  type Currency,
  type DistrictChoice,
  type DistrictSummary,
  type Tally,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { prepare, type Slots } from '../../infra/database/prepare';
import { neighbourhoods, resolveDistrict } from '../places/districts';
import { readTally, SCORES } from './district-tallies';

/** The official names of the levels that were given. */
function requireLevels<Choice extends DistrictChoice>(typed: Choice): Choice {
  const resolved = resolveDistrict(typed);
  const unknown = DISTRICT_LEVELS.find((level) => typed[level] && !resolved[level]);
  if (unknown) throw invalidField(unknown, 'unknown_district');
  return { ...typed, ...resolved };
}

const scoresOf = (tally: Tally) => ({
  ...averagesOf(tally),
  placeCount: tally.places ?? 0,
  reviewCount: tally.reviews ?? 0,
  early: isEarlyScore(tally.reviews ?? 0),
});

const problemsOf = (tally: Tally) =>
  factCountsOf(tally)
    .filter(({ fact, count }) => factOf(fact).problem && count > 0)
    .sort((a, b) => b.count / b.total - a.count / a.total);

const findParts = prepare((db, { district }: Slots<{ district: string }>) =>
  db
    .selectFrom('districtTallies')
    .select(['type', 'part', 'total', 'median'])
    .select(sql<string>`case when part = ${SCORES} then tally else '' end`.as('tally'))
    .where('district', '=', district)
    .where(sql<boolean>`(part = ${SCORES} or median is not null)`)
    .orderBy('type')
    .orderBy('part'),
);

export const getDistrictSummary: Handler<'getDistrictSummary'> = async ({ db }, typed) => {
  const parts = await findParts(db, { district: districtLabel(requireLevels(typed)) });
  const summaries = PLACE_TYPES.map((type): DistrictSummary => {
    const [scores, ...rents] = parts.filter((part) => part.type === type);
    const tally = scores ? readTally(scores) : {};
    return {
      type,
      ...scoresOf(tally),
      problems: problemsOf(tally),
      rents: rents.map(({ part, total, median }) => {
        const [currency, year] = part.split(' ');
        return {
          currency: currency as Currency,
          year: Number(year),
          median: Number(median),
          count: total,
        };
      }),
    };
  });
  return wholeList(summaries.filter(({ placeCount }) => placeCount > 0));
};

export const rankNeighbourhoods: Handler<'rankNeighbourhoods'> = async (
  { db },
  { type = 'home', ...typed },
) => {
  const { city, county } = requireLevels(typed);
  const names = new Map(
    (neighbourhoods[city]?.[county] ?? []).map((neighbourhood) => [
      districtLabel({ city, county, neighbourhood }),
      neighbourhood,
    ]),
  );
  const rows = await db
    .selectFrom('districtTallies')
    .select(['district', 'tally'])
    .where('district', '=', sql<string>`any(${[...names.keys()]})`)
    .where((eb) => eb.and({ type, part: SCORES }))
    .where('total', '>', 0)
    .execute();
  return wholeList(
    rows
      .map((row) => ({ neighbourhood: names.get(row.district) ?? '', ...scoresOf(readTally(row)) }))
      .sort(
        (a, b) =>
          Number(a.early) - Number(b.early) ||
          Number(b.avgOverall) - Number(a.avgOverall) ||
          b.reviewCount - a.reviewCount,
      ),
  );
};
