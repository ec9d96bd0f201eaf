import { sql, type Expression } from 'kysely';
import { DAY, MINUTE, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import type { Job } from '../../infra/job-loop';
import { before } from '../../infra/time';
import { eraseCase } from '../cases/cases';
import { releaseFiles } from '../files/loose-files';
import { eraseAnswers } from './answers';
import { HAS_PROOF, targetExists } from './claim-queries';

/** Erases the claims that match, with their proofs and answers. Gives how many there were. */
export async function eraseClaims(trx: Db, matching: Expression<boolean>) {
  const claims = await trx
    .selectFrom('claims')
    .select('id')
    .where(matching)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const { id } of claims) {
    await eraseAnswers(trx, sql`claim_id = ${id}`);
    await releaseFiles(trx, id);
    await trx.deleteFrom('claims').where('id', '=', id).execute();
    await eraseCase(trx, id);
  }
  return claims.length;
}

export const eraseClaimsBy = (db: Db, userId: string) =>
  db.transaction().execute((trx) => eraseClaims(trx, sql`user_id = ${userId}`));

export const deleteClaim: Handler<'deleteClaim'> = (services, { id }, { user }) =>
  deletingTransaction(services, async (trx) => {
    if (!(await eraseClaims(trx, sql`id = ${id} and user_id = ${user.id}`))) throw notFound();
    await noteDeletion(trx, id);
  });

/** Those whose proof never came, and those whose place or building is gone. */
export const dropEmptyClaims: Job = {
  name: 'drop-empty-claims',
  every: 10 * MINUTE,
  async run({ db, now }) {
    const empty = sql<boolean>`(not ${HAS_PROOF} and created_at < ${before(now(), DAY)})
      or not ${targetExists(db)}`;
    await db.transaction().execute((trx) => eraseClaims(trx, empty));
  },
};
