import { sql } from 'kysely';
import pLimit from 'p-limit';
import { upsertRows } from '../database/bulk';
import { lockName } from '../database/locks';
import type { Db } from '../database/tables';
import { withoutTimeLimit } from '../database/timeouts';
import { recomputeMarked, type Derivation } from './derivation';
import { countQueued, queueAllKeys, recomputeQueued } from './rebuild-queue';

export interface Progress {
  name: string;
  done: number;
  total: number;
}

/** Hears of each tenth of the way. */
export type Report = (progress: Progress) => void;

/** Enough to keep Node busy while Postgres works, and few enough to spare live servers. */
const BATCHES_AT_ONCE = 4;

export const recordVersion = (db: Db, { name, version }: Pick<Derivation, 'name' | 'version'>) =>
  upsertRows(db, 'derivations', ['name'], [{ name, version }]);

async function rebuildEach(
  db: Db,
  derivations: Derivation[],
  fillQueue: (trx: Db, derivation: Derivation) => Promise<void>,
  report?: Report,
) {
  const inTurn = pLimit(BATCHES_AT_ONCE);

  async function rebuildOne(derivation: Derivation) {
    const { name, tables, hasSeparateKeys } = derivation;
    const total = await withoutTimeLimit(db, async (trx) => {
      await fillQueue(trx, derivation);
      return countQueued(trx, derivation);
    });
    const tenths = (count: number) => Math.floor((10 * count) / total);
    let done = 0;
    async function work(lock: 'shared' | 'alone') {
      for (let last: string | undefined = ''; last !== undefined;) {
        const keys: string[] = await inTurn(recomputeQueued, db, derivation, last, lock);
        done += keys.length;
        if (tenths(done) > tenths(done - keys.length)) report?.({ name, done, total });
        last = keys.at(-1);
      }
    }
    if (hasSeparateKeys)
      await Promise.all(Array.from({ length: BATCHES_AT_ONCE }, () => work('shared')));
    // This also waits for the batches of other instances, and takes over any that died.
    await work('alone');
    // What was locked when its turn came.
    await recomputeMarked(db, derivation);
    const analyze = sql`analyze ${sql.join(tables.map((table) => sql.table(table)))}`;
    if (total > 0) await withoutTimeLimit(db, (trx) => analyze.execute(trx));
    await recordVersion(db, derivation);
  }

  for (const derivation of derivations) if (derivation.feedsOthers) await rebuildOne(derivation);
  await Promise.all(derivations.filter(({ feedsOthers }) => !feedsOthers).map(rebuildOne));
}

/** Nothing is emptied first: readers get each row's old value until they get its new one. */
export const rebuild = (db: Db, derivations: Derivation[], report?: Report) =>
  rebuildEach(db, derivations, queueAllKeys, report);

const versionOf = async (db: Db, { name }: Derivation) =>
  (await db.selectFrom('derivations').selectAll().where('name', '=', name).executeTakeFirst())
    ?.version;

/** Once per version, so that a server that was killed goes on, and those that start together share. */
async function queueUnlessBegun(trx: Db, derivation: Derivation) {
  const { name, version } = derivation;
  const begun = `${version}, begun`;
  await lockName(trx, `begin ${name}`);
  const stored = await versionOf(trx, derivation);
  if (stored === version || stored === begun) return;
  await queueAllKeys(trx, derivation);
  await recordVersion(trx, { name, version: begun });
}

/** Rebuilds those that were last rebuilt by another version of their code, or never. */
export async function rebuildOutdated(db: Db, derivations: Derivation[], report?: Report) {
  const outdated = [];
  for (const each of derivations)
    if ((await versionOf(db, each)) !== each.version) outdated.push(each);
  await rebuildEach(db, outdated, queueUnlessBegun, report);
}
