import type { Endpoints } from './endpoint';

export const moderationEndpoints = {} as const satisfies Endpoints;
