import { addressTokens, isStreetKind, LABEL_WORDS, type NameLabel } from './words';

/** A run of words, and what the word after them said they name. */
export interface AddressPart {
  words: string[];
  label?: NameLabel;
}

export interface ParsedAddress {
  parts: AddressPart[];
  /** The part that the door is on: in "Bağdat Cd. Örnek Sk. No:12", Örnek. */
  street?: AddressPart;
  door?: string;
  /** A block, or the letter of a door: both "No:12 A Blok" and "No:12/A" have "a". */
  block?: string;
  /** The text ends in a name, which may still be being typed. */
  unfinished?: boolean;
}

const TITLES = new Map([
  ['dr', 'doktor'],
  ['prof', 'profesor'],
  ['sht', 'sehit'],
]);

const DOOR_WORD = /^(?:no|nu|numara|n)$/;
const FLAT_WORD = /^(?:d|da|dr|daire|k|kat|flat|floor|ofis|dukkan)$/;

/** Words that make the number before them a name: 19 Mayıs, 100. Yıl. */
const NUMBERED =
  /^(?:ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik|yil|evler|etap|kisim)$/;

const isNumber = (token = '') => /^\d/.test(token);

/** Splits an address, or the start of one, into its names and its door. Flats and floors go. */
export function parseAddress(text: string): ParsedAddress {
  const tokens = addressTokens(text)
    .join(' ')
    .replace(/\b(?:ic kapi|daire|d) no\b|\bic kapi\b/g, 'daire')
    .replace(/\b(?:dis kapi|kapi|bina) no\b/g, 'no')
    .replace(/(?<![\d/])\d+ kat\b(?! \d)/g, ',')
    .replace(/(?<!\b[a-z](?: \d+)?) bloc?k ([a-z])\b(?! \d)/g, ' $1 blok')
    .split(' ')
    .filter(Boolean);
  const address: ParsedAddress = { parts: [] };
  let words: string[] = [];

  function endPart(label?: NameLabel) {
    if (words.length === 0) return;
    const part = { words, label };
    address.parts.push(part);
    if (isStreetKind(label) && !(address.door && address.street?.label)) address.street = part;
    words = [];
  }

  function takeDoor(token: string) {
    endPart();
    if (address.door) return;
    address.street ??= address.parts.filter(({ label }) => !label).at(-1);
    address.door = /\d+/.exec(token)?.[0];
    address.block ??= /[a-z]/.exec(token)?.[0];
  }

  const labelAt = (index: number) => LABEL_WORDS.get(tokens[index] ?? '');

  const isPastName = () =>
    Boolean(address.door ?? address.street) || address.parts.at(-1)?.label === 'building';

  function isNumberInName(index: number) {
    if (labelAt(index + 1) || NUMBERED.test(tokens[index + 1] ?? '')) return true;
    if (isPastName()) return false;
    const streetFollows = tokens.some((_, later) => later > index && isStreetKind(labelAt(later)));
    // Nothing before it could be its street, not even the D of D-100.
    return streetFollows || words.join('').length <= 1;
  }

  for (let index = 0; index < tokens.length; index++) {
    const [token = '', next] = tokens.slice(index, index + 2);
    const label = labelAt(index);
    const leadsNumber = isNumber(next) || (next === undefined && index > 0);

    if (token === ',') endPart();
    else if (DOOR_WORD.test(token) && leadsNumber) {
      if (next) takeDoor(next);
      index++;
    } else if (FLAT_WORD.test(token) && leadsNumber && isPastName()) index++;
    else if (isNumber(token) && !isNumberInName(index)) {
      const isPostcode = /^\d{5}$/.test(token);
      if (!isPostcode) takeDoor(token);
    } else if (label === 'block' && words.length > 0) {
      const letterAndNumber = isNumber(words.at(-1)) && words.at(-2)?.length === 1;
      address.block = words.splice(letterAndNumber ? -2 : -1).join('');
      endPart();
    } else if (isStreetKind(label) && words.length === 0 && isStreetKind(labelAt(index - 1))) {
      // Ahsen Çıkmazı Sokağı is Ahsen Çıkmazı.
    } else if (
      label &&
      words.length > 0 &&
      (label !== 'building' || !isStreetKind(labelAt(index + 1)))
    ) {
      endPart(label);
    } else {
      address.unfinished = next === undefined;
      words.push(TITLES.get(token) ?? token);
    }
  }
  endPart();
  return address;
}

/**
 * Equal for all spellings of one street and door, whatever building name or flat follows.
 * Blocks differ. Null without a door number.
 */
export function buildingKey(addressText: string): string | null {
  const { parts, street = parts.at(-1), door, block } = parseAddress(addressText);
  if (!street || !door) return null;
  return [street.words.join(''), street.label, door, block].filter(Boolean).join(' ');
}
