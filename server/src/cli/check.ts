import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import shippedCpi from '@rental/data/cpi.json';
import { warningForCopy } from '../features/backup/go-live';
import { readCpi } from '../features/cpi/read-cpi';
import { appliedMigrations, missingMigrations } from '../infra/database/migrate';
import { checkRequirements } from '../infra/database/requirements';
import { withUnfinishedFile } from '../infra/files/disk';
import { openFileStore } from '../infra/files/open';
import { smtpTransport } from '../infra/mail';
import { PRODUCTION_SETTINGS, readSettings, type Settings } from '../infra/settings';
import { adviceOn } from './cpi';
import { withStores } from './with-services';

function checkSettings() {
  const missing = PRODUCTION_SETTINGS.filter((name) => !process.env[name]?.trim());
  if (missing.length > 0) return `enough for "local"; "serve" also needs ${missing.join(', ')}`;
  return 'enough for "serve"';
}

/** What does not stop a server, but matters before it goes public. */
function* notesOn(settings: Settings) {
  if (settings.PUBLIC_URL?.startsWith('https:') && !settings.TRUST_PROXY)
    yield 'without TRUST_PROXY, everyone behind your proxy shares one rate limit.';
  const unset = (['OPERATOR_NAME', 'OPERATOR_ADDRESS'] as const).filter((name) => !settings[name]);
  if (unset.length > 0)
    yield `set ${unset.join(' and ')}, so that the privacy and contact pages say who runs the service.`;
}

const checkDatabase = (settings: Settings) =>
  withStores(settings, async (stores) => {
    const { db } = stores;
    const version = await checkRequirements(db);
    const pending = await missingMigrations(await appliedMigrations(db));
    const name = settings.DATABASE_URL ? `Postgres ${version}` : `embedded in ${settings.DATA_DIR}`;
    if (pending.length > 0) return `${name}, to be migrated at the next start`;
    // A store that cannot be read is reported on its own line.
    const warning = await warningForCopy(stores).catch(() => undefined);
    if (warning) throw new Error(warning);
    return `${name}, up to date`;
  });

/** Goes the way of an upload: through the data folder, into the store, and out again. */
const checkFiles = (settings: Settings) =>
  withUnfinishedFile(settings.DATA_DIR, async (path) => {
    const files = openFileStore(settings);
    const key = `check-${randomUUID()}`;
    await writeFile(path, key);
    await files.put(key, { path });
    const stored = await files.get(key);
    const intact = stored && (await text(stored)) === key;
    await files.remove(key);
    if (!intact) throw new Error('a test file did not come back as it was stored');
    return files.name;
  });

async function checkMail({ SMTP_URL }: Settings) {
  if (!SMTP_URL) return 'printed to the terminal';
  await smtpTransport(SMTP_URL)
    .verify()
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ETLS') throw error;
      throw new Error(`a password is sent only over TLS, so try smtps:// (${error.message})`);
    });
  return `${new URL(SMTP_URL).host} lets us in`;
}

/** A database that has no tables yet has no imported months either. */
const noteOnPrices = async (settings: Settings) =>
  adviceOn(await withStores(settings, ({ db }) => readCpi(db)).catch(() => shippedCpi), new Date());

const CHECKS = {
  Settings: checkSettings,
  Database: checkDatabase,
  Files: checkFiles,
  Mail: checkMail,
};

export const checkCommand = new Command('check')
  .description('try the settings, database, file store and mail server')
  .action(async () => {
    const settings = readSettings(process.env);
    for (const [name, check] of Object.entries(CHECKS)) {
      try {
        console.log(`${name.padEnd(9)} ok      ${await check(settings)}`);
      } catch (error) {
        console.log(`${name.padEnd(9)} FAILED  ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
    for (const note of [...notesOn(settings), await noteOnPrices(settings)])
      if (note) console.log(`\nNote: ${note}`);
  });
