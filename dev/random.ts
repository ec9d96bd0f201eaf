import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same choices on every run with the same seed. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const next = () => uniformFloat64(generator);
  const between = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  const hex = (digits: number) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, '0');
  return {
    next,
    between,
    chance: (probability: number) => next() < probability,
    /** From -1 to 1, mostly near 0. */
    spread: () => next() - next(),
    /** A `skew` above 1 favours the first items. */
    pick: <Item>(items: readonly Item[], skew = 1) =>
      items[Math.floor(next() ** skew * items.length)] as Item,
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}

export type Random = ReturnType<typeof seededRandom>;
