import { fold } from '../text';
import { parseAddress, type AddressPart, type ParsedAddress } from './parse';
import { bareWords, isStreetKind, type StreetKind } from './words';

/** A street whose kind was not given is a `road`; `other` is any name without a label. */
export type NameKind = Exclude<StreetKind, 'street'> | 'building' | 'estate' | 'other';

const LONGEST_NAME = { words: 6, letters: 40 };

/** Without spaces, since people disagree on where they go: Halit Ağa, Halitağa. */
export const toTerm = (words: string[]): string => words.join('').slice(0, LONGEST_NAME.letters);

/** Where each run of neighbouring words starts and ends, longest first. */
export function wordRuns(count: number): [start: number, end: number][] {
  const runs: [number, number][] = [];
  for (let length = Math.min(count, LONGEST_NAME.words); length > 0; length--)
    for (let end = count; end >= length; end--) runs.push([end - length, end]);
  return runs;
}

export const streetKind = ({ label }: AddressPart): NameKind =>
  isStreetKind(label) && label !== 'street' ? label : 'road';

/** The terms of a road on a map: its whole name, then without each leading word, as people say it. */
export function roadTerms(name: string): { terms: string[]; kind: NameKind } {
  const { parts, street = parts.find(({ label }) => !label) } = parseAddress(name);
  if (!street) return { terms: [], kind: 'road' };
  const terms = street.words.map((_word, start) => toTerm(street.words.slice(start)));
  return { terms, kind: streetKind(street) };
}

/** GMK for Gazi Mustafa Kemal. Fewer letters would stand for too many names. */
export function initialsOf(words: string[]): string | undefined {
  const letters = bareWords(words)
    .map((word) => word.charAt(0))
    .join('');
  return /^[a-z]{3,}$/.test(letters) ? letters : undefined;
}

/** Not folded, since an estate may have both a C and a Ç block. */
export const blockKey = ({ block = '' }: ParsedAddress): string =>
  (/^\D{3,}$/.test(block) ? fold(block) : block)
    .replace(/İ/g, 'I')
    .replace(/[-/]|(?<!\d)0+(?=\d)/g, '');

export const entranceKey = ({ entrance = '' }: ParsedAddress): string =>
  fold(entrance).replace(/\W/g, '');
