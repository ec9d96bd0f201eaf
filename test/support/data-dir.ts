import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const { version } = JSON.parse(
  readFileSync('node_modules/@electric-sql/pglite/package.json', 'utf8'),
);
const TEMPLATE = resolve(`.cache/blank-database-${version}`);

function createTemplate() {
  mkdirSync('.cache', { recursive: true });
  const unfinished = mkdtempSync(`${TEMPLATE}-`);
  const script = `import('@electric-sql/pglite').then(({ PGlite }) => PGlite.create(process.argv[1])).then((db) => db.close())`;
  execFileSync(process.execPath, ['-e', script, unfinished]);
  try {
    renameSync(unfinished, TEMPLATE);
  } catch {
    // Another test file made it first.
    rmSync(unfinished, { recursive: true });
  }
}

/** A data folder with a copy of a blank embedded database, which takes seconds to create afresh. */
export function blankDataDir() {
  if (!existsSync(TEMPLATE)) createTemplate();
  const folder = mkdtempSync(join(tmpdir(), 'rental-test-'));
  cpSync(TEMPLATE, join(folder, 'database'), { recursive: true });
  return folder;
}
