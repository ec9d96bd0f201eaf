import { notFound, PHOTO, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { lockReview } from '../reviews/lock-review';
import { expectFiles } from '../files/loose-files';
import { recordPhotoChange } from './photos';
import { receiveFile } from './receive';
import { completeSlot, openSlot, readSlot, slotIssuer } from './slots';

/** The position after the review's last photo, if it has room for another. */
async function nextPosition(trx: Db, reviewId: string) {
  const photos = await trx
    .selectFrom('photos')
    .select('order')
    .where('reviewId', '=', reviewId)
    .execute();
  if (photos.length >= PHOTO.perReview) throw new Refusal('too_many_photos');
  return Math.max(-1, ...photos.map(({ order }) => order)) + 1;
}

export const requestPhotoUpload: Handler<'requestPhotoUpload'> = slotIssuer('photo', nextPosition);

async function storePhoto(services: Services, id: string, reviewId: string, path: string) {
  const { db, files, now } = services;
  // Loaded on first use: the image library is large, and most requests never need it.
  const { encodePhoto } = await import('./encode-photo');
  const { full, thumbnail, ...size } = await encodePhoto(path);
  // A slower upload to the same slot must not replace a photo that is already on show.
  if ((await readSlot(db, id)).completed) return;

  const storageKey = `photos/${reviewId}/${id}.jpg`;
  const thumbnailKey = `thumbnails/${id}.jpg`;
  await expectFiles(services, reviewId, [storageKey, thumbnailKey]);
  await Promise.all([files.put(storageKey, full), files.put(thumbnailKey, thumbnail)]);

  await db.transaction().execute(async (trx) => {
    const review = await lockReview(trx, reviewId);
    if ((await readSlot(trx, id)).completed) return;
    const order = await nextPosition(trx, reviewId);
    await trx
      .insertInto('photos')
      .values({ id, reviewId, storageKey, thumbnailKey, order, ...size })
      .execute();
    await completeSlot(trx, id);
    await recordPhotoChange(trx, review, 'add_photo', now());
  });
}

export const uploadPhoto: Handler<'uploadPhoto'> = async (
  services,
  input,
  { request, links, spend },
) => {
  const { reviewId, completed } = await openSlot(services, 'photo', input);
  if (!completed) {
    await spend(services.db, input.id);
    await receiveFile(services, request, { ...PHOTO, refusal: 'photo_too_large' }, ({ path }) =>
      storePhoto(services, input.id, reviewId, path),
    );
  }
  const photo = await services.db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', input.id)
    .executeTakeFirstOrThrow(notFound);
  return links.photo(photo, 'insider');
};
