import { ofetch, type FetchError } from 'ofetch';
import {
  api,
  API_PREFIX,
  hasJsonBody,
  SECOND,
  splitInput,
  type Api,
  type EndpointName,
  type OutputOf,
  type Problem,
  type RequestOf,
} from '@rental/domain';
import { serverUrl } from '../platform/server-url';
import { Failure } from './failure';

export type Input<Name extends EndpointName> = RequestOf<Api[Name]>;
export type Output<Name extends EndpointName> = OutputOf<Api[Name]>;

const TIMEOUT = 10 * SECOND;

function toFailure({ status, data }: FetchError<Partial<Problem>>): Failure {
  if (status === undefined) return new Failure('offline');
  return data?.code ? new Failure(data.code, data) : new Failure('unavailable');
}

/** One HTTP exchange. Features use `call`, which adds the sign-in. */
export async function request<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  accessToken?: string,
): Promise<Output<Name>> {
  const endpoint = api[name];
  const { path, rest } = splitInput(endpoint, input);

  // ofetch's own timeout ends with the headers, and would wait for ever on a stalled body.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT);
  try {
    return await ofetch<Output<Name>, 'json'>(API_PREFIX + path, {
      baseURL: serverUrl(),
      method: endpoint.method,
      [hasJsonBody(endpoint) ? 'body' : 'query']: rest,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      signal: timeout.signal,
      retry: 0,
      // Strict, so that a captive portal's page counts as no connection rather than as a reply.
      parseResponse: JSON.parse,
    });
  } catch (error) {
    throw toFailure(error as FetchError<Partial<Problem>>);
  } finally {
    clearTimeout(timer);
  }
}
