import type { InferType } from 'yup';
import { api, check, placeTitle, tidyAddress } from '@rental/domain';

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

export const checkAddress = (form: object) => check(addressSchema, tidied(form), new Date());

/** The title that a form, finished or not, would give its place. */
export const titleOf = (form: object) => placeTitle(tidied(form));
