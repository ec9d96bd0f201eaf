import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { toDb, type Engine } from './engine';
import { sharingConnections } from './shared-connections';
import { postgresEngine } from './postgres';
import type { Db, Reader } from './tables';

export interface Database {
  db: Db;
  /** Cheaper than `db` under load, since its callers share round trips. */
  reader: Reader;
  engine: Engine;
}

export const embeddedFolder = (dataDir: string) => join(dataDir, 'database');

export const hasDatabase = ({ DATABASE_URL, DATA_DIR }: Settings): boolean =>
  DATABASE_URL !== undefined || existsSync(embeddedFolder(DATA_DIR));

/** The database as it is, not yet migrated. */
export async function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
  statementTimeout?: number,
): Promise<Database> {
  const engine = DATABASE_URL
    ? postgresEngine(DATABASE_URL, log, statementTimeout)
    : await (await import('./embedded')).embeddedEngine(embeddedFolder(DATA_DIR));
  const shared = sharingConnections(engine);
  return { db: toDb(engine), reader: toDb(shared), engine: { ...engine, waiting: shared.waiting } };
}
