import { SIZES, type Size } from '../facts';
import { addMonths, currentMonth, yearOf } from '../months';
import { medianOf, type RentBands } from '../totals';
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

const isComparable = ({ size, currency }: RentBands[number]) => size !== '?' && currency === 'TRY';

/** A place's size, the year of its latest lira rent, and its building: `2+1 2026 <id>;`. */
export function rentedBuildingOf(rents: RentBands, buildingId: string | null): string {
  const [latest] = rents.filter(isComparable).sort((a, b) => b.year - a.year);
  return latest && buildingId ? `${latest.size} ${latest.year} ${buildingId};` : '';
}

const entriesOf = (rentedBuildings: string) => rentedBuildings.split(';').slice(0, -1);

/** Keeps the latest few buildings of each size, which is all it takes to tell if there are enough. */
export function latestBuildings(rentedBuildings: string): string {
  const bySize = new Map<string, string[]>();
  for (const entry of entriesOf(rentedBuildings)) {
    const size = entry.slice(0, entry.indexOf(' '));
    const kept = bySize.get(size) ?? [];
    if (entry <= (kept[FEWEST_BUILDINGS - 1] ?? '')) continue;
    const id = entry.slice(entry.lastIndexOf(' '));
    if (kept.some((other) => other >= entry && other.endsWith(id))) continue;
    const others = kept.filter((other) => !other.endsWith(id));
    bySize.set(size, [entry, ...others].sort().reverse().slice(0, FEWEST_BUILDINGS));
  }
  return SIZES.flatMap((size) => bySize.get(size) ?? [])
    .map((entry) => `${entry};`)
    .join('');
}

export type TypicalRents = Partial<Record<Size, { rent: number; count: number }>>;

/** The median of recent rents in today's money, for each size that enough buildings have one of. */
export function typicalRentsOf(rents: RentBands, latest: string, years: RecentYears): TypicalRents {
  const buildings = entriesOf(latest).map((entry) => entry.split(' '));
  const typical: TypicalRents = {};
  for (const size of SIZES) {
    const recent = buildings.filter(([its, year = '']) => its === size && year in years);
    if (recent.length < FEWEST_BUILDINGS) continue;
    const { median, count } = medianOf(
      rents
        .filter((band) => band.size === size && isComparable(band) && band.year in years)
        .map(({ amount, year, count }) => ({ amount: amount * Number(years[year]), count })),
    );
    typical[size] = { rent: roughly(median), count };
  }
  return typical;
}
