import type { Money } from '../facts';
import { addMonths, currentDay, dayOfMonth, monthOf, yearOf, type Month } from '../months';

/** One month of TÜİK's consumer price index. */
export interface CpiMonth {
  month: Month;
  /** The average of 2025 is 100. */
  index: number;
  /** The change in the twelve-month average, in percent, as announced. */
  twelveMonthAverage: number;
}

/** Oldest first, without gaps. */
export type Cpi = readonly CpiMonth[];

/** TÜİK announces a month on the 3rd of the next, or after the weekend. */
const ANNOUNCED_BY_DAY = 5;

export function latestAnnouncedMonth(now: Date): Month {
  const today = currentDay(now);
  return addMonths(monthOf(today), dayOfMonth(today) > ANNOUNCED_BY_DAY ? -1 : -2);
}

/** The months that TÜİK has announced and this index lacks. */
export function missingMonths(cpi: Cpi, now: Date): Month[] {
  const announced = latestAnnouncedMonth(now);
  const missing = [];
  for (let month = cpi.at(-1)?.month ?? announced; month < announced;)
    missing.push((month = addMonths(month, 1)));
  return missing;
}

/** Both lists as one. Where both have a month, the second's figures stand. */
export const mergeCpi = (older: Cpi, newer: Cpi): CpiMonth[] =>
  [...new Map([...older, ...newer].map((each) => [each.month, each])).values()].sort((a, b) =>
    a.month < b.month ? -1 : 1,
  );

/** What one lira of a year is worth at the latest month's prices. Null before the index begins. */
export type Inflation = (year: number) => number | null;

/** Goes by each year's average: a tenancy's month is private, and must not show in the result. */
export function inflationOf(cpi: Cpi): Inflation {
  const latest = cpi.at(-1);
  const indexes = new Map<number, number[]>();
  for (const { month, index } of cpi)
    indexes.set(yearOf(month), [...(indexes.get(yearOf(month)) ?? []), index]);
  return (year) => {
    if (!latest) return null;
    if (year > yearOf(latest.month)) return 1;
    const ofYear = indexes.get(year);
    return ofYear ? (latest.index * ofYear.length) / ofYear.reduce((a, b) => a + b) : null;
  };
}

/** Two significant digits: an adjusted figure is no more exact than the band that it came from. */
export const roughly = (amount: number): number => Number(amount.toPrecision(2));

export interface DatedMoney extends Money {
  year: number;
}

const WORTH_ADJUSTING = 1.05;

/** An old lira amount at today's prices. Null where that would add nothing, or cannot be told. */
export function inTodaysMoney(
  { amount, currency, year }: DatedMoney,
  inflation: Inflation,
): number | null {
  const factor = currency === 'TRY' ? inflation(year) : null;
  return factor && factor >= WORTH_ADJUSTING && amount > 0 ? roughly(amount * factor) : null;
}

/** Amounts of different years as one figure, lira at today's prices. Null if they cannot be added. */
export function totalToday(costs: DatedMoney[], inflation: Inflation): Money | null {
  const { currency } = costs[0] ?? {};
  let total = 0;
  for (const cost of costs) {
    const factor = currency === 'TRY' ? inflation(cost.year) : 1;
    if (!factor || cost.currency !== currency) return null;
    total += cost.amount * factor;
  }
  return currency ? { amount: roughly(total), currency } : null;
}
