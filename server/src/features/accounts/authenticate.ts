import { Refusal } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Services } from '../../infra/services';
import { USER_COLUMNS } from './users';

export const findSignedInUser = prepare((db, { sessionId }: Slots<{ sessionId: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('users.deletedAt', 'is', null),
);

/** Reads the stored sign-in too, so that demotion, sign-out and deletion bite on the next request. */
export async function authenticate({ db, tokens }: Services, authorization = '') {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const claims = token && (await tokens.verify(token));
  const [user] = claims ? await findSignedInUser(db, { sessionId: claims.sid }) : [];
  if (!user) throw new Refusal('sign_in_required');
  return user;
}
