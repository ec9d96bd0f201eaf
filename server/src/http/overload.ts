import type { FastifyInstance } from 'fastify';
import { Refusal, SECOND } from '@rental/domain';
import type { Engine } from '../infra/database/engine';

export const MAX_WAITING = 500;

const BUSY = new Refusal('unavailable', { retryAfter: 5 });

/**
 * Turns new requests away while too many wait for the database. A length, unlike a delay, is never
 * reached by a few callers on a slow machine.
 */
export function shedOverload(server: FastifyInstance, { waiting }: Engine) {
  server.addHook('onRequest', (request, reply, done) => {
    if (waiting() < MAX_WAITING) done();
    // Sent before the last one was answered: one such caller could queue requests without end.
    else if (!reply.raw.socket) request.socket.destroy();
    // Held back, or callers that retry at once would take the processor from those being served.
    else setTimeout(done, SECOND / 10, BUSY);
  });
}
