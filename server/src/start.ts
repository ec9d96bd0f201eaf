import type { FastifyInstance } from 'fastify';
import { SECOND } from '@rental/domain';
import { DERIVED } from './derived';
import { rehashMailboxes } from './features/accounts/mailbox-hashes';
import { updateRecentYears } from './features/districts/recent-years';
import { drain } from './http/connections';
import { createServer } from './http/server';
import { rebuildOutdated, type Report } from './infra/derived/rebuild';
import { startJobLoop } from './infra/job-loop';
import { OperatorError } from './infra/operator-error';
import type { Services } from './infra/services';
import { JOBS } from './jobs';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** A burst of new connections beyond this is dropped by the system, and never hears a 503. */
const BACKLOG = 4096;

const listen = (server: FastifyInstance, setting: string, host: string, port?: number) =>
  server.listen({ host, port, backlog: BACKLOG }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop what is using it, or set ${setting} to another.`,
    );
  });

/** Serves the API and the web app, and runs the jobs. Stopping also closes the services. */
export async function startServer(
  services: Services,
  jobs = JOBS,
  report?: Report,
): Promise<RunningServer> {
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = services.settings;
  const { db, log } = services;
  // First, or every district would be summed up twice.
  await updateRecentYears(db, services.now());
  await rebuildOutdated(db, DERIVED, report);
  await rehashMailboxes(services);
  const server = await createServer(services);
  const metrics =
    METRICS_PORT !== undefined &&
    (await import('./http/metrics')).createMetricsServer(server, services);
  const stopJobs = await startJobLoop(services, jobs);
  const saveCounts = () =>
    services.counters.save().catch((err: unknown) => log.warn({ err }, 'counts were not saved'));
  // No job, since each instance has counts of its own.
  const saving = setInterval(() => void saveCounts(), 10 * SECOND);
  const stop = async () => {
    clearInterval(saving);
    await Promise.all([drain(server), metrics && drain(metrics), stopJobs()]);
    await saveCounts();
    await db.destroy();
  };
  try {
    if (metrics) await listen(metrics, 'METRICS_PORT', METRICS_HOST, METRICS_PORT);
    return { url: await listen(server, 'PORT', HOST, PORT), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
