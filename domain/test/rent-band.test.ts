import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bandOf, middleOfBand } from '../src';

test.each([
  [36_250, 35_000, 40_000],
  [35_000, 35_000, 40_000],
  [39_999.99, 35_000, 40_000],
  [12_500, 12_000, 14_000],
  [99_999.5, 90_000, 100_000],
  [100_000, 100_000, 120_000],
  [850, 800, 900],
  [0.5, 0, 10],
  [10_000_000, 10_000_000, 12_000_000],
])('%d is shown as %d to %d', (rent, low, high) => {
  expect(bandOf(rent)).toEqual({ low, high });
});

test('a band holds its rent and its middle, and is a tenth to a fifth of them wide', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1_000, max: 1_000_000_000 }), (kurus) => {
      const rent = kurus / 100;
      const { low, high } = bandOf(rent);
      expect(low <= rent && rent < high).toBe(true);
      expect(bandOf(middleOfBand(rent))).toEqual({ low, high });
      expect((high - low) / middleOfBand(rent)).toBeGreaterThan(1 / 10);
      expect((high - low) / middleOfBand(rent)).toBeLessThan(1 / 5);
    }),
  );
});
