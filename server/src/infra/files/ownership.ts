import { createHash, randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import pg from 'pg';
import { DAY, MINUTE } from '@rental/domain';
import { OUR_SCHEMA } from '../database/catalog';
import type { Services } from '../services';
import { after } from '../time';

// A copy of the database, such as a rehearsed restore, may be pointed at the live file store. What
// it takes for unused files the live database still needs, so a store names the one that may delete.

export type Stores = Pick<Services, 'db' | 'files' | 'settings' | 'now'>;

interface StoreLabel {
  id: string;
  /** Null for a database that has filled the store, but has yet to say who it is. */
  owner: string | null;
  renewedAt: string;
  /** When a backup was restored into each other database that uses this store. */
  copies: Record<string, string>;
}

const LABEL_KEY = 'owner.json';

export const RENEW_EVERY = MINUTE;

/** Longer than a weekend for which the live server may be down. */
const ABANDONED_AFTER_DAYS = 3;

/** Made of where the database is, since any row in it would be copied along. */
async function databaseIdentity({ db, settings }: Stores) {
  // These two share a folder, and so move together.
  if (!settings.DATABASE_URL && !settings.S3_BUCKET) return 'embedded';
  const { rows } = await sql`
    select system_identifier::text, current_database(), coalesce(${OUR_SCHEMA}, current_schema())
    from pg_control_system()`.execute(db);
  // A server that is made from a snapshot differs from its original in nothing else.
  const host = settings.DATABASE_URL
    ? new pg.Client(settings.DATABASE_URL).host
    : settings.DATA_DIR;
  return createHash('sha256')
    .update(JSON.stringify([host, rows]))
    .digest('hex');
}

async function readLabel(files: Stores['files']) {
  const stored = await files.get(LABEL_KEY);
  return stored && ((await json(stored)) as StoreLabel);
}

/** Differs for a copy of the store, and for one that was emptied: both may have missed something. */
export async function storeId(files: Stores['files']) {
  const label = await readLabel(files);
  return label && `${label.id} ${await files.location()}`;
}

async function openLabel(stores: Stores) {
  const { files, now } = stores;
  const blank = { id: randomUUID(), owner: null, renewedAt: now().toISOString(), copies: {} };
  const label: StoreLabel = (await readLabel(files)) ?? blank;
  const us = await databaseIdentity(stores);
  const change = (changes: Partial<StoreLabel>) =>
    files.put(LABEL_KEY, Buffer.from(JSON.stringify({ ...label, ...changes })));

  const longAgo = (moment?: string) => !moment || after(moment, ABANDONED_AFTER_DAYS * DAY) < now();
  const isFree = label.owner
    ? longAgo(label.renewedAt) && longAgo(label.copies[us])
    : !label.copies[us];
  return {
    owner: label.owner,
    isNamed: label.owner === us,
    isOurs: label.owner === us || isFree,
    isFresh: after(label.renewedAt, 5 * RENEW_EVERY) > now(),
    take: () => change({ owner: us, renewedAt: now().toISOString() }),
    joinAsCopy: () => change({ copies: { ...label.copies, [us]: now().toISOString() } }),
  };
}

/** Whether this database may delete from the file store. */
export const ownsStore = async (stores: Stores) => (await openLabel(stores)).isOurs;

/** Whether another database's server is using the store, which makes this one a rehearsal. */
export async function isRehearsal(stores: Stores) {
  const { isOurs, isFresh } = await openLabel(stores);
  return !isOurs && isFresh;
}

/** Says that the owner is still there, if that is this database. */
export async function renewOwnership(stores: Stores) {
  const { isOurs, take } = await openLabel(stores);
  if (isOurs) await take();
}

export const adoptStore = async (stores: Stores) => (await openLabel(stores)).take();

/** For a database that has just been restored. */
export async function joinStore(stores: Stores, { isEmpty }: { isEmpty: boolean }) {
  const { owner, isNamed, take, joinAsCopy } = await openLabel(stores);
  const owned = owner ? isNamed : isEmpty;
  await (owned ? take() : joinAsCopy());
}
