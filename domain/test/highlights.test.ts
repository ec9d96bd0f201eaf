import fc from 'fast-check';
import { expect, test } from 'vitest';
import { highlightsOf, openingOf, QUOTE_LENGTH, quoteOf } from '../src';

test.each([
  ['Yatak odası her kış küflendi. Usta gelmedi.', 'Yatak odası her kış küflendi.'],
  ['Berbat. Üç yıl boyunca\n\nısınamadık! Sakın.', 'Berbat. Üç yıl boyunca ısınamadık!'],
  [
    'İki yıl boyunca Bahariye Cad. üstünde 3. katta oturdum. Güzeldi.',
    'İki yıl boyunca Bahariye Cad. üstünde 3. katta oturdum.',
  ],
  ['rutubet, '.repeat(30), `${'rutubet, '.repeat(14)}rutubet…`],
])('%j opens with %j', (body, opening) => {
  expect(openingOf(body)).toBe(opening);
});

test('a quote is short, and never ends inside a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 100, maxLength: 300 }), (body) => {
      expect([...openingOf(body)].length).toBeLessThanOrEqual(QUOTE_LENGTH);
      expect(openingOf(body).isWellFormed()).toBe(true);
    }),
  );
});

test('one late rave does not speak for a place that its tenants fault', () => {
  const reviews = [5, 2, 2, 1].map((overall, age) => ({
    overall,
    body: `${overall} stars, ${age}`,
  }));
  expect(quoteOf(reviews)).toBe('2 stars, 1');
});

test.each([
  [{ 'damp.no': 3, 'heating.combi': 3 }, []],
  [{ 'damp.yes': 1, 'damp.no': 2, 'repairs.yes': 2, 'repairs.no': 1 }, []],
  [{ 'deposit.all': 3, 'damp.yes': 1 }, ['damp.yes', 'deposit.all']],
  [
    { 'deposit.none': 2, 'deposit.part': 1, 'noise.yes': 1, 'pests.yes': 2 },
    ['deposit.none', 'pests.yes'],
  ],
])('of the answers %j a card shows %j', (tally, shown) => {
  expect(
    highlightsOf(new Map(Object.entries(tally)), 'home').map(
      ({ fact, answer }) => `${fact}.${answer}`,
    ),
  ).toEqual(shown);
});
