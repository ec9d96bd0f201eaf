import type { InferType } from 'yup';
import { api } from '@rental/domain';

export const addressSchema = api.createPlace.input.omit([
  'idempotencyKey',
  'lat',
  'lon',
  'approximate',
  'concealed',
]);

/** A place before it has a pin. */
export type Address = InferType<typeof addressSchema>;
