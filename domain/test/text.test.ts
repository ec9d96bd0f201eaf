import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareTurkish, fold, unitKey } from '../src';

test('lists sort in Turkish order', () => {
  const sorted = ['Bursa', 'Çorum', 'Denizli', 'Iğdır', 'Isparta', 'İstanbul', 'Sivas', 'Şırnak'];
  expect([...sorted].reverse().sort(compareTurkish)).toEqual(sorted);
});

test('folding ignores case in either language, and composition', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zçğıöşüâİI ]*$/), (text) => {
      const variants = [
        text.toLocaleUpperCase('tr'),
        text.toUpperCase(),
        text.toLowerCase(),
        text.normalize('NFD'),
      ];
      expect(variants.map(fold)).toEqual(variants.map(() => fold(text)));
    }),
  );
});

test('ways of writing one unit match, and different units do not', () => {
  const units = [
    ['D:3', 'Daire 3', 'd.3', 'DAİRE 03', '3', 'D3', 'Daire No: 3', '3 nolu daire'],
    ['A Blok D:3', 'a-3', 'Daire 3, A blok', 'Blok A daire 3'],
    ['B Blok D:3'],
    ['D Blok D:3', 'D blok 3'],
    ['3/D'],
    ['30'],
    ['', '  ', '-', null],
  ];
  const keys = units.map((spellings) => [...new Set(spellings.map(unitKey))]);
  expect(keys).toEqual([['3'], ['a 3'], ['b 3'], ['d 3'], ['3 d'], ['30'], ['']]);
});
