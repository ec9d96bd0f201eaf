import { notFound, subjectOf } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';

export const getProof: Handler<'getProof'> = async (
  { db, files, now },
  { id },
  { user, reply },
) => {
  const { storageKey, sizeBytes } = await db
    .selectFrom('proofDocuments')
    .innerJoin('reviews', 'reviews.id', 'reviewId')
    .select(['storageKey', 'sizeBytes'])
    .where('reviewId', '=', id)
    .where(OPEN_TO_MODERATORS)
    .executeTakeFirstOrThrow(notFound);
  if (!storageKey) throw notFound();
  await logEvent(db, subjectOf('review', id), {
    action: 'view_proof',
    actorId: user.id,
    createdAt: now(),
  });
  const file = await files.get(storageKey);
  if (!file) throw notFound();
  // Android hands over a body that was cut short as if it were whole, so the app compares.
  reply.header('content-length', sizeBytes);
  return file;
};
