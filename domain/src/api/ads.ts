import type { InferType } from 'yup';
import type { Endpoints } from './endpoint';
import { reply } from './replies';

const ad = reply.object({ id: reply.id });
export type Ad = InferType<typeof ad>;

export const adEndpoints = {} as const satisfies Endpoints;
