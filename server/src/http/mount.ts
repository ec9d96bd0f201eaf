import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  API_PREFIX,
  hasJsonBody,
  invalidField,
  PATH_FIELD,
  Refusal,
  validate,
  type Access,
  type Endpoint,
  type EndpointName,
  type User,
} from '@rental/domain';
import { authenticate } from '../features/accounts/authenticate';
import { hashNetwork } from '../infra/network';
import { photoLinks } from '../infra/photo-links';
import { spendLimit } from '../infra/rate-limits';
import type { ReadServices, Services } from '../infra/services';
import { limitSendingTime } from './connections';
import { listCutter } from './cut-lists';
import type { Exchange, Spend } from './handler';
import { handlers } from './handlers';
import { toJsonSchema } from './json-schema';
import { successStatus } from './openapi';
import { DATA_HEADERS } from './security-headers';
import { Serialized } from './serialized';

type AnyHandler = (
  services: ReadServices,
  input: unknown,
  caller: Exchange & { user?: User; spend: Spend },
) => unknown;

async function admit(services: Services, request: FastifyRequest, access: Access) {
  const user = await authenticate(services, request.headers.authorization);
  if (access === 'moderator' && user.role !== 'moderator') throw new Refusal('moderators_only');
  if (access === 'writer' && user.suspended) throw new Refusal('account_suspended');
  return user;
}

function gatherInput(endpoint: Endpoint, { body = {}, query, params }: FastifyRequest) {
  const given = hasJsonBody(endpoint) ? body : query;
  if (typeof given !== 'object' || Array.isArray(given)) throw invalidField('request');
  return Object.assign({}, given, params);
}

function addRoute(server: FastifyInstance, services: Services, name: string, endpoint: Endpoint) {
  const { method, path, access, limit, input, output, produces } = endpoint;
  const handle = handlers[name as EndpointName] as AnyHandler;
  const status = successStatus(endpoint);
  const replySchema = output && toJsonSchema(output);
  const cutLists = replySchema && listCutter(replySchema);
  const onlyReads = method === 'GET' && access === 'public';
  const itsServices = onlyReads ? { ...services, db: services.reader } : services;

  server.route({
    method,
    url: API_PREFIX + path.replace(PATH_FIELD, ':$1'),
    // The serializer writes only the fields that `output` names.
    schema: { operationId: name, response: replySchema && { [status]: replySchema } },
    onRequest: hasJsonBody(endpoint) ? [limitSendingTime] : [],
    async handler(request, reply) {
      const user = access === 'public' ? undefined : await admit(services, request, access);
      const valid: unknown = validate(input, gatherInput(endpoint, request), services.now());
      const spend: Spend = async (
        trx,
        subject = user?.personId ?? hashNetwork(services, request),
      ) => {
        if (limit) await spendLimit(trx, { name, ...limit }, subject, services.now());
      };
      if (limit && !limit.spentByHandler) await spend(services.db);
      reply.code(status).headers(DATA_HEADERS).header('x-request-id', request.id);
      if (produces) reply.type(produces);
      const caller = { request, reply, user, spend, links: photoLinks(services, request) };
      const answer = await handle(itsServices, valid, caller);
      cutLists?.(answer);
      return answer instanceof Serialized
        ? reply.type('application/json; charset=utf-8').send(answer.json)
        : reply.send(answer);
    },
  });
}

export function mountEndpoints(
  server: FastifyInstance,
  services: Services,
  endpoints: Record<string, Endpoint>,
) {
  for (const [name, endpoint] of Object.entries(endpoints)) {
    server.register((scope, _options, done) => {
      if (endpoint.consumes) {
        // A file is judged by its content, so whatever type it claims, `request.body` is its stream.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, stream, parsed) => parsed(null, stream));
      }
      addRoute(scope, services, name, endpoint);
      done();
    });
  }
}
