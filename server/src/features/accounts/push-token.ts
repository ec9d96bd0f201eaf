import { sql } from 'kysely';
import type { Handler } from '../../http/handler';

/** A phone that changes hands must not stay tied to the account that had it before. */
export const setPushToken: Handler<'setPushToken'> = async ({ db }, { pushToken }, { user }) => {
  await db
    .updateTable('users')
    .set({ pushToken: sql`case when id = ${user.id} then ${pushToken} end` })
    .where(sql<boolean>`id = ${user.id} or push_token = ${pushToken}`)
    .execute();
};
