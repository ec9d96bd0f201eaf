import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { api, API_PREFIX, notFound } from '@rental/domain';
import { PREVIEWED, withLinkPreview } from '../features/places/link-preview';
import type { Services } from '../infra/services';
import { WEB_APP_FOLDER } from '../paths';
import { pageHeaders } from './security-headers';

/** The API and files. Every other path is one of the app's screens. */
const NOT_A_SCREEN = /^\/(?:api|\.well-known)\/|^[^?]*\.\w+(?:\?|$)/;

const NAMED_BY_CONTENT = /[/\\]static[/\\][^/\\]+$/;

export function serveWebApp(server: FastifyInstance, services: Services, root = WEB_APP_FOLDER) {
  // A scope of its own, so that the API does not pay for a page's headers.
  server.register(async (scope) => {
    await scope.register(helmet, pageHeaders(services.settings));
    await scope.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lasting = NAMED_BY_CONTENT.test(path);
        response.setHeader('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
      },
    });
    for (const kind of PREVIEWED)
      scope.get<{ Params: { id: string } }>(`/${kind}/:id`, async ({ params, log }, reply) => {
        const page = await readFile(join(root, 'index.html'), 'utf8');
        reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
        // With the database down, the app can still explain itself and show what it has kept.
        return withLinkPreview(services, page, params.id, kind).catch((err: unknown) => {
          log.error({ err }, 'link preview failed');
          return page;
        });
      });
    // A mail program without one-click opens the List-Unsubscribe link in a browser.
    scope.get(API_PREFIX + api.unsubscribe.path, ({ url }, reply) =>
      reply.redirect(api.unsubscribe.path + url.replace(/^[^?]*/, '')),
    );
    scope.setNotFoundHandler(({ method, url }, reply) => {
      if ((method !== 'GET' && method !== 'HEAD') || NOT_A_SCREEN.test(url)) throw notFound();
      return reply.sendFile('index.html');
    });
  });
}
