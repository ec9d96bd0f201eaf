import { constants } from 'node:os';
import { Command } from 'commander';
import type { Contents } from '../features/backup/contents';
import { goLive, warningForCopy } from '../features/backup/go-live';
import { hasDatabase } from '../infra/database/open';
import { isRehearsal } from '../infra/files/ownership';
import { OperatorError, wrongFolder } from '../infra/operator-error';
import { readSettings } from '../infra/settings';
import { withServices, withStores } from './with-services';

// The work is loaded on first use, so that a server does not carry the archive library.

function sizeOf({ rows, photoFiles }: Contents) {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${total} rows, with ${rows.reviews ?? 0} reviews, and ${photoFiles} photo files`;
}

/** Opening an embedded database that is not there would create one. */
function settingsOfExistingDatabase() {
  const settings = readSettings(process.env);
  if (hasDatabase(settings)) return settings;
  throw wrongFolder(`DATABASE_URL is not set, and ${settings.DATA_DIR} holds no database.`);
}

export const backupCommand = new Command('backup')
  .description('save the database and photos, but no proofs')
  .argument('<FILE>', 'a .tar.gz archive')
  .action(async (file: string) => {
    // Unlike the signal itself, an exit lets the unfinished archive be removed.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const)
      process.on(signal, () => process.exit(128 + constants.signals[signal]));
    const { backUp } = await import('../features/backup/back-up');
    const contents = await withStores(settingsOfExistingDatabase(), (stores) =>
      backUp(stores, file),
    );
    console.log(`Wrote and checked ${file}: ${sizeOf(contents)}.`);
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into an empty database')
  .argument('<FILE>', 'a .tar.gz archive')
  .option('--move', 'the old server was stopped before the backup, and stays stopped')
  .action(async (file: string, options: { move?: boolean }) => {
    const { restore } = await import('../features/backup/restore');
    await withStores(readSettings(process.env), async (stores) => {
      const { contents, skippedTables, heldReviews, missingPhotos } = await restore(
        stores,
        file,
        options,
      );
      console.log(`Restored and checked ${file}: ${sizeOf(contents)}.`);
      if (heldReviews > 0)
        console.log(`Scheduled reviews that now wait for their authors' word: ${heldReviews}.`);
      if (skippedTables.length > 0)
        console.log(`Left out, since they are not this program's: ${skippedTables.join(', ')}.`);
      const warning = await warningForCopy(stores);
      if (warning) console.log(warning);
      if (missingPhotos.length > 0) {
        console.error(
          `Photo files that are in neither the backup nor ${stores.files.name}: ${missingPhotos.length}, such as ${missingPhotos[0]}.`,
        );
        process.exitCode = 1;
      }
    });
  });

export const goLiveCommand = new Command('go-live')
  .description(
    'make a restored or moved database the real one, which mails users and deletes files',
  )
  .action(() =>
    withServices(async (services) => {
      if (await isRehearsal(services)) {
        throw new OperatorError(
          `A server with another database is using ${services.files.name}. If that is to end, stop it, and try again in five minutes.`,
        );
      }
      await goLive(services);
      console.log(
        `This database is now the live one: it sends mail, and owns ${services.files.name}.`,
      );
    }, settingsOfExistingDatabase()),
  );
