import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@rental/domain';
import { startJobLoop } from '../src/infra/job-loop';
import { testServer } from './support/test-server';

const server = await testServer();

const aJob = (every, run = async () => {}) => ({ name: randomUUID(), every, run: vi.fn(run) });

/** Starts a loop. `settled` waits until it has looked for due jobs afresh. */
async function instance(...jobs) {
  const alwaysDue = aJob(0);
  const stop = await startJobLoop(server.services, [...jobs, alwaysDue]);
  onTestFinished(stop);
  function settled() {
    alwaysDue.run.mockClear();
    return vi.waitUntil(() => alwaysDue.run.mock.calls.length >= 2, { timeout: MINUTE });
  }
  await settled();
  return { stop, settled };
}

async function runsAfter(wait, job, ...instances) {
  server.advanceClock(wait);
  await Promise.all(instances.map(({ settled }) => settled()));
  return job.run.mock.calls.length;
}

test('three instances run a job once each time that it is due', async () => {
  const job = aJob(HOUR);
  const instances = await Promise.all([instance(job), instance(job), instance(job)]);
  expect(await runsAfter(59 * MINUTE, job, ...instances)).toBe(1);
  expect(await runsAfter(MINUTE, job, ...instances)).toBe(2);
});

test('a restart keeps the timetable', async () => {
  const job = aJob(HOUR);
  await (await instance(job)).stop();
  expect(await runsAfter(5 * MINUTE, job, await instance(job))).toBe(1);
});

test('a job that fails is logged, and tried again after a minute', async () => {
  const job = aJob(HOUR, () => Promise.reject(new Error('no luck')));
  const loop = await instance(job);
  expect(await runsAfter(50 * SECOND, job, loop)).toBe(1);
  expect(await runsAfter(10 * SECOND, job, loop)).toBe(2);
  expect(server.logLines.join()).toContain('no luck');
});

test('a stuck job holds up no other, passes to another instance, and is awaited at the end', async () => {
  let finish;
  const stuck = new Promise((resolve) => (finish = resolve));
  const job = aJob(HOUR, () => stuck);
  const first = await instance(job);
  expect(await runsAfter(2 * MINUTE, job, first)).toBe(1);
  expect(await runsAfter(0, job, await instance(job))).toBe(2);

  const stopped = vi.fn();
  const stopping = first.stop().then(stopped);
  await instance();
  expect(stopped).not.toHaveBeenCalled();
  finish();
  await stopping;
});
