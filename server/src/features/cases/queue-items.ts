import { sql } from 'kysely';
import type { Subject } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { WAITS } from './waiting';

/** Stores where a locked case waits, so that a page of a queue costs the same however long it is. */
export async function requeue(trx: Db, { subjectType, subjectId }: Subject) {
  const items = (await WAITS[subjectType](trx, subjectId)).flatMap(
    ({ queue, since, urgent = false }) =>
      since ? [{ queue, subjectId, urgent, waitingSince: since }] : [],
  );
  await trx.deleteFrom('queueItems').where('subjectId', '=', subjectId).execute();
  if (items.length > 0) await trx.insertInto('queueItems').values(items).execute();
}

export const queueItems: Derivation = {
  name: 'queues',
  version: '1',
  tables: ['queueItems'],
  allKeys: sql`select subject_id from cases`,
  batchSize: 100,
  async recompute(trx, ids) {
    const subjects = await trx
      .selectFrom('cases')
      .select(['subjectType', 'subjectId'])
      .where(sql<boolean>`subject_id = any(${ids})`)
      .orderBy('subjectId')
      .forNoKeyUpdate()
      .execute();
    for (const subject of subjects) await requeue(trx, subject);
  },
};
