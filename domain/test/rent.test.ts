import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import cpi from '@rental/data/cpi.json';
import {
  addMonths,
  bandsOf,
  checkRise,
  inflationOf,
  inTodaysMoney,
  latestBuildings,
  missingMonths,
  raise,
  renewalDate,
  renewalsAround,
  rentCeilings,
  rentedBuildingOf,
  rentsOf,
  totalToday,
  typicalRentsOf,
} from '../src';

describe('rentCeilings', () => {
  test.each([
    ['home', '2021-06-10', [39.33, 25, 25, 45.8], 31_741.11],
    ['home', '2021-06-11', [25, 25, 25, 45.8], 28_476.56],
    ['business', '2021-06-11', [39.33, 63.72, 62.51, 45.8], 54_048.54],
    ['home', '2022-07-01', [25, 25, 43.23, 32.03], 29_547.9],
    ['home', '2022-07-02', [25, 65.07, 43.23, 32.03], 39_019.78],
    ['business', '2022-07-01', [59.95, 65.07, 43.23, 32.03], 49_929.72],
    ['home', '2021-01-15', [19.6, 25, 25, 58.51, 34.88], 39_953.56],
    ['home', '2024-12-01', [35.91, 31.13], 17_821.88],
  ])('₺10,000 for a %s from %s', (type, start, percents, maxRent) => {
    const steps = rentCeilings({ type, start, rent: 10_000 }, cpi).slice(0, percents.length);
    expect(steps.map(({ percent }) => percent)).toEqual(percents);
    expect(steps.at(-1).maxRent).toBe(maxRent);
  });

  test('a judge may reset after five years, and the list ends with the last known rate', () => {
    const steps = rentCeilings({ type: 'office', start: '2020-01-15', rent: 1000 }, cpi);
    expect(steps.filter((step) => step.courtMayReset).map(({ date }) => date)).toEqual([
      '2025-01-15',
    ]);
    expect(steps.at(-1).date).toBe('2026-01-15');
    expect(rentCeilings({ type: 'home', start: '2017-12-31', rent: 1000 }, cpi)).toEqual([]);
  });

  test("every renewal month from January 2019 gives the month before's announced rate", () => {
    const sum = (months) => months.reduce((total, { index }) => total + index, 0);
    const months = cpi.filter(({ month }) => month >= '2018-12');
    expect(months.length).toBeGreaterThanOrEqual(96);
    for (const announced of months) {
      const start = `${addMonths(announced.month, -11)}-01`;
      const [{ percent }] = rentCeilings({ type: 'business', start, rent: 100 }, cpi);
      expect(percent).toBe(announced.twelveMonthAverage);
      // The index is a second witness: a slip in either column of the shipped file would show.
      const end = cpi.indexOf(announced) + 1;
      const ratio = sum(cpi.slice(end - 12, end)) / sum(cpi.slice(end - 24, end - 12));
      expect(Math.abs((ratio - 1) * 100 - percent)).toBeLessThan(0.011);
    }
  });

  test('a rise is rounded half up to the kuruş', () => {
    const kurus = fc.bigInt({ min: 1n, max: 10n ** 10n });
    fc.assert(
      fc.property(kurus, fc.bigInt({ min: 0n, max: 20_000n }), (rent, rate) => {
        const exact = (rent * (10_000n + rate) + 5000n) / 10_000n;
        expect(raise(Number(rent) / 100, Number(rate) / 100)).toBe(Number(exact) / 100);
      }),
    );
    expect(raise(0.02, 25)).toBe(0.03);
  });

  test('a lease of 29 February renews on the last day of February', () => {
    expect([1, 4].map((years) => renewalDate('2020-02-29', years))).toEqual([
      '2021-02-28',
      '2024-02-29',
    ]);
  });
});

