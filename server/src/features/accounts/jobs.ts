import { DAY, HOUR, MINUTE } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';
import { revokeAppleTokens } from './apple-sign-in';
import { forgetPeopleWhoLeft } from './forget-people';
import { UNUSED_CODES } from './request-code';
import { resetReservedNames } from './reserved-names';
import { SESSION_IDLE_LIMIT } from './sessions';

async function dropExpiredSignIns({ db, now }: Services) {
  const ago = (age: number) => before(now(), age).toISOString();
  await db.deleteFrom('signInCodes').where('createdAt', '<', ago(UNUSED_CODES.window)).execute();
  await db.deleteFrom('sessions').where('lastUsedAt', '<', ago(SESSION_IDLE_LIMIT)).execute();
  await db
    .deleteFrom('refreshTokens')
    .where('createdAt', '<', ago(2 * SESSION_IDLE_LIMIT))
    .execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', ago(0)).execute();
}

export const accountJobs: Job[] = [
  { name: 'drop-expired-sign-ins', every: HOUR, run: dropExpiredSignIns },
  { name: 'forget-people-who-left', every: HOUR, run: forgetPeopleWhoLeft },
  { name: 'reset-reserved-names', every: DAY, run: resetReservedNames },
  { name: 'revoke-apple-tokens', every: MINUTE, run: revokeAppleTokens },
];
