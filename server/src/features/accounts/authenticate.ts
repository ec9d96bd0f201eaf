import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { Refusal } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import { oncePer } from '../../infra/once-per';
import type { Services } from '../../infra/services';
import { USER_COLUMNS } from './users';

/** While requests come thick and fast, each lookup waits these milliseconds for more of them. */
const GATHERING = 3;

export const findSignedInUsers = prepare((db, { ids }: Slots<{ ids: readonly string[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'sessions.id as sessionId'])
    .where(sql<boolean>`sessions.id = any(${ids})`)
    .where('users.deletedAt', 'is', null),
);

const usersBySession = oncePer((db: Db) => {
  let busy = false;
  return new DataLoader(
    async (ids: readonly string[]) => {
      busy = ids.length > 1;
      const users = await findSignedInUsers(db, { ids });
      return ids.map((id) => users.find(({ sessionId }) => sessionId === id));
    },
    {
      cache: false,
      maxBatchSize: 50,
      batchScheduleFn: (lookUp) => (busy ? setTimeout(lookUp, GATHERING) : setImmediate(lookUp)),
    },
  );
});

/** Reads the stored sign-in too, so that demotion, sign-out and deletion bite on the next request. */
export async function authenticate({ db, tokens }: Services, authorization = '') {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const claims = token && (await tokens.verify(token));
  const user = claims && (await usersBySession(db).load(claims.sid));
  if (!user) throw new Refusal('sign_in_required');
  return user;
}
