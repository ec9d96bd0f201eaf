import type { InferType } from 'yup';
import { api, check, placeTitle, tidyAddress, type Checked, type FieldError } from '@rental/domain';

const addressSchema = api.createPlace.input.omit([
  'idempotencyKey',
  'lat',
  'lon',
  'approximate',
  'concealed',
]);

/** A place before it has a pin. */
export type Address = InferType<typeof addressSchema>;

const tidied = (form: object) => tidyAddress(addressSchema.cast(form, { assert: false }));

export function checkAddress(form: { addressText?: string }): Checked<Address> {
  const checked = check(addressSchema, tidied(form), new Date());
  if (!checked.errors || !form.addressText?.trim()) return checked;
  // Tidying leaves nothing of a text that only repeats the district.
  const errors = checked.errors.map((error): FieldError =>
    error.field === 'addressText' && error.code === 'required'
      ? { ...error, code: 'no_street' }
      : error,
  );
  return { errors };
}

/** The title that a form, finished or not, would give its place. */
export const titleOf = (form: object) => placeTitle(tidied(form));
