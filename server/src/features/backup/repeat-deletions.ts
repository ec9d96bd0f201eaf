import { sql } from 'kysely';
import type { Db } from '../../infra/database/tables';
import { noteAbout, readDeletionNotes } from '../../infra/files/deletion-notes';
import { diskStore } from '../../infra/files/disk';
import type { FileStore } from '../../infra/files/file-store';
import { storeId } from '../../infra/files/ownership';
import { before } from '../../infra/time';
import { closeAccount } from '../accounts/close-account';
import { erasePhoto } from '../media/photos';
import { PURGE_AFTER } from '../my-data/purge';
import { eraseAnswers } from '../owners/answers';
import { eraseClaims } from '../owners/erase-claims';
import { recalcPlace } from '../places/recalc-place';
import { eraseReview } from '../reviews/delete-review';
import { holdScheduledReviews } from '../reviews/hold-reviews';
import { lockReview } from '../reviews/lock-review';
import type { Manifest } from './contents';

/** Asks the store in use, and the folder that the backup came from if this computer still has it. */
export async function findDeletions(files: FileStore, manifest?: Manifest) {
  const source = manifest?.store;
  const askStore = async (store: FileStore) => ({
    notes: await readDeletionNotes(store),
    isSource: (await storeId(store)) === source?.id,
  });
  const answers = [await askStore(files)];
  if (source?.dataDir) {
    // It may be another user's, or on the disk that failed.
    const answer = await askStore(diskStore(source.dataDir)).catch(() => undefined);
    if (answer) answers.push(answer);
  }
  return {
    notes: answers.flatMap(({ notes }) => notes),
    photos: manifest?.deletedPhotos ?? [],
    complete: answers.some(({ isSource }) => isSource),
  };
}

type Deletions = Awaited<ReturnType<typeof findDeletions>>;

/** Deletes again what people deleted after the backup was made. Gives how many reviews it held. */
export async function repeatDeletions(trx: Db, { notes, photos, complete }: Deletions, now: Date) {
  const noted = (...columns: string[]) =>
    sql<boolean>`${noteAbout(...columns.map((name) => sql.ref(name)))} in (select unnest(${notes}::text[]))`;

  for (const { id, reviewId } of await trx
    .selectFrom('photos')
    .select(['id', 'reviewId'])
    .where(sql<boolean>`${noted('id')} or id = any(${photos})`)
    .execute()) {
    const { placeId } = await lockReview(trx, reviewId);
    await erasePhoto(trx, reviewId, id);
    await recalcPlace(trx, placeId);
  }

  for (const { id } of await trx
    .selectFrom('reviews')
    .select('id')
    .where(sql<boolean>`${noted('id')} or ${noted('authorId')}`)
    .execute()) {
    await eraseReview(trx, await lockReview(trx, id), now);
  }

  await eraseAnswers(trx, noted('id'));
  await eraseClaims(trx, sql`${noted('id')} or ${noted('userId')}`);

  // Dated back, since the account may long have been purged.
  for (const { id } of await trx.selectFrom('users').select('id').where(noted('id')).execute())
    await closeAccount(trx, id, before(now, PURGE_AFTER));

  // Nothing may publish itself that its author has, or may have, withdrawn, put off or reworded.
  const inDoubt = complete ? noted('id', 'publishMonth', 'revision') : sql<boolean>`true`;
  return holdScheduledReviews(trx, inDoubt, now);
}
