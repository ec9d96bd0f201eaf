import { sql } from 'kysely';
import { DAY, MINUTE } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import type { Job } from '../../infra/job-loop';
import { before } from '../../infra/time';
import { withdrawParticipation } from './participation';
import { hasReviews, survivorOf } from '../places/place-queries';
import { eraseReview } from '../reviews/delete-review';
import { lockReview } from '../reviews/lock-review';

/** With backups kept for 28 days, this still meets the promise of 30. */
export const PURGE_AFTER = DAY;

/** A place that others' reviews need stays, without a trace of who added it. Any other goes. */
async function releasePlace(trx: Db, placeId: string) {
  // Merged places first, the order in which `lockPlace` follows an old link.
  for (const column of ['mergedInto', 'id'] as const) {
    await trx.selectFrom('places').select('id').where(column, '=', placeId).forUpdate().execute();
  }
  // A merged place's reviews have moved, and others' links and drafts still lead through it.
  const survivor = await survivorOf(trx, placeId).executeTakeFirst();
  if (survivor && (await hasReviews(trx, survivor.id))) {
    // A listed place that stayed although it looks empty would betray a pending review.
    const concealed = sql<boolean>`concealed
      or not exists (select from reviews where place_id = places.id and status <> 'pending')`;
    await trx
      .updateTable('places')
      .set({ createdBy: null, idempotencyKey: null, concealed })
      .where('id', '=', placeId)
      .execute();
  } else {
    await trx
      .deleteFrom('places')
      .where((eb) => eb.or({ id: placeId, mergedInto: placeId }))
      .execute();
  }
}

/** Small steps, each whole in itself, with the account last: a purge that is killed resumes. */
async function purgeAccount(db: Db, userId: string) {
  for (const { id } of await db
    .selectFrom('reviews')
    .select('id')
    .where('authorId', '=', userId)
    .execute()) {
    await db.transaction().execute(async (trx) => eraseReview(trx, await lockReview(trx, id)));
  }
  await withdrawParticipation(db, userId);
  for (const { id } of await db
    .selectFrom('places')
    .select('id')
    .where('createdBy', '=', userId)
    .execute()) {
    await db.transaction().execute((trx) => releasePlace(trx, id));
  }
  await db.deleteFrom('rateLimits').where('subject', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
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
      await purgeAccount(db, id).catch((err: unknown) => log.error({ err }, 'purge failed'));
    }
  },
};
