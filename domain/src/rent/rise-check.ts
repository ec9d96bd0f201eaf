import type { Currency } from '../amount';
import { DAY } from '../limits';
import { yearOf, type Day, type Month } from '../months';
import {
  ceilingOn,
  CPI_APPLIES_FROM,
  MERCHANTS_COVERED_FROM,
  renewalDate,
  renewals,
  toKurus,
  YEARS_UNTIL_RESET,
  type Ceiling,
  type Lease,
  type Renewal,
} from './ceilings';
import type { Cpi } from './price-index';

export interface RiseQuestion extends Lease {
  currency: Currency;
  /** Whether `rent` is the lease's first, or the one paid until the renewal. */
  rentIs: 'first' | 'current';
  /** Which anniversary is asked about. */
  years: number;
  /** The new rent that the owner wants. */
  asked?: number;
  /** That renewal's rate as TÜİK announced it, for when the index lacks it. */
  announcedPercent?: number;
}

export type Rate =
  | Ceiling
  /** The latest known rate, standing in for one that is not out. */
  | { percent: number; source: 'estimate'; month: Month }
  | { percent: number; source: 'typed' | 'foreign_currency' };

type RiseStep = Renewal & Rate;

export interface RiseAnswer {
  /** From the rent that was given up to the renewal that is asked about, which is the last. */
  steps: RiseStep[];
  renewal: RiseStep;
  rentBefore: number;
  /** Some rate is an estimate, so the result must not be called the ceiling. */
  estimated: boolean;
  /** A judge may set the rent anew, or may have. */
  afterFiveYears: boolean;
  /** The ceiling may not have bound some renewal: that depends on who the tenant is. */
  unlessMerchant: boolean;
  /** The owner's demand beside the result. The differences are negative when it is lower. */
  demand: { rent: number; percent: number; monthly: number; yearly: number } | null;
}

type Unanswerable = 'before_index' | 'foreign_after_five_years';

function rateOn(date: Day, question: RiseQuestion, cpi: Cpi): Rate | null {
  const { type, currency, start, years, announcedPercent } = question;
  const asked = renewalDate(start, years);
  if (date > asked || date < CPI_APPLIES_FROM) return null;
  if (currency !== 'TRY') return { percent: 0, source: 'foreign_currency' };
  const known = ceilingOn(type, date, cpi);
  if (known) return known;
  if (date === asked && announcedPercent !== undefined)
    return { percent: announcedPercent, source: 'typed' };
  const latest = cpi.at(-1);
  return latest
    ? { percent: latest.twelveMonthAverage, source: 'estimate', month: latest.month }
    : null;
}

function compare(asked: number, rentBefore: number, maxRent: number): RiseAnswer['demand'] {
  const excess = toKurus(asked) - toKurus(maxRent);
  return {
    rent: asked,
    percent: Math.round((asked / rentBefore - 1) * 10_000) / 100,
    monthly: excess / 100,
    yearly: (excess * 12) / 100,
  };
}

/** How far one renewal may raise the rent, or why that cannot be told. */
export function checkRise(question: RiseQuestion, cpi: Cpi): RiseAnswer | Unanswerable {
  const { type, currency, rent, rentIs, years, asked } = question;
  const afterFiveYears = years >= YEARS_UNTIL_RESET;
  if (currency !== 'TRY' && afterFiveYears) return 'foreign_after_five_years';
  const firstYear = rentIs === 'first' ? 1 : years;
  const steps = renewals(question, (date) => rateOn(date, question, cpi), firstYear);
  const renewal = steps.at(-1);
  if (!renewal) return 'before_index';
  const rentBefore = steps.at(-2)?.maxRent ?? rent;
  return {
    steps,
    renewal,
    rentBefore,
    afterFiveYears,
    estimated: steps.some(({ source }) => source === 'estimate'),
    unlessMerchant: type !== 'home' && steps.some(({ date }) => date < MERCHANTS_COVERED_FROM),
    demand: asked === undefined ? null : compare(asked, rentBefore, renewal.maxRent),
  };
}

export function verdictOf({ demand }: RiseAnswer): 'above' | 'within' | 'unasked' {
  if (!demand) return 'unasked';
  return demand.monthly > 0 ? 'above' : 'within';
}

/** A rise is still being argued over for about this long after its renewal. */
const STILL_OPEN = 45 * DAY;

/** The anniversaries on either side of today, and the one that a tenant most likely means. */
export function renewalsAround(start: Day, today: Day): { choices: number[]; likely: number } {
  const thisYear = yearOf(today) - yearOf(start);
  const last = renewalDate(start, thisYear) <= today ? thisYear : thisYear - 1;
  if (last < 1) return { choices: [1], likely: 1 };
  const since = Date.parse(today) - Date.parse(renewalDate(start, last));
  return { choices: [last, last + 1], likely: since <= STILL_OPEN ? last : last + 1 };
}
