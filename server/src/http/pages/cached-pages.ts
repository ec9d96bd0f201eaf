import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { SECOND, type PageRequest } from '@rental/domain';
import type { Services } from '../../infra/services';
import { compress, encodingOf, type Encoding } from '../compress';
import { pageRequestOf, VARY } from './page-request';
import { createRenderer } from './renderer';

/** Counted from before its data was read. So short that no instance has to tell another of a change. */
const LIFETIME = SECOND;
/** A page is about 20 KB, and no more than the API's longest replies allow. */
const MOST_KEPT = 100;

export const NO_INDEX = { 'x-robots-tag': 'noindex' };

interface Reply {
  status: number;
  headers: Record<string, string>;
  body?: Buffer;
}

/** Gives the function from a request to its page, or to nothing if the renderer is busy or fails. */
export function cachedPages(server: FastifyInstance, services: Services, rendererFile: string) {
  const renderer = createRenderer(rendererFile, services);
  server.addHook('onClose', renderer.stop);

  /** The renderer's only source of data: the public API, with no token. */
  const apiFor =
    ({ socket, ip, protocol, host }: FastifyRequest) =>
    (url: string) =>
      server.inject({
        url,
        remoteAddress: socket.remoteAddress,
        headers: {
          host,
          'x-forwarded-for': ip,
          'x-forwarded-proto': protocol,
          'sec-purpose': 'prefetch',
        },
      });

  async function make(
    request: FastifyRequest,
    page: PageRequest,
    encoding?: Encoding,
  ): Promise<Reply> {
    const rendered = await renderer.render(page, apiFor(request));
    const { status } = rendered;
    if (status === 301) return { status, headers: { location: rendered.location } };
    const { headers, body } = await compress(rendered.html, encoding);
    return {
      status,
      headers: {
        'content-type': 'text/html; charset=utf-8',
        'content-language': page.locale,
        vary: VARY,
        ...headers,
        ...(!rendered.indexed && NO_INDEX),
      },
      body,
    };
  }

  const cache = new LRUCache<string, Promise<Reply | void>>({ ttl: LIFETIME, max: MOST_KEPT });

  return (request: FastifyRequest) => {
    const page = pageRequestOf(services, request);
    const encoding = encodingOf(request);
    const key = JSON.stringify([page, encoding]);
    const kept = cache.get(key);
    if (kept || renderer.isBusy()) return kept;
    const reply = make(request, page, encoding).catch((err: unknown) =>
      request.log.error({ err }, 'a page was not rendered'),
    );
    cache.set(key, reply);
    return reply;
  };
}
