import {
  api,
  API_PREFIX,
  asUrlText,
  hasJsonBody,
  splitInput,
  type Api,
  type EndpointName,
  type OutputOf,
  type RequestOf,
  type SignedIn,
} from '@rental/domain';

/** Calls a running server by endpoint name, for tests, the demo and the benchmarks. */
export function apiClient(url: string, accessToken?: string) {
  /** Gives the whole reply, whatever its status. */
  async function send(
    name: EndpointName,
    input: object = {},
    headers: Record<string, string> = {},
  ) {
    const endpoint = api[name];
    const { path, rest } = splitInput(endpoint, input);
    const given = Object.entries(rest).filter(([, value]) => value !== undefined && value !== null);
    const inBody = hasJsonBody(endpoint);
    const query = inBody
      ? ''
      : `?${new URLSearchParams(Object.fromEntries(given.map(([key, value]) => [key, asUrlText(value)]))).toString()}`;
    const response = await fetch(url + API_PREFIX + path + query, {
      method: endpoint.method,
      body: inBody ? JSON.stringify(rest) : undefined,
      headers: {
        ...(inBody && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body: unknown = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  /** Gives the reply's body, and throws on a refusal. */
  async function call<Name extends EndpointName>(name: Name, input?: RequestOf<Api[Name]>) {
    const { status, body } = await send(name, input);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as OutputOf<Api[Name]>;
  }

  return { send, call };
}

export const signedInClient = (url: string, signedIn: SignedIn) => ({
  ...apiClient(url, signedIn.accessToken),
  ...signedIn,
});
