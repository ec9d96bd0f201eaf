import type { Handler } from '../../http/handler';
import type { Services } from '../../infra/services';
import { sign, verify } from '../../infra/signed-links';
import { saveSettings } from './settings';

const grantOf = (userId: string) => `unsubscribe ${userId}`;

/** It can only switch mail off, so it works however old its mail is. */
export const unsubscribeQuery = (services: Services, id: string) => ({
  id,
  signature: sign(services, grantOf(id), Number.MAX_SAFE_INTEGER),
});

export const unsubscribe: Handler<'unsubscribe'> = (services, { id, signature }, { spend }) => {
  verify(services, signature, grantOf(id));
  return services.db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    // A deleted account gets no mail, which is all that was asked.
    if (!user) return;
    await spend(trx, id);
    await saveSettings(trx, id, { mail: false });
  });
};
