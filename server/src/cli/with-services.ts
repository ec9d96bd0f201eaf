import { openDatabase } from '../infra/database/open';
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

/** Gives a one-off command the server's database and files. */
export async function withServices(work: (services: Services) => Promise<void>) {
  const services = await openServices(readSettings(process.env));
  try {
    await work(services);
  } finally {
    await services.db.destroy();
  }
}
