import { sql, type Expression } from 'kysely';
import type { Db } from '../../infra/database/tables';

// A person is a mailbox, whose aliases may each have an account. The rules count people.

export const personOf = (userId: string | Expression<unknown>) =>
  sql<string>`(select person_id from users as account where account.id = ${userId})`;

/** Whether the account in `column` is `userId`, or another of the same person, deleted or not. */
export const isSamePerson = (column: string, userId: string | Expression<unknown>) =>
  sql<boolean>`${sql.ref(column)} = any(array(
    select id from users as alias where alias.person_id = ${personOf(userId)}))`;

export async function areSamePerson(db: Db, userId: string, otherId: string) {
  const same = sql<boolean>`${personOf(userId)} = ${personOf(otherId)}`.as('same');
  return (await db.selectNoFrom(same).executeTakeFirstOrThrow()).same;
}

/** The ids of those that are not deleted. */
export async function accountsOf(db: Db, personId: string) {
  const accounts = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ personId, deletedAt: null }))
    .execute();
  return accounts.map(({ id }) => id);
}

/** For a query that reads `users`. */
export const IS_SUSPENDED = sql<boolean>`(
  select id from suspensions where person_id = users.person_id) is not null`;

/** A condition on a table with a `person_id`: it is that of this account, who has no other. */
export const hasOnlyAccount = (userId: string) =>
  sql<boolean>`person_id = ${personOf(userId)} and not exists (
    select from users as alias where alias.person_id = ${personOf(userId)} and alias.id <> ${userId})`;
