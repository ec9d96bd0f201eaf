import type { InferType } from 'yup';
import { fields, placeFields } from '@rental/domain';

export const addressSchema = fields(placeFields).omit(['lat', 'lon', 'approximate']);

/** A place before it has a pin. */
export type Address = InferType<typeof addressSchema>;
