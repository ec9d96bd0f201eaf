import { DAY, MINUTE } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import { before } from '../../infra/time';
import { eraseAccount } from '../accounts/close-account';
import { forgetWhySuspended } from '../moderation/suspensions';
import { eraseClaimsBy } from '../owners/erase-claims';
import { releasePlace } from '../places/release-place';
import { forgetBars } from '../reviews/delete-review';
import { eraseReviews, reviewsBy } from './erase-reviews';
import { withdrawParticipation } from './participation';

/** With backups kept for 28 days, this still meets the promise of 30. */
export const PURGE_AFTER = DAY;

/** Small steps, each whole in itself, with the account last: a purge that is killed resumes. */
async function purgeAccount(db: Db, userId: string, now: Date) {
  await eraseReviews(db, await reviewsBy(db, userId), now);
  await eraseClaimsBy(db, userId);
  await withdrawParticipation(db, userId);
  for (const { id } of await db
    .selectFrom('places')
    .select('id')
    .where('createdBy', '=', userId)
    .execute()) {
    await db.transaction().execute((trx) => releasePlace(trx, id));
  }
  await forgetBars(db, userId);
  await forgetWhySuspended(db, userId, now);
  await eraseAccount(db, userId);
}

export const purgeAccounts: Job = {
  name: 'purge-accounts',
  every: 10 * MINUTE,
  async run({ db, now, log }) {
    const due = await db
      .selectFrom('users')
      .select('id')
      .where('deletedAt', '<=', before(now(), PURGE_AFTER).toISOString())
      .execute();
    for (const { id } of due) {
      // One account that fails must not hold up the others.
      await purgeAccount(db, id, now()).catch((err: unknown) => log.error({ err }, 'purge failed'));
    }
  },
};
