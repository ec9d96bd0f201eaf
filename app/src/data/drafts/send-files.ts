import { action, observable } from 'mobx';
import { files } from '../../platform/files';
import type { FileStore } from '../../ports';
import { call } from '../call';
import { FileProblem } from '../files/file-problem';
import { FILE_KINDS, upload } from '../files/upload';
import { filesOf, withFileChange, type Draft, type DraftFile } from './draft';
import { changeDraft, latest, savedVersionOf } from './drafts';

type Transfer = { progress: number } | { error: unknown };

/** The files that are on their way or have failed, by their keys. */
export const transfers = observable.map<string, Transfer>({}, { deep: false });

const report = action((key: string, transfer?: Transfer) => {
  if (transfer) transfers.set(key, transfer);
  else transfers.delete(key);
});

export interface FileOptions {
  fileStore: FileStore;
  /** The key of the one file to try. */
  only?: string;
}

const unsentFiles = (draft: Draft) => filesOf(latest(draft)).filter(({ sent }) => !sent);

async function sendFile(draft: Draft, reviewId: string, { key, name }: DraftFile, to: FileStore) {
  // Not if another tab has finished with the draft: saving would bring it back.
  const note = async (change: Partial<DraftFile>) =>
    savedVersionOf(draft) && changeDraft(draft, (current) => withFileChange(current, key, change));

  const kind = key === draft.proof?.key ? 'proof' : 'photo';
  const slot = await call(FILE_KINDS[kind].slot, { id: reviewId, idempotencyKey: key });
  await note({ id: slot.id });
  if (!slot.uploaded) {
    const file = await files.open(name);
    if (!file) throw new FileProblem('missing');
    const onProgress = (progress: number) => report(key, { progress });
    await upload(to, { kind, uploadUrl: slot.uploadUrl, file, onProgress });
  }
  await note({ sent: true });
}

/** Makes the review's files those of the draft. False if any is left to send. Safe to repeat. */
export async function sendFiles(draft: Draft, reviewId: string, { fileStore, only }: FileOptions) {
  // First, to make room for the new ones.
  for (const photoId of draft.removedPhotoIds) await call('deletePhoto', { id: reviewId, photoId });

  const queue = unsentFiles(draft).filter(({ key }) => key === (only ?? key));
  for (const { key } of queue) report(key, { progress: 0 });
  // One at a time: sharing a weak connection would make them all miss the timeout.
  for (const file of queue) {
    await sendFile(draft, reviewId, file, fileStore).then(
      () => report(file.key),
      (error: unknown) => report(file.key, { error }),
    );
  }
  if (!savedVersionOf(draft)) return true;
  if (unsentFiles(draft).length > 0) return false;

  const order = latest(draft).photos.flatMap(({ id }) => id ?? []);
  if (order.length > 1) await call('orderPhotos', { id: reviewId, order });
  return true;
}
