import { Command } from 'commander';
import { check, email } from '@rental/domain';
import { storeReviewCodeFor } from '../features/accounts/store-review';
import { findOrCreateUser, setRole } from '../features/accounts/users';
import { OperatorError } from '../infra/operator-error';
import { withServices } from './with-services';

function readEmail(text: string) {
  const { value } = check(email, text, new Date());
  if (!value) throw new OperatorError(`"${text}" is not an e-mail address.`);
  return value;
}

export const moderatorCommand = new Command('moderator').description('choose who may moderate');

moderatorCommand
  .command('add')
  .description('make an account a moderator, even one that has not signed in yet')
  .argument('<email>', 'the address that the person signs in with', readEmail)
  .action((address: string) =>
    withServices(async (services) => {
      const { db, settings } = services;
      if (storeReviewCodeFor(settings, address))
        throw new OperatorError(`${address} is STORE_REVIEW_EMAIL, which may not moderate.`);
      await findOrCreateUser(services, db, { email: address });
      await setRole(db, address, 'moderator');
      console.log(`${address} is a moderator.`);
    }),
  );

moderatorCommand
  .command('remove')
  .description('make a moderator an ordinary user, from their next request on')
  .argument('<email>', 'the address that the person signs in with', readEmail)
  .action((address: string) =>
    withServices(async ({ db }) => {
      await db
        .updateTable('users')
        .set({ role: 'user' })
        .where((eb) => eb.and({ email: address, role: 'moderator' }))
        .returning('id')
        .executeTakeFirstOrThrow(() => new OperatorError(`${address} is not a moderator.`));
      console.log(`${address} is no longer a moderator.`);
    }),
  );

moderatorCommand
  .command('list')
  .description("print the moderators' addresses")
  .action(() =>
    withServices(async ({ db }) => {
      const moderators = await db
        .selectFrom('users')
        .select('email')
        .where('role', '=', 'moderator')
        .where('deletedAt', 'is', null)
        .orderBy('email')
        .execute();
      for (const moderator of moderators) console.log(moderator.email);
      if (moderators.length === 0)
        console.error('There are no moderators. Add one with: rental-reviews moderator add EMAIL');
    }),
  );
