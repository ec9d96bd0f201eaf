import type { Endpoints } from './endpoint';

export const notificationEndpoints = {} as const satisfies Endpoints;
