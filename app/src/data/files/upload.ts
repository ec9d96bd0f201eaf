import type { FileStore } from '../../ports';
import { FILE_TIMEOUT } from '../request';
import { FileProblem } from './file-problem';

export const FILE_KINDS = {
  photo: { slot: 'requestPhotoUpload', contentType: 'image/jpeg', extension: 'jpg' },
  proof: { slot: 'requestProofUpload', contentType: 'application/pdf', extension: 'pdf' },
} as const;

export type FileKind = keyof typeof FILE_KINDS;

interface Upload {
  kind: FileKind;
  uploadUrl: string;
  file: Blob;
  onProgress: (share: number) => void;
}

/** A photo gets a minute in all. A proof can be many times larger, so it gets a minute without progress. */
export async function upload(fileStore: FileStore, { kind, uploadUrl, file, onProgress }: Upload) {
  const timeout = new AbortController();
  const startTimer = () => setTimeout(() => timeout.abort(), FILE_TIMEOUT);
  let timer = startTimer();
  try {
    await fileStore.put(uploadUrl, file, {
      contentType: FILE_KINDS[kind].contentType,
      signal: timeout.signal,
      onProgress(share) {
        onProgress(share);
        if (kind !== 'proof') return;
        clearTimeout(timer);
        timer = startTimer();
      },
    });
  } catch (error) {
    throw timeout.signal.aborted ? new FileProblem('timed_out') : error;
  } finally {
    clearTimeout(timer);
  }
}