describe('checkRise', () => {
  const check = (changes) =>
    checkRise(
      {
        type: 'home',
        start: '2024-12-01',
        rent: 20_000,
        currency: 'TRY',
        rentIs: 'current',
        years: 2,
        ...changes,
      },
      cpi,
    );

  test("sets the owner's demand beside the ceiling", () => {
    expect(check({ asked: 30_000 })).toMatchObject({
      estimated: false,
      rentBefore: 20_000,
      steps: [{ date: '2026-12-01', maxRent: 26_226, source: 'index', month: '2026-11' }],
      demand: { percent: 50, monthly: 3774, yearly: 45_288 },
    });
    expect(check({ asked: 26_226 }).demand.monthly).toBe(0);
    expect(check({ rentIs: 'first', rent: 10_000 })).toMatchObject({
      rentBefore: 13_591,
      renewal: { maxRent: 17_821.88 },
      demand: null,
    });
  });

  test('estimates a rate that is not out, unless it is typed', () => {
    const [{ month, twelveMonthAverage }] = cpi.slice(-1);
    const start = `${addMonths(month, 2 - 24)}-15`;
    expect(check({ start })).toMatchObject({
      estimated: true,
      renewal: { source: 'estimate', month, percent: twelveMonthAverage },
    });
    expect(check({ start, announcedPercent: 30 })).toMatchObject({
      estimated: false,
      renewal: { source: 'typed', maxRent: 26_000 },
    });
    expect(check({ start, years: 3, rentIs: 'first', announcedPercent: 30 }).estimated).toBe(true);
    expect(check({ announcedPercent: 90 }).renewal.percent).toBe(31.13);
  });

  test('a foreign currency cannot rise for five years, and then a judge decides', () => {
    expect(check({ currency: 'USD', years: 4 }).renewal).toMatchObject({
      percent: 0,
      maxRent: 20_000,
    });
    expect(check({ currency: 'USD', years: 5 })).toBe('foreign_after_five_years');
  });

  test('an old lease is answered from its current rent only', () => {
    const old = { start: '2015-12-01', years: 11 };
    expect(check({ ...old, rentIs: 'first' })).toBe('before_index');
    expect(check(old).renewal.maxRent).toBe(26_226);
  });

  test("premises' renewals before July 2020 depend on who the tenant is", () => {
    const depends = (type, start) => check({ type, start, rentIs: 'first' }).unlessMerchant;
    expect(depends('business', '2019-06-30')).toBe(true);
    expect(depends('business', '2019-07-01')).toBe(false);
    expect(depends('home', '2019-06-30')).toBe(false);
  });

  test.each([
    ['2026-03-01', [1], 1],
    ['2027-03-01', [1], 1],
    ['2024-12-01', [2, 3], 2],
    ['2024-01-08', [3, 4], 3],
    ['2024-01-09', [2, 3], 3],
    ['2024-09-01', [2, 3], 3],
  ])('on 8 January 2027, which renewal a tenant since %s means', (start, choices, likely) => {
    expect(renewalsAround(start, '2027-01-08')).toEqual({ choices, likely });
  });
});

describe('the index', () => {
  const untilNovember = cpi.filter(({ month }) => month <= '2026-11');

  test.each([
    [{ year: 2025 }, 53_000],
    [{ year: 2026 }, 41_000],
    [{ year: 2027 }, null],
    [{ year: 2004 }, null],
    [{ year: 2025, currency: 'USD' }, null],
  ])("₺37,500 of %o in today's money", (when, expected) => {
    const amount = { amount: 37_500, currency: 'TRY', ...when };
    expect(inTodaysMoney(amount, inflationOf(untilNovember))).toBe(expected);
  });

  test('a total brings each part from its own year, and mixes no currencies', () => {
    const dues = { amount: 5000, currency: 'TRY', year: 2025 };
    const total = (currency) =>
      totalToday([{ amount: 37_500, currency, year: 2027 }, dues], inflationOf(untilNovember));
    expect(total('TRY')).toEqual({ amount: 45_000, currency: 'TRY' });
    expect(total('USD')).toBeNull();
  });

  test.each([
    ['2026-06-15T09:00Z', []],
    ['2027-01-05T20:59Z', []],
    ['2027-01-05T21:00Z', ['2026-12']],
    ['2027-03-02T09:00Z', ['2026-12', '2027-01']],
  ])('at %s it lacks %o', (now, missing) => {
    expect(missingMonths(untilNovember, new Date(now))).toEqual(missing);
  });
});

test('five buildings are counted exactly, however their places are spread over districts', () => {
  const flat = fc.record({ building: fc.nat(8), year: fc.integer({ min: 2022, max: 2026 }) });
  const paidIn = ({ year }) => ({ rent: 1100, currency: 'TRY', rentYear: year });
  const rentsIn = (flats) => bandsOf(rentsOf(flats.map(paidIn), '1+1'));
  const ofFlat = (each) => rentedBuildingOf(rentsIn([each]), `b${each.building}`);
  const add = (parts) => latestBuildings(parts.join(''));
  fc.assert(
    fc.property(fc.array(fc.array(flat)), (districts) => {
      const whole = add(districts.map((flats) => add(flats.map(ofFlat))));
      expect(whole).toBe(add(districts.flat().map(ofFlat).reverse()));
      const recent = districts.flat().filter(({ year }) => year >= 2025);
      const enough = new Set(recent.map(({ building }) => building)).size >= 5;
      expect(typicalRentsOf(rentsIn(districts.flat()), whole, { 2025: 2, 2026: 2 })).toEqual(
        enough ? { '1+1': { rent: 2200, count: recent.length } } : {},
      );
    }),
  );
});
