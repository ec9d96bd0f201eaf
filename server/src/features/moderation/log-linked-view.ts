import { HOUR, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { before } from '../../infra/time';
import { logEvent } from '../cases/events';
import type { Viewer } from './case-parts';

/**
 * Seeing which other reviews a review's author or reporters wrote tells where they have lived, so it
 * is logged like a view of their account. A screen reads its case many times, and an hour is one view.
 */
export async function logLinkedView(db: Db, reviewId: string, { user, now }: Viewer) {
  const view = { action: 'view_linked_reviews', actorId: user.id } as const;
  const logged = await db
    .selectFrom('events')
    .select('id')
    .where((eb) => eb.and({ ...view, subjectId: reviewId }))
    .where('createdAt', '>', before(now, HOUR).toISOString())
    .executeTakeFirst();
  if (!logged) await logEvent(db, subjectOf('review', reviewId), { ...view, createdAt: now });
}
