import type { InferType } from 'yup';
import {
  check,
  fields,
  placeFields,
  tidyAddress,
  type Checked,
  type District,
  type FieldError,
} from '@rental/domain';

const addressSchema = fields(placeFields).omit(['lat', 'lon', 'approximate']);

/** A place before it has a pin. */
export type Address = InferType<typeof addressSchema>;

/** An address as it stands in the form, finished or not. */
export type AddressForm = Partial<District> &
  Pick<Address, 'type'> &
  Record<'addressText' | 'floor' | 'unit', string>;

export const addressFormOf = (address: Partial<Address>): AddressForm => ({
  ...address,
  type: address.type ?? 'home',
  addressText: address.addressText ?? '',
  floor: address.floor ?? '',
  unit: address.unit ?? '',
});

export const tidied = (form: Partial<AddressForm>) =>
  tidyAddress(addressSchema.cast(form, { assert: false }));

export function checkAddress(form: AddressForm): Checked<Address> {
  const checked = check(addressSchema, tidied(form), new Date());
  if (!checked.errors || !form.addressText.trim()) return checked;
  // Tidying leaves nothing of a text that only repeats the district.
  const errors = checked.errors.map((error): FieldError =>
    error.field === 'addressText' && error.code === 'required'
      ? { ...error, code: 'no_street' }
      : error,
  );
  return { errors };
}
