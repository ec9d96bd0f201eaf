import { sql } from 'kysely';
import { upsertRows } from '../database/bulk';
import type { Db } from '../database/tables';
import { liftTimeouts } from '../database/timeouts';
import { markStale, recomputeMarked, type Derivation } from './derivation';

export interface Progress {
  name: string;
  done: number;
  total: number;
}

const withoutTimeLimit = <Result>(db: Db, work: (trx: Db) => Promise<Result>) =>
  db.transaction().execute(async (trx) => {
    await liftTimeouts(trx);
    return work(trx);
  });

async function markAll(trx: Db, queue: string, { allKeys }: Derivation) {
  await markStale(trx, { [queue]: allKeys });
  await sql`analyze stale_keys`.execute(trx);
  return trx
    .selectFrom('staleKeys')
    .select((eb) => eb.fn.count<number>('key').distinct().as('total'))
    .where('queue', '=', queue)
    .executeTakeFirstOrThrow();
}

export const recordVersion = (db: Db, { name, version }: Derivation) =>
  upsertRows(db, 'derivations', ['name'], [{ name, version }]);

/**
 * Recomputes everything, and reports each tenth of the way. Nothing is emptied first: readers get
 * each row's old value until they get its new one.
 */
export async function rebuild(
  db: Db,
  derivations: Derivation[],
  report?: (progress: Progress) => void,
) {
  for (const derivation of derivations) {
    const { name, tables } = derivation;
    // A queue of its own, so that the changes of live servers do not wait behind it.
    const queue = `rebuild ${name}`;
    const { total } = await withoutTimeLimit(db, (trx) => markAll(trx, queue, derivation));
    const tenths = (count: number) => Math.floor((10 * count) / total);
    let done = 0;
    await recomputeMarked(db, derivation, queue, (size) => {
      done += size;
      if (tenths(done) > tenths(done - size)) report?.({ name, done, total });
    });
    // What was locked when its turn came.
    await recomputeMarked(db, derivation);
    const analyze = sql`analyze ${sql.join(tables.map((table) => sql.table(table)))}`;
    if (total > 0) await withoutTimeLimit(db, (trx) => analyze.execute(trx));
    await recordVersion(db, derivation);
  }
}

/** Those that were last rebuilt by another version of their code, or never. */
export async function outdated(db: Db, derivations: Derivation[]) {
  const built = await db.selectFrom('derivations').selectAll().execute();
  return derivations.filter(
    ({ name, version }) => !built.some((each) => each.name === name && each.version === version),
  );
}
