import { parseAddress } from '../address/parse';
import { districtLabel } from '../districts/list';
import { fold } from '../text';
import { buildingAddressOf, matchKeys, type BuildingAddress, type PinnedAddress } from './identify';
import { isSameBuilding, isSameEstate } from './same-building';

/** A building, estate or street that someone looked for or, without a text, a neighbourhood. */
export interface SoughtAddress {
  addressText: string | null;
  city: string;
  county: string;
  neighbourhood: string | null;
}

const read = ({ addressText, city, county, neighbourhood }: SoughtAddress) =>
  buildingAddressOf({
    ...{ addressText: addressText ?? '', city, county, neighbourhood: neighbourhood ?? '' },
    ...{ lat: 0, lon: 0 },
  });

const streetKeys = ({ street, county, city }: BuildingAddress) =>
  street?.keys.map((key) => `${key} *|${county}|${city}`) ?? [];

/** A name without a label may be a street's as well as a building's. */
function keysOfWholeStreet(address: BuildingAddress) {
  const { door, building, estate } = parseAddress(address.addressText);
  if (door ?? building ?? estate) return [];
  return streetKeys({ ...address, street: address.street ?? address.building });
}

/** It shares one of these with `keysAround` each place that it covers. */
export function keysOfSought(sought: SoughtAddress): string[] {
  if (!sought.addressText) return [districtLabel(sought)];
  const address = read(sought);
  return [...matchKeys(address), ...keysOfWholeStreet(address)];
}

export function keysAround(place: PinnedAddress): string[] {
  const address = buildingAddressOf(place);
  return [districtLabel(place), ...matchKeys(address), ...streetKeys(address)];
}

/**
 * Missed news is worse than a namesake's, and people get the neighbourhood wrong. So an address is
 * taken to stand where the place does, and to agree with it in whatever it leaves unsaid.
 */
export function covers(sought: SoughtAddress, place: PinnedAddress): boolean {
  if (sought.city !== place.city || sought.county !== place.county) return false;
  if (!sought.addressText) return sought.neighbourhood === place.neighbourhood;

  const found = { ...buildingAddressOf(place), approximate: false };
  const typed = read(sought);
  if (keysOfWholeStreet(typed).some((key) => streetKeys(found).includes(key))) return true;

  const { lat, lon, neighbourhood } = found;
  const there = { ...typed, lat, lon, neighbourhood };
  for (const part of ['entrance', 'block', 'phase'] as const) there[part] ||= found[part];
  const isWholeEstate = !typed.door && !typed.blockText && !typed.building;
  return (isWholeEstate ? isSameEstate : isSameBuilding)(there, found);
}

export const isSameSought = (a: SoughtAddress, b: SoughtAddress): boolean =>
  a.city === b.city &&
  a.county === b.county &&
  fold(a.addressText ?? '') === fold(b.addressText ?? '') &&
  (a.addressText !== null || a.neighbourhood === b.neighbourhood);
