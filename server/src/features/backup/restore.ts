import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extract } from 'tar';
import { appliedMigrations, migrate, missingMigrations } from '../../infra/database/migrate';
import type { Db } from '../../infra/database/tables';
import { OperatorError } from '../../infra/operator-error';
import { dropProofFiles } from '../media/expire-proofs';
import { copyPhotos, DUMP_FILE, MIGRATIONS_FILE, withContents, type Stores } from './archive';
import { holdsData, loadRows } from './load-rows';

/** Gives the migrations that the backup's database had. */
async function unpack(file: string, folder: string): Promise<string[]> {
  try {
    extract({ file, cwd: folder, strict: true, sync: true });
    return (await readFile(join(folder, MIGRATIONS_FILE), 'utf8')).split('\n');
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a backup: ${(error as Error).message}`);
  }
}

/** Loads the rows into the tables that they were made for, and only then brings those up to date. */
async function restoreDatabase(trx: Db, folder: string, migrations: string[]) {
  await migrate(trx, await missingMigrations(migrations));
  if (await holdsData(trx))
    throw new OperatorError('The database already holds data. Restore into an empty one.');
  if ((await appliedMigrations(trx)).length > migrations.length) {
    throw new OperatorError(
      'This backup is from an earlier version. Restore it into a database that has no tables yet.',
    );
  }
  await loadRows(trx, join(folder, DUMP_FILE));
  await migrate(trx);
}

/** One transaction, so a restore that fails can simply be run again. */
export const restore = (stores: Stores, file: string) =>
  withContents(stores, async (folder) => {
    const migrations = await unpack(file, folder);
    return stores.db.transaction().execute(async (trx) => {
      await restoreDatabase(trx, folder, migrations);
      // No backup holds a proof's file.
      await dropProofFiles(trx);
      return copyPhotos(trx, async (key) => {
        const path = join(folder, key);
        if (!existsSync(path)) return false;
        await stores.files.put(key, { path });
        return true;
      });
    });
  });
