import { cleanText, withLatinDigits } from './text';

export type PersonalDataKind = 'phone' | 'email' | 'iban' | 'national_id';

export interface PersonalData {
  kind: PersonalDataKind;
  text: string;
}

const GAP = '[ ._()/\\-‐–]{0,3}';
const PHONE_FORMS = [
  `(?:\\+ ?|(?<![.,])00)[1-9](?:${GAP}\\d){9,13}`,
  `(?:90|0)${GAP}[2-58]\\d{2}(?:${GAP}\\d){7}`,
  `0${GAP}5(?:${GAP}\\d){9}`,
  // Without the leading 0, only a phone number's own grouping tells it from a run of prices.
  `(?!\\d{3}\\.000[ -])5\\d{2}${GAP}\\d{3}${GAP}\\d{2}${GAP}\\d{2}`,
  `[2-48]\\d{2}${GAP}\\d{3}[ .-]\\d{2}[ .-]\\d{2}`,
];

const DATE = /(?<![\d.])(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:19|20)\d{2}(?!\d)/g;

/** Three rising round figures, as in "500 750 1000", are prices. */
function isRunOfPrices(text: string): boolean {
  const [, ...figures] = /^(\d{3})\D+(\d{3})\D+(\d{4})$/.exec(text) ?? [];
  const prices = figures.map(Number);
  return (
    prices.length > 0 &&
    prices.every((price, index) => price % 5 === 0 && price > (prices[index - 1] ?? 0))
  );
}

/** The letter O among digits is a common way round a filter. */
const withZeros = (text: string) =>
  text.replace(/(?<![A-Za-zÇĞİÖŞÜçğıöşü\d])[\dOo]{2,}(?![A-Za-zÇĞİÖŞÜçğıöşü\d@])/g, (run) =>
    run.replace(/o/gi, '0'),
  );

function hasNationalIdCheckDigits(spaced: string): boolean {
  const text = spaced.replace(/\D/g, '');
  const sum = (...positions: number[]) =>
    positions.reduce((total, position) => total + Number(text[position]), 0);
  const odd = sum(0, 2, 4, 6, 8);
  const even = sum(1, 3, 5, 7);
  return (odd * 7 + even * 9) % 10 === sum(9) && (odd + even + sum(9)) % 10 === sum(10);
}

interface Detector {
  kind: PersonalDataKind;
  /** Part of any match, and far quicker to rule out. */
  hint?: RegExp;
  pattern: RegExp;
  confirm?(text: string): boolean;
}

/** Longest first: what one detector finds is blanked, so an IBAN is not also a phone number. */
const DETECTORS: Detector[] = [
  {
    kind: 'email',
    hint: /@|at[)\]]/i,
    pattern: /[\wçğıöşüİ.+-]{1,64} ?(?:@|[([]at[)\]]) ?[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}/gi,
  },
  { kind: 'iban', pattern: /TR(?:[\s-]{0,2}\d){24}/gi },
  { kind: 'iban', pattern: /(?<!\d)\d{2}([ -]?)(?:\d{4}\1){5}\d{2}(?!\d)/g },
  {
    kind: 'national_id',
    pattern: /(?<![\d+])[1-9]\d{2}([ ._-]?)\d{3}\1\d{3}\1\d{2}(?!\d)/g,
    confirm: hasNationalIdCheckDigits,
  },
  {
    kind: 'phone',
    pattern: new RegExp(`(?<!\\d)(?:${PHONE_FORMS.join('|')})(?!\\d)`, 'g'),
    confirm: (text) => !isRunOfPrices(text),
  },
];

export function findPersonalData(text: string): PersonalData[] {
  const found: PersonalData[] = [];
  let rest = withZeros(withLatinDigits(cleanText(text).normalize('NFKC'))).replace(DATE, '|');
  for (const detector of DETECTORS) {
    if (detector.hint?.test(rest) === false) continue;
    rest = rest.replace(detector.pattern, (match) => {
      if (detector.confirm?.(match) === false) return match;
      found.push({ kind: detector.kind, text: match });
      return '|';
    });
  }
  return found;
}
