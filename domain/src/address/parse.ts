import { cleanLine, withLatinDigits } from '../text';
import { capitalise, toUpper } from './capitalise';
import { takeDetails, type Detail, type DetailRole } from './details';
import { isStreetKind, LABEL_WORDS, TITLES, type NameLabel } from './words';

/** A run of words, and what the word after them said they name. */
export interface AddressPart {
  /** Folded. A number keeps what is joined to it (1453/2), and loses its ordinal ending. */
  words: string[];
  /** Where each word starts in the address's `text`. */
  starts: number[];
  /** Where the last word ends. */
  end: number;
  label?: NameLabel;
  /** The label as it was typed. */
  labelText?: string;
  /** In brackets, as a street's old name is. */
  aside?: boolean;
}

export interface ParsedAddress {
  text: string;
  /** Every name, in the order typed. */
  parts: AddressPart[];
  details: Detail[];
  /** The part that the door is on: in "Bağdat Cd. Örnek Sk. No:12", Örnek. */
  street?: AddressPart;
  building?: AddressPart;
  estate?: AddressPart;
  /** The door's number alone. */
  door?: string;
  /** What follows that number, with its separator: /A, or the /1 of "No:12/1 D:3". */
  entrance?: string;
  phase?: string;
  block?: string;
  floor?: string;
  unit?: string;
  /** The text ends in a name, which may still be being typed. */
  unfinished: boolean;
}

const WORD =
  /(?:is|ticaret) (?:hani|merkezi)\b|kume evleri?\b|[a-z]+(?:'[a-z]+)?|\d+(?: ?\/ ?\d+|-\d+)*(?:['. ]*(?:[iu]?n?c[iu]|no'?lu|numarali)\b|'[a-z]+)?|[,;:/()]| - |[|#]+/g;

function toKey(word: string): string {
  const key = /^\d/.test(word)
    ? word.replace(/\D+$|(?<!\d)0+(?=\d)| /g, '').replace(/-/g, '/')
    : word.replace(/'.*| /g, '');
  return TITLES.get(key) ?? key;
}

/** Labels that end names too: Yeni Bulvar Apt., Basın Sitesi Mah., Gök Geçidi Sk. */
const isAlsoName = (word: string, label: NameLabel) =>
  /^(?:cadde|bulvar|cikmaz|mahalle)$/.test(word) ||
  (['road', 'estate', 'building'].includes(label) && !word.startsWith('ap'));

/** Before a door these stand for Sokak and Cadde. Elsewhere they are initials. */
const LABEL_LETTERS = new Map<string, NameLabel>([
  ['s', 'sokak'],
  ['c', 'cadde'],
]);

function splitNames(text: string, rest: string): AddressPart[] {
  const tokens = [...rest.matchAll(WORD)].map(({ 0: word, index: start }) => ({
    key: toKey(word),
    start,
    end: start + word.length,
  }));
  const parts: AddressPart[] = [];
  let open: AddressPart | undefined;
  let aside = false;

  for (const [index, { key, start, end }] of tokens.entries()) {
    const next = tokens[index + 1]?.key ?? '';
    const label = LABEL_WORDS.get(key) ?? (next[0] === '#' ? LABEL_LETTERS.get(key) : undefined);
    const endsName = open && label && !(LABEL_WORDS.has(next) && isAlsoName(key, label));
    // Ahsen Çıkmazı Sokağı is Ahsen Çıkmazı.
    if (!open && label === 'sokak' && parts.at(-1)?.label === 'cikmaz') continue;

    if (!/^[a-z\d]/.test(key)) {
      aside = key === '(' || (aside && key !== ')');
      open = undefined;
      continue;
    }
    if (!open) parts.push((open = { words: [], starts: [], end, aside }));
    if (endsName && label !== 'road') open.labelText = text.slice(start, end);
    else {
      open.words.push(key);
      open.starts.push(start);
      open.end = end;
    }
    if (endsName) {
      open.label = label;
      open = undefined;
    }
  }
  return parts;
}

/** A door's number and entrance. With no other flat given, the 3 of 12/3 is the flat. */
function splitDoor(typed: string, unit: string | undefined) {
  const whole = toUpper(typed)
    .replace(/ ?([/-]) ?/g, '$1')
    .replace(' ', '/');
  const [, door, suffix = ''] = /^0*(\d+)(.*)/.exec(whole) ?? [];
  const [, entrance, flat] = /^(.*)\/0*([^/]*\d[^/]*)$/.exec(suffix) ?? [];
  return flat && flat === (unit ?? flat)
    ? { door, entrance, unit: flat }
    : { door, entrance: suffix, unit };
}

/** Some programs lower İ to an i with a second dot, and some lose the space in "Sokak No:3". */
const clean = (text: string) =>
  cleanLine(
    text
      .trim()
      .replace(/\s*\n\s*/g, ', ')
      .normalize('NFKC'),
  )
    .replace(/(?<=i)\u0307/g, '')
    .replace(/[‐-―]/g, '-')
    .replace(/(?<=[a-zÀ-ž]{2})(?=no ?[.:] ?\d)/gi, ' ')
    .replace(/[`\\]/g, (mark) => (mark === '`' ? "'" : '/'));

/** Splits an address, or the start of one, into its names and numbers. `flat` is one given beside it. */
export function parseAddress(typed: string, flat?: string): ParsedAddress {
  const text = clean(withLatinDigits(typed));
  const { details, rest } = takeDetails(text);
  const parts = splitNames(text, rest);
  const names = parts.filter(({ aside }) => !aside);
  const first = (role: DetailRole) => details.find((detail) => detail.role === role);
  const labelled = (label: NameLabel) => names.find((part) => part.label === label);
  const unlabelledBefore = (detail?: Detail) =>
    detail &&
    names.find(
      ({ label, end }) =>
        !label && end <= detail.start && !/\w/.test(rest.slice(end, detail.start)),
    );

  // A second number, as in "No:12 Gül Apt. No:5", is the flat's.
  const [door, innerDoor] = details.filter(({ role }) => role === 'door');
  const unit = (first('unit') ?? innerDoor)?.value;
  const estate = labelled('estate') ?? unlabelledBefore(first('phase') ?? first('block'));
  const block = first('block')?.value.replace(' ', '');
  const streets = names.filter(({ label }) => isStreetKind(label));
  const unlabelled = unlabelledBefore(door);
  const street =
    streets.filter(({ end }) => !door || end <= door.start).at(-1) ??
    streets[0] ??
    (unlabelled !== estate && /\w{3}/.test(unlabelled?.words.join('') ?? '')
      ? unlabelled
      : undefined);

  return {
    text,
    parts,
    details,
    street,
    estate,
    building: labelled('building'),
    phase: first('phase')?.value,
    block: block && (/^\D{3,}$/.test(block) ? capitalise(block, text) : toUpper(block)),
    floor: first('floor')?.value,
    unit,
    unfinished: parts.at(-1)?.end === text.replace(/(?<=\d)\/$/, '').length,
    ...(door && splitDoor(door.value, unit ?? flat)),
  };
}
