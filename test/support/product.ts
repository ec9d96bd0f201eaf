import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { apiClient, signedInClient } from '../../dev/api-client';
import { launch } from '../../scripts/launch';
import { migratedDataDir } from './data-dir';
import { seeding } from './samples';

export const CLI = resolve('server/dist/cli.js');

/** The built `rental-reviews local`, as `npm start` runs it. */
const ownProcess = { start: (settings) => launch([CLI, 'local'], settings) };

/** A server on an empty database, in a process of its own unless a `host` is given. */
export async function startProduct(settings = {}, host = ownProcess) {
  const DATA_DIR = migratedDataDir();
  let running = await host.start({ DATA_DIR, ...settings });
  const { url } = running;
  const visitor = apiClient(url);
  const taken = new Set();

  /** The next sign-in code that the terminal shows for an address. */
  async function codeFor(email) {
    const code = await running.printed(
      (output) =>
        [...output.matchAll(/Mail to (\S+)\n\D*(\d{6,})/g)].findLast(
          ([, to, digits]) => to === email && !taken.has(digits),
        )?.[2],
    );
    taken.add(code);
    return code;
  }

  async function member({ email = `${randomUUID()}@rental.test` } = {}) {
    await visitor.call('requestCode', { email });
    const signedIn = await visitor.call('verifyCode', { email, code: await codeFor(email) });
    return { ...signedInClient(url, signedIn), email };
  }

  return {
    url,
    DATA_DIR,
    visitor,
    codeFor,
    printed: (find) => running.printed(find),
    member,
    ...seeding(member),
    async restart(signal, changed = {}) {
      await running.stop(signal);
      running = await host.start({ DATA_DIR, ...settings, ...changed, PORT: new URL(url).port });
    },
    async stop() {
      await running.stop('SIGKILL');
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
