import { CamelCasePlugin, Kysely, PostgresDialect, type PluginTransformResultArgs } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { toKyselyPool } from './engine';
import { migrate } from './migrate';
import { postgresEngine } from './postgres';
import type { Db, Tables } from './tables';

/** The engine already names a result's columns in camel case, once instead of row by row. */
class SnakeCaseSql extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs) {
    return Promise.resolve(result);
  }
}

export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Db> {
  const engine = DATABASE_URL
    ? postgresEngine(DATABASE_URL, log)
    : await (await import('./embedded')).embeddedEngine(DATA_DIR);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: toKyselyPool(engine) }),
    plugins: [new SnakeCaseSql()],
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
