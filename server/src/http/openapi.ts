import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import {
  API_PREFIX,
  ERROR_STATUS,
  hasJsonBody,
  SECOND,
  type Access,
  type Endpoint,
  type ErrorCode,
} from '@rental/domain';
import { toJsonSchema, type JsonSchema } from './json-schema';
import { PROBLEM_TYPE } from './problems';

const REFUSALS_BY_ACCESS: Record<Access, ErrorCode[]> = {
  public: [],
  user: ['sign_in_required'],
  writer: ['sign_in_required', 'account_suspended'],
  moderator: ['sign_in_required', 'moderators_only'],
};

const FILE = { type: 'string', format: 'binary' };

export const successStatus = ({ creates, output, produces }: Endpoint): number =>
  creates ? 201 : (output ?? produces) ? 200 : 204;

function successReply({ output, produces }: Endpoint) {
  if (produces) return { description: 'The file', content: { [produces]: { schema: FILE } } };
  return { description: 'Done', ...(output ? toJsonSchema(output) : { type: 'null' }) };
}

function refusals({ access, errors = [] }: Endpoint) {
  const codes: ErrorCode[] = [
    'invalid_input',
    'rate_limited',
    'unavailable',
    ...REFUSALS_BY_ACCESS[access],
    ...errors,
  ];
  return Object.fromEntries(
    codes.map((code) => {
      const alike = [...new Set(codes)].filter(
        (other) => ERROR_STATUS[other] === ERROR_STATUS[code],
      );
      const schema = {
        type: 'object',
        properties: { code: { type: 'string', enum: alike } },
        additionalProperties: true,
      };
      return [
        ERROR_STATUS[code],
        { description: alike.join(', '), content: { [PROBLEM_TYPE]: { schema } } },
      ];
    }),
  );
}

function only({ properties = {}, required = [] }: JsonSchema, keep: (field: string) => boolean) {
  const kept = Object.entries(properties).filter(([field]) => keep(field));
  if (kept.length === 0) return undefined;
  return { type: 'object', properties: Object.fromEntries(kept), required: required.filter(keep) };
}

function describe(operationId: string, endpoint: Endpoint): FastifySchema {
  const { limit } = endpoint;
  const input = toJsonSchema(endpoint.input);
  const inPath = (field: string) => endpoint.path.includes(`{${field}}`);
  return {
    operationId,
    summary: endpoint.summary,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    ...(limit && { 'x-limit': { max: limit.max, seconds: limit.window / SECOND } }),
    params: only(input, inPath),
    [hasJsonBody(endpoint) ? 'body' : 'querystring']: only(input, (field) => !inPath(field)),
    ...(endpoint.consumes && { consumes: [endpoint.consumes], body: FILE }),
    response: { [successStatus(endpoint)]: successReply(endpoint), ...refusals(endpoint) },
  };
}

/** Call before mounting the endpoints. The document is built when it is first asked for. */
export async function serveOpenApi(server: FastifyInstance, endpoints: Record<string, Endpoint>) {
  await server.register(swagger, {
    openapi: {
      info: { title: 'Rental Review Community', version: '1' },
      servers: [{ url: API_PREFIX }],
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform({ url, route }) {
      const name = route.schema?.operationId ?? '';
      const endpoint = endpoints[name];
      return { url, schema: endpoint ? describe(name, endpoint) : { hide: true } };
    },
  });
  server.get(`${API_PREFIX}/openapi.json`, () => server.swagger());
}
