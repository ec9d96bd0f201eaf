/** Invisible marks that pasted text carries, and those that would reverse the text around it. */
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/** Control characters and half emoji, which no keyboard types and Postgres cannot all store. */
const UNSTORABLE =
  /[\0-\x08\x0E-\x1F\x7F]|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export const cleanText = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .normalize('NFC')
    .trim();

export const cleanLine = (text: string): string => cleanText(text).replace(/\s+/g, ' ');

export const isStorable = (text: string): boolean => !UNSTORABLE.test(text);

export const codePoints = (text: string): number =>
  text.replace(/[\uD800-\uDBFF](?=[\uDC00-\uDFFF])/g, '').length;

/** An emoji or a decomposed letter counts once. */
export const textLength = (text: string): number => codePoints(cleanText(text));

/** Lower case without accents, so that İ, I, ı and i are one letter whatever the keyboard. */
export const fold = (text: string): string =>
  text
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');

/** Arabic and Persian keyboards have digits of their own. Each set starts at a multiple of 16. */
export const withLatinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Folded words, without the case endings that follow an apostrophe: Kadıköy'de is kadikoy. */
export const foldedWords = (text: string): string[] =>
  fold(text.replace(/[’‘`´]/g, "'"))
    .replace(/(?<=[a-z\d])'[a-z]+/g, '')
    .match(/[a-z]+|\d+/g) ?? [];

// An explicit table, because collation differs between Hermes, browsers and Postgres.
const LOWER_CASE = ' .-()0123456789aâbcçdefgğhıiîjklmnoöpqrsştuûüvwxyz';
const UPPER_CASE = ' .-()0123456789AÂBCÇDEFGĞHIİÎJKLMNOÖPQRSŞTUÛÜVWXYZ';

const letterRank = (letter: string): number =>
  Math.max(LOWER_CASE.indexOf(letter), UPPER_CASE.indexOf(letter));

export function compareTurkish(a: string, b: string): number {
  for (let index = 0; index < Math.min(a.length, b.length); index++) {
    const difference = letterRank(a.charAt(index)) - letterRank(b.charAt(index));
    if (difference !== 0) return difference;
  }
  return a.length - b.length;
}
