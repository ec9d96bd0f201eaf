import type { Insertable } from 'kysely';
import type { AppealStatus } from '@rental/domain';
import type { Db, Tables } from '../../infra/database/tables';

/** All but the moderator's note. */
export const APPEAL_COLUMNS = ['id', 'reviewId', 'text', 'status', 'createdAt'] as const;

export const openAppeal = (trx: Db, appeal: Insertable<Tables['appeals']>) =>
  trx.insertInto('appeals').values(appeal).returning(APPEAL_COLUMNS).executeTakeFirstOrThrow();

export async function closeAppeal(
  trx: Db,
  reviewId: string,
  status: AppealStatus,
  moderatorNote?: string | null,
) {
  await trx
    .updateTable('appeals')
    .set({ status, moderatorNote })
    .where((eb) => eb.and({ reviewId, status: 'open' }))
    .execute();
}
