import { SIZES, type Size } from '../facts';
import { addMonths, currentMonth, yearOf } from '../months';
import type { Tally } from '../tally';
import { addTallies, bandsOf, medianOf } from '../totals';
import { inflationOf, roughly, type Cpi } from './price-index';

export const FEWEST_BUILDINGS = 5;

/** A year is one of the last three for as long as half of it lies within them. */
const MONTHS_BACK = 30;

/** For each year whose tenancies count, what its lira is worth today. */
export type RecentYears = Record<number, number>;

export function recentYears(cpi: Cpi, now: Date): RecentYears {
  const inflation = inflationOf(cpi);
  const month = currentMonth(now);
  const years: RecentYears = {};
  for (let year = yearOf(addMonths(month, -MONTHS_BACK)); year <= yearOf(month); year++)
    years[year] = inflation(year) ?? 1;
  return years;
}

interface Sample {
  /** Lira rents, named as in `Totals`. */
  rents: Tally;
  /** Ids with their latest tenancy's year. Only the latest few are kept, which tells if there are enough. */
  buildings: [id: string, year: number][];
}

export type RentsBySize = Partial<Record<Size, Sample>>;

export function rentsOfPlace(
  rents: Tally,
  size: Size | null,
  buildingId: string | null,
): RentsBySize {
  const inLira = bandsOf(rents).filter(({ currency }) => currency === 'TRY');
  if (!size || !buildingId || inLira.length === 0) return {};
  return {
    [size]: {
      rents: Object.fromEntries(inLira.map(({ name, count }) => [name, count])),
      buildings: [[buildingId, Math.max(...inLira.map(({ year }) => year))]],
    },
  };
}

function addSamples(samples: Sample[]): Sample {
  const latestFirst = samples
    .flatMap(({ buildings }) => buildings)
    .sort(([a, yearA], [b, yearB]) => yearB - yearA || (a < b ? -1 : 1));
  const kept = new Map<string, number>();
  for (const [id, year] of latestFirst)
    if (kept.size < FEWEST_BUILDINGS && !kept.has(id)) kept.set(id, year);
  return { rents: addTallies(samples.map(({ rents }) => rents)), buildings: [...kept] };
}

export function addRentsBySize(parts: RentsBySize[]): RentsBySize {
  const sum: RentsBySize = {};
  for (const size of SIZES) {
    const samples = parts.flatMap((part) => part[size] ?? []);
    if (samples.length > 0) sum[size] = addSamples(samples);
  }
  return sum;
}

export type TypicalRents = Partial<Record<Size, { rent: number; count: number }>>;

/** The median of recent rents in today's money, for each size that enough buildings have one of. */
export function typicalRentsOf(bySize: RentsBySize, years: RecentYears): TypicalRents {
  const typical: TypicalRents = {};
  for (const size of SIZES) {
    const { rents = {}, buildings = [] } = bySize[size] ?? {};
    if (buildings.filter(([, year]) => year in years).length < FEWEST_BUILDINGS) continue;
    const { median, count } = medianOf(
      bandsOf(rents).flatMap(({ amount, year, count }) => {
        const worth = years[year];
        return worth ? { amount: amount * worth, count } : [];
      }),
    );
    typical[size] = { rent: roughly(median), count };
  }
  return typical;
}
