import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findPersonalData } from '../src';

const kindsIn = (text) => findPersonalData(text).map(({ kind }) => kind);

test.each([
  '0532 000 00 00',
  '5320000000',
  '+90 (532) 000-00-00',
  '0(216) 000 00 00',
  '+49 30 00000000',
  "tel:0532.000.00.00'dan",
  'kira 12.500 0532 000 00 00',
  '0 5 3 2 0 0 0 0 0 0 0',
  '0532\u00A0000\u00A00000',
  '216 000 00 00',
  '0532_000_00_00',
  'O532 OOO 00 00',
  '532 417 2863',
  '٠٥٣٢ ٠٠٠ ٠٠ ٠٠',
])('%s is a phone number', (text) => {
  expect(kindsIn(text)).toEqual(['phone']);
});

test.each([
  ["ornek@example.com'a yazın", 'email'],
  ['TR00 0000 0000 0000 0000 0000 00', 'iban'],
  ['TC: 100 000 001 46', 'national_id'],
  ['00 0000 0000 0000 0000 0000 00', 'iban'],
  ['000000000000000000000000', 'iban'],
  ['ornek @ example.com', 'email'],
  ['TC: 10000000146', 'national_id'],
])('%s is an %s', (text, kind) => {
  expect(kindsIn(text)).toEqual([kind]);
});

test.each([
  'Aidat sırasıyla 500 750 1000 oldu',
  '500/750/1250 TL',
  '1500 1800 2200 2600 3000 3500',
  '12.500 TL',
  '5.000.000 TL',
  '15000 18000 22000',
  '50000-55000',
  '01.09.2023-31.08.2025',
  '05.03.2024 12:30',
  '05.03.2024 120 m2',
  'No:12/3 34710',
  '120 m2 3+1',
  '10000000147',
  '500.000 2024',
])('%s is not personal', (text) => {
  expect(kindsIn(text)).toEqual([]);
});

test('a mobile number is found however it is spaced', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ');
  fc.assert(
    fc.property(
      fc.stringMatching(/^5\d{9}$/),
      fc.constantFrom('0', '+90 ', '0090'),
      gap,
      (digits, prefix, between) => {
        const groups = /(...)(...)(..)(..)/.exec(digits).slice(1);
        expect(kindsIn(`Arayın: ${prefix}${groups.join(between)}, akşamları.`)).toEqual(['phone']);
      },
    ),
  );
});
