import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { api, MAX_BODY_BYTES } from '@rental/domain';
import type { Services } from '../infra/services';
import { vouchForApps } from './app-links';
import { limitByNetwork } from './backstop';
import { CONNECTION_LIMITS } from './connections';
import { mountEndpoints } from './mount';
import { serveOpenApi } from './openapi';
import { shedOverload } from './overload';
import { sendProblem } from './problems';
import { serveSharePictures } from './share-pictures';
import { guideCrawlers } from './sitemap';
import { serveWebApp } from './web-app';

/** Many clients send the JSON header on every request, so an empty body is no error. */
function acceptOnlyJson(server: FastifyInstance) {
  const parse = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parse(request, body || '{}', done),
  );
}

export async function createServer(services: Services): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.log;
  const server = Fastify({
    loggerInstance,
    // Fastify's own request lines hold the URL, and so what people searched for.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    ...CONNECTION_LIMITS,
    // A request that was already on its way at shutdown is still served.
    return503OnClosing: false,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: services.settings.TRUST_PROXY,
    // Three ids, to compare, are longer than the default allows.
    routerOptions: { ignoreTrailingSlash: true, maxParamLength: 200 },
    frameworkErrors: sendProblem,
  });
  acceptOnlyJson(server);
  server.setErrorHandler(sendProblem);
  server.addHook(
    'onResponse',
    ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.info({
        method,
        route: routeOptions.url,
        status: statusCode,
        ms: Math.round(elapsedTime),
      });
      done();
    },
  );
  // Any origin may call: a Bearer token, unlike a cookie, is never sent on another site's behalf.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  limitByNetwork(server);
  shedOverload(server, services.engine);

  await serveOpenApi(server, api);
  mountEndpoints(server, services, api);
  vouchForApps(server, services.settings);
  guideCrawlers(server, services);
  serveSharePictures(server, services);
  serveWebApp(server, services);
  return server;
}
