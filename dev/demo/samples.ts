import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import {
  addMonths,
  factOf,
  factsFor,
  RATING_NAMES,
  sizeFactOf,
  type Facts,
  type Month,
  type PlaceType,
  type RatingName,
} from '@rental/domain';
import { priceIn } from '../sample-tenancy';
import { NAMED_STREETS } from './map/plan';

/** A line of `reviews.csv`. Its times count back from today, so that the demo never ages. */
export interface Sample {
  neighbourhood: string;
  address: string;
  unit: string;
  floor: string;
  type: PlaceType;
  size: string;
  daysAgo: number;
  /** When the review was written. 0 for a current tenant. */
  monthsSinceLeaving: number;
  months: number;
  /** In today's money, as are the dues. */
  rent: number;
  dues: number;
  /** A digit for each rating. */
  stars: string;
  /** Such as `damp=yes deposit=all`. A problem that is not named was not had. */
  facts: string;
  /** What happens to the review afterwards: names from `stories.ts`. */
  stories: string;
  title: string;
  body: string;
}

const NUMBERS: unknown[] = ['daysAgo', 'monthsSinceLeaving', 'months', 'rent', 'dues'];

/** Oldest first. */
export const SAMPLES = parse<Sample>(readFileSync(new URL('reviews.csv', import.meta.url)), {
  columns: true,
  cast: (value, { column }) => (NUMBERS.includes(column) ? Number(value) : value),
}).sort((a, b) => b.daysAgo - a.daysAgo);

export function placeOf({ neighbourhood, address, type, unit, floor }: Sample) {
  const [, name, door, block = 'A'] = /^(.+) No:(\d+)(?:.* (\w) Blok)?/.exec(address) ?? [];
  const street = NAMED_STREETS.find(
    (each) => each.district.neighbourhood === neighbourhood && each.name === name,
  );
  // An estate's blocks share a door number, and stand on the lots beside it.
  const lot = Number(door) + 2 * 'ABC'.indexOf(block);
  if (!street?.doors.includes(lot)) throw new Error(`${address} is not on the demo's map.`);
  return { ...street.district, ...street.pinOf(lot), addressText: address, type, unit, floor };
}

export function reviewOf(sample: Sample, thisMonth: Month) {
  const { type, title, body, monthsSinceLeaving } = sample;
  const lastMonth = addMonths(thisMonth, -monthsSinceLeaving);
  const problems = factsFor(type).filter((name) => factOf(name).problem && !factOf(name).rare);
  const facts = Object.fromEntries([
    ...problems.map((name) => [name, 'no']),
    ...new URLSearchParams(sample.facts.replaceAll(' ', '&')),
    [sizeFactOf(type), sample.size],
    ['dues', { amount: priceIn(lastMonth, sample.dues), currency: 'TRY' }],
  ]) as Facts;
  const ratings = Object.fromEntries(
    RATING_NAMES.map((name, index) => [name, Number(sample.stars[index])]),
  ) as Record<RatingName, number>;
  return {
    ...ratings,
    title,
    body,
    tenancyStart: addMonths(lastMonth, -sample.months),
    tenancyEnd: monthsSinceLeaving ? lastMonth : null,
    rent: priceIn(lastMonth, sample.rent),
    currency: 'TRY' as const,
    facts,
  };
}
