import {
  DISTRICT_LEVELS,
  invalidField,
  tidyAddress,
  type District,
  type TypedAddress,
} from '@rental/domain';
import { requireDistrict } from './districts';

/** An address as it is stored: in a district on the list, and with no floor or unit in its text. */
export function requireAddress(typed: TypedAddress & District & { addressText: string }) {
  const missing = DISTRICT_LEVELS.find((level) => !typed[level]);
  if (missing) throw invalidField(missing, 'required');
  const { addressText, floor, unit, city, county, neighbourhood } = requireDistrict(typed);
  const address = tidyAddress({ addressText, floor, unit, city, county, neighbourhood });
  if (!address.addressText) throw invalidField('addressText', 'no_street');
  return address;
}
