import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { findProgram } from './find-program';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function program(name: string): string {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  const path = findProgram([name], debian.reverse());
  if (!path) throw new Error('Postgres 15 or later is needed: install it, and put initdb on PATH.');
  return path;
}

/** Postgres and PgBouncer refuse to run as root. */
export function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throwaway Postgres on loopback. `halt` and `start` keep its data; `stop` removes it. */
export async function startPostgres(settings: Record<string, string> = {}, locale = '--locale=C') {
  const folder = mkdtempSync(join(tmpdir(), 'rental-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  execFileSync(
    program('initdb'),
    `-D data -U postgres -E UTF8 ${locale} -A scram-sha-256 --pwfile=password --no-sync`.split(' '),
    options,
  );

  const port = String(await freePort());
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  const flags = Object.entries(all).map(([name, value]) => `--${name}=${value}`);

  async function launch() {
    const child = spawn(program('postgres'), ['-D', 'data', ...flags], {
      ...options,
      stdio: 'ignore',
    });
    const exited = once(child, 'exit');
    while (!(await runSql(url, 'select 1').catch(() => false))) {
      if (child.exitCode !== null) throw new Error('Postgres did not start.');
      await sleep(50);
    }
    return { child, exited };
  }

  let running = await launch();
  async function halt(signal: NodeJS.Signals = 'SIGINT') {
    running.child.kill(signal);
    await running.exited;
  }
  return {
    url,
    halt,
    start: async () => void (running = await launch()),
    stop: () => halt().then(() => rmSync(folder, { recursive: true })),
  };
}

export async function runSql<Row extends object>(url: string, sql: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

export const withDatabase = (serverUrl: string, name: string): string =>
  Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;

/** A new database beside the one in `serverUrl`, whose own tables are never touched. */
export async function scratchDatabase(serverUrl: string, copyOf?: string) {
  const name = `rental_scratch_${randomUUID().slice(0, 8)}`;
  await runSql(
    serverUrl,
    `create database ${name} ${copyOf ? `template ${copyOf} strategy file_copy` : ''}`,
  );
  return {
    name,
    url: withDatabase(serverUrl, name),
    drop: () => runSql(serverUrl, `drop database ${name} with (force)`),
  };
}
