import { sql } from 'kysely';
import { FORMER_USER_NAME } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { forgetLimitsOf } from '../../infra/rate-limits';
import { cancelMailTo } from '../outbox/outbox';
import { personOf } from './people';

/** Cuts an account off from its address and devices at once. What it wrote is purged later. */
export async function closeAccount(trx: Db, userId: string, deletedAt: Date) {
  await trx
    .updateTable('users')
    .set({
      deletedAt,
      displayName: FORMER_USER_NAME,
      email: null,
      pushToken: null,
      role: 'user',
    })
    .where('id', '=', userId)
    .execute();
  await trx
    .updateTable('people')
    .set({ leftAt: deletedAt })
    .where('id', '=', personOf(userId))
    .execute();
  await trx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await sql`
      with unlinked as (delete from apple_accounts where user_id = ${userId} returning refresh_token)
      insert into apple_revocations select refresh_token from unlinked on conflict do nothing`.execute(
    trx,
  );
  await cancelMailTo(trx, userId);
}

/** The last step of a purge. */
export async function eraseAccount(db: Db, userId: string) {
  await forgetLimitsOf(db, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
