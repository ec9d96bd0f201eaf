import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { tmpdir } from 'node:os';

type Settings = Record<string, string | undefined>;

/** Starts a Node program, which sees no setting but those given. */
export function spawnProgram(args: string[], settings: Settings) {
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
    pid: Number(child.pid),
    input: child.stdin,
    /** Lets this process end while the program still runs. */
    unref: () => [child, ...(child.stdio as unknown as Socket[])].forEach((each) => each.unref()),
    printed,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Starts a Node program that prints the address it serves. */
export async function launch(args: string[], settings: Settings) {
  const program = spawnProgram(args, settings);
  const url = await program.printed((text) => /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(text)?.[0]);
  return { ...program, url };
}

export type Launched = Awaited<ReturnType<typeof launch>>;
