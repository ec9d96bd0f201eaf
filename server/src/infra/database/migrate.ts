import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { tidyAddresses } from '../../../migrations/200-tidy-addresses';
import { MIGRATIONS_FOLDER } from '../../paths';
import { OperatorError } from '../operator-error';
import { OUR_SCHEMA } from './catalog';
import { lockName } from './locks';
import { checkRequirements } from './requirements';
import type { Db } from './tables';
import { liftTimeouts } from './timeouts';

/** Those that need a rule of the product, which SQL does not have. */
const IN_TYPESCRIPT = new Map([['200-tidy-addresses.ts', tidyAddresses]]);

const runFile = async (trx: Db, name: string) =>
  sql.raw(await readFile(join(MIGRATIONS_FOLDER, name), 'utf8')).execute(trx);

export async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql`select where to_regclass('migrations') is not null`.execute(db);
  if (rows.length === 0) return [];
  const applied = await db.selectFrom('migrations').select('name').orderBy('name').execute();
  return applied.map(({ name }) => name);
}

/** This program's migrations that are not among `applied`. Refuses data from a later version. */
export async function missingMigrations(applied: string[]): Promise<string[]> {
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((name) => name.endsWith('.sql'));
  const known = [...files, ...IN_TYPESCRIPT.keys()].sort();
  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new OperatorError(
      `The database is newer than this program: it has the migration ${unknown}. Upgrade rental-reviews.`,
    );
  }
  return known.filter((name) => !applied.includes(name));
}

export async function isFromEarlierVersion(db: Db) {
  const applied = await appliedMigrations(db);
  return applied.length > 0 && (await missingMigrations(applied)).length > 0;
}

/** Applies the missing migrations, less any `postponed`. Instances that start together take turns. */
export async function migrate(trx: Db, postponed: string[] = []) {
  await liftTimeouts(trx);
  await lockName(trx, 'migrations');
  // A schema that has since come first on the search path must not get a second set of tables.
  await sql`
    select set_config('search_path', quote_ident(name), true)
    from ${OUR_SCHEMA} as ours (name)`.execute(trx);
  await checkRequirements(trx);
  await sql`create table if not exists migrations (name text primary key)`.execute(trx);
  for (const name of await missingMigrations(await appliedMigrations(trx))) {
    if (postponed.includes(name)) continue;
    await (IN_TYPESCRIPT.get(name)?.(trx) ?? runFile(trx, name));
    await trx.insertInto('migrations').values({ name }).execute();
  }
}
