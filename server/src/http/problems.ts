import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUS, Refusal, type ErrorCode, type Problem } from '@rental/domain';
import { isOutage } from '../infra/outage';
import { DATA_HEADERS } from './security-headers';

export const PROBLEM_TYPE = 'application/problem+json';

const FASTIFY_REFUSALS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error;
  if (statusCode < 500) return new Refusal(FASTIFY_REFUSALS[statusCode] ?? 'malformed_request');
  return new Refusal(isOutage(error) ? 'unavailable' : 'server_error');
}

export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, details } = toRefusal(error);
  const status = ERROR_STATUS[code];
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error }, 'request failed');
  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? code,
    status,
    code,
    detail: details.errors?.map((each) => `${each.field}: ${each.code}`).join(', '),
    ...details,
  };
  if (details.retryAfter !== undefined) reply.header('retry-after', details.retryAfter);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .type(PROBLEM_TYPE)
    .headers(DATA_HEADERS)
    .header('x-request-id', request.id)
    .send(JSON.stringify(problem));
}
