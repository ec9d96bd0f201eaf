import {
  DAY,
  Refusal,
  type Api,
  type EndpointName,
  type InputOf,
  type OutputOf,
} from '@rental/domain';
import type { Caller } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { keyedHash } from '../../infra/secret';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';
import type { Viewer } from './case-parts';

interface Steps<Input, Output> {
  apply: (trx: Db, input: Input, viewer: Viewer) => Promise<void>;
  /** What takes transactions of its own, once the decision has been committed. */
  follow?: (services: Services, input: Input) => Promise<void>;
  answer: (db: Db, input: Input, viewer: Viewer) => Promise<Output>;
}

/**
 * Makes the handler of a moderator's write. A request that is sent again after its reply was lost
 * would be refused for what it did itself. It changes nothing, and is answered like the first.
 */
export const decision =
  <Name extends EndpointName>(steps: Steps<InputOf<Api[Name]>, OutputOf<Api[Name]>>) =>
  async (services: Services, input: InputOf<Api[Name]>, caller: Caller<'decideReview'>) => {
    const { db, secret } = services;
    const { user, links, request } = caller;
    const viewer = { user, links, now: services.now() };
    const moderatorId = user.id;
    const sent = JSON.stringify([request.method, request.url, input]);
    const key = { moderatorId, fingerprint: keyedHash(secret, 'decision', sent) };

    try {
      await db.transaction().execute(async (trx) => {
        await steps.apply(trx, input, viewer);
        await trx
          .deleteFrom('appliedDecisions')
          .where('moderatorId', '=', moderatorId)
          .where('appliedAt', '<', before(viewer.now, DAY).toISOString())
          .execute();
        await trx
          .insertInto('appliedDecisions')
          .values({ ...key, appliedAt: viewer.now })
          .execute();
      });
    } catch (error) {
      const applied = db
        .selectFrom('appliedDecisions')
        .select('appliedAt')
        .where((eb) => eb.and(key));
      if (!(error instanceof Refusal && (await applied.executeTakeFirst()))) throw error;
    }
    await steps.follow?.(services, input);
    return steps.answer(db, input, viewer);
  };

/** Who decides, and when, for the log. */
export const madeBy = ({ user, now }: Viewer) => ({ actorId: user.id, createdAt: now });
