import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import { notFound, PDF_HEAD_BYTES, PROOF, Refusal, startsLikePdf } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { expectFiles } from '../files/loose-files';
import { receiveFile } from './receive';

/** Storing holds a database connection, so a slow file store may only ever hold a few. */
const inTurn = pLimit(3);

/** A PDF on its way, with the steps that depend on what it proves. */
interface ProofUpload<Locked> {
  id: string;
  of: { reviewId: string } | { claimId: string };
  /** False if it has arrived already. Refuses one that may not be sent. */
  isWanted: (trx: Db) => Promise<boolean>;
  lock: (trx: Db) => Promise<Locked>;
  record: (trx: Db, subject: Locked) => Promise<void>;
}

async function storeProof<Locked>(
  services: Services,
  { id, of, isWanted, lock, record }: ProofUpload<Locked>,
  file: { path: string; size: number },
) {
  const { db, files, now } = services;
  if (!startsLikePdf(await buffer(createReadStream(file.path, { end: PDF_HEAD_BYTES }))))
    throw new Refusal('not_a_pdf');

  const subjectId = 'reviewId' in of ? of.reviewId : of.claimId;
  const storageKey = `proofs/${subjectId}.pdf`;
  await expectFiles(services, subjectId, [storageKey]);
  await db.transaction().execute(async (trx) => {
    // A subject has one key, so checking and writing are one step: else a second upload could
    // replace the bytes that a moderator is looking at.
    await lockName(trx, storageKey);
    if (!(await isWanted(trx))) return;
    await files.put(storageKey, file);

    const subject = await lock(trx);
    await trx.deleteFrom('proofDocuments').where('subjectId', '=', subjectId).execute();
    await trx
      .insertInto('proofDocuments')
      .values({
        ...of,
        id,
        storageKey,
        sizeBytes: file.size,
        status: 'submitted',
        submittedAt: now(),
      })
      .execute();
    await record(trx, subject);
  });
}

export const receiveProof = <Locked>(
  services: Services,
  request: FastifyRequest,
  upload: ProofUpload<Locked>,
) =>
  receiveFile(services, request, { ...PROOF, refusal: 'proof_too_large' }, (file) =>
    inTurn(() => storeProof(services, upload, file)),
  );

export const readProof = (db: Db, subjectId: string, id: string) =>
  db
    .selectFrom('proofDocuments')
    .selectAll()
    .where((eb) => eb.and({ subjectId, id }))
    .executeTakeFirstOrThrow(notFound);
