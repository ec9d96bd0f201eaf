import type { DistrictChoice } from '../districts/list';
import { unitKey } from '../place';
import { fold } from '../text';
import { capitalise, toUpper } from './capitalise';
import { ownWords } from './own-district';
import { parseAddress, type AddressPart, type ParsedAddress } from './parse';
import type { NameLabel } from './words';

const USUAL_SPELLINGS: Partial<Record<NameLabel, string>> = {
  sokak: 'Sk.',
  cadde: 'Cd.',
  bulvar: 'Blv.',
  cikmaz: 'Çıkmazı',
  neighbourhood: '',
  county: '',
  city: '',
};

function spellLabel({ text }: ParsedAddress, { label, labelText = '' }: AddressPart): string {
  if (/^ap(?!art$)/.test(fold(labelText))) return 'Apt.';
  const withoutEnding = labelText.replace(/['’].*|nd[ae]$/i, '');
  return (label && USUAL_SPELLINGS[label]) ?? capitalise(withoutEnding, text);
}

/** A name as a title has it, or a range of its words: "dr.esat ışık cad" is Dr. Esat Işık Cd. */
export function spellPart(
  address: ParsedAddress,
  part: AddressPart,
  { from, to } = { from: 0, to: part.words.length },
): string {
  if (from >= to) return '';
  const { text } = address;
  const isOrdinal = /^\d\.$/.test(text.slice(part.end - 1, part.end + 1));
  const name = text
    .slice(part.starts[from], part.starts[to] ?? part.end + Number(isOrdinal))
    .replace(/\.(?=[^\d ])|(?<=\D)\.(?=\d)/g, '. ')
    .replace(/[ -]+$/, '');
  return `${capitalise(name, text, part.labelText).replace(/ ?\/ ?/g, '/')} ${spellLabel(address, part)}`.trim();
}

/** "1. Etap A Blok", or as much of it as there is. */
export const spellBlock = ({ phase, block }: Pick<ParsedAddress, 'phase' | 'block'>): string =>
  [phase && `${phase}. Etap`, block && (/^\d+$/.test(block) ? `Blok ${block}` : `${block} Blok`)]
    .filter(Boolean)
    .join(' ');

/** The names, block and door of an address in the order typed, without its district, floor or unit. */
export function spellAddress(address: ParsedAddress, district: DistrictChoice): string {
  const { parts, details, street, door, entrance = '', phase, block } = address;
  const detail = (role: string) => details.find((each) => each.role === role);
  const startOf = (role: string) => detail(role)?.start ?? Infinity;
  const mayBeName = detail('door')?.guessed && !street?.label;
  const pieces: { text: string; start: number; part?: AddressPart }[] = [
    ...parts.map((part) => {
      const text = spellPart(address, part, ownWords(address, part, district));
      return { part, text: text && part.aside ? `(${text})` : text, start: part.starts[0] ?? 0 };
    }),
    { text: spellBlock({ phase }), start: startOf('phase') },
    { text: spellBlock({ block }), start: startOf('block') },
    {
      text: door ? `${mayBeName ? '' : 'No:'}${door}${entrance}` : '',
      start: Math.max(startOf('door'), street?.end ?? 0),
    },
  ];
  return pieces
    .filter(({ text }) => text)
    .sort((a, b) => a.start - b.start)
    .map(({ text, part }, index, all) => {
      // Without a label, only a comma keeps a name apart from the next one.
      const next = all[index + 1]?.part;
      return part && !spellLabel(address, part) && next && !next.aside ? `${text},` : text;
    })
    .join(' ');
}

/** A unit's own field, which may hold its block and floor too. */
export function parseUnit(unit: string | null | undefined) {
  if (!unit || /^\d+$/.test(unit)) return { flat: unitKey(unit) || undefined };
  const { block, phase, details, parts, unit: flat } = parseAddress(unit);
  const unlabelled = parts.flatMap(({ words }) => words).join(' ');
  const numbered = details.find(({ role }) => role === 'door')?.value;
  return { block, phase, flat: unitKey(flat ?? numbered ?? unlabelled) || undefined };
}

function spellUnit(unit: string): string {
  const key = unitKey(unit);
  if (/^\d+$/.test(key) && !unit.startsWith('-')) return key;
  if (!/\D{3}/.test(unit)) return toUpper(unit);
  return capitalise(unit)
    .replace(/(?<= )(?:Daire|D)[.: ]*(?:No[.: ]*)?(?=\d)/, 'D:')
    .replace(/(?<=^\S+ )No[.: ]*(?=\d)/i, '');
}

export interface TypedAddress extends DistrictChoice {
  addressText?: string;
  floor?: string | null;
  unit?: string | null;
}

/**
 * An address fit to be a place's title: "moda cad no 12 d 3 kadıköy" is Moda Cd. No:12, unit 3. A
 * floor or flat always leaves the text, and fills its own field if that is empty. The text comes back
 * empty when it names no street, building or door.
 */
export function tidyAddress<Address extends TypedAddress>(
  typed: Address,
): Address & { floor: string | null; unit: string | null } {
  const address = parseAddress(typed.addressText ?? '', parseUnit(typed.unit).flat);
  const unit = typed.unit ?? address.unit;
  const text = spellAddress(address, typed);
  return {
    ...typed,
    addressText: typed.addressText && (/[a-z]/.test(fold(text)) ? text : ''),
    floor: typed.floor ?? (address.floor ? capitalise(address.floor, address.text) : null),
    unit: unit ? spellUnit(unit) : null,
  };
}

/** What a place's address says of its building, with a block that was typed with the unit. */
export function parseBuilding(place: { addressText: string; unit?: string | null }): ParsedAddress {
  const { flat, block, phase } = parseUnit(place.unit);
  const address = parseAddress(place.addressText, flat);
  return Object.assign(address, {
    block: address.block ?? block,
    phase: address.phase ?? phase,
    unit: flat ?? address.unit,
    // With no flat beside it, No:12/1 would be read as flat 1.
    entrance: address.entrance?.replace(/\/(?=[^/]*\d)/g, '-'),
  });
}

/** A flat's address as that of its whole building. */
export const withoutUnit = <Address extends TypedAddress & { addressText: string }>(
  place: Address,
) => ({
  ...place,
  addressText: spellAddress(parseBuilding(place), place),
  floor: null,
  unit: null,
});

/** Gives words typed without Turkish letters those of a known name: "ornek sk 5" and Örnek Sk. */
export const withLettersOf = (name: string, typed: string): string =>
  typed.replace(
    /(?<![^ .,])[a-z]+(?![^ .,])/gi,
    (word) => name.split(/[ .]/).find((known) => fold(known) === fold(word)) ?? word,
  );
