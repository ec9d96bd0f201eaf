import type { DistrictIndex, FoundDistrict } from '../districts/by-name';
import { commonDistrict, findWhereabouts, type Phrase } from '../districts/whereabouts';
import { ownWords } from './own-district';
import { parseAddress, type AddressPart, type ParsedAddress } from './parse';
import { tidyAddress } from './tidy';
import { isDistrictLevel } from './words';

/** A part's words, with a number after them that may belong to the name: Evka 3, Pruva 34. */
export function wordsWithNumber({ text, details }: ParsedAddress, part: AddressPart): string[] {
  const words = [...part.words];
  let { end } = part;
  for (const { guessed, start, value } of details) {
    if (part.label || !guessed || text.slice(end, start) !== ' ') continue;
    words.push(value);
    end = start + value.length;
  }
  return words;
}

/** The parts that may name districts: all but streets and buildings. */
export const loosePhrases = (address: ParsedAddress, parts = address.parts): Phrase[] =>
  parts.flatMap((part) => {
    if (isDistrictLevel(part.label)) return { words: part.words, level: part.label };
    return part.label ? [] : { words: wordsWithNumber(address, part) };
  });

/** The districts that best fit a free-form address. */
export function findDistricts(index: DistrictIndex, text: string): FoundDistrict[] {
  const address = parseAddress(text);
  const { street } = address;
  const best = (phrases: Phrase[]) => findWhereabouts(index, phrases).groups[0] ?? [];
  const phrases = loosePhrases(address);
  const apart = best(phrases);
  if (!street?.label || apart[0]?.neighbourhood) return apart;

  // Nothing parts them from the street in "Şişli Lale Sk." or "Caferağa Lale Sk. 7 Kadıköy".
  const leading = best([{ words: street.words.slice(0, -1) }, ...phrases]).filter((district) =>
    apart.length > 0
      ? apart.some((outer) => outer === district.parent || outer === district.parent?.parent)
      : ownWords(address, street, district).from > 0,
  );
  return leading.length > 0 ? leading : apart;
}

/** The fields of Add place, from one pasted address. A level that the text leaves open stays out. */
export const addressFromText = (index: DistrictIndex, text: string) =>
  tidyAddress({ addressText: text, ...commonDistrict(findDistricts(index, text)) });
