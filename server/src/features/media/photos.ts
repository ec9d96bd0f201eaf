import { sql } from 'kysely';
import { notFound, PHOTO } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { photoGrant } from '../../infra/photo-links';
import { verify } from '../../infra/signed-links';
import { releaseFiles } from '../files/loose-files';
import { recalcPlace } from '../places/recalc-place';
import { lockOwnReview } from '../reviews/lock-review';
import { recordAction } from '../reviews/record-action';
import type { ReviewRow } from '../reviews/tables';

export async function recordPhotoChange(
  trx: Db,
  review: ReviewRow,
  action: 'add_photo' | 'delete_photo',
  createdAt: Date,
) {
  await recordAction(trx, review, { action, actorId: review.authorId, createdAt });
  await recalcPlace(trx, review.placeId);
}

export const getPhoto: Handler<'getPhoto'> = async (services, { id, size, signature }) => {
  const anyStatus = photoGrant(id, 'insider');
  const granted = verify(services, signature, photoGrant(id, 'reader'), anyStatus);
  const photo = await services.db
    .selectFrom('photos')
    .innerJoin('reviews', 'reviews.id', 'photos.reviewId')
    .innerJoin('places', 'places.id', 'reviews.placeId')
    .select(['storageKey', 'thumbnailKey', 'counted', 'listed'])
    .where('photos.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const visible = granted === anyStatus || (photo.counted && photo.listed);
  const file =
    visible && (await services.files.get(size === 'full' ? photo.storageKey : photo.thumbnailKey));
  if (!file) throw notFound();
  return file;
};

export const orderPhotos: Handler<'orderPhotos'> = ({ db }, { id, order }, { user, links }) =>
  db.transaction().execute(async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    const photos = await trx
      .updateTable('photos')
      .set({
        order: sql`coalesce(array_position(${order}::uuid[], id) - 1, "order" + ${PHOTO.perReview})`,
      })
      .where('reviewId', '=', id)
      .returningAll()
      .execute();
    await recalcPlace(trx, review.placeId);
    return wholeList(
      photos.sort((a, b) => a.order - b.order).map((photo) => links.photo(photo, 'insider')),
    );
  });

/** Gives whether the locked review had that photo. */
export async function erasePhoto(trx: Db, reviewId: string, id: string) {
  await releaseFiles(trx, reviewId);
  const erased = await trx
    .deleteFrom('photos')
    .where((eb) => eb.and({ reviewId, id }))
    .returning('id')
    .execute();
  return erased.length > 0;
}

export const deletePhoto: Handler<'deletePhoto'> = (services, { id, photoId }, { user }) =>
  deletingTransaction(services, async (trx) => {
    const review = await lockOwnReview(trx, id, user.id);
    if (!(await erasePhoto(trx, id, photoId))) return;
    await noteDeletion(trx, photoId);
    await recordPhotoChange(trx, review, 'delete_photo', services.now());
  });
