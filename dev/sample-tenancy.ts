import cpi from '@rental/data/cpi.json' with { type: 'json' };
import {
  addMonths,
  inflationOf,
  roughly,
  sizeFactOf,
  yearOf,
  type Month,
  type PlaceType,
} from '@rental/domain';
import type { Random } from './random';

const RENT_TODAY: Record<PlaceType, number> = { home: 34_000, business: 60_000, office: 48_000 };

/** Positions among a size fact's answers, commonest first. */
const SIZE_STEPS = { rooms: [2, 1, 3, 0, 4], floorArea: [2, 1, 3, 0] };

const FIRST_INDEXED_YEAR = 2005;
const inflation = inflationOf(cpi);

/** What one of today's prices was in some month, by the consumer price index. */
export const priceIn = (month: Month, today: number) =>
  roughly(today / (inflation(Math.max(yearOf(month), FIRST_INDEXED_YEAR)) ?? 1));

interface Flat {
  sizeStep: number;
  rentToday: number;
}

export function sampleFlat(random: Random, type: PlaceType): Flat {
  const sizeStep = random.pick(SIZE_STEPS[sizeFactOf(type)], 2);
  const rentToday = RENT_TODAY[type] * (0.56 + 0.22 * sizeStep) * (1 + random.spread() * 0.4);
  return { sizeStep, rentToday };
}

export function sampleTenancy(random: Random, thisMonth: Month) {
  const isCurrent = random.chance(0.3);
  const lastMonth = addMonths(thisMonth, isCurrent ? 0 : -random.between(1, 30));
  const tenancyStart = addMonths(lastMonth, -random.between(12, 36));
  return { tenancyStart, tenancyEnd: isCurrent ? null : lastMonth };
}
