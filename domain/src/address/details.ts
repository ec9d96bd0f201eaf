import { fold } from '../text';
import { isStreetKind, LABEL_WORDS, type NameLabel } from './words';

/** What an address holds beside its names. `noise` says nothing of where it is: a price, a postcode. */
export type DetailRole = 'door' | 'block' | 'phase' | 'floor' | 'unit' | 'listing' | 'noise';

export interface Detail {
  role: DetailRole;
  /** As typed, without its label: the 12/A of No:12/A. */
  value: string;
  start: number;
  /** Only its position says what it is, so it may instead be part of a name: Pruva 34. */
  guessed?: boolean;
}

const labelsOf = (test: (label: NameLabel) => boolean) =>
  `(?:${[...LABEL_WORDS].flatMap(([word, label]) => (test(label) ? word : [])).join('|')})`;

/** The shorthands of the patterns below. A detail that was taken leaves `|`, and a door `#`. */
const SHORTHANDS: Record<string, string> = {
  // Not 19 Mayıs, 100. Yıl or 121 Sokak.
  NOT_A_NAME: `(?![\\d/-]*ORDINAL(?:LABEL|MONTH|yil|evler|kisim)END)`,
  DOOR: '\\d{1,5}(?!\\d)(?:[a-z]{1,2}END| [a-z]END(?!\\.? ?\\d|\\. ?[a-z]))?(?: ?[/-] ?(?:[a-z]{0,2}\\d+(?:[a-z]END)?|[a-z]{1,2}END))*',
  FLAT: '(?:[a-z]-?)?\\d{1,4}(?!\\d)(?:[/-]\\d{1,3}(?!\\d)|[/-]?[a-z]END)?',
  BLOCK: '(?:blok|block|blogu|blk|bl)END\\.?',
  LETTERED: '(?!no(?:END)|LABEL(?:END)(?!-?\\d))[a-z]{1,2}(?:[-/ ]?\\d{1,3}(?:[-/]?[a-z])?)?',
  LEVEL: '(?:yuksek giris|zemin|giris|bahce|bodrum|cati|teras|asma)',
  IN_WORDS: '(?:(?:on ?)?(?:bir|iki|uc|dor[td]|bes|alti|yedi|sekiz|dokuz)|on)',
  PREMISES: '(?:dukkan|magaza|ofis|buro|isyeri|shop|office)',
  MONTH: '(?:ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)',
  ORDINAL: "(?:['. ]*(?:[iu]?n?c[iu]|no'?lu|numarali)END)?[. ]*",
  AFTER_NO: '(?<=START(?:no|nu|numara)GAP)',
  STREET: labelsOf(isStreetKind),
  HOUSE: labelsOf((label) => label === 'building' || label === 'estate'),
  LABEL: labelsOf(() => true),
  NUMBER_START: '(?<![a-z\\d/-])(?=-?\\d)',
  GAP: '[.:;= ]{0,4}',
  START: '(?<![a-z])',
  END: '(?![a-z])',
};

const expand = (pattern: string): string =>
  pattern.replace(/[A-Z_]{3,}/g, (name) => expand(SHORTHANDS[name] ?? ''));

const rule = (role: DetailRole, { source }: RegExp, guessed?: boolean) => ({
  role,
  guessed,
  pattern: new RegExp(expand(source), 'g'),
});

