import { MessageChannel, type MessagePort } from 'node:worker_threads';
import { Piscina } from 'piscina';
import { SECOND, type PageRequest, type RenderedPage } from '@rental/domain';
import type { Services } from '../../infra/services';

/** With more in line, the empty shell is the quicker way to the screen for everyone. */
const MOST_WAITING = 16;
/** A thread that takes longer is replaced. */
const TIME_LIMIT = 15 * SECOND;

type ReadApi = (url: string) => Promise<{ statusCode: number; body: string }>;

/** Runs the app's renderer in a thread of its own, so that a page never holds up the API. */
export function createRenderer(filename: string, { log }: Services) {
  const pool = new Piscina<{ page: PageRequest; api: MessagePort }, RenderedPage>({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    // Otherwise every second page that reaches the head of the line is sent to its end.
    stricterFIFO: true,
    // Otherwise the thread sleeps between pages, and never closes their ports.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 192 },
    // It needs none of the server's secrets or loaders.
    env: {},
    execArgv: [],
  });
  // Without a listener, this would end the process. The next page starts a new thread.
  pool.on('error', (err: unknown) => log.error({ err }, 'the renderer died between pages'));
  return {
    isBusy: () => pool.queueSize >= MOST_WAITING,
    stop: () => pool.destroy(),
    async render(page: PageRequest, readApi: ReadApi) {
      const { port1, port2: api } = new MessageChannel();
      port1.on('message', ({ url, reply }: { url: string; reply: MessagePort }) => {
        readApi(url).then(
          ({ statusCode, body }) => reply.postMessage({ status: statusCode, body }),
          () => reply.postMessage({ status: 503, body: '' }),
        );
      });
      const signal = AbortSignal.timeout(TIME_LIMIT);
      try {
        return await pool.run({ page, api }, { filename, signal, transferList: [api] });
      } finally {
        port1.close();
      }
    },
  };
}
