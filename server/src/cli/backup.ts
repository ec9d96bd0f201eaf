import { Command } from 'commander';
import { openFileStore } from '../infra/files/open';
import { readSettings } from '../infra/settings';
import { withDatabase } from './with-services';

/** Loaded on first use, so that a server does not carry the archive library. */
const WORK = {
  backup: async () => (await import('../features/backup/back-up')).backUp,
  restore: async () => (await import('../features/backup/restore')).restore,
};

function fileCommand(name: keyof typeof WORK, done: string) {
  return new Command(name).argument('<FILE>', 'a .tar.gz archive').action(async (file: string) => {
    const settings = readSettings(process.env);
    const work = await WORK[name]();
    const { copied, missing } = await withDatabase(settings, (database) =>
      work({ ...database, settings, files: openFileStore(settings) }, file),
    );
    console.log(`${done} ${file}: the database and ${copied} photo files.`);
    if (missing > 0) console.error(`Warning: ${missing} photo files were not found.`);
  });
}

export const backupCommand = fileCommand('backup', 'Wrote').description(
  'save the database and photos, but no tenancy proofs',
);

export const restoreCommand = fileCommand('restore', 'Restored').description(
  'load a backup into an empty database',
);
