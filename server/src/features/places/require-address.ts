import { invalidField, tidyAddress, type District, type TypedAddress } from '@rental/domain';
import { requireDistrict } from './districts';

/** An address as it is stored: in a district on the list, and with no floor or unit in its text. */
export function requireAddress(typed: TypedAddress & District & { addressText: string }) {
  const { addressText, floor, unit } = typed;
  const address = tidyAddress({ addressText, floor, unit, ...requireDistrict(typed) });
  if (!address.addressText) throw invalidField('addressText', 'no_street');
  return address;
}
