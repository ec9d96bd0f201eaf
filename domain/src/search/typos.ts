import { parseAddress } from '../address/parse';
import { loosePhrases } from '../address/paste';
import { LABEL_WORDS } from '../address/words';
import type { DistrictIndex } from '../districts/by-name';
import { fold } from '../text';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/**
 * Every text that one slip turns into `word`: a letter left out, added, wrong or swapped.
 * Digits are never corrected, since 1435. Sk. is simply not 1453. Sk.
 */
export function oneSlipFrom(word: string): string[] {
  if (!/[a-z]{2}/.test(word)) return [];
  const found = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [head, typed, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    for (const letter of LETTERS) found.add(head + letter + typed + tail);
    if (!/[a-z]/.test(typed)) continue;
    for (const letter of ['', ...LETTERS]) found.add(head + letter + tail);
    if (/^[a-z]/.test(tail)) found.add(head + tail.charAt(0) + typed + tail.slice(1));
  }
  found.delete(word);
  return [...found];
}

/** A shorter word is one slip away from too many others. */
const RESPELT_LENGTH = { min: 5, max: 18 };
const MOST_WORDS_TRIED = 3;

/** The text with one slip undone in a city, a county or a word such as "caddesi", if it has one. */
export function respell(index: DistrictIndex, text: string): string | undefined {
  const isCommon = (word: string) =>
    word.length >= RESPELT_LENGTH.min &&
    (LABEL_WORDS.has(word) || index.named(word).some(({ neighbourhood }) => !neighbourhood));
  const unknown = loosePhrases(parseAddress(text))
    .flatMap(({ words, level }) => (level === 'neighbourhood' ? [] : words))
    .filter((word) => word.length >= RESPELT_LENGTH.min && word.length <= RESPELT_LENGTH.max)
    .filter((word) => index.named(word).length === 0);
  for (const word of unknown.slice(-MOST_WORDS_TRIED)) {
    // What only lacks its last letter is still being typed.
    const meant = oneSlipFrom(word).find(
      (each) => isCommon(each) && !(each.startsWith(word) && fold(text).endsWith(word)),
    );
    if (meant) return fold(text).replace(word, meant);
  }
  return undefined;
}
