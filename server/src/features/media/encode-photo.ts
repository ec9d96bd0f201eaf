import { availableParallelism } from 'node:os';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { PHOTO, Refusal } from '@rental/domain';
import { sharp } from '../../infra/sharp';

const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const THUMBNAIL = { edge: 240, quality: 65 };

// Photos get a quarter of the cores, so that readers keep their speed.
const inTurn = pLimit(Math.ceil(availableParallelism() / 4));

async function encode(path: string) {
  const { width, height } = await sharp(path, { limitInputPixels: false }).metadata();
  if (width * height > PHOTO.maxPixels) throw new Refusal('too_many_pixels');

  // sharp writes no metadata unless it is asked to.
  const { data, info } = await sharp(path, { autoOrient: true, failOn: 'truncated' })
    .resize(PHOTO.longEdge, PHOTO.longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO.quality * 100 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(data)
    .resize(THUMBNAIL.edge, THUMBNAIL.edge, { withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL.quality })
    .toBuffer();
  return { full: data, thumbnail, width: info.width, height: info.height };
}

/** Makes an upright JPEG without metadata, and its thumbnail. */
export async function encodePhoto(path: string) {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (!ACCEPTED_TYPES.includes(type?.mime ?? '')) throw new Refusal('not_a_photo');
  return inTurn(encode, path).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('photo_damaged');
  });
}
