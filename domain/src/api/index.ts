import { accountEndpoints } from './accounts';
import { geoEndpoints } from './geo';
import { placeEndpoints } from './places';
import { reviewEndpoints } from './reviews';
import { systemEndpoints } from './system';

/** The one contract: the server's routes, the app's calls and OpenAPI all derive from it. */
export const api = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...placeEndpoints,
  ...reviewEndpoints,
  ...geoEndpoints,
};

export type Api = typeof api;
export type EndpointName = keyof Api;
