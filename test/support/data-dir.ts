import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { FROM_SOURCE } from './from-source';

const PGLITE = 'node_modules/@electric-sql/pglite/package.json';

/** A copy of a data folder that takes seconds to `fill`, and so is kept until its `inputs` change. */
function copyOfTemplate(inputs, fill) {
  const hash = inputs.reduce((all, path) => all.update(readFileSync(path)), createHash('sha256'));
  const template = resolve(`.cache/data-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(template)) {
    mkdirSync('.cache', { recursive: true });
    const unfinished = mkdtempSync(`${template}-`);
    fill(unfinished);
    try {
      renameSync(unfinished, template);
    } catch {
      // Another test file made it first.
      rmSync(unfinished, { recursive: true });
    }
  }
  const folder = mkdtempSync(join(tmpdir(), 'rental-test-'));
  cpSync(template, folder, { recursive: true });
  return folder;
}

/** Its embedded database has no table yet. */
export const blankDataDir = () =>
  copyOfTemplate([PGLITE], (folder) => {
    const script = `import('@electric-sql/pglite').then(({ PGlite }) => PGlite.create(process.argv[1])).then((db) => db.close())`;
    execFileSync(process.execPath, ['-e', script, join(folder, 'database')]);
  });

/** Its embedded database has every table, and nothing that a user wrote. */
export function migratedDataDir() {
  const migrations = readdirSync('server/migrations').map((name) => `server/migrations/${name}`);
  return copyOfTemplate([PGLITE, ...migrations], (DATA_DIR) => {
    const anyCommand = [resolve('server/src/cli/main.ts'), 'moderator', 'list'];
    execFileSync(process.execPath, [...FROM_SOURCE, ...anyCommand], {
      cwd: DATA_DIR,
      env: { DATA_DIR },
      stdio: 'pipe',
    });
  });
}
