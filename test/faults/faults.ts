import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { SECOND } from '@rental/domain';
import { startPgBouncer } from '../../scripts/pgbouncer';
import { STATEMENT_TIMEOUT } from '../../server/src/infra/database/timeouts';
import { S3_TIMEOUT } from '../../server/src/infra/files/s3';
import { aPdf } from '../../server/test/support/files';
import { openLine } from '../../server/test/support/line';
import { sendBadRequests } from './bad-requests';
import { overload } from './overload';
import { behind, startCaddy, startNginx } from './proxies';
import { stopUploadsHalfway, trickle } from './slow-senders';

async function killInstances({ instances }, crowd, { kills }) {
  for (let kill = 0; kill < kills; kill++) {
    const instance = instances[kill % instances.length];
    await crowd.writes(randomInt(10, 30));
    await instance.stop('SIGKILL');
    await instance.start();
  }
  return `${kills} kills`;
}

/** Once cleanly, and once as a crash that it must recover from. */
async function restartPostgres({ postgres }, crowd) {
  for (const signal of ['SIGINT', 'SIGQUIT']) {
    await postgres.halt(signal);
    await crowd.meets('unavailable');
    await postgres.start();
    await crowd.writes(20);
  }
}

/** Gives a note of how long the 503 took, which must be little more than `limit`. */
async function expectUnavailable(limit, url, request) {
  const sent = performance.now();
  const signal = AbortSignal.timeout(limit + 5 * SECOND);
  assert.equal((await fetch(url, { ...request, signal })).status, 503);
  return `503 after ${((performance.now() - sent) / SECOND).toFixed(1)} s`;
}

async function reachPostgresOverLine(site, onClose) {
  site.postgresLine = await openLine(site.postgres.url);
  onClose(site.postgresLine.close);
  return { DATABASE_URL: site.postgresLine.url };
}

async function silenceConnections({ postgresLine, instances }) {
  const health = `${instances[0].url}/api/v1/health`;
  // Fills the pool, so that the next request cannot get a new connection.
  await Promise.all(Array.from({ length: 100 }, () => fetch(health)));
  postgresLine.silenceOpenConnections();
  return expectUnavailable(STATEMENT_TIMEOUT, health);
}

async function reachPostgresThroughPooler({ postgres }, onClose) {
  const pooler = await startPgBouncer(postgres.url);
  onClose(pooler.stop);
  return { DATABASE_URL: pooler.url };
}

const breakMail = (state) =>
  async function ({ mail }, crowd) {
    mail.state = state;
    await crowd.meets('mail_unavailable');
    mail.state = 'up';
  };

async function stopFileStore({ s3 }, crowd) {
  await s3.halt();
  await crowd.meets('unavailable');
  await s3.start();
}

async function fillFileStore({ s3 }, crowd) {
  await s3.setFull(true);
  await crowd.meets('unavailable');
  await s3.setFull(false);
}

async function stallFileStore({ s3, instances }, crowd) {
  const { id, author } = await crowd.writeReview();
  const { uploadUrl } = await author.call('requestProofUpload', {
    id,
    idempotencyKey: randomUUID(),
  });
  const { pathname, search } = new URL(uploadUrl);
  s3.setStalled(true);
  const upload = { method: 'PUT', body: aPdf(id) };
  return expectUnavailable(S3_TIMEOUT, instances[0].url + pathname + search, upload).finally(() =>
    s3.setStalled(false),
  );
}

/**
 * `run` causes a fault, ends it, and may give a note. Tenants may meet only the `errors` named.
 * `reroute` gives settings that the instances have for this fault alone.
 */
export const CLUSTER_FAULTS = [
  { name: 'kill -9 of an instance', run: killInstances, errors: ['dropped'] },
  { name: 'Postgres restarts', run: restartPostgres, errors: ['unavailable'] },
  {
    name: 'Open connections to Postgres go silent',
    reroute: reachPostgresOverLine,
    run: silenceConnections,
    errors: ['unavailable'],
  },
  {
    name: 'PgBouncer in transaction mode',
    reroute: reachPostgresThroughPooler,
    run: (_site, crowd) => crowd.writes(300),
    errors: [],
  },
  { name: 'SMTP is down', run: breakMail('down'), errors: ['mail_unavailable'] },
  { name: 'SMTP hangs', run: breakMail('hanging'), errors: ['mail_unavailable'] },
  { name: 'The file store is full', run: fillFileStore, errors: ['unavailable'] },
  // A photo that is on its way from the store breaks off.
  { name: 'The file store is down', run: stopFileStore, errors: ['unavailable', 'dropped'] },
  { name: 'The file store stalls', run: stallFileStore, errors: ['unavailable', 'dropped'] },
  { name: 'Forged addresses behind nginx', run: behind(startNginx), errors: [] },
  { name: 'Forged addresses behind Caddy', run: behind(startCaddy), errors: [] },
  { name: 'Uploads stop halfway', run: stopUploadsHalfway, errors: [] },
  { name: '200 clients send a byte a second', run: trickle, errors: [] },
  { name: 'Bad requests', run: sendBadRequests, errors: [] },
];

export const EMBEDDED_FAULT = {
  name: 'kill -9 of the embedded database',
  run: killInstances,
  errors: ['dropped'],
};

export const OVERLOAD = {
  name: 'Ten times the load',
  run: overload,
  errors: ['unavailable', 'dropped'],
};
