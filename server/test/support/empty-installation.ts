import { rmSync } from 'node:fs';
import { afterAll } from 'vitest';
import { runSql, scratchDatabase } from '../../../scripts/postgres';
import { blankDataDir } from '../../../test/support/data-dir';
import { scratchFolder } from './scratch-folder';

/**
 * Settings for an installation without tables: `embedded`, `postgres`, or `a schema` of a Postgres
 * database. Its user owns that database or schema, and is no superuser.
 */
export async function emptyInstallation(kind = 'embedded') {
  if (kind === 'embedded') {
    const DATA_DIR = blankDataDir();
    afterAll(() => rmSync(DATA_DIR, { recursive: true }));
    return { DATA_DIR, DATABASE_URL: undefined };
  }
  const { name, url, drop } = await scratchDatabase(process.env.TEST_DATABASE_URL);
  afterAll(drop);
  const handOver =
    kind === 'a schema'
      ? `create schema ${name} authorization ${name}`
      : `alter database ${name} owner to ${name}`;
  await runSql(url, `create user ${name} password 'p@ss:/'; ${handOver}`);
  const owner = { username: name, password: encodeURIComponent('p@ss:/') };
  return { DATA_DIR: scratchFolder(), DATABASE_URL: Object.assign(new URL(url), owner).href };
}
