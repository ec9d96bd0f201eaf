import { setTimeout as sleep } from 'node:timers/promises';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  api,
  API_PREFIX,
  DISTRICT_PATH,
  notFound,
  PRIVATE_PATHS,
  PUBLIC_PATHS,
  SECOND,
} from '@rental/domain';
import type { Services } from '../infra/services';
import { WEB_APP } from '../paths';
import { cachedPages, NO_INDEX } from './pages/cached-pages';
import { pageHeaders } from './security-headers';

/** The API and files. Any other unknown path gets the app's own "not found". */
const NOT_A_SCREEN = /^\/(?:api|\.well-known)\/|^[^?]*\.\w+(?:\?|$)/;

const NAMED_BY_CONTENT = /[/\\]static[/\\][^/\\]+$/;

/** The empty page, in which the app starts by itself. */
const SHELL = '/index.html';

/** With the database down, the app can still explain itself and show what it has kept. */
const PAGE_PATIENCE = 3 * SECOND;

/** Fastify lets only a route's last part be optional. */
const routesOf = (path: string): string[] =>
  path.endsWith('?')
    ? [path.replaceAll('?', ''), ...routesOf(path.slice(0, path.lastIndexOf('/')))]
    : [path];

export function serveWebApp(server: FastifyInstance, services: Services, build = WEB_APP) {
  const pageFor = cachedPages(server, services, build.renderer);

  async function sendPage(request: FastifyRequest, reply: FastifyReply) {
    const tooSlow = sleep(PAGE_PATIENCE, undefined, { ref: false });
    const page = await Promise.race([pageFor(request), tooSlow]);
    if (!page) return reply.sendFile(SHELL);
    return reply
      .code(page.status)
      .headers(page.headers)
      .header('cache-control', 'no-cache')
      .send(page.body);
  }

  // A scope of its own, so that the API does not pay for a page's headers.
  server.register(async (scope) => {
    await scope.register(helmet, pageHeaders(services.settings));
    if (services.settings.NO_INDEX)
      scope.addHook('onRequest', (_request, reply, done) => {
        reply.headers(NO_INDEX);
        done();
      });
    await scope.register(staticFiles, {
      root: build.files,
      index: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lasting = NAMED_BY_CONTENT.test(path);
        response.setHeader('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
    for (const route of [...Object.values(PUBLIC_PATHS), DISTRICT_PATH].flatMap(routesOf))
      scope.get(route, sendPage);
    for (const route of [...Object.values(PRIVATE_PATHS), SHELL].flatMap(routesOf))
      scope.get(route, (_request, reply) => reply.headers(NO_INDEX).sendFile(SHELL));
    // A mail program without one-click opens the List-Unsubscribe link in a browser.
    scope.get(API_PREFIX + api.unsubscribe.path, ({ url }, reply) =>
      reply.redirect(PRIVATE_PATHS.Unsubscribe + url.replace(/^[^?]*/, '')),
    );
    scope.setNotFoundHandler((request, reply) => {
      const { method, url } = request;
      if ((method !== 'GET' && method !== 'HEAD') || NOT_A_SCREEN.test(url)) throw notFound();
      return sendPage(request, reply.code(404));
    });
  });
}
