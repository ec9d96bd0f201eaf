import { appliedMigrations, migrate, missingMigrations } from '../../infra/database/migrate';
import { embeddedFolder } from '../../infra/database/open';
import type { Stores } from '../../infra/files/ownership';
import { makeJobsDue } from '../../infra/job-loop';
import { OperatorError } from '../../infra/operator-error';
import { discardUnsentMail } from '../notifications/mail-news';
import { holdMail } from '../outbox/hold';
import { checkArchive, expectRows, readDump, type Contents } from './contents';
import { countRows } from './dump-rows';
import { goLive } from './go-live';
import { holdsData, loadRows } from './load-rows';
import { findDeletions, repeatDeletions } from './repeat-deletions';
import { restoreFiles } from './restore-files';

function needsNewDatabase(reason: string, { DATABASE_URL, DATA_DIR }: Stores['settings']) {
  const step = DATABASE_URL
    ? 'create a new database and name it in DATABASE_URL'
    : `first move the folder ${embeddedFolder(DATA_DIR)} away`;
  return new OperatorError(`${reason} To restore, ${step}.`);
}

/**
 * Loads the rows into the tables that they were made for, and only then brings those up to date.
 * Gives the archive's tables that are not this program's.
 */
async function restoreRows(
  { db: trx, settings }: Stores,
  file: string,
  { migrations, rows }: Contents,
) {
  await migrate(trx, await missingMigrations(migrations));
  if (await holdsData(trx)) throw needsNewDatabase('The database already holds data.', settings);
  if ((await appliedMigrations(trx)).length > migrations.length)
    throw needsNewDatabase("The backup is older than this database's tables.", settings);
  await loadRows(trx, readDump(file));
  const loaded = await countRows(trx);
  expectRows(loaded, rows, Object.keys(loaded));
  await migrate(trx);
  return Object.keys(rows).filter((table) => !(table in loaded));
}

/**
 * One transaction, so a restore that fails can simply be run again. `move` is the operator's word
 * that the old server has not run since the backup, and never will.
 */
export async function restore(stores: Stores, file: string, { move = false } = {}) {
  const contents = await checkArchive(file);
  const deletions = await findDeletions(stores.files, contents.manifest);
  deletions.complete ||= move;

  return stores.db.transaction().execute(async (trx) => {
    const restored = { ...stores, db: trx };
    const skippedTables = await restoreRows(restored, file, contents);
    if (move) await goLive(restored);
    else {
      // The old server has most likely sent it.
      await discardUnsentMail(trx);
      await holdMail(trx, stores.now());
    }
    await makeJobsDue(trx);
    const heldReviews = await repeatDeletions(trx, deletions, stores.now());
    const missingPhotos = await restoreFiles(restored, file);
    return { contents, skippedTables, heldReviews, missingPhotos };
  });
}
