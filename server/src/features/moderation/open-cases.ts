import { OPEN_CASE_INTERVAL } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { before } from '../../infra/time';

export const keepCaseOpen: Handler<'keepCaseOpen'> = async (
  { db, now },
  { subjectId },
  { user },
) => {
  const seenAt = now();
  await db
    .insertInto('openCases')
    .values({ moderatorId: user.id, subjectId, seenAt })
    .onConflict((conflict) => conflict.column('moderatorId').doUpdateSet({ subjectId, seenAt }))
    .execute();
  return db
    .selectFrom('openCases')
    .select((eb) => eb.fn.countAll<number>().as('colleagues'))
    .where('subjectId', '=', subjectId)
    .where('moderatorId', '!=', user.id)
    .where('seenAt', '>', before(seenAt, 2 * OPEN_CASE_INTERVAL).toISOString())
    .executeTakeFirstOrThrow();
};
