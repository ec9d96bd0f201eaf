import { cleanLine, fold, withLatinDigits } from './text';

export const CURRENCIES = ['TRY', 'USD', 'EUR'] as const;
export type Currency = (typeof CURRENCIES)[number];

export interface Amount {
  amount: number;
  currency?: Currency;
}

const atEitherEnd = (names: string) => new RegExp(`^(?:${names})|(?:${names})\\.?$`, 'g');

const CURRENCY_NAMES: Record<Currency, RegExp> = {
  TRY: atEitherEnd('₺|tl|try|turk lirasi|lira'),
  USD: atEitherEnd('\\$|usd|dolar|dollars?'),
  EUR: atEitherEnd('€|euros?|eur|avro'),
};

const MULTIPLIERS: Record<string, number> = { bin: 1e3, k: 1e3, milyon: 1e6, million: 1e6 };

const FIGURE = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3}){0,3}|\d{1,13})(?:[.,](\d{1,2}))?$/;
const WITH_MULTIPLIER = /^(.+?) ?(bin|k|milyon|million)$/;
const SPOKEN_THOUSANDS = /^(\d{1,3}) ?bin ?(\d{3})$/;

/** Words that say "a month" or "about", and leave the figure as it is. */
const ASIDES =
  /[~≈]|\/ ?(?:ay|month|mo)\b|(?<![a-z])(?:aylik|ayda|monthly|(?:per|a) month|yaklasik|ortalama|civari(?:nda)?|kadar|about|around)(?![a-z]):?/g;

/** Whole cents, so that "1,15 bin" comes out exact. */
function parseCents(text: string): number | null {
  const [, figure = text, multiplier = ''] = WITH_MULTIPLIER.exec(text) ?? [];
  const [, whole, , decimals = ''] = FIGURE.exec(figure) ?? [];
  if (whole === undefined) return null;
  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents * (MULTIPLIERS[multiplier] ?? 1);
}

/**
 * Reads an amount as Turkish or English speakers write it, or gives null when the text is not one
 * amount. A separator before exactly three digits groups thousands.
 */
export function parseAmount(text: string): Amount | null {
  const pieces = fold(withLatinDigits(text)).replace(/[٫٬]/g, ',').split(ASIDES).map(cleanLine);
  const [folded = '', another] = pieces.filter(Boolean);
  if (another) return null;
  const currency = CURRENCIES.find((code) => folded.search(CURRENCY_NAMES[code]) >= 0);
  const bare = (currency ? folded.replace(CURRENCY_NAMES[currency], '') : folded).trim();
  // Leases close a round sum with a dash: 15.000,-
  const cents = parseCents(bare.replace(/[.,]?-$/, '').replace(SPOKEN_THOUSANDS, '$1$2'));
  if (cents === null) return null;
  return { amount: cents / 100, ...(currency && { currency }) };
}
