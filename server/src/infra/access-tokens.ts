import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND, type Role } from '@rental/domain';

const ALGORITHM = 'HS256';
const LIFETIME = 15 * MINUTE;

export interface Claims {
  sub: string;
  role: Role;
  /** The sign-in that the token belongs to. */
  sid: string;
}

export async function accessTokens(secret: string, now: () => Date) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);
  // Checking a signature takes a trip to another thread, and one token comes many times.
  const genuine = new LRUCache<string, Claims & { exp: number }>({ max: 5000 });

  return {
    sign: (claims: Claims) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(now())
        .setExpirationTime(new Date(now().getTime() + LIFETIME))
        .sign(key),

    async verify(token: string): Promise<Claims | null> {
      const known = genuine.get(token);
      if (known) return now().getTime() < known.exp * SECOND ? known : null;
      try {
        const { payload } = await jwtVerify<Claims & { exp: number }>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sub', 'sid', 'exp'],
          currentDate: now(),
        });
        genuine.set(token, payload);
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}

export type AccessTokens = Awaited<ReturnType<typeof accessTokens>>;
