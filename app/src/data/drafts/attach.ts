import { PHOTO } from '@rental/domain';
import { files } from '../../platform/files';
import { randomId } from '../../platform/random-id';
import { Failure } from '../failure';
import { FileProblem } from '../files/file-problem';
import { preparePhoto, prepareProof } from '../files/prepare';
import { FILE_KINDS, type FileKind } from '../files/upload';
import type { Draft, DraftFile } from './draft';
import { changeDraft, draftFolder, latest } from './drafts';

/** The system may delete a picked file at any time, so the draft gets a lasting copy. */
async function keep({ accountId }: Draft, kind: FileKind, file: Blob): Promise<DraftFile> {
  const key = randomId();
  const name = `${draftFolder(accountId)}/${key}.${FILE_KINDS[kind].extension}`;
  await files.keep(name, file).catch(() => Promise.reject(new FileProblem('not_stored')));
  return { key, name, size: file.size };
}

export async function attachPhoto(draft: Draft, picked: Blob) {
  if (latest(draft).photos.length >= PHOTO.perReview) throw new Failure('too_many_photos');
  const jpeg = await preparePhoto(picked);
  const photo = await keep(draft, 'photo', jpeg).finally(() => files.release(jpeg));
  await changeDraft(draft, ({ photos }) => ({ photos: [...photos, photo] }));
}

export async function attachProof(draft: Draft, picked: Blob) {
  const proof = await keep(draft, 'proof', await prepareProof(picked));
  await changeDraft(draft, () => ({ proof }));
}
