import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { syncFolder } from '../sync-folder';
import type { FileStore } from './file-store';

const ignoring =
  (...codes: string[]) =>
  (error: NodeJS.ErrnoException) => {
    if (!codes.includes(error.code ?? '')) throw error;
    return null;
  };

/** Files that are still being written. A job sweeps up what a crash leaves here. */
export const unfinishedFolder = (dataDir: string) => join(dataDir, 'unfinished');

/** Lends a path to write to, and removes whatever is left there afterwards. */
export async function withUnfinishedFile<Result>(
  dataDir: string,
  work: (path: string) => Promise<Result>,
) {
  await mkdir(unfinishedFolder(dataDir), { recursive: true, mode: 0o700 });
  const path = join(unfinishedFolder(dataDir), randomUUID());
  try {
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}

export function diskStore(dataDir: string): FileStore {
  const pathOf = (key: string) => join(dataDir, 'files', key);

  async function* list(folder: string): AsyncIterable<string> {
    const entries = await readdir(pathOf(folder), { withFileTypes: true }).catch(
      ignoring('ENOENT'),
    );
    for (const entry of entries ?? []) {
      const key = `${folder}/${entry.name}`;
      yield* entry.isDirectory() ? list(key) : [key];
    }
  }

  return {
    name: `the folder ${pathOf('')}`,
    location: async () => `inode ${(await stat(pathOf(''))).ino}`,
    list,

    put: (key, source) =>
      withUnfinishedFile(dataDir, async (unfinished) => {
        await pipeline(
          Buffer.isBuffer(source) ? [source] : createReadStream(source.path),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        );
        await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
        await rename(unfinished, pathOf(key));
        syncFolder(dirname(pathOf(key)));
      }),

    get: (key) => open(pathOf(key)).then((file) => file.createReadStream(), ignoring('ENOENT')),

    async remove(key) {
      await rm(pathOf(key), { force: true });
      // A review's folder bears its id, so it goes with its last photo.
      if (dirname(key).includes('/'))
        await rmdir(dirname(pathOf(key))).catch(ignoring('ENOENT', 'ENOTEMPTY'));
    },
  };
}
