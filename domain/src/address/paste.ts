import type { DistrictIndex, FoundDistrict } from '../districts/by-name';
import {
  commonDistrict,
  findWhereabouts,
  type Phrase,
  type Whereabouts,
} from '../districts/whereabouts';
import { fold } from '../text';
import { ownWords } from './own-district';
import { parseAddress, type AddressPart, type ParsedAddress } from './parse';
import { tidyAddress } from './tidy';
import { isDistrictLevel } from './words';

/** The words that may name districts: all but streets and buildings. A lone number may be one: Evka 3. */
export function loosePhrases({ text, parts, details }: ParsedAddress): Phrase[] {
  const numbers = details
    .filter(({ guessed }) => guessed)
    .map(({ start, value }): AddressPart => ({
      words: [fold(value)],
      starts: [start],
      end: start + value.length,
    }));
  const phrases: Phrase[] = [];
  let previous: AddressPart | undefined;
  for (const part of [...parts, ...numbers].sort((a, b) => a.end - b.end)) {
    const { words, label } = part;
    const goesOn = previous && !previous.label && text.slice(previous.end, part.starts[0]) === ' ';
    if (isDistrictLevel(label)) phrases.push({ words, level: label });
    else if (!label && goesOn) phrases.at(-1)?.words.push(...words);
    else if (!label) phrases.push({ words: [...words] });
    previous = part;
  }
  return phrases;
}

/** The districts that best fit an address, given what its loose words say. */
export function districtsOfAddress(
  index: DistrictIndex,
  address: ParsedAddress,
  { groups }: Whereabouts,
) {
  const { street } = address;
  const [apart = []] = groups;
  if (!street?.label || street.words.length === 1 || apart[0]?.neighbourhood) return apart;

  // Nothing parts them from the street in "Şişli Lale Sk." or "Caferağa Lale Sk. 7 Kadıköy".
  const phrases = [{ words: street.words.slice(0, -1) }, ...loosePhrases(address)];
  const leading = (findWhereabouts(index, phrases).groups[0] ?? []).filter((district) =>
    apart.length > 0
      ? apart.some((outer) => outer === district.parent || outer === district.parent?.parent)
      : ownWords(address, street, district).from > 0,
  );
  return leading.length > 0 ? leading : apart;
}

/** The districts that best fit a free-form text. */
export function findDistricts(index: DistrictIndex, text: string): FoundDistrict[] {
  const address = parseAddress(text);
  return districtsOfAddress(index, address, findWhereabouts(index, loosePhrases(address)));
}

/** The fields of Add place, from one pasted address. A level that the text leaves open stays out. */
export const addressFromText = (index: DistrictIndex, text: string) =>
  tidyAddress({ addressText: text, ...commonDistrict(findDistricts(index, text)) });
