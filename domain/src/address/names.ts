import { fold } from '../text';
import { parseAddress, type AddressPart, type ParsedAddress } from './parse';
import { bareWords, isStreetKind, type StreetKind } from './words';

/** A street whose kind was not given is a `road`; `other` is any other name in an address. */
export type NameKind = StreetKind | 'other';

export const LONGEST_NAME = { words: 6, letters: 40 };

/** Without spaces, since people disagree on where they go: Halit Ağa, Halitağa. */
export const toTerm = (words: string[]): string => words.join('').slice(0, LONGEST_NAME.letters);

export const namesDistrict = ({ label }: AddressPart): boolean =>
  label === 'neighbourhood' || label === 'county' || label === 'city';

/** Where each run of neighbouring words starts and ends, longest first. */
export function wordRuns(count: number): [start: number, end: number][] {
  const runs: [number, number][] = [];
  for (let length = Math.min(count, LONGEST_NAME.words); length > 0; length--)
    for (let end = count; end >= length; end--) runs.push([end - length, end]);
  return runs;
}

/** A building on a street as one term, so that finding it costs no more than finding either. */
export const termOnStreet = (street: AddressPart, term: string): string =>
  `${toTerm(street.words.slice(-1))}+${term}`;

export const streetKind = ({ label }: AddressPart): NameKind =>
  isStreetKind(label) && label !== 'street' ? label : 'road';

const termsOfPart = ({ words }: AddressPart) =>
  wordRuns(words.length).map((run) => toTerm(words.slice(...run)));

/** An address's door, and every term that finds it: Dr. Esat Işık Cd. is also "esat ışık". */
export function addressTerms(addressText: string) {
  const { parts, street, door = '' } = parseAddress(addressText);
  const terms = new Map<string, NameKind>();
  for (const part of parts.filter((each) => each !== street && !namesDistrict(each))) {
    for (const term of termsOfPart(part)) {
      terms.set(term, 'other');
      if (street) terms.set(termOnStreet(street, term), 'other');
    }
  }
  if (street) for (const term of termsOfPart(street)) terms.set(term, streetKind(street));
  return { door, terms };
}

/** The terms of a road on a map: its whole name, then without each leading word, as people say it. */
export function roadTerms(name: string): { terms: string[]; kind: NameKind } {
  const { parts, street = parts.find(({ label }) => !label) } = parseAddress(name);
  if (!street) return { terms: [], kind: 'road' };
  const terms = street.words.map((_word, start) => toTerm(street.words.slice(start)));
  return { terms, kind: streetKind(street) };
}

/** The street of an address in its writer's own spelling, without the door or building. */
export function streetAsWritten(addressText: string): string {
  const streetOf = (text: string) => JSON.stringify(roadTerms(text));
  const wanted = streetOf(addressText);
  const pieces = addressText.match(/[^ .,:]+[ .,:]*/g) ?? ([] as string[]);
  const staysWhole = (rest: string[]) => rest.length > 0 && streetOf(rest.join('')) === wanted;
  while (staysWhole(pieces.slice(0, -1))) pieces.pop();
  const start = pieces.map((_piece, index) => staysWhole(pieces.slice(index))).lastIndexOf(true);
  return pieces
    .slice(start)
    .join('')
    .replace(/[ ,:]+$/, '');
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
