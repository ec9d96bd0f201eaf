import { sql } from 'kysely';
import {
  MOST_COUNTED_IN_QUEUE,
  QUEUE_ITEMS_PER_PAGE,
  type QueueItem,
  type QueueName,
  type QueueStates,
  type User,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, toPage } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { openReportsOn } from '../cases/reports';
import { BLANK_SUMMARY, SUMMARIES } from './queue-summaries';

/** Each queue's size, counted up to `most`, and since when its oldest item has waited. */
export function readQueueStates(
  db: Db,
  most: number | null = MOST_COUNTED_IN_QUEUE,
): Promise<QueueStates> {
  const stateOf = <Queue extends QueueName>(queue: Queue) =>
    sql<QueueStates[Queue]>`(
      select json_build_object('count', count(*), 'waitingSince', min(waiting_since)) from (
        select waiting_since from queue_items where queue = ${queue}
        order by waiting_since limit ${sql.lit(most)}
      ) as oldest)`.as(queue);
  return db
    .selectNoFrom([stateOf('reports'), stateOf('appeals'), stateOf('proofs')])
    .executeTakeFirstOrThrow();
}

export const getQueues: Handler<'getQueues'> = ({ db }) => readQueueStates(db);

async function readPage(db: Db, queue: QueueName, cursor?: string) {
  const last = readCursor(cursor);
  let items = db.selectFrom('queueItems').selectAll().where('queue', '=', queue);
  if (last) items = items.where(sql<boolean>`(rank, subject_id) > (${last.rank}, ${last.id})`);
  const rows = await db
    .selectFrom(
      items.orderBy('rank').orderBy('subjectId').limit(pageLimit(QUEUE_ITEMS_PER_PAGE)).as('item'),
    )
    .innerJoin('cases', 'cases.subjectId', 'item.subjectId')
    .select(['item.subjectId as id', 'subjectType', 'version', 'rank', 'waitingSince'])
    .select(openReportsOn('item.subjectId'))
    .orderBy('rank')
    .orderBy('item.subjectId')
    .execute();
  return toPage(rows, QUEUE_ITEMS_PER_PAGE);
}

const queueLister =
  (queue: QueueName) =>
  async ({ db }: Services, { cursor }: { cursor?: string }, { user }: { user: User }) => {
    const { items, nextCursor } = await readPage(db, queue, cursor);
    const ids = items.map(({ id }) => id);
    const types = [...new Set(items.map(({ subjectType }) => subjectType))];
    const summaries = (
      await Promise.all(types.map((type) => SUMMARIES[type](db, ids, user.id)))
    ).flat();
    return {
      items: items.flatMap((item): QueueItem[] => {
        // None, if the subject has been deleted this very moment.
        const summary = summaries.find(({ id }) => id === item.id);
        return summary ? [{ ...item, ...BLANK_SUMMARY, ...summary }] : [];
      }),
      nextCursor,
    };
  };

export const listReportQueue = queueLister('reports');
export const listAppealQueue = queueLister('appeals');
export const listProofQueue = queueLister('proofs');
