import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { findProgram } from './find-program';
import { freePort } from './postgres';

const INSTALLED = resolve('.cache/seaweedfs');
const BUCKET = 'rental';

function findWeed(): string {
  const weed = findProgram(['weed']) ?? join(INSTALLED, 'bin', 'weed');
  if (existsSync(weed)) return weed;
  if (!findProgram(['micromamba']))
    throw new Error(
      'SeaweedFS is needed: put weed on PATH, or micromamba, which then installs it.',
    );
  execFileSync('micromamba', [
    'create',
    '-qy',
    '-p',
    INSTALLED,
    '-c',
    'conda-forge',
    'seaweedfs=4.18',
  ]);
  return weed;
}

/** A throwaway SeaweedFS on loopback, with one bucket. `halt` and `start` keep its files. */
export async function startS3() {
  const weed = findWeed();
  const folder = mkdtempSync(join(tmpdir(), 'rental-s3-'));
  const [accessKey, secretKey] = ['rental', randomUUID()];
  const identity = { name: 'rental', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) {
      let port = await freePort();
      while (Object.values(ports).includes(port)) port = await freePort();
      ports[name] = port;
    }
  }
  const flags = Object.entries({
    ...ports,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    dir: folder,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    's3.localSocket': join(folder, 's3.sock'),
  }).map(([name, value]) => `-${name}=${value}`);

  const url = `http://127.0.0.1:${ports['s3.port']}`;
  const keys = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new AwsClient({ ...keys, service: 's3', retries: 0 });
  const put = (path: string, body?: string) =>
    client
      .fetch(`${url}/${path}`, { method: 'PUT', body, signal: AbortSignal.timeout(20_000) })
      .then(
        ({ ok }) => ok,
        () => false,
      );

  async function launch() {
    const env = { WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
    const child = spawn(weed, ['server', ...flags], { cwd: folder, env, stdio: 'ignore' });
    const exited = once(child, 'exit');
    // Too large to be kept among the names, so it waits for the first volume.
    while (!(await put(BUCKET).then(() => put(`${BUCKET}/ready`, '.'.repeat(5000))))) {
      if (child.exitCode !== null) throw new Error('SeaweedFS did not start.');
      await sleep(100);
    }
    return { child, exited };
  }

  let running = await launch();
  async function halt() {
    running.child.kill('SIGKILL');
    await running.exited;
  }
  return {
    settings: {
      S3_ENDPOINT: url,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    /** Makes the bucket refuse writes, which is what SeaweedFS does to one over its quota. */
    async setFull(full: boolean) {
      const master = `-master=127.0.0.1:${ports['master.port']}.${ports['master.port.grpc']}`;
      const shell = execFile(weed, ['shell', master], { timeout: 60_000 });
      const change = full ? '-readOnly' : '-delete';
      shell.stdin?.end(`fs.configure -locationPrefix=/buckets/${BUCKET}/ ${change} -apply\n`);
      await once(shell, 'exit');
    },
    setStalled: (stalled: boolean) => running.child.kill(stalled ? 'SIGSTOP' : 'SIGCONT'),
    halt,
    start: async () => void (running = await launch()),
    stop: () => halt().then(() => rmSync(folder, { recursive: true })),
  };
}
