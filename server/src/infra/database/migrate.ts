import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { MIGRATIONS_FOLDER } from '../../paths';
import { OperatorError } from '../operator-error';
import { lockName } from './locks';
import type { Db } from './tables';

/** Applies the missing migrations, all or none. Instances that start together take turns. */
export async function migrate(db: Db) {
  const known = (await readdir(MIGRATIONS_FOLDER)).filter((name) => name.endsWith('.sql')).sort();

  await db.transaction().execute(async (trx) => {
    await lockName(trx, 'migrations');
    await sql`create table if not exists migrations (name text primary key)`.execute(trx);
    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = rows.map(({ name }) => name);

    const unknown = applied.find((name) => !known.includes(name));
    if (unknown) {
      throw new OperatorError(
        `The database is newer than this program: it has the migration ${unknown}. Upgrade rental-reviews.`,
      );
    }
    for (const name of known.filter((each) => !applied.includes(each))) {
      await sql.raw(await readFile(join(MIGRATIONS_FOLDER, name), 'utf8')).execute(trx);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
