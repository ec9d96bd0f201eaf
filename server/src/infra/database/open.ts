import { CamelCasePlugin, Kysely, PostgresDialect, type PluginTransformResultArgs } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { toKyselyPool, type Engine } from './engine';
import { postgresEngine } from './postgres';
import type { Db, Tables } from './tables';

/** The engine already names a result's columns in camel case, once instead of row by row. */
class SnakeCaseSql extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs) {
    return Promise.resolve(result);
  }
}

/** The database as it is, not yet migrated. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
  statementTimeout?: number,
): Promise<{ db: Db; engine: Engine }> {
  const engine = DATABASE_URL
    ? postgresEngine(DATABASE_URL, log, statementTimeout)
    : await (await import('./embedded')).embeddedEngine(DATA_DIR);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: toKyselyPool(engine) }),
    plugins: [new SnakeCaseSql()],
  });
  return { db, engine };
}
