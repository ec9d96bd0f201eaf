import {
  blockKey,
  entranceKey,
  initialsOf,
  streetKind,
  toTerm,
  wordRuns,
  type NameKind,
} from '../address/names';
import { afterDistrict } from '../address/own-district';
import type { AddressPart } from '../address/parse';
import { parseBuilding } from '../address/tidy';
import { bareWords, isDistrictLevel, isStreetKind } from '../address/words';
import type { District } from '../districts/list';
import { unitKey } from '../place';
import { districtPath } from './match';

/** One way to find a place. What its address lacks is empty. */
export interface AddressTerm {
  /** A run of the words of one of its names. The empty term finds it by district alone. */
  term: string;
  kind: NameKind;
  /** The term is all of that name. */
  whole: boolean;
  door: string;
  entrance: string;
  phase: string;
  block: string;
  flat: string;
  /** The words of its street and estate, unless the term is from that very name. */
  beside: string;
  district: string;
}

/** Every term that finds a place: Dr. Esat Işık Cd. is also "esat ışık", and "ışık". */
export function addressTerms(
  place: District & { addressText: string; unit: string | null },
): AddressTerm[] {
  const address = parseBuilding(place);
  const { parts, street, estate, door = '', phase = '' } = address;
  const common = {
    phase,
    entrance: entranceKey(address),
    block: blockKey(address),
    flat: unitKey(address.unit),
    district: districtPath(place),
  };
  const beside = (part?: AddressPart) =>
    [street, estate].map((each) => (each && each !== part ? toTerm(each.words) : '')).join('');

  function kindOf(part: AddressPart): NameKind {
    if (part === street || isStreetKind(part.label)) return streetKind(part);
    if (part === estate || part.label === 'estate') return 'estate';
    return part.label || !street ? 'building' : 'other';
  }

  function termsOf(part: AddressPart): AddressTerm[] {
    const { words, aside } = part;
    const kind = kindOf(part);
    const bare = bareWords(words);
    const wholes = [words, bare, bareWords(afterDistrict(words, place))].map(toTerm);
    const runs = [words, bare].flatMap((each) =>
      wordRuns(each.length).map((run) => toTerm(each.slice(...run))),
    );
    // In "Bağdat Cd. Örnek Sk. No:12" the door is not Bağdat's, but an old name in brackets shares it.
    const hasDoor = part === street || aside || kind === 'building' || kind === 'estate';
    return [...new Set([...wholes, ...runs, initialsOf(words) ?? []].flat())].map((term) => ({
      term,
      kind,
      whole: wholes.includes(term),
      door: hasDoor ? door : '',
      beside: beside(part),
      ...common,
    }));
  }

  return [
    { term: '', kind: 'other', whole: true, door: street ? '' : door, beside: beside(), ...common },
    ...parts.filter(({ label }) => !isDistrictLevel(label)).flatMap(termsOf),
  ];
}
