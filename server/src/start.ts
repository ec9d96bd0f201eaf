import { drain } from './http/connections';
import { createServer } from './http/server';
import { startJobLoop } from './infra/job-loop';
import { OperatorError } from './infra/operator-error';
import type { Services } from './infra/services';
import { JOBS } from './jobs';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the API and the web app, and runs the jobs. Stopping also closes the services. */
export async function startServer(services: Services, jobs = JOBS): Promise<RunningServer> {
  const { PORT: port, HOST: host } = services.settings;
  const server = await createServer(services);
  const stopJobs = await startJobLoop(services, jobs);
  const stop = async () => {
    await Promise.all([drain(server), stopJobs()]);
    await services.db.destroy();
  };
  try {
    return { url: await server.listen({ port, host }), stop };
  } catch (error) {
    await stop();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    );
  }
}
