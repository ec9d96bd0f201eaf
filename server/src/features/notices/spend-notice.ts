import { api, DAY } from '@rental/domain';
import type { Caller } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { hashNetwork } from '../../infra/network';
import { spendLimit, spentUntil } from '../../infra/rate-limits';
import { keyedHash } from '../../infra/secret';
import type { Services } from '../../infra/services';
import { authenticate } from '../accounts/authenticate';

/** The tight limit. Whoever on a shared network uses it up has put that subject before moderators. */
export const ABOUT_ONE_SUBJECT = { name: 'notices-about', max: 20, window: DAY };

/** Counts a notice against its network. Where strangers have used that up, signing in gives a way. */
export async function spendNotice(
  services: Services,
  trx: Db,
  subjectId: string,
  { request, spend }: Caller<'sendNotice'>,
) {
  const now = services.now();
  const about = (sender: string) => keyedHash(services.secret, 'notices', `${sender} ${subjectId}`);
  const network = hashNetwork(services, request);
  const usedUp =
    (await spentUntil(trx, { name: 'sendNotice', ...api.sendNotice.limit }, network, now)) ??
    (await spentUntil(trx, ABOUT_ONE_SUBJECT, about(network), now));

  const { authorization } = request.headers;
  const user =
    usedUp && authorization && (await authenticate({ ...services, db: trx }, authorization));
  const sender = user && !user.suspended ? user.personId : network;
  await spend(trx, sender);
  await spendLimit(trx, ABOUT_ONE_SUBJECT, about(sender), now);
}
