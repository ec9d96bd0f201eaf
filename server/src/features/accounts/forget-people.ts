import { sql } from 'kysely';
import { DAY } from '@rental/domain';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';

/** How long a person is recognised after deleting their last account. The privacy page gives both. */
const REMEMBERED = { ordinarily: 29 * DAY, ifSuspended: 365 * DAY };

/** Their suspension goes with them. */
export async function forgetPeopleWhoLeft({ db, now }: Services) {
  const leftBefore = (age: number) => sql<boolean>`left_at <= ${before(now(), age)}`;
  await db
    .deleteFrom('people')
    .where(leftBefore(REMEMBERED.ordinarily))
    .where(sql<boolean>`not exists (select from users where person_id = people.id)`)
    .where(
      sql<boolean>`(${leftBefore(REMEMBERED.ifSuspended)}
        or not exists (select from suspensions where person_id = people.id))`,
    )
    .execute();
}
