import { imageDimensionsFromData } from 'image-dimensions';
import { MB, PHOTO, PROOF, startsLikePdf } from '@rental/domain';
import { compressPhoto } from '../../platform/compress-photo';
import { Failure } from '../failure';
import { FileProblem } from './file-problem';

/** Beyond any phone's camera. Decoding more could exhaust the memory, and end the app. */
const ORIGINAL = { maxBytes: 100 * MB, maxPixels: 210_000_000 };

async function bytesOf(file: Blob) {
  if (file.size === 0) throw new Failure('file_empty');
  return new Uint8Array(await file.arrayBuffer());
}

/** Gives the JPEG to send for a picked file. Its content decides, never its name. */
export async function preparePhoto(file: Blob): Promise<Blob> {
  if (file.size > ORIGINAL.maxBytes) throw new FileProblem('too_big_to_open');
  const header = imageDimensionsFromData(await bytesOf(file));
  if (header && header.width * header.height > ORIGINAL.maxPixels)
    throw new FileProblem('too_big_to_open');

  const jpeg = await compressPhoto(file).catch(() => {
    if (header?.type === 'heic') throw new FileProblem('heic_unsupported');
    throw new Failure(header ? 'photo_damaged' : 'not_a_photo');
  });
  if (jpeg.size > PHOTO.maxBytes) throw new Failure('photo_too_large');
  return jpeg;
}

/** A proof is sent as it is, once it has passed the checks that the server will repeat. */
export async function prepareProof(file: Blob): Promise<Blob> {
  if (file.size > PROOF.maxBytes) throw new Failure('proof_too_large');
  if (!startsLikePdf(await bytesOf(file))) throw new Failure('not_a_pdf');
  return file;
}
