import { sql } from 'kysely';
import { FORMER_USER_NAME } from '@rental/domain';
import type { Handler } from '../../http/handler';

/** Cuts the account off from its person at once. `purgeAccounts` erases the rest. */
export const deleteMe: Handler<'deleteMe'> = ({ db, now }, _input, { user }) =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable('users')
      .set({
        deletedAt: now(),
        displayName: FORMER_USER_NAME,
        email: null,
        pushToken: null,
        role: 'user',
      })
      .where('id', '=', user.id)
      .execute();
    await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
    await sql`
      with unlinked as (delete from apple_accounts where user_id = ${user.id} returning refresh_token)
      insert into apple_revocations select refresh_token from unlinked on conflict do nothing`.execute(
      trx,
    );
  });