/** In order: each sees only what the earlier ones left. The group that matches is the value. */
const RULES = [
  rule('listing', /\b\d ?\+ ?\d\b(?: daire\b)?|\b\d+ ?(?:m2|metrekare)\b/),
  rule('listing', /\b\d[\d.,]* ?(?:bin )?(?:tl\b|₺)|₺ ?\d[\d.,]*/),
  rule('listing', /\b(?:kiralik|satilik|sahibinden|for rent)\b(?: (?:daire|ev|PREMISES)\b)?/),
  rule('noise', /\b(?:(?:acik )?adres(?:i|im|imiz)?|address|turkiye|turkey)\b(?![. ]*LABEL\b)/),
  rule('noise', /(?:\+90|\b0) ?\(?\d{3}\)? ?\d{3} ?\d\d ?\d\d\b/),

  rule('phase', /NUMBER_START(?!AFTER_NO)(\d{1,2})ORDINAL(?:etap)\b(?![. ]*(?:ma?h|STREET\b))/),
  rule('phase', /\betap(?:GAP)(\d{1,2})\b(?:NOT_A_NAME)/),
  rule('phase', /NUMBER_START(?<=\b(?:HOUSE)[., ]{1,3})(\d{1,2})ORDINAL(?:kisim)\b(?! ma?h)/),

  rule('block', /NUMBER_START(?!AFTER_NO)(?<!\b(?:STREET)GAP)(\d{1,3}[-/]?[a-z]) ?BLOCK/),
  rule('block', /START(LETTERED)(?:[-. ]+|(?<=\d|\b[a-z]))BLOCK/),
  rule(
    'block',
    /NUMBER_START(?!AFTER_NO)(\d{1,3})(?! BLOCK(?:GAP)(?:\d|[a-ce-z]\b))ORDINAL(?:BLOCK)/,
  ),
  rule('block', /\b(?:BLOCK)GAP(?![dk](?:[.: ]+)\d)([a-z](?:-?\d{1,3})?|\d{1,3}[a-z]?)\b/),
  rule('block', /\b(?!LABEL\b)([a-z]{3,}) (?:blok|blogu)\b/),

  // After a floor, a "No" is the flat's.
  rule('unit', /\b(?=no)(?<=\d\.? ?kat[, ]+|\bkat(?:GAP)\d+[, ]+)no(?:GAP)(FLAT)/),
  rule('floor', /\b(IN_WORDS[iu]?nc[iu]) kat(?:ta)?\b|\bkat (IN_WORDS)\b/),
  rule(
    'floor',
    /NUMBER_START(?!AFTER_NO)(-?\d{1,2})(?! ?kat(?:GAP)\d)ORDINAL(?:kat(?:ta|i)?)\b(?!:)/,
  ),
  rule('floor', /\b(\d{1,2})(?:st|nd|rd|th) floor\b|\b(ground) floor\b/),
  rule('floor', /\b(LEVEL kati)\b|\b(LEVEL) kat(?:ta)?\b|\b(kot ?-?\d)\b/),
  rule(
    'floor',
    /START(?:kat|floor|k(?<=[\d|].*|\b(?:HOUSE)\b.*))GAP(-?\d{1,2}(?!\d)|LEVEL\b)NOT_A_NAME/,
  ),

  rule(
    'unit',
    /START(?:ic ?kapi|bagimsiz bolum|daire|dai|flat|unit)GAP(?:(?:no|numarasi)GAP)?-?(FLAT|IN_WORDS\b|[a-z]\b(?![.:]))NOT_A_NAME/,
  ),
  rule(
    'unit',
    /START(?:d|da|dr)(?<=[\d|].*|\b(?:LABEL)\b.*|^d)(?![- ]?[1-9]\d0\b)GAP(?:no(?:GAP))?[-/]?(FLAT)NOT_A_NAME/,
  ),
  rule('unit', /\b(PREMISES(?:GAP)(?:no(?:GAP))?FLAT)NOT_A_NAME/),
  rule(
    'unit',
    /NUMBER_START(?!AFTER_NO)(?:(\d{1,3})(?! daire)ORDINAL(?:daire)|(\d{1,3}(?! PREMISES)ORDINAL(?:PREMISES)))\b/,
  ),
  rule('unit', /(?:, ?|(?<=\d) )(?:apt|apartment|kapi)GAP(FLAT)/),
  rule(
    'unit',
    /NUMBER_START(?<=\bap[artmni]*[., ]+)(?<!\b(?:STREET)\b.*)(FLAT)(?!.*\b(?:STREET)\b)NOT_A_NAME/,
    true,
  ),

  rule('door', /START(?:(?:dis ?)?kapi ?|bina )?(?:no|nu|numara|numarasi|number|n)GAP[-/]?(DOOR)/),
  rule('door', /NUMBER_START(DOOR) numara\b/),
  rule(
    'door',
    /NUMBER_START(?<=\b(?:STREET)[., ]+)(?<!#.*)(\d{1,3})(?= [^#]*[a-z|][^#]*#)(?!.*\b(?:STREET)\b)NOT_A_NAME/,
  ),
  rule('noise', /\b(?:(?:posta kodu|pk)GAP)?(\d{5,})\b(?:NOT_A_NAME)/, true),
  rule('door', /NUMBER_START(?<=[a-z].*\|[, ]*)(?<!#.*)(?=\d+\/\d)(DOOR)(?!.*#)NOT_A_NAME/),
  // A number alone: after a street, before one as in English, or after any name.
  rule('door', /NUMBER_START(?<!#.*)(?<=\b(?:STREET)END.*)(DOOR)(?![\d.]*\d|.*#)NOT_A_NAME/),
  rule(
    'door',
    /NUMBER_START(?<!#.*|[a-z][. ]*)(DOOR)(?!.*#)NOT_A_NAME(?= [a-z. ]+\b(?:STREET)\b)/,
    true,
  ),
  rule(
    'door',
    /NUMBER_START(?<!#.*)(?<=(?:[a-z]{2}|\d)[., ]+)(DOOR)(?![\d.]*\d|.*(?:#|\b(?:STREET)\b))NOT_A_NAME/,
    true,
  ),
  rule(
    'unit',
    /(?<=[#|][-,.:/ ]{0,3})(?<![a-z\d])(?<=#.*|[a-z].*)(FLAT)(?=[ .]*(?:$|[,|]))(?!.*#)/,
    true,
  ),
];

/** Folded letter for letter, so that a position in it is one in the text. */
const foldInPlace = (text: string) =>
  text
    .replace(/[^ -~]/g, (letter) => (/[’‘´]/.test(letter) ? "'" : (fold(letter)[0] ?? ' ')))
    .replace(/[#|]/g, ' ')
    .toLowerCase();

/** Takes the numbered details out of an address. `rest` is the folded text, with marks in their places. */
export function takeDetails(text: string): { details: Detail[]; rest: string } {
  const details: Detail[] = [];
  let rest = foldInPlace(text);
  for (const { role, pattern, guessed } of RULES) {
    pattern.lastIndex = 0;
    for (let match; (match = pattern.exec(rest));) {
      const [whole, ...groups] = match;
      const { index: start } = match;
      const value = groups.find(Boolean) ?? '';
      const at =
        start + (whole.endsWith(value) ? whole.length - value.length : whole.indexOf(value));
      details.push({ role, guessed, start, value: text.slice(at, at + value.length) });
      const mark = (role === 'door' ? '#' : '|').repeat(whole.length);
      rest = rest.slice(0, start) + mark + rest.slice(start + whole.length);
    }
  }
  return { details: details.sort((a, b) => a.start - b.start), rest };
}
