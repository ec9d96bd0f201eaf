import { DISTRICT_LEVELS, type DistrictChoice } from '../districts/list';
import { districtKeys } from '../districts/names';
import { districtKey } from '../districts/whereabouts';
import type { AddressPart, ParsedAddress } from './parse';
import { isDistrictLevel, LABEL_WORDS } from './words';

/** Counties and cities whose names start people's too, so that Fatih keeps its Fatih Sultan Mehmet Cd. */
const PERSONAL_NAMES =
  /^(?:fatih|yildirim|eyup|aydin|selcuk|nilufer|kartal|osmangazi|orhangazi|.*pasa)$/;

/** How many words at one end of a name only repeat some district keys. */
function countRepeated(words: string[], keys: string[], end: 'first' | 'last'): number {
  for (let count = words.length; count > 0; count--) {
    const cut = end === 'first' ? count : words.length - count;
    const [head, tail] = [words.slice(0, cut), words.slice(cut)];
    const [run, others] = end === 'first' ? [head, tail] : [tail, head];
    if (keys.includes(districtKey(run))) return count + countRepeated(others, keys, end);
  }
  return 0;
}

const allKeys = (district: DistrictChoice) =>
  DISTRICT_LEVELS.flatMap((level) => districtKeys(district, level));

/** A name without the district that may have been typed before it: Caferağa Moda is Moda. */
export const afterDistrict = (words: string[], district: DistrictChoice): string[] =>
  words.length > 1
    ? words.slice(countRepeated(words.slice(0, -1), allKeys(district), 'first'))
    : words;

/** How many of a street's or building's first words are surely the district's, and not its own. */
function districtBefore({ words }: AddressPart, district: DistrictChoice): number {
  // Only neighbourhoods come in numbered parts: Ataköy 5. Kısım.
  const pastPart = words.slice(0, -1).indexOf('kisim') + 1;
  if (pastPart > 2) return pastPart;
  const own = afterDistrict(words, district);
  const count = words.length - own.length;
  const [next = ''] = own;
  if (count === 0 || LABEL_WORDS.has(next)) return 0;
  if (next === 'm' && own.length > 2) return count + 1;
  if (/\d/.test(words.slice(0, count + 1).join(''))) return count;
  // Streets are often named after their neighbourhood, as Tarabya Bayırı is.
  const wide = allKeys({ ...district, neighbourhood: null });
  const keys = wide.filter((key) => !PERSONAL_NAMES.test(key));
  return countRepeated(words.slice(0, -1), keys, 'first');
}

/** The range of a part's words that says more than the place's district does. */
export function ownWords(address: ParsedAddress, part: AddressPart, district: DistrictChoice) {
  const { words, label } = part;
  const isVillage = words.at(-1) === 'koyu';
  if (part === address.street && !isVillage)
    return { from: districtBefore(part, district), to: words.length };
  if (part === address.estate || (label && !isDistrictLevel(label)))
    return { from: 0, to: words.length };

  const keys = allKeys(district);
  const repeated = countRepeated(words, keys, 'last');
  if (label && repeated === 0) return { from: 0, to: 0 };
  const from = countRepeated(words, keys, 'first');
  // Vadi İstanbul and Ataşehir Modern are names.
  const isName =
    from + repeated < words.length &&
    !label &&
    !(
      (address.door ?? address.street ?? address.building ?? address.estate) &&
      repeated > countRepeated(words, districtKeys(district, 'city'), 'last')
    );
  return isName ? { from: 0, to: words.length } : { from, to: words.length - repeated };
}
