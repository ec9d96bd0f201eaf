import { IOS_DOCUMENT_PATH, open, type DB } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

function openDatabase() {
  // On iOS beside the drafts' files, in the folder that is kept out of backups.
  const folder = Platform.select({ ios: { location: IOS_DOCUMENT_PATH as string } });
  const database = open({ name: 'rental-reviews.sqlite', ...folder });
  // SQLite would otherwise leave a deleted draft readable in the file.
  database.executeSync('pragma secure_delete = on');
  database.executeSync(
    'create table if not exists entries (key text primary key, value text not null)',
  );
  return database;
}

let opened: DB | undefined;
/** Opens on first use, so that a full or damaged store fails a call and not the launch. */
const db = () => (opened ??= openDatabase());

const UPSERT = 'insert or replace into entries values (?, ?)';
const HAS_PREFIX = 'key >= ?1 and key < ?1 || char(1114111)';

/** The device's database: JSON values under keys such as `drafts/{account}/{place}`. */
export const store = {
  async get<Value>(key: string): Promise<Value | undefined> {
    const { rows } = await db().execute('select value from entries where key = ?', [key]);
    return rows[0] && (JSON.parse(rows[0].value as string) as Value);
  },

  async list<Value>(prefix: string): Promise<Value[]> {
    const { rows } = await db().execute(
      `select value from entries where ${HAS_PREFIX} order by key`,
      [prefix],
    );
    return rows.map(({ value }) => JSON.parse(value as string) as Value);
  },

  /** Writes all of the entries or none. */
  async set(entries: Record<string, unknown>): Promise<void> {
    await db().executeBatch(
      Object.entries(entries).map(([key, value]) => [UPSERT, [key, JSON.stringify(value)]]),
    );
  },

  /** Removes every key that starts with `prefix`. */
  async remove(prefix: string): Promise<void> {
    // A batch, because op-sqlite queues batches: a plain statement could overtake an earlier write.
    await db().executeBatch([[`delete from entries where ${HAS_PREFIX}`, [prefix]]]);
  },
};
