import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:https';
import { PROOF } from '@rental/domain';
import { startDaemon } from '../../scripts/daemon';
import { freePort } from '../../scripts/postgres';
import { aPdf } from '../../server/test/support/files';
import { fromSomewhere } from './caller';
import { documented } from './documented';

// The blocks of the docs, with only their ports, paths and certificates changed.

const SITE = 'reviews.example.com';
const UPSTREAM = '127.0.0.1:3000';

export async function startNginx(port, upstream) {
  const selfSigned = `req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=${SITE}`;
  const block = documented('nginx')
    .replace(UPSTREAM, upstream)
    .replace(/listen \[::\].*/g, '')
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace(/\/etc\/letsencrypt\/[^;]+/g, 'site.pem')
    .replaceAll('/var/log/nginx/', '');
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${name};`)
    .join(' ');
  const files = {
    'site.pem': execFileSync('openssl', selfSigned.split(' '), { stdio: 'pipe' }),
    'nginx.conf': `daemon off; pid pid; error_log stderr; events {} http { access_log off; ${scratch}\n${block} }`,
  };
  return startDaemon(['nginx', '-p', '.', '-c', 'nginx.conf'], { port, files });
}

export function startCaddy(port, upstream) {
  const Caddyfile = `{
    admin off
    local_certs
    skip_install_trust
    auto_https disable_redirects
    default_bind 127.0.0.1
    https_port ${port}
  }\n${documented('caddyfile').replace(UPSTREAM, upstream)}`;
  return startDaemon(['caddy', 'run'], { port, files: { Caddyfile } });
}

/** Gives the status. Every request claims to be forwarded for another address. */
async function send(port, localAddress, method, path, body) {
  const type = method === 'PUT' ? 'application/pdf' : 'application/json';
  const headers = { host: SITE, 'content-type': type, ...fromSomewhere() };
  const target = { host: '127.0.0.1', port, servername: SITE, rejectUnauthorized: false };
  const sent = request({ ...target, localAddress, method, path, headers, agent: false }).end(body);
  const [reply] = await once(sent, 'response');
  return reply.resume().statusCode;
}

export const behind = (startProxy) =>
  async function ({ instances }, crowd) {
    const port = await freePort();
    const stop = await startProxy(port, new URL(instances[0].url).host);
    try {
      const { id, author } = await crowd.writeReview();
      // Caddy listens before it has made its certificate.
      while (!(await send(port, '127.0.0.2', 'GET', '/api/v1/health').catch(() => false)))
        await crowd.writes(1);

      const slot = await author.call('requestProofUpload', { id, idempotencyKey: randomUUID() });
      const { pathname, search } = new URL(slot.uploadUrl);
      const largest = aPdf(id).padEnd(PROOF.maxBytes);
      assert.equal(await send(port, '127.0.0.2', 'PUT', pathname + search, largest), 200);

      const body = JSON.stringify({ email: `${randomUUID()}@rental.test` });
      const statuses = [];
      for (const from of [...Array(6).fill('127.0.0.2'), '127.0.0.3'])
        statuses.push(await send(port, from, 'POST', '/api/v1/auth/code', body));
      assert.deepEqual(statuses, [200, 200, 200, 200, 200, 429, 200]);
      return 'limits follow the real address; a 10 MB proof passes';
    } finally {
      await stop();
    }
  };
