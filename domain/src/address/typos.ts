import type { DistrictIndex } from '../districts/by-name';
import { parseAddress, type ParsedAddress } from './parse';
import { districtWords } from './readings';
import { LABEL_WORDS } from './words';
import { fold } from '../text';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** A shorter word is one slip away from too many others, unless a label or door pins it down. */
export const SHORTEST_TYPO = 4;

/**
 * Every text that one slip turns into `word`: a character left out, added, wrong or swapped.
 * Digits are never taken as added or wrong, since 1453/3 Sk. is simply not 1453/2 Sk.
 */
export function oneSlipFrom(word: string): string[] {
  const characters = /\d/.test(word) ? `${LETTERS}0123456789` : LETTERS;
  const found = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [head, typed, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    found.add(head + tail.charAt(0) + typed + tail.slice(1));
    for (const character of characters) found.add(head + character + typed + tail);
    if (!/[a-z]/.test(typed)) continue;
    for (const character of ['', ...characters]) found.add(head + character + tail);
  }
  found.delete(word);
  found.delete('');
  return [...found];
}

const MOST_RESPELLINGS = 4;

/** The address with one slip undone in a district's name or in a word such as "caddesi". */
export function respellings(index: DistrictIndex, text: string): ParsedAddress[] {
  const isKnown = (word: string) => LABEL_WORDS.has(word) || index.named(word).length > 0;
  // A slip is likelier in a word that everyone types than in the name of some village.
  const isCommon = (word: string) =>
    LABEL_WORDS.has(word) || index.named(word).some(({ level }) => level !== 'neighbourhood');
  return districtWords(parseAddress(text).parts)
    .filter((word) => word.length >= SHORTEST_TYPO && !isKnown(word))
    .flatMap((word) =>
      oneSlipFrom(word)
        .filter((meant) => meant.length >= SHORTEST_TYPO && isKnown(meant))
        .map((meant) => ({ word, meant })),
    )
    .sort((a, b) => Number(isCommon(b.meant)) - Number(isCommon(a.meant)))
    .slice(0, MOST_RESPELLINGS)
    .map(({ word, meant }) => parseAddress(fold(text).replace(word, meant)));
}
