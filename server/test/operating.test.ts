import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addMonths, HOUR, MINUTE } from '@rental/domain';
import { freePort } from '../../scripts/postgres';
import { startProduct } from '../../test/support/product';
import { MAX_WAITING } from '../src/http/overload';
import { aPdf, upload } from './support/files';
import { refused, testServer } from './support/test-server';

const METRICS_PORT = String(await freePort());
const server = await testServer({ METRICS_PORT });

async function metric(name) {
  const lines = (await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).split(
    '\n',
  );
  return Number(lines.find((line) => line.startsWith(`${name} `)).split(' ')[1]);
}

test('a reply and its log line share a request id, and the line says nothing of the caller', async () => {
  const { headers } = await server.visitor.send('getPlace', { id: crypto.randomUUID() });
  const line = await vi.waitUntil(() =>
    server.logLines.find((each) => each.includes(headers.get('x-request-id'))),
  );
  expect(JSON.parse(line)).toEqual({
    level: 30,
    time: expect.any(Number),
    reqId: headers.get('x-request-id'),
    method: 'GET',
    route: '/api/v1/places/:id',
    status: 404,
    ms: expect.any(Number),
  });
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('metrics count requests, on their own port only', async () => {
  await server.visitor.call('getHealth');
  expect(
    await metric('rental_request_duration_seconds_count{endpoint="getHealth",status="200"}'),
  ).toBe(1);
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('rental_request');
});

test('metrics tell when the price index is behind', async () => {
  expect(await metric('rental_cpi_months_behind')).toBe(0);
  const { items } = await server.visitor.call('listCpi');
  server.setClock(`${addMonths(items.at(-1).month, 3)}-15T09:00:00Z`);
  expect(await metric('rental_cpi_months_behind')).toBe(2);
});

test("metrics show a queue's age and overdue purges", async () => {
  const { id } = await server.addReview((await server.addPlace()).id);
  const leaver = await server.member();
  await (await server.member()).call('reportReview', { id, reason: 'spam' });
  await server.db
    .updateTable('users')
    .set({ deletedAt: server.services.now() })
    .where('id', '=', leaver.user.id)
    .execute();

  server.advanceClock(25 * HOUR);
  expect(await metric('rental_queue_age_seconds{queue="reports"}')).toBeCloseTo(25 * 3600, 0);
  expect(await metric('rental_queue_age_seconds{queue="appeals"}')).toBe(0);
  expect(await metric('rental_overdue_purges')).toBe(0);
  server.advanceClock(2 * HOUR);
  expect(await metric('rental_overdue_purges')).toBe(1);
});

test.each(['unfinished', 'files'])(
  'an upload gets 503 while the %s folder cannot be written',
  async (name) => {
    const review = await server.addReview((await server.addPlace()).id);
    const folder = join(server.services.settings.DATA_DIR, name);
    rmSync(folder, { recursive: true, force: true });
    writeFileSync(folder, 'in the way');
    expect(await upload(review, 'Proof', aPdf())).toMatchObject(refused(503, 'unavailable'));
    rmSync(folder);
    expect((await upload(review, 'Proof', aPdf())).status).toBe(200);
  },
);

test('a long queue for the database turns new requests away until it is gone', async () => {
  const { engine } = server.services;
  let finish;
  const busy = new Promise((resolve) => (finish = resolve));
  const queue = Array.from({ length: MAX_WAITING + 20 }, () =>
    engine.connect().then(({ release }) => busy.then(release)),
  );
  const reply = await server.visitor.send('getHealth').finally(finish);
  expect(reply).toMatchObject(refused(503, 'unavailable'));
  expect(reply.headers.get('retry-after')).toBe('5');
  await Promise.all(queue);
  expect((await server.visitor.send('getHealth')).status).toBe(200);
});

test('a server that is told to stop finishes the request under way', async () => {
  const product = await startProduct();
  onTestFinished(product.stop);
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${product.url}/api/v1/auth/code`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const restarted = product.restart('SIGTERM');
  await vi.waitFor(() => expect(product.visitor.send('getHealth')).rejects.toThrow(), MINUTE);
  const [reply] = await once(underWay.end('{"email":"late@rental.test"}'), 'response');
  expect(reply.resume().statusCode).toBe(200);
  await restarted;
});
