import { blockKey, entranceKey, initialsOf, streetKind, type NameKind } from '../address/names';
import { afterDistrict, ownWords } from '../address/own-district';
import type { AddressPart } from '../address/parse';
import { parseBuilding, spellAddress, spellBlock, spellPart } from '../address/tidy';
import { bareWords } from '../address/words';
import type { District } from '../districts/list';
import type { Point } from '../geo';

export interface PinnedAddress extends District, Point {
  addressText: string;
  unit?: string | null;
  approximate?: boolean;
}

export interface Name {
  text: string;
  kind: NameKind;
  /** Two names are one if they share a key, or if one's initials are a key of the other. */
  keys: string[];
  initials?: string;
}

/** What a place's address says of its building. What it does not say is empty. */
export interface BuildingAddress extends District, Point {
  approximate: boolean;
  addressText: string;
  /** The same without its phase and block, which `blockText` has. */
  estateText: string;
  blockText: string;
  street?: Name;
  building?: Name;
  estate?: Name;
  door: string;
  entrance: string;
  phase: string;
  block: string;
}

export function buildingAddressOf(place: PinnedAddress): BuildingAddress {
  const { city, county, neighbourhood, lat, lon, approximate = false } = place;
  const address = parseBuilding(place);

  function nameOf(part: AddressPart | undefined): Name | undefined {
    const text = part && spellPart(address, part, ownWords(address, part, place));
    if (!text) return undefined;
    const { words } = part;
    const spellings = [words, bareWords(words), bareWords(afterDistrict(words, place))];
    const keys = [...new Set(spellings.map((each) => each.join('')))];
    return { text, kind: streetKind(part), keys, initials: initialsOf(words) };
  }

  const [street, estate] = [nameOf(address.street), nameOf(address.estate)];
  // With nothing else to go by, any name is the building's: Varyap Meridian.
  const unlabelled = address.door || estate ? [] : address.parts.filter(({ label }) => !label);
  const addressText = spellAddress(address, place) || place.addressText;
  const blockText = spellBlock(address);
  const whole = { ...address, phase: undefined, block: undefined };
  return {
    ...{
      city,
      county,
      neighbourhood,
      lat,
      lon,
      approximate,
      addressText,
      blockText,
      street,
      estate,
    },
    estateText: (blockText && spellAddress(whole, place)) || addressText,
    building: [address.building, ...unlabelled].map(nameOf).find(Boolean),
    door: address.door ?? '',
    entrance: entranceKey(address),
    phase: address.phase ?? '',
    block: blockKey(address),
  };
}

/** Two spellings of a street agree on this many letters at their start or at their end. */
export const KEY_LETTERS = 4;

/** Two addresses in one building or estate always share one of these. */
export function matchKeys({ city, county, street, building, estate, door }: BuildingAddress) {
  const keysOf = (name?: Name) => (name ? [...name.keys, name.initials ?? []].flat() : []);
  const ends = keysOf(street).flatMap((key) => [
    key.slice(0, KEY_LETTERS),
    key.slice(-KEY_LETTERS),
  ]);
  const doors = door ? (street ? ends : ['']).map((key) => `${key} ${door}`) : [];
  const keys = new Set([...doors, ...keysOf(building), ...keysOf(estate)]);
  return [...keys].map((key) => `${key}|${county}|${city}`);
}
