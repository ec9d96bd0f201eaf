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

interface Sent {
  moderatorId: string;
  fingerprint: string;
}

async function noteApplied(trx: Db, sent: Sent, appliedAt: Date) {
  await trx
    .deleteFrom('appliedDecisions')
    .where('moderatorId', '=', sent.moderatorId)
    .where('appliedAt', '<', before(appliedAt, DAY).toISOString())
    .execute();
  await trx
    .insertInto('appliedDecisions')
    .values({ ...sent, appliedAt })
    .execute();
}

const findApplied = (db: Db, sent: Sent) =>
  db
    .selectFrom('appliedDecisions')
    .select('appliedAt')
    .where((eb) => eb.and(sent))
    .executeTakeFirst();

/**
 * Makes the handler of a moderator's write. A request that is sent again after its reply was lost
 * would be refused for what it did itself. It changes nothing, and is answered like the first.
 */
export const decision =
  <Name extends EndpointName>({
    apply,
    follow,
    answer,
  }: Steps<InputOf<Api[Name]>, OutputOf<Api[Name]>>) =>
  async (services: Services, input: InputOf<Api[Name]>, caller: Caller<'decideReview'>) => {
    const { db, secret } = services;
    const { user, links, request } = caller;
    const viewer = { user, links, now: services.now() };
    const whole = JSON.stringify([request.method, request.url, input]);
    const sent = { moderatorId: user.id, fingerprint: keyedHash(secret, 'decision', whole) };

    const output = await db
      .transaction()
      .execute(async (trx) => {
        await apply(trx, input, viewer);
        await noteApplied(trx, sent, viewer.now);
        return answer(trx, input, viewer);
      })
      .catch(async (error: unknown) => {
        if (!(error instanceof Refusal && (await findApplied(db, sent)))) throw error;
        return answer(db, input, viewer);
      });
    if (!follow) return output;
    await follow(services, input);
    return answer(db, input, viewer);
  };

/** Who decides, and when, for the log. */
export const madeBy = ({ user, now }: Viewer) => ({ actorId: user.id, createdAt: now });
