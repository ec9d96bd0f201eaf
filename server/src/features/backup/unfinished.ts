import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { lockFolder } from '../../infra/folder-lock';
import { OperatorError } from '../../infra/operator-error';

// Half a backup holds e-mail addresses, and nobody's routine deletes it. So its path is noted in
// DATA_DIR, where the next start or backup finds it if this process is killed.

const folderIn = (dataDir: string) => join(dataDir, 'backup-under-way');
const noteIn = (dataDir: string) => join(folderIn(dataDir), 'target');
const unfinished = (file: string) => `${file}.unfinished`;

function removeNotedFile(dataDir: string) {
  if (existsSync(noteIn(dataDir)))
    rmSync(unfinished(readFileSync(noteIn(dataDir), 'utf8')), { force: true });
}

function cleanUp(dataDir: string) {
  removeNotedFile(dataDir);
  rmSync(folderIn(dataDir), { recursive: true, force: true });
}

/** Lends a path beside `file`, so that an earlier backup of that name stays until this one is whole. */
export async function withUnfinishedArchive<Result>(
  dataDir: string,
  file: string,
  work: (path: string) => Promise<Result>,
) {
  mkdirSync(folderIn(dataDir), { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(folderIn(dataDir));
  if (!unlock) throw new OperatorError('Another backup is under way.');
  const finish = () => cleanUp(dataDir);
  process.once('exit', finish);
  try {
    removeNotedFile(dataDir);
    writeFileSync(noteIn(dataDir), resolve(file), { flush: true });
    return await work(unfinished(file));
  } finally {
    process.off('exit', finish);
    finish();
    await unlock();
  }
}

export async function removeUnfinishedArchives(dataDir: string) {
  // Version 0.1.0 unpacked its archives into such folders.
  for (const name of existsSync(dataDir) ? readdirSync(dataDir) : []) {
    if (/^archive-[a-zA-Z\d]{6}$/.test(name) && existsSync(join(dataDir, name, 'database.sql')))
      rmSync(join(dataDir, name), { recursive: true, force: true });
  }
  const unlock = existsSync(folderIn(dataDir)) && (await lockFolder(folderIn(dataDir)));
  if (!unlock) return;
  cleanUp(dataDir);
  await unlock();
}
