import { fold } from '../text';

/** Turkish adds its endings to the word, so the first letters stand for all its forms. */
const STEM_LETTERS = 5;
/** Fewer than this are a stock phrase, which strangers do share. */
const FEWEST_SHARED_PAIRS = 11;
const LEAST_SHARE = 0.6;
const FINGERPRINTS_PER_TEXT = 8;

function runsOfWords(text: string, length: number) {
  const stems = (fold(text).match(/\p{L}+/gu) ?? []).map((word) => word.slice(0, STEM_LETTERS));
  return new Set(stems.slice(length - 1).map((_, at) => stems.slice(at, at + length).join(' ')));
}

/** Gives a test of whether most of the shorter of two texts is also in the other, in any order. */
export function isNearCopyOf(text: string) {
  const pairs = runsOfWords(text, 2);
  return (other: string) => {
    const otherPairs = [...runsOfWords(other, 2)];
    const shared = otherPairs.filter((pair) => pairs.has(pair)).length;
    const shorter = Math.min(pairs.size, otherPairs.length);
    return shared >= Math.max(FEWEST_SHARED_PAIRS, LEAST_SHARE * shorter);
  };
}

/** FNV-1a. */
const hash = (text: string) =>
  text
    .split('')
    .reduce((sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 0x01000193), 0x811c9dc5);

/** The lowest hashes of a text's runs of three words. Near copies almost always share one. */
export const fingerprintsOf = (text: string): number[] =>
  [...new Set([...runsOfWords(text, 3)].map(hash))]
    .sort((a, b) => a - b)
    .slice(0, FINGERPRINTS_PER_TEXT);
