import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '@rental/domain';
import { WEB_APP_FOLDER } from '../paths';

/** The API and files with an extension. Every other path is one of the app's screens. */
const NOT_A_SCREEN = /^\/api\/|^[^?]*\.\w+(?:\?|$)/;

export async function serveWebApp(server: FastifyInstance) {
  await server.register(staticFiles, { root: WEB_APP_FOLDER });
  server.setNotFoundHandler(({ method, url }, reply) => {
    if ((method !== 'GET' && method !== 'HEAD') || NOT_A_SCREEN.test(url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
