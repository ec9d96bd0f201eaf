// Explicit, because the device's own casing follows its language rather than the text's.
export const toUpper = (text: string): string => text.replace(/i/g, 'İ').toUpperCase();
const toLower = (text: string, dotless: boolean) =>
  text
    .replace(/İ/g, 'i')
    .replace(/I/g, dotless ? 'ı' : 'i')
    .toLowerCase();

const TURKISH_LETTER = /[çğıöşüÇĞİÖŞÜ]/;
const LETTERS = /[a-zA-ZÀ-ž][a-zA-ZÀ-ž'’]*/g;
/** The -i of Abide-i Hürriyet, and the ending of 2'nci. */
const ENDINGS = /(?<=[a-zÀ-ž]{2}-)Y?[İIUÜ](?= )|(?<=\d['’.]? ?)[İIUÜ]?[Nn]?[Cc][ıiuüİIUÜ](?= |$)/g;
const INITIALS = /^(?:TOKİ|AVM|OSB|ODTÜ|[IVX]+|PTT|SGK|SSK|FSM|GMK)$/;
const LONGEST_INITIALS = 4;

/**
 * The words of a name with a capital each. Initials stay, as do words such as McDonald. `label` is
 * the word typed after it, and `text` all that was typed.
 */
export function capitalise(name: string, text = name, label = ''): string {
  const shouted = !/[a-zçğıöşü]{2}/.test(name + label);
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
  return name.replace(LETTERS, capitalised).replace(ENDINGS, (ending) => toLower(ending, dotless));
}
