import { ofetch, type FetchError } from 'ofetch';
import {
  API_PREFIX,
  hasJsonBody,
  ROUTES,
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
export type Output<Name extends EndpointName> = Api[Name] extends { produces: string }
  ? ArrayBuffer
  : OutputOf<Api[Name]>;

const TIMEOUT = 10 * SECOND;
export const FILE_TIMEOUT = 60 * SECOND;

/** Reads an error reply's body. One that is not ours comes from a proxy that found no server. */
export function refusalOf(body: string): Failure {
  try {
    const problem = JSON.parse(body) as Partial<Problem>;
    return new Failure(problem.code ?? 'unavailable', problem);
  } catch {
    return new Failure('unavailable');
  }
}

function toFailure({ status, data }: FetchError<string | ArrayBuffer>): Failure {
  if (status === undefined) return new Failure('offline');
  return refusalOf(typeof data === 'string' ? data : new TextDecoder().decode(data));
}

const isCutShort = (body: string | ArrayBuffer | undefined, headers: Headers) =>
  typeof body === 'object' &&
  !headers.has('content-encoding') &&
  body.byteLength < Number(headers.get('content-length'));

/** One HTTP exchange. Features use `call`, which adds the sign-in. */
export async function request<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  accessToken?: string,
): Promise<Output<Name>> {
  const route = ROUTES[name];
  const { path, rest } = splitInput(route, input);
  const isFile = route.produces !== undefined;

  // ofetch's own timeout ends with the headers, and would wait for ever on a stalled body.
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), isFile ? FILE_TIMEOUT : TIMEOUT);
  try {
    const { _data: body, headers } = await ofetch.raw(API_PREFIX + path, {
      baseURL: serverUrl(),
      method: route.method,
      [hasJsonBody(route) ? 'body' : 'query']: rest,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      signal: timeout.signal,
      retry: 0,
      responseType: isFile ? 'arrayBuffer' : 'text',
    });
    // On Android, a body that broke off or was aborted is handed over as if it were whole.
    if (timeout.signal.aborted || isCutShort(body, headers)) throw new Error('Incomplete reply');
    // Strict, so that a captive portal's page counts as no connection rather than as a reply.
    return (typeof body === 'string' ? JSON.parse(body) : body) as Output<Name>;
  } catch (error) {
    throw toFailure(error as FetchError<string | ArrayBuffer>);
  } finally {
    clearTimeout(timer);
  }
}
