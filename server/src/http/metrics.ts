import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { HOUR, missingMonths, SECOND } from '@rental/domain';
import { readCpi } from '../features/cpi/read-cpi';
import { readQueueStates } from '../features/moderation/queues';
import { PURGE_AFTER } from '../features/my-data/purge';
import type { Services } from '../infra/services';
import { before } from '../infra/time';

/** Allows the job two hours to get there. */
const PURGE_OVERDUE = PURGE_AFTER + 2 * HOUR;

function timeRequests(server: FastifyInstance, registry: Registry) {
  const durations = new Histogram({
    name: 'rental_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['endpoint', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  server.addHook('onResponse', ({ routeOptions }, { statusCode, elapsedTime }, done) => {
    const endpoint = routeOptions.schema?.operationId ?? 'other';
    durations.observe({ endpoint, status: statusCode }, elapsedTime / SECOND);
    done();
  });
}

/** Read afresh for each scrape, so that every instance reports the same. */
async function readBacklog({ db, now }: Services) {
  const registry = new Registry();
  const gauge = (name: string, help: string, ...labelNames: string[]) =>
    new Gauge({ name, help, labelNames, registers: [registry] });

  const items = gauge('rental_queue_items', 'Items that wait for a moderator', 'queue');
  const age = gauge('rental_queue_age_seconds', 'How long the oldest has waited', 'queue');
  for (const [queue, { count, waitingSince }] of Object.entries(await readQueueStates(db, null))) {
    items.set({ queue }, count);
    age.set({ queue }, waitingSince ? (now().getTime() - Date.parse(waitingSince)) / SECOND : 0);
  }

  const { overdue } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll<number>().as('overdue'))
    .where('deletedAt', '<', before(now(), PURGE_OVERDUE).toISOString())
    .executeTakeFirstOrThrow();
  gauge('rental_overdue_purges', 'Deleted accounts that should be gone by now').set(overdue);
  gauge('rental_cpi_months_behind', 'Announced months that the price index lacks').set(
    missingMonths(await readCpi(db), now()).length,
  );
  return registry.metrics();
}

/** Measures `server`, and gives a second one for the figures, so that they are never public. */
export function createMetricsServer(server: FastifyInstance, services: Services) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(server, registry);
  const waiting = new Gauge({
    name: 'rental_database_waiting',
    help: 'Requests that wait for a database connection',
    registers: [registry],
  });

  return Fastify().get('/metrics', async (_request, reply) => {
    waiting.set(services.engine.waiting());
    // The rest matters most when the database is down.
    const backlog = await readBacklog(services).catch((err: unknown) => {
      services.log.warn({ err }, 'the backlog could not be read');
      return '';
    });
    return reply.type(registry.contentType).send((await registry.metrics()) + backlog);
  });
}
