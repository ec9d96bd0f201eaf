import { addMonths, dayOfMonth, monthOf, toDay, type Day, type Month } from '../months';
import type { PlaceType } from '../place';
import type { Cpi } from './price-index';

// Article 344 of the Code of Obligations (law 6098), and the provisional articles that capped it.

/** Until then the producer price index applied, which the product does not hold. */
export const CPI_APPLIES_FROM: Day = '2019-01-01';
/** Until then premises let to a merchant or a company had no ceiling. */
export const MERCHANTS_COVERED_FROM: Day = '2020-07-01';
const HOME_CAP = { percent: 25, from: '2022-06-11', to: '2024-07-01' };
/** After each such term a judge may set the rent anew, whatever the ceiling. */
export const YEARS_UNTIL_RESET = 5;

export interface Lease {
  type: PlaceType;
  start: Day;
  rent: number;
}

export const renewalDate = (start: Day, years: number): Day =>
  toDay(addMonths(monthOf(start), 12 * years), dayOfMonth(start));

/** The month whose figure applies to a renewal. */
export const rateMonth = (renewal: Day): Month => addMonths(monthOf(renewal), -1);

export type Ceiling = { percent: number } & ({ source: 'cap' } | { source: 'index'; month: Month });

/** The most that a rent may rise by on that day, or null if the rate is not known. */
export function ceilingOn(type: PlaceType, date: Day, cpi: Cpi): Ceiling | null {
  const month = rateMonth(date);
  const percent = cpi.find((each) => each.month === month)?.twelveMonthAverage;
  if (date < CPI_APPLIES_FROM || percent === undefined) return null;
  const capped = type === 'home' && date >= HOME_CAP.from && date <= HOME_CAP.to;
  return capped && percent > HOME_CAP.percent
    ? { percent: HOME_CAP.percent, source: 'cap' }
    : { percent, source: 'index', month };
}

export const toKurus = (lira: number): number => Math.round(lira * 100);

/** Rounded half up to the kuruş. Whole numbers keep a half exact, which fractions would not. */
export const raise = (rent: number, percent: number): number =>
  Math.round((toKurus(rent) * (10_000 + Math.round(percent * 100))) / 10_000) / 100;

export interface Renewal {
  date: Day;
  percent: number;
  maxRent: number;
  courtMayReset: boolean;
}

/** Raises a first rent at each anniversary, for as long as `rateOn` gives a rate. */
export function renewals<Rate extends { percent: number }>(
  { start, rent }: Omit<Lease, 'type'>,
  rateOn: (date: Day) => Rate | null,
  firstYear = 1,
): (Renewal & Rate)[] {
  const date = renewalDate(start, firstYear);
  const rate = rateOn(date);
  if (!rate) return [];
  const maxRent = raise(rent, rate.percent);
  return [
    { date, ...rate, maxRent, courtMayReset: firstYear % YEARS_UNTIL_RESET === 0 },
    ...renewals({ start, rent: maxRent }, rateOn, firstYear + 1),
  ];
}

/** A first rent, raised by the most allowed at each renewal whose rate is known. */
export const rentCeilings = (lease: Lease, cpi: Cpi): Renewal[] =>
  renewals(lease, (date) => {
    const ceiling = ceilingOn(lease.type, date, cpi);
    return ceiling && { percent: ceiling.percent };
  });
