import { sql } from 'kysely';
import { mailboxOf } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { keyedHash } from '../../infra/secret';
import type { Services } from '../../infra/services';

const REHASHED_AT_ONCE = 5000;

/** At least one of the two. */
export interface Identity {
  email: string | null;
  appleSubject?: string | null;
}

function hashMailbox(secret: string, { email, appleSubject }: Identity) {
  // "Hide My Email" may give the same person a new address after they delete their account.
  const isHidden = appleSubject && email?.endsWith('@privaterelay.appleid.com');
  return keyedHash(
    secret,
    'mailbox',
    email && !isHidden ? mailboxOf(email) : `apple ${appleSubject}`,
  );
}

const idOfSecret = (secret: string) => keyedHash(secret, 'secret id', '').slice(0, 8);

export async function findOrCreatePerson(db: Db, secret: string, identity: Identity) {
  const { id } = await db
    .insertInto('people')
    .values({ mailboxHash: hashMailbox(secret, identity), secretId: idOfSecret(secret) })
    .onConflict((conflict) => conflict.column('mailboxHash').doUpdateSet({ leftAt: null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Gives how many people it dealt with. */
async function rehashSome(trx: Db, secret: string) {
  await lockName(trx, 'rehash mailboxes');
  const secretId = idOfSecret(secret);
  const outdated = trx.selectFrom('people').select('id').where('secretId', '<>', secretId);
  const people = await trx
    .updateTable('people')
    .set({ mailboxHash: null, secretId })
    .where('id', 'in', outdated.limit(sql.lit(REHASHED_AT_ONCE)))
    .returning('id')
    .execute();
  const accounts = await trx
    .selectFrom('users')
    .leftJoin('appleAccounts', 'appleAccounts.userId', 'users.id')
    .select(['personId', 'email', 'subject as appleSubject'])
    .where('personId', '=', sql<string>`any(${people.map(({ id }) => id)})`)
    .where(sql<boolean>`coalesce(email, subject) is not null`)
    .execute();
  const byHash = new Map(
    accounts.map((account) => [hashMailbox(secret, account), account.personId]),
  );
  await sql`
    update people set mailbox_hash = hash
    from unnest(${[...byHash.keys()]}::text[], ${[...byHash.values()]}::uuid[]) as given (hash, person_id)
    where id = person_id and not exists (select from people as other where other.mailbox_hash = hash)`.execute(
    trx,
  );
  return people.length;
}

/**
 * Brings the hashes up to date after an upgrade or a change of secret. A deleted account has no
 * address to hash again, so a new secret no longer recognises its person.
 */
export async function rehashMailboxes({ db, secret }: Services) {
  let count;
  do count = await db.transaction().execute((trx) => rehashSome(trx, secret));
  while (count === REHASHED_AT_ONCE);
}
