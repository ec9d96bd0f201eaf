import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE, type Role } from '@rental/domain';

const ALGORITHM = 'HS256';
const LIFETIME = 15 * MINUTE;

interface Claims {
  sub: string;
  role: Role;
  /** The sign-in that the token belongs to. */
  sid: string;
}

export async function accessTokens(secret: string, now: () => Date) {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);

  return {
    sign: (claims: Claims) =>
      new SignJWT({ ...claims })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(now())
        .setExpirationTime(new Date(now().getTime() + LIFETIME))
        .sign(key),

    async verify(token: string): Promise<Claims | null> {
      try {
        const { payload } = await jwtVerify<Claims>(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['sub', 'sid', 'exp'],
          currentDate: now(),
        });
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}

export type AccessTokens = Awaited<ReturnType<typeof accessTokens>>;
