import type { Endpoints } from './endpoint';

export const communityEndpoints = {} as const satisfies Endpoints;
