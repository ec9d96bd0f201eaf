import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@rental/domain';
import { fromSomewhere } from './caller';

const MAX_CONNECTIONS = 15_000;

/** How long the app waits. */
const PATIENCE = 10 * SECOND;

/** One read of a place to three edits of a review, ready-made so that sending costs little. */
const requestsFor = (reviews) =>
  reviews.flatMap(({ id, placeId, author }) => {
    const head = `HTTP/1.1\r\nhost: x\r\nx-forwarded-for: ${fromSomewhere()['x-forwarded-for']}\r\n`;
    const edit = `PATCH /api/v1/reviews/${id} ${head}authorization: Bearer ${author.accessToken}\r\ncontent-type: application/json\r\ncontent-length: 13\r\n\r\n`;
    return [
      `GET /api/v1/places/${placeId} ${head}\r\n`,
      ...[1, 3, 5].map((stars) => `${edit}{"overall":${stars}}`),
    ];
  });

/** Like a proxy, it sends each request on an idle connection or else on a new one. */
function bareProxy(url, requests) {
  const [all, idle] = [new Set(), []];
  function open() {
    const socket = connect(new URL(url).port, '127.0.0.1');
    all.add(socket);
    socket.on('error', () => {}).on('close', () => all.delete(socket));
    return socket.on('data', (bytes) => {
      const status = /^HTTP\/1.1 (\d+)/.exec(bytes.toString('latin1', 0, 12))?.[1];
      if (status) socket.emit('status', status);
    });
  }
  const send = () =>
    new Promise((resolve) => {
      if (idle.length === 0 && all.size >= MAX_CONNECTIONS) return resolve('unsent');
      const socket = idle.pop() ?? open();
      const timer = setTimeout(() => socket.destroy() && resolve('unanswered'), PATIENCE);
      socket.write(requests[randomInt(requests.length)]);
      socket.once('status', (status) => {
        clearTimeout(timer);
        idle.push(socket);
        resolve(status);
      });
    });
  return { send, close: () => all.forEach((socket) => socket.destroy()) };
}

/** An edit past its author's daily limit is refused inside its transaction, so it is work done too. */
const SERVED = ['200', '429'];

async function servedPerSecond(send) {
  let served = 0;
  const end = performance.now() + 2 * SECOND;
  await Promise.all(
    Array.from({ length: 32 }, async () => {
      while (performance.now() < end) if (SERVED.includes(await send())) served++;
    }),
  );
  return Math.round(served / 2);
}

/** Finds what one instance can serve, then sends it ten times that, whatever it answers. */
export async function overload({ instances: [instance] }, crowd, { overloadSeconds }) {
  while (crowd.reviews.length < 30) await crowd.writes(10);
  const { send, close } = bareProxy(instance.url, requestsFor(crowd.reviews));
  const capacity = Math.max(await servedPerSecond(send), await servedPerSecond(send));

  const outcomes = { 200: 0, 429: 0, 503: 0, unanswered: 0, unsent: 0 };
  const offered = [];
  const started = performance.now();
  for (let seconds = 0; seconds < overloadSeconds; await sleep(5)) {
    seconds = Math.min(overloadSeconds, (performance.now() - started) / SECOND);
    while (offered.length < 10 * capacity * seconds)
      offered.push(send().then((outcome) => outcomes[outcome]++));
  }
  const kilobytes = Number(execFileSync('ps', ['-o', 'rss=', '-p', instance.pid]));
  await Promise.all(offered).finally(close);

  const { 200: served, 429: limited, 503: refused, unanswered, unsent, ...others } = outcomes;
  assert.deepEqual(Object.keys(others), []);
  assert(served > 0, 'Nothing was served.');
  return `serves ${capacity}/s; of ${offered.length} offered in ${overloadSeconds} s, ${served} were served, ${limited} met the edit limit, ${refused} got 503, ${unanswered} timed out and ${unsent} found no connection; ${Math.round(kilobytes / 1024)} MB resident`;
}
