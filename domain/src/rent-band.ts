import type { Currency } from './amount';
import type { Facts } from './facts';

/** Round figures about a seventh apart. They repeat for each power of ten. */
const EDGES = [10, 12, 14, 16, 18, 20, 23, 26, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100];

export interface Band {
  low: number;
  high: number;
}

/** What readers see of a rent: the exact figure would tell an owner which tenant wrote. */
export function bandOf(rent: number): Band {
  const scale = 10 ** Math.max(String(Math.floor(rent)).length - 2, 0);
  const above = EDGES.findIndex((edge) => edge * scale > rent);
  return { low: (EDGES[above - 1] ?? 0) * scale, high: Number(EDGES[above]) * scale };
}

/** Stands for a rent in every public figure, so that none can be worked back to the exact one. */
export function middleOfBand(rent: number): number {
  const { low, high } = bandOf(rent);
  return (low + high) / 2;
}

export interface Rent {
  rent: number | null;
  currency: Currency | null;
  rentYear: number | null;
}

interface RentBand extends Band {
  currency: Currency;
  year: number;
}

const rentBandOf = ({ rent, currency, rentYear }: Rent): RentBand | null =>
  rent && currency && rentYear ? { currency, year: rentYear, ...bandOf(rent) } : null;

export const moneyOfBand = ({ low, currency, year }: RentBand) => ({
  amount: middleOfBand(low),
  currency,
  year,
});

/** A review's last and first rent as readers get them. */
export function rentsForReaders(review: Rent & { facts: Facts }) {
  const { rent, facts } = review;
  const { firstRent } = facts;
  return {
    rent: rent && middleOfBand(rent),
    rentBand: rentBandOf(review),
    facts: firstRent
      ? { ...facts, firstRent: { ...firstRent, amount: middleOfBand(firstRent.amount) } }
      : facts,
  };
}
