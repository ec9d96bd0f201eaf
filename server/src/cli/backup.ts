import { Command } from 'commander';
import { backUp } from '../features/backup/back-up';
import { restore } from '../features/backup/restore';
import { openFileStore } from '../infra/files/open';
import { readSettings } from '../infra/settings';
import { withDatabase } from './with-services';

function fileCommand(name: string, work: typeof backUp, done: string) {
  return new Command(name).argument('<FILE>', 'a .tar.gz archive').action(async (file: string) => {
    const settings = readSettings(process.env);
    const { copied, missing } = await withDatabase(settings, (database) =>
      work({ ...database, settings, files: openFileStore(settings) }, file),
    );
    console.log(`${done} ${file}: the database and ${copied} photo files.`);
    if (missing > 0) console.error(`Warning: ${missing} photo files were not found.`);
  });
}

export const backupCommand = fileCommand('backup', backUp, 'Wrote').description(
  'save the database and photos, but no tenancy proofs',
);

export const restoreCommand = fileCommand('restore', restore, 'Restored').description(
  'load a backup into an empty database',
);
