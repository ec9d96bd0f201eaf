import type { Insertable } from 'kysely';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db, Tables } from '../../infra/database/tables';

type Event = Insertable<Tables['events']>;

const insertEvent = prepare((db, event: Slots<Event>) => db.insertInto('events').values(event));

export async function logEvent(trx: Db, event: Event) {
  await insertEvent(trx, event);
}
