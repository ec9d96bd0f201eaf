import type { District } from '../districts/list';
import { officialName } from '../districts/names';
import { unitKey } from '../place';
import { cleanLine, fold, foldedWords } from '../text';
import { capitalise } from './capitalise';
import { parseAddress } from './parse';
import { LABEL_WORDS, type NameLabel } from './words';

const USUAL_SPELLINGS: Partial<Record<NameLabel, string>> = {
  sokak: 'Sk.',
  cadde: 'Cd.',
  bulvar: 'Blv.',
  cikmaz: 'Çıkmazı',
  neighbourhood: 'Mah.',
  block: 'Blok',
};

/** Labels that are names too, as in Yeni Bulvar Apt. */
const ALSO_NAMES = /^(?:cadde|bulvar|cikmaz|street|avenue|boulevard)$/;

const keyOf = (word = '') => foldedWords(word).join(' ');
const labelOf = (word?: string) => LABEL_WORDS.get(keyOf(word));

/** Words with their closing dots and colons, and commas. */
const wordsOf = (text: string): string[] =>
  cleanLine(text)
    .replace(/ ?\/ ?/g, '/')
    .replace(/\/(?=(?:d|k|da[iİ]re|kat)[.: ]*\d)/gi, ' ')
    .replace(/(?<=^|[ .,])(no|kat|da[iİ]re)(?=\d)/gi, '$1 ')
    .match(/(?:\d\.\d|[^ .,:])+[.:]*|,/g) ?? [];

function spellLabel(word: string, index: number, words: string[]): string {
  const [before = ',', after] = [words[index - 1], words[index + 1]];
  const label = labelOf(word);
  const isName = ALSO_NAMES.test(keyOf(word)) && (labelOf(before) ?? labelOf(after));
  if (!label || before === ',' || isName) return word;
  return keyOf(word).startsWith('ap') ? 'Apt.' : (USUAL_SPELLINGS[label] ?? word);
}

function namesOnly(district: Partial<District>, words: string[]): boolean {
  const { city = '', county = '', neighbourhood = '' } = district;
  const isName = (typed: string) =>
    officialName(typed, [city, 'Türkiye']) ??
    officialName(typed, [county], { city }) ??
    officialName(typed, [neighbourhood], { city, county });
  return (
    words.length === 0 ||
    words.some(
      (_word, last) =>
        isName(words.slice(0, last + 1).join(' ')) && namesOnly(district, words.slice(last + 1)),
    )
  );
}

/** Drops whole phrases only, so that Fatih keeps its Fatih Sultan Mehmet Cd. */
function withoutDistrict(words: string[], district: Partial<District>): string[] {
  const phrases: string[][] = [[]];
  for (const [index, word] of words.entries()) {
    phrases.at(-1)?.push(word);
    if (word === ',' || labelOf(word) || (index > 0 && /\d/.test(word))) phrases.push([]);
  }
  return phrases
    .filter((phrase) => {
      const named = foldedWords(phrase.join(' '));
      return named.length === 0 || !namesOnly(district, named);
    })
    .flat();
}

function spellNumbers(text: string): string {
  const { door } = parseAddress(text);
  const spelled = text
    .replace(
      /(?<=\d.*|Apt\. |Blok )(?<= )(?:[İI][çc] Kap[ıi]|Daire|D)[.:]* (?:No[.:]* )?(?=\d)/gi,
      'D:',
    )
    .replace(/(?<=\d.* )(?:(\d+)\. Kat\b(?![.:]* \d)|(?:Kat|K)[.:]* (-?\d+))/gi, 'Kat:$1$2')
    .replace(/(?<=^| )(?:(?:D[ıi][şs] )?Kap[ıi] |Bina )?(?:No|Nu|Numara)[.:]* (?=\d)/gi, 'No:')
    .replace(/(?<=\d\S*?),? \d{5}$/, '');
  return door && !spelled.includes('No:')
    ? spelled.replace(new RegExp(`(?<=Sk\\.|Cd\\.|Blv\\.|Çıkmazı),? (?=${door}(?![\\d.]))`), ' No:')
    : spelled;
}

const joined = (words: string[]) => words.join(' ').replace(/ (?=,)|^[ ,/-]+|[ ,/-]+$/g, '');

function tidyUnit(unit: string): string {
  const key = unitKey(unit);
  if (/^\d+$/.test(key) && !unit.startsWith('-')) return key;
  return spellNumbers(joined(capitalise(wordsOf(unit)).map(spellLabel))) || unit;
}

interface TypedAddress extends Partial<District> {
  addressText?: string;
  floor: string | null;
  unit: string | null;
}

const OWN_FIELDS = [
  ['floor', /,? Kat:(-?\d+)(?=[ ,]|$)/],
  ['unit', /,? D:(\d+)(?=,|$)/],
] as const;

/**
 * An address fit to be a place's title: "moda cad no 12 d 3 kadıköy" is Moda Cd. No:12, unit 3.
 * It loses only the postcode and what the other fields say already.
 */
export function tidyAddress<Address extends TypedAddress>(typed: Address): Address {
  if (!typed.addressText) return typed;
  const words = capitalise(wordsOf(typed.addressText)).map(spellLabel);
  const text = joined(withoutDistrict(words, typed)) || joined(words) || typed.addressText;
  const tidy = {
    addressText: spellNumbers(text),
    floor: typed.floor,
    unit: typed.unit && tidyUnit(typed.unit),
  };
  for (const [field, pattern] of OWN_FIELDS) {
    const [, value] = pattern.exec(tidy.addressText) ?? [];
    if (value === undefined || (tidy[field] ?? value) !== value) continue;
    tidy[field] = value;
    tidy.addressText = tidy.addressText.replace(pattern, '');
  }
  return { ...typed, ...tidy };
}

/** Gives words typed without Turkish letters those of a known name: "ornek sk 5" and Örnek Sk. */
export const withLettersOf = (name: string, typed: string): string =>
  typed.replace(
    /(?<![^ .,])[a-z]+(?![^ .,])/gi,
    (word) => name.split(/[ .]/).find((known) => fold(known) === fold(word)) ?? word,
  );
