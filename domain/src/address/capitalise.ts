// Explicit, because the device's own casing follows its language rather than the text's.
const toUpper = (text: string) => text.replace(/i/g, 'İ').toUpperCase();
const toLower = (text: string, dotless: boolean) =>
  text
    .replace(/İ/g, 'i')
    .replace(/I/g, dotless ? 'ı' : 'i')
    .toLowerCase();

const TURKISH_LETTER = /[çğıöşüÇĞİÖŞÜ]/;
const LETTERS = /[a-zA-ZÀ-ž][a-zA-ZÀ-ž'’]*/g;
const ORDINAL = /^\d+['’.]?[ıiuü]?nc[ıiuü]$/i;
const INITIALS = /^(?:TOKİ|AVM|OSB|PTT|SGK|SSK|FSM|GMK|ODTÜ|[IVX]+)$/;
const LONGEST_INITIALS = 4;

/** The words of a name with a capital each. Initials stay, as do words such as McDonald. */
export function capitalise(words: string[]): string[] {
  const text = words.join(' ');
  const shouted = !/[a-zçğıöşü]{2}/.test(text);
  // Someone without Turkish letters types I for İ too.
  const dotless = TURKISH_LETTER.test(text);

  function capitalised(letters: string) {
    const upper = toUpper(letters);
    if (INITIALS.test(upper)) return upper;
    const isChosen =
      letters === upper
        ? !shouted && letters.length <= LONGEST_INITIALS
        : letters !== toLower(letters, dotless);
    return isChosen ? letters : upper.charAt(0) + toLower(letters.slice(1), dotless);
  }
  return words.map((word) => (ORDINAL.test(word) ? word : word.replace(LETTERS, capitalised)));
}
