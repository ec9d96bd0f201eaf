import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ERROR_STATUS } from '@rental/domain';
import { apiClient } from '../../dev/api-client';

/** What a proxy adds, so that the limits per address stay on and meet many callers. */
export const fromSomewhere = () => ({
  'x-forwarded-for': `127.1.${randomInt(250)}.${randomInt(250)}`,
});

/** Counts what callers met, by error code. `dropped` is a connection that broke. */
export function newTally() {
  const errors = {};
  return {
    errors,
    requests: 0,
    add(reply) {
      this.requests++;
      if (reply?.status < 500) return;
      const clear = reply && ERROR_STATUS[reply.body.code] === reply.status;
      const name = !reply ? 'dropped' : clear ? reply.body.code : `unexplained ${reply.status}`;
      errors[name] = (errors[name] ?? 0) + 1;
    },
  };
}

/** A client that, like a person with the app, sends the same request again until it is answered. */
export function patientCaller(instances, tally, accessToken) {
  async function persist(exchange) {
    for (;;) {
      const reply = await exchange(instances[randomInt(instances.length)].url).catch(() => null);
      tally.add(reply);
      if (reply?.status < 500) return reply;
      await sleep(200);
    }
  }

  /** Gives the body, or null for one of the `expected` refusals. */
  function accept({ status, body }, expected = []) {
    if (status < 400) return body;
    if (expected.includes(body.code)) return null;
    throw new Error(`Refused: ${JSON.stringify(body)}`);
  }

  return {
    call: async (name, input, ...expected) =>
      accept(
        await persist((url) => apiClient(url, accessToken).send(name, input, fromSomewhere())),
        expected,
      ),

    /** Puts `bytes` to a signed URL, or without them fetches it. */
    async transfer(link, bytes) {
      const { pathname, search } = new URL(link);
      const request = { method: bytes ? 'PUT' : 'GET', body: bytes, headers: fromSomewhere() };
      const reply = await persist(async (url) => {
        const response = await fetch(url + pathname + search, request);
        return {
          status: response.status,
          body: await (response.ok ? response.arrayBuffer() : response.json()),
        };
      });
      return accept(reply);
    },
  };
}
