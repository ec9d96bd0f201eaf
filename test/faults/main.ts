// Breaks things under a crowd of tenants, all on loopback, and checks that nothing was lost.
import assert from 'node:assert/strict';
import { parseArgs } from 'node:util';
import { MINUTE, SECOND } from '@rental/domain';
import { audit } from './audit';
import { startCrowd } from './crowd';
import { verifySystemdUnit } from './documented';
import { CLUSTER_FAULTS, EMBEDDED_FAULT, OVERLOAD } from './faults';
import { startCluster, startEmbedded } from './sites';

const { short, only } = parseArgs({
  options: { short: { type: 'boolean' }, only: { type: 'string', default: '' } },
}).values;

const SIZES = short
  ? { kills: 3, badRequests: 2000, overloadSeconds: 3 }
  : { kills: 20, badRequests: 10_000, overloadSeconds: 15 };

const closers = [];
const onClose = (step) => closers.push(step);
const rows = [];

const restart = ({ instances }, settings) =>
  Promise.all(instances.map((instance) => instance.stop().then(() => instance.start(settings))));

async function survive(site, { name, reroute, run, errors: allowed }) {
  if (!name.includes(only)) return;
  console.error(`${Math.round(performance.now() / SECOND)} s: ${name}`);
  if (reroute) await restart(site, await reroute(site, onClose));
  const crowd = startCrowd(site);
  await crowd.writes(30);
  const note = await run(site, crowd, SIZES);

  const ended = performance.now();
  await Promise.all(site.instances.map((instance) => crowd.visit([instance])));
  const back = `${((performance.now() - ended) / SECOND).toFixed(1)} s`;
  await crowd.leave();

  const { tally, acknowledged } = crowd;
  const { lost, doubled, broken } = await site.inspect((services) => audit(services, acknowledged));
  const met = Object.entries(tally.errors)
    .map(([code, count]) => `${count} ${code}`)
    .join(', ');
  const counts = [acknowledged, lost, doubled, broken].map(({ length }) => length);
  rows.push([name, tally.requests, ...counts, met || 'none', back, note ?? '']);
  const unexpected = Object.keys(tally.errors).filter((code) => !allowed.includes(code));
  assert.deepEqual([...lost, ...doubled, ...broken, ...unexpected], []);
  if (reroute) await restart(site);
}

let finishing = false;
async function finish(error) {
  if (finishing) return;
  finishing = true;
  const head = [
    'Fault',
    'Requests',
    'Writes',
    'Lost',
    'Doubled',
    'Broken invariants',
    'Errors met',
    'Whole visit after',
    'Notes',
  ];
  for (const row of [head, head.map(() => '---'), ...rows]) console.log(`| ${row.join(' | ')} |`);
  if (error) console.error(error);
  while (closers.length > 0) await closers.pop()();
  process.exit(error ? 1 : 0);
}

for (const event of ['uncaughtException', 'SIGINT', 'SIGTERM']) process.on(event, finish);
setTimeout(finish, 15 * MINUTE, new Error('Service did not return.'));

verifySystemdUnit();
const [cluster, embedded] = [await startCluster(onClose), await startEmbedded(onClose)];
// The embedded database mostly waits for its lock to lapse, so it shares the time.
const alongside = survive(embedded, EMBEDDED_FAULT);
for (const fault of CLUSTER_FAULTS) await survive(cluster, fault);
await alongside;
await survive(cluster, OVERLOAD);
await finish(rows.length === 0 && `No fault's name has "${only}" in it.`);
