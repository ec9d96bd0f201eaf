import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { MINUTE, SECOND } from '@rental/domain';

/** For the headers to arrive, and again for a JSON body. */
const SENDING_TIME = 15 * SECOND;

const SHUTDOWN_GRACE = 8 * SECOND;

export const CONNECTION_LIMITS = {
  http: { headersTimeout: SENDING_TIME, connectionsCheckingInterval: 2 * SECOND },
  // A 10 MB proof on a poor mobile link.
  requestTimeout: 15 * MINUTE,
  // Silence. Longer than an upload may stall, and than proxies keep an idle connection.
  connectionTimeout: 75 * SECOND,
};

export const limitSendingTime: onRequestHookHandler = ({ raw }, _reply, done) => {
  const timer = setTimeout(() => raw.complete || raw.destroy(), SENDING_TIME).unref();
  raw.once('close', () => clearTimeout(timer));
  done();
};

/** Stops listening, and gives the requests under way some time to finish. */
export async function drain(server: FastifyInstance) {
  // Node closes only the connections that are idle at the start.
  const sweep = setInterval(() => server.server.closeIdleConnections(), SECOND / 10);
  const cutOff = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_GRACE);
  await server.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}
