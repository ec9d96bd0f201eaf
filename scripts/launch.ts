import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

/** Starts a Node program that prints the address it serves. It sees no setting but those given. */
export async function launch(args: string[], settings: Record<string, string | undefined>) {
  // Away from the checkout, where a developer's .env may name a real database.
  const child = spawn(process.execPath, args, {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream
      .setEncoding('utf8')
      .on('data', (text: string) => (output = (output + text).slice(-50_000)));
  }

  /** Waits until `find` finds something in what the program has lately printed. */
  async function printed<Found>(find: (output: string) => Found | undefined): Promise<Found> {
    for (;;) {
      const found = find(output);
      if (found !== undefined) return found;
      const ended = await Promise.race([once(child.stdout, 'data').then(() => false), exited]);
      if (ended) throw new Error(`The program ended:\n${output}`);
    }
  }

  return {
    url: await printed((text) => /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(text)?.[0]),
    pid: Number(child.pid),
    printed,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
