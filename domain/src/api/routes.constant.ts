import { api, type EndpointName } from '.';
import type { Endpoint, Route } from './endpoint';

/** The endpoint table without its schemas, which only forms and the server need. */
export default Object.fromEntries(
  Object.entries<Endpoint>(api).map(([name, { method, path, access, produces, consumes }]) => [
    name,
    { method, path, access, produces, consumes },
  ]),
) as Record<EndpointName, Route>;
