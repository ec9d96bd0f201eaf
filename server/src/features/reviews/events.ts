import type { Insertable } from 'kysely';
import type { Db, Tables } from '../../infra/database/tables';

export async function logEvent(trx: Db, event: Insertable<Tables['events']>) {
  await trx.insertInto('events').values(event).execute();
}
