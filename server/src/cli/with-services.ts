import { hasDatabase, openDatabase } from '../infra/database/open';
import { openFileStore } from '../infra/files/open';
import type { Stores } from '../infra/files/ownership';
import { createLog } from '../infra/log';
import { openServices, type Services } from '../infra/services';
import { readSettings, type Settings } from '../infra/settings';

/** Gives a one-off command the database without migrating it. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (database: Pick<Services, 'db' | 'engine'>) => Promise<Result>,
) {
  const database = await openDatabase(settings, createLog(settings.LOG_LEVEL));
  return work(database).finally(database.engine.end);
}

/** The same, with the file store. */
export const withStores = <Result>(settings: Settings, work: (stores: Stores) => Promise<Result>) =>
  withDatabase(settings, ({ db }) =>
    work({ db, settings, files: openFileStore(settings), now: () => new Date() }),
  );

/** Gives a one-off command the server's database and files. */
export async function withServices(
  work: (services: Services) => Promise<void>,
  settings = readSettings(process.env),
) {
  if (!hasDatabase(settings)) {
    console.error(
      `DATABASE_URL is not set, so this makes a new database in ${settings.DATA_DIR}. To reach your server's, run it in the server's folder.`,
    );
  }
  const services = await openServices(settings);
  try {
    await work(services);
  } finally {
    await services.db.destroy();
  }
}
