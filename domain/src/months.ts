import { HOUR } from './limits';

/** `YYYY-MM`. Never a Date, so that no time zone can shift it; it also sorts as text. */
export type Month = string;

export const MONTH_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])$/;
export const EARLIEST_MONTH: Month = '1950-01';

/** Turkey has kept UTC+3 all year since 2016. */
export const ISTANBUL_OFFSET = 3 * HOUR;

/** `YYYY-MM-DD`. */
export type Day = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const currentDay = (now: Date): Day =>
  new Date(now.getTime() + ISTANBUL_OFFSET).toISOString().slice(0, 10);

export const currentMonth = (now: Date): Month => monthOf(currentDay(now));

export const yearOf = (month: Month): number => Number(month.slice(0, 4));

export const toMonth = (year: number, monthOfYear: number): Month =>
  `${year}-${String(monthOfYear).padStart(2, '0')}`;

export function addMonths(month: Month, count: number): Month {
  const months = yearOf(month) * 12 + Number(month.slice(5)) - 1 + count;
  return toMonth(Math.floor(months / 12), (months % 12) + 1);
}

export const daysIn = (month: Month): number =>
  new Date(Date.UTC(yearOf(month), Number(month.slice(5)), 0)).getUTCDate();

/** A day that the month lacks becomes its last. */
export const toDay = (month: Month, date: number): Day =>
  `${month}-${String(Math.min(date, daysIn(month))).padStart(2, '0')}`;

export const dayOfMonth = (day: Day): number => Number(day.slice(8));
