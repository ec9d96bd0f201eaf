import { sql } from 'kysely';
import { notFound, subjectOf } from '@rental/domain';
import type { Caller } from '../../http/handler';
import type { Services } from '../../infra/services';
import { logEvent } from '../cases/events';
import { OPEN_TO_MODERATORS } from '../cases/waiting';

const MAY_BE_SEEN = {
  review: sql<boolean>`exists (select from reviews where id = review_id and ${OPEN_TO_MODERATORS})`,
  claim: sql<boolean>`claim_id is not null`,
};

const proofSender =
  (subjectType: keyof typeof MAY_BE_SEEN) =>
  async (
    { db, files, now }: Services,
    { id }: { id: string },
    { user, reply }: Caller<'getProof'>,
  ) => {
    const { storageKey, sizeBytes } = await db
      .selectFrom('proofDocuments')
      .select(['storageKey', 'sizeBytes'])
      .where('subjectId', '=', id)
      .where(MAY_BE_SEEN[subjectType])
      .executeTakeFirstOrThrow(notFound);
    if (!storageKey) throw notFound();
    await logEvent(db, subjectOf(subjectType, id), {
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

export const getProof = proofSender('review');
export const getClaimProof = proofSender('claim');
