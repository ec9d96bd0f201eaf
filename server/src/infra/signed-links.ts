import { timingSafeEqual } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { API_PREFIX, Refusal } from '@rental/domain';
import { keyedHash } from './secret';
import type { ReadServices } from './services';

/** Where the caller reaches this server. A `Host` header can hold anything, such as a path. */
export const originOf = ({ settings }: ReadServices, { protocol, host }: FastifyRequest): string =>
  settings.PUBLIC_URL ?? `${protocol}://${host.replace(/[^\w.:[\]-].*/, '')}`;

export const apiUrlOf = (services: ReadServices, request: FastifyRequest): string =>
  originOf(services, request) + API_PREFIX;

/** Grants whatever `grant` describes until a moment, given in milliseconds. */
export const sign = ({ secret }: ReadServices, grant: string, until: number): string =>
  `${until}.${keyedHash(secret, 'link', `${until} ${grant}`)}`;

/** Gives the one of `grants` that a signature was made for, or refuses it. */
export function verify(services: ReadServices, signature: string, ...grants: string[]): string {
  const until = parseInt(signature);
  const given = Buffer.from(signature);
  const granted = grants.find((grant) => {
    const expected = Buffer.from(sign(services, grant, until));
    return expected.length === given.length && timingSafeEqual(expected, given);
  });
  if (!granted) throw new Refusal('link_invalid');
  if (services.now().getTime() >= until) throw new Refusal('link_expired');
  return granted;
}
