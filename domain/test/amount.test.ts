import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount } from '../src';

test.each([
  [
    ['12.500', '12,500', '12 500', '12\u00A0500', '12.500,-', '12 bin 500', '１２５００'],
    { amount: 12_500 },
  ],
  [['12.500,50', '12,500.50', '12500.5'], { amount: 12_500.5 }],
  [['₺15 000', '15.000 TL', '15000tl.', '15 BİN LİRA'], { amount: 15_000, currency: 'TRY' }],
  [['€1.200', '1200 avro'], { amount: 1200, currency: 'EUR' }],
  [['15 bin', '15k'], { amount: 15_000 }],
  [
    ['aylık 15.000', '~15.000', '15 bin civarı', '١٥٠٠٠', '١٥٬٠٠٠', 'about 15k a month'],
    { amount: 15_000 },
  ],
  [
    ['15.000 TL/ay', '15.000-TL', '15.000.-TL', 'Ayda yaklaşık 15 bin TL'],
    { amount: 15_000, currency: 'TRY' },
  ],
  [['17,5 bin', '17bin500'], { amount: 17_500 }],
  [['1,15 bin'], { amount: 1150 }],
  [['1,5 milyon'], { amount: 1_500_000 }],
  [['10.000.000'], { amount: 10_000_000 }],
  [
    [
      '',
      'TL',
      '-500',
      '1e5',
      '15~200',
      'aylık',
      '12.50.0',
      '15-20 bin',
      '15000+aidat',
      '0.500',
      '$100 TL',
      '1.200,500',
    ],
    null,
  ],
])('%j reads as %j', (texts, amount) => {
  expect(texts.map(parseAmount)).toEqual(texts.map(() => amount));
});

test('any amount survives being written in either language', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom('tr', 'en'), (cents, locale) => {
      expect(parseAmount((cents / 100).toLocaleString(locale))).toEqual({ amount: cents / 100 });
    }),
  );
});
