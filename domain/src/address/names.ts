import { parseAddress, type AddressPart } from './parse';
import { isStreetKind, type StreetKind } from './words';

/** A street whose kind was not given is a `road`; `other` is a building, a site or loose words. */
export type NameKind = StreetKind | 'road' | 'other';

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

/** An address's door, and every term that finds it: Dr. Esat Işık Cd. is also "esat ışık". */
export function addressTerms(addressText: string) {
  const { parts, street, door = '' } = parseAddress(addressText);
  const terms = new Map<string, NameKind>();
  // The street goes last, so that it wins a term that a building shares.
  for (const part of [...parts.filter((each) => each !== street), ...(street ? [street] : [])]) {
    if (namesDistrict(part)) continue;
    const unlabelled = part === street ? 'road' : 'other';
    for (const run of wordRuns(part.words.length))
      terms.set(
        toTerm(part.words.slice(...run)),
        isStreetKind(part.label) ? part.label : unlabelled,
      );
  }
  return { door, terms };
}
