import type { DistrictIndex, FoundDistrict } from '../districts/by-name';
import { districtsNamedBy } from '../districts/finder';
import { findDistricts } from './paste';
import { termOnStreet, toTerm, wordRuns, type NameKind } from './names';
import type { AddressPart, ParsedAddress } from './parse';
import { isStreetKind, type NameLabel } from './words';

/** One thing that typed text may mean: "moda" is both a street's name and a neighbourhood's. */
export interface Reading {
  /** The name of a street or building. */
  term?: string;
  kind?: NameKind;
  door?: string;
  /** Any one of these. Undefined is anywhere. */
  districts?: FoundDistrict[];
  /** Which of the two was only begun: `term` is then a prefix, or `districts` are completions. */
  begun?: 'term' | 'district';
}

const LEVEL_WORD: Partial<Record<NameLabel, string>> = {
  neighbourhood: 'mah',
  county: 'ilce',
  city: 'ili',
};

/** The words that may name districts: all but those of streets and buildings. */
export const districtWords = (parts: AddressPart[]): string[] =>
  parts.flatMap(({ words, label }) => {
    if (!label) return words;
    return LEVEL_WORD[label] ? [...words, LEVEL_WORD[label]] : [];
  });

/** The districts that best fit an address's parts, even if some of their words name nothing. */
export const districtsAmong = (index: DistrictIndex, parts: AddressPart[]): FoundDistrict[] =>
  findDistricts(index, districtWords(parts).join(' '));

function placed(index: DistrictIndex, words: string[], unfinished = false): Reading[] {
  return [
    { districts: districtsNamedBy(index, words) },
    {
      districts: unfinished ? districtsNamedBy(index, words, true) : [],
      begun: 'district' as const,
    },
  ].filter(({ districts }) => districts.length > 0);
}

/** Each way to take a name out of `part` that leaves only districts over. */
function readingsOfPart(index: DistrictIndex, address: ParsedAddress, part: AddressPart) {
  const { parts, street, door, unfinished } = address;
  const { words, label } = part;
  const before = districtWords(parts.slice(0, parts.indexOf(part)));
  const after = districtWords(parts.slice(parts.indexOf(part) + 1));
  const onStreet = part !== street && street?.label && street;
  const kind: NameKind | undefined = isStreetKind(label) ? label : label && 'other';

  return wordRuns(words.length).flatMap(([start, end]): Reading[] => {
    if (label && end < words.length) return [];
    const term = toTerm(words.slice(start, end));
    const name = onStreet ? { term: termOnStreet(onStreet, term), door } : { term, kind, door };
    const trailing = [...words.slice(end), ...after];
    const rest = [...before, ...words.slice(0, start), ...trailing];
    const wheres = rest.length > 0 ? placed(index, rest, unfinished && trailing.length > 0) : [{}];
    const whole = wheres.map((where): Reading => ({ ...name, ...where }));
    const mayGoOn = unfinished && trailing.length === 0;
    return mayGoOn
      ? [...whole, ...whole.map((each) => ({ ...each, begun: 'term' as const }))]
      : whole;
  });
}

/** The parts to search by. A street and its door say it all; else a building is the surer name. */
function namingParts({ parts, street, door }: ParsedAddress): AddressPart[] {
  if (street?.label && door) return [street];
  const buildings = parts.filter(({ label }) => label === 'building' || label === 'estate');
  if (buildings.length > 0) return street && door ? [street, ...buildings] : buildings;
  return parts.filter((part) => part === street || !part.label);
}

/** Bounds the work that a long and odd text can cause. */
const MOST_READINGS = 8;

/** Every way to explain all the words of an address, likeliest first. */
export function readAddress(index: DistrictIndex, address: ParsedAddress): Reading[] {
  const { parts, street, door, unfinished } = address;
  const byName = namingParts(address).flatMap((part) => readingsOfPart(index, address, part));
  const hasName = street ?? parts.find(({ label }) => label === 'building' || label === 'estate');
  const byDistrict = hasName
    ? []
    : placed(index, districtWords(parts), unfinished).map((where) => ({ ...where, door }));

  // In "Bağdat Göztepe Mah." nothing says where the neighbourhood's name starts.
  const [first, ...others] = parts;
  if (!hasName && byName.length + byDistrict.length === 0 && first?.label)
    return readAddress(index, { ...address, parts: [{ ...first, label: undefined }, ...others] });

  // "Ankara" is the city before it is Ankara Cd., but "Atatürk" is first a street.
  const isWide = ({ districts, begun }: Reading) =>
    !begun && districts?.[0]?.level !== 'neighbourhood';
  return [...byDistrict.filter(isWide), ...byName, ...byDistrict.filter((each) => !isWide(each))]
    .sort((a, b) => Number(Boolean(a.begun)) - Number(Boolean(b.begun)))
    .slice(0, MOST_READINGS);
}
