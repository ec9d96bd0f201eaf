import { SHORTEST_PREFIX } from '../districts/by-name';
import type { AddressPart, ParsedAddress } from './parse';
import { LABEL_WORDS } from './words';

/** The address with only the words that `keep` gives for each part. */
function keeping(address: ParsedAddress, keep: (part: AddressPart) => string[]): ParsedAddress {
  const parts = address.parts.map((part) => ({ ...part, words: keep(part) }));
  return {
    ...address,
    unfinished: false,
    street: address.street && parts[address.parts.indexOf(address.street)],
    parts: parts.filter(({ words }) => words.length > 0),
  };
}

const isFragment = (word: string) =>
  /^[a-z]/.test(word) &&
  (word.length < SHORTEST_PREFIX || [...LABEL_WORDS.keys()].some((each) => each.startsWith(word)));

export const endsInFragment = ({ words, label }: AddressPart): boolean =>
  !label && isFragment(words.at(-1) ?? '');

/** Without words that are barely begun, as in "Örnek soka" or "Örnek Sk. ka". */
export const withoutFragments = (address: ParsedAddress): ParsedAddress =>
  keeping(address, (part) => (endsInFragment(part) ? part.words.slice(0, -1) : part.words));

export const withoutBuildings = (address: ParsedAddress): ParsedAddress => ({
  ...keeping(address, ({ words, label }) =>
    label === 'building' || label === 'estate' ? [] : words,
  ),
  unfinished: address.unfinished,
});

/** Without the words that are neither the street nor labelled. */
export const withoutLooseWords = (address: ParsedAddress): ParsedAddress =>
  keeping(address, (part) => (part.label || part === address.street ? part.words : []));
