import type { FastifyInstance } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal, SECOND } from '@rental/domain';
import { networkOf } from '../infra/network';

/** Loose, because a mobile carrier puts thousands of people behind one address. */
const REQUESTS_PER_MINUTE = 30_000;

export function limitByNetwork(server: FastifyInstance, points = REQUESTS_PER_MINUTE) {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  server.addHook('onRequest', async ({ ip }) => {
    await limiter.consume(networkOf(ip)).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal('rate_limited', { retryAfter: Math.ceil(msBeforeNext / SECOND) });
    });
  });
}
