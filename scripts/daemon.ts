import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { findProgram } from './find-program';

function listens(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect').then(
    () => socket.destroy(),
    () => false,
  );
}

/** Runs a server in a throwaway folder that holds `files`, and waits until it listens on `port`. */
export async function startDaemon(
  [name, ...args]: [string, ...string[]],
  { port, files, ...options }: { port: number; files: Record<string, string> } & SpawnOptions,
) {
  const program = findProgram([name], ['/usr/sbin']);
  if (!program) throw new Error(`${name} is needed: install it, and put it on PATH.`);
  const cwd = mkdtempSync(join(tmpdir(), `rental-${name}-`));
  chmodSync(cwd, 0o755);
  for (const [file, text] of Object.entries(files)) writeFileSync(join(cwd, file), text);

  const child = spawn(program, args, { ...options, cwd, env: { HOME: cwd }, stdio: 'pipe' });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output = (output + String(text)).slice(-5000)));
  while (!(await listens(port))) {
    if (child.exitCode !== null) throw new Error(`${name} did not start:\n${output}`);
    await sleep(50);
  }
  return async function stop() {
    child.kill();
    await exited;
    rmSync(cwd, { recursive: true });
  };
}
