import type { FastifyInstance } from 'fastify';
import { Refusal, SECOND } from '@rental/domain';
import type { Engine } from '../infra/database/engine';

export const MAX_WAITING = 500;

const BUSY = new Refusal('unavailable', { retryAfter: 5 });

/**
 * A busy Node accepts one connection per turn of its loop, and the rest queue where it cannot count
 * them. A long run of turns that each bring one shows that queue.
 */
function watchArrivals({ server }: FastifyInstance): () => boolean {
  let inARow = 0;
  let since = 0;
  function endRunUnlessGrown(seen: number) {
    if (inARow > seen) setImmediate(endRunUnlessGrown, inARow);
    else inARow = 0;
  }
  server.on('connection', () => {
    if (inARow++ > 0) return;
    since = performance.now();
    setImmediate(endRunUnlessGrown, 0);
  });
  return () => inARow > MAX_WAITING / 2 && performance.now() - since > SECOND;
}

/**
 * Turns new requests away while too many wait for the database or to be accepted. A queue's length,
 * unlike a delay, is never reached by a few callers on a slow machine.
 */
export function shedOverload(server: FastifyInstance, { waiting }: Engine) {
  const crowded = watchArrivals(server);
  server.addHook('onRequest', (request, reply, done) => {
    if (waiting() < MAX_WAITING && !crowded()) done();
    // Sent before the last one was answered: one such caller could queue requests without end.
    else if (!reply.raw.socket) request.socket.destroy();
    // Held back, or callers that retry at once would take the processor from those being served.
    else setTimeout(done, SECOND / 10, BUSY);
  });
}
