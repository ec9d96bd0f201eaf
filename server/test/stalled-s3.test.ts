import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { afterAll, expect, test } from 'vitest';
import { MB } from '@rental/domain';
import { s3Store } from '../src/infra/files/s3';
import { Outage } from '../src/infra/outage';

const TIMEOUT = 1000;

// A timeout has been lost with a request that was collected while its reply was awaited.
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

let failures = 0;
const REPLIES = {
  silent: () => collectGarbage(),
  halfway: (reply) => reply.write('half', () => setTimeout(collectGarbage, 100)),
  large: (reply) => reply.end(Buffer.alloc(MB)),
  flaky: (reply) => reply.writeHead(failures++ === 0 ? 503 : 200).end(),
};
const server = createServer(({ url }, reply) => REPLIES[url.split('/').at(-1)](reply));
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close().closeAllConnections());

const files = s3Store(
  {
    S3_ENDPOINT: `http://127.0.0.1:${server.address().port}`,
    S3_BUCKET: 'rental',
    S3_REGION: 'us-east-1',
  },
  TIMEOUT,
);

test.concurrent.for([
  ['a put', () => files.put('silent', Buffer.from('photo'))],
  ['a get', () => files.get('silent')],
  ['a removal', () => files.remove('silent')],
  ['a body', async () => buffer(await files.get('halfway'))],
])('%s that stalls is given up as an outage', async ([, call], { expect }) => {
  await expect(call()).rejects.toEqual(new Outage('S3 did not answer: it stalled'));
});

test.concurrent('a slow reader is not taken for a stall', async ({ expect }) => {
  const stream = await files.get('large');
  await once(stream, 'readable');
  await sleep(1.2 * TIMEOUT);
  expect((await buffer(stream)).length).toBe(MB);
});

test('one passing failure is tried again', async () => {
  await files.put('flaky', Buffer.from('photo'));
  expect(failures).toBe(2);
});
