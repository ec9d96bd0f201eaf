import { parseAddress } from '../address/parse';
import { spellAddress, tidyAddress } from '../address/tidy';
import { isDistrictLevel } from '../address/words';
import { districtLabel, type DistrictChoice } from '../districts/list';
import { foldedWords } from '../text';
import { LISTING_WORDS } from './listing';

/** The address in a search's text, without its district or a listing's words. Empty if there is none. */
export function addressIn(text: string, district: DistrictChoice) {
  const address = parseAddress(text);
  const named = address.parts.filter(({ label }) => label && !isDistrictLevel(label));
  for (const { words, starts } of named) {
    // The last word is the name even if listings use it too: Ferah Sk.
    const stray = words.slice(0, -1).findLastIndex((word) => LISTING_WORDS.has(word)) + 1;
    words.splice(0, stray);
    starts.splice(0, stray);
  }
  if (named.length > 0) address.parts = named;
  const spelt = spellAddress(address, district);
  const { unit } = tidyAddress({ addressText: text });
  return tidyAddress({ addressText: spelt, unit, ...district });
}

/** Whether a text is no more than a way to type a district: its start, an everyday name or a slip. */
export function namesOnly(district: DistrictChoice, text: string): boolean {
  const names = foldedWords(districtLabel(district));
  return (
    foldedWords(text).length <= 1 ||
    foldedWords(addressIn(text, district).addressText).every((word) =>
      names.some((name) => name.startsWith(word)),
    )
  );
}
