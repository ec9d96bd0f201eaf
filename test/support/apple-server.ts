import { generateKeyPairSync, hash, randomUUID, sign, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

const CLIENT_ID = 'community.rentalreviews.app';
const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

export const newAppleKey = () => ({
  kid: randomUUID(),
  ...generateKeyPairSync('rsa', { modulusLength: 2048 }),
});

export const newDeveloperKey = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** Stands in for Apple's key, token and revocation endpoints, on loopback. */
export async function startAppleServer() {
  const apple = { key: newAppleKey(), developer: newDeveloperKey(), down: false, revoked: [] };

  function isDevelopers(secret) {
    const [header, claims, signature] = secret.split('.');
    return verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      { key: apple.developer.publicKey, dsaEncoding: 'ieee-p1363' },
      Buffer.from(signature, 'base64url'),
    );
  }

  const http = createServer(async (request, response) => {
    const answer = (status, body = {}) =>
      response.writeHead(status, { connection: 'close' }).end(JSON.stringify(body));
    if (apple.down) return answer(503);
    if (request.url === '/auth/keys')
      return answer(200, {
        keys: [
          { ...apple.key.publicKey.export({ format: 'jwk' }), kid: apple.key.kid, alg: 'RS256' },
        ],
      });
    const form = new URLSearchParams(await text(request));
    if (form.get('client_id') !== CLIENT_ID || !isDevelopers(form.get('client_secret')))
      return answer(400, { error: 'invalid_client' });
    if (form.get('code') === 'expired') return answer(400, { error: 'invalid_grant' });
    if (request.url === '/auth/token')
      return answer(200, { refresh_token: `refresh for ${form.get('code')}` });
    apple.revoked.push(form.get('token'));
    return answer(200);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${http.address().port}`;

  return Object.assign(apple, {
    settings: {
      APPLE_URL: url,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_KEY_ID: 'KEY',
      APPLE_PRIVATE_KEY: apple.developer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    identityToken(claims, { kid, privateKey } = apple.key) {
      const signed = `${encode({ alg: 'RS256', kid })}.${encode({ iss: url, aud: CLIENT_ID, sub: 'person', exp: 4e9, ...claims })}`;
      return `${signed}.${sign('sha256', Buffer.from(signed), privateKey).toString('base64url')}`;
    },
    /** What a device would send us. */
    credential(claims = {}, key = apple.key) {
      const nonce = randomUUID();
      return {
        nonce,
        authorizationCode: randomUUID(),
        identityToken: apple.identityToken({ nonce: hash('sha256', nonce), ...claims }, key),
      };
    },
    close: () => once(http.close(), 'close'),
  });
}
