import { DAY, type Role } from '@rental/domain';
import { openServices } from '../../server/src/infra/services';
import type { Settings } from '../../server/src/infra/settings';
import { startServer } from '../../server/src/start';
import { signedInClient } from '../api-client';
import { seededRandom } from '../random';
import { signTestJwt } from '../test-jwt';

/** A private server whose clock can be set back, so that the samples enter through the real API. */
export async function openStage(settings: Settings) {
  let daysAgo = 0;
  const now = () => new Date(Date.now() - daysAgo * DAY);
  const services = await openServices({ ...settings, PORT: 0, HOST: '127.0.0.1' }, { now });
  const { url, stop } = await startServer(services, []);

  return {
    url,
    services,
    stop,
    random: seededRandom(1),
    setDaysAgo: (days: number) => void (daysAgo = days),
    /** Signed in as `name@rental.test`. */
    member: async (name: string, role?: Role) =>
      signedInClient(url, await signTestJwt(services, { email: `${name}@rental.test`, role })),
  };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
