import { hash } from 'node:crypto';
import { createRemoteJWKSet, errors, importPKCS8, jwtVerify, SignJWT } from 'jose';
import { Refusal, SECOND } from '@rental/domain';
import type { Services } from '../../infra/services';

const TIMEOUT = 4 * SECOND;

/** The faults of Apple's key server, as opposed to those of a token. */
const OUTAGES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

interface IdentityClaims {
  sub: string;
  nonce: string;
  email?: string;
  email_verified?: boolean | string;
}

function connect({ settings, now, log }: Services) {
  const {
    APPLE_URL: issuer,
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: kid,
    APPLE_PRIVATE_KEY: privateKey,
  } = settings;
  if (!clientId || !teamId || !kid || !privateKey) return null;
  // A token signed with a key that we have not seen makes jose fetch the set again.
  const keys = createRemoteJWKSet(new URL('/auth/keys', issuer), {
    timeoutDuration: TIMEOUT,
    cooldownDuration: SECOND,
  });

  /** The operator's fault, which the person who is signing in must not be blamed for. */
  function failOnSettings(reason: string | undefined): never {
    log.error(
      { reason },
      'the Apple key does not work: check APPLE_PRIVATE_KEY, APPLE_KEY_ID, APPLE_TEAM_ID and APPLE_CLIENT_ID',
    );
    throw new Refusal('unavailable');
  }

  const clientSecret = async () =>
    new SignJWT({ iss: teamId, sub: clientId, aud: issuer })
      .setProtectedHeader({ alg: 'ES256', kid })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(await importPKCS8(privateKey, 'ES256'));

  const post = async (path: string, fields: Record<string, string>) => {
    const secret = await clientSecret().catch(() => failOnSettings('not the text of a .p8 file'));
    const body = new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields });
    const response = await fetch(new URL(path, issuer), {
      method: 'POST',
      body,
      signal: AbortSignal.timeout(TIMEOUT),
    }).catch(() => undefined);
    if (response?.ok) return response;
    if (response?.status !== 400) throw new Refusal('unavailable');
    const { error } = (await response.json()) as { error?: string };
    // Of Apple's refusals, only this one is about the person's code.
    if (error !== 'invalid_grant') failOnSettings(error);
    throw new Refusal('apple_refused');
  };

  return {
    async verify(identityToken: string, nonce: string) {
      const checks = {
        issuer,
        audience: clientId,
        algorithms: ['RS256'],
        requiredClaims: ['sub', 'exp'],
        currentDate: now(),
      };
      const { payload } = await jwtVerify<IdentityClaims>(identityToken, keys, checks).catch(
        (error: unknown) => {
          if (error instanceof errors.JWTClaimValidationFailed && error.claim === 'aud')
            log.warn(
              { app: error.payload.aud },
              'an Apple sign-in came from an app other than APPLE_CLIENT_ID',
            );
          const tokenIsBad = error instanceof errors.JOSEError && !OUTAGES.includes(error.code);
          throw new Refusal(tokenIsBad ? 'apple_refused' : 'unavailable');
        },
      );
      // The app gave Apple only the hash, so someone who has seen the token still lacks the nonce.
      if (payload.nonce !== hash('sha256', nonce)) throw new Refusal('apple_refused');
      const email =
        String(payload.email_verified) === 'true' ? payload.email?.toLowerCase() : undefined;
      return { subject: payload.sub, email: email ?? null };
    },

    async refreshTokenFor(code: string) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      return ((await response.json()) as { refresh_token: string }).refresh_token;
    },

    revoke: (token: string) => post('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
  };
}

const connections = new WeakMap<Services, ReturnType<typeof connect>>();

/** Apple's servers, or null where Sign in with Apple is not set up. */
export function appleApi(services: Services) {
  if (!connections.has(services)) connections.set(services, connect(services));
  return connections.get(services) ?? null;
}
