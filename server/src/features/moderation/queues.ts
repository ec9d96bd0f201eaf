import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { QUEUE_ITEMS_PER_PAGE, type QueueName, type QueueStates, type User } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { pageLimit, readCursor, toPage } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { ADDRESS_COLUMNS } from '../places/place-queries';

/** Each queue's size, and since when its oldest item has waited. */
export function readQueueStates(db: Db): Promise<QueueStates> {
  const stateOf = <Queue extends QueueName>(queue: Queue) =>
    sql<QueueStates[Queue]>`json_build_object(
      'count', (select coalesce(sum(change), 0) from queue_tallies where queue = ${queue}),
      'waitingSince', (select min(waiting_since) from queue_items where queue = ${queue})
    )`.as(queue);
  return db
    .selectNoFrom([stateOf('reports'), stateOf('appeals'), stateOf('proofs')])
    .executeTakeFirstOrThrow();
}

export const getQueues: Handler<'getQueues'> = ({ db }) => readQueueStates(db);

export async function foldQueueTallies({ db }: Services) {
  await sql`
    with folded as (
      delete from queue_tallies
      where queue in (select queue from queue_tallies group by queue having count(*) > 1)
      returning *
    )
    insert into queue_tallies select queue, sum(change) from folded group by queue`.execute(db);
}

const queueLister =
  (queue: QueueName) =>
  async ({ db }: Services, { cursor }: { cursor?: string }, { user }: { user: User }) => {
    const last = readCursor(cursor);
    let page = db.selectFrom('queueItems').selectAll().where('queue', '=', queue);
    if (last) page = page.where(sql<boolean>`(rank, id) > (${last.rank}, ${last.id})`);
    const rows = await db
      .selectFrom(
        page.orderBy('rank').orderBy('id').limit(pageLimit(QUEUE_ITEMS_PER_PAGE)).as('item'),
      )
      .leftJoin('reviews', 'reviews.id', 'item.id')
      .select((eb) => [
        'item.id',
        'rank',
        'waitingSince',
        'reviews.id as reviewId',
        'title',
        'status',
        'version',
        sql<boolean>`author_id is not distinct from ${user.id}`.as('own'),
        sql<number>`(select count(*) filter (where status = 'open') from reports
          where review_id = item.id or place_id = item.id)`.as('openReports'),
        jsonObjectFrom(
          eb
            .selectFrom('places')
            .select(ADDRESS_COLUMNS)
            .where('places.id', '=', eb.fn.coalesce('reviews.placeId', 'item.id')),
        )
          .$notNull()
          .as('place'),
      ])
      .orderBy('rank')
      .orderBy('item.id')
      .execute();
    return toPage(rows, QUEUE_ITEMS_PER_PAGE);
  };

export const listReportQueue = queueLister('reports');
export const listAppealQueue = queueLister('appeals');
export const listProofQueue = queueLister('proofs');
