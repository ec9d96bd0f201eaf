import { Directory, File, Paths } from 'expo-file-system';
import type { UploadOptions } from '../ports';

/** Only names are stored, never whole paths: iOS moves the app's folder with each update. */
export const fileNamed = (name: string) => new File(Paths.document, name);

/** Where in the cache a file waits for the app that it is shared with. */
export const SHARED_FOLDER = 'Shared';

/** With the folders in which Expo's modules make their copies. */
const COPY_FOLDERS = [SHARED_FOLDER, 'ImagePicker', 'DocumentPicker', 'ImageManipulator'];

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** Lasting files, under names such as `drafts/{account}/{key}.jpg`. On a phone each Blob is a `File`. */
export const files = {
  async keep(name: string, file: Blob): Promise<void> {
    const target = fileNamed(name);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await (file as File).copy(target);
  },

  open(name: string): Promise<Blob | undefined> {
    const file = fileNamed(name);
    return Promise.resolve(file.exists ? file : undefined);
  },

  async remove(name: string): Promise<void> {
    ((await files.open(name)) as File | undefined)?.delete();
  },

  removeFolder(name: string): Promise<void> {
    deleteIfThere(new Directory(Paths.document, name));
    return Promise.resolve();
  },

  /** Deletes a copy that a picker or an encoder made for the app. */
  release(file: Blob): void {
    deleteIfThere(file as File);
  },

  /** Deletes the copies that are still there, as when the app ended in the middle of a pick. */
  releaseAll(): void {
    for (const name of COPY_FOLDERS) deleteIfThere(new Directory(Paths.cache, name));
  },

  /** PUTs a file. It rejects only if no reply comes. */
  upload: (
    url: string,
    file: Blob,
    { contentType, signal, onProgress }: UploadOptions,
  ): Promise<{ status: number; body: string }> =>
    (file as File).upload(url, {
      httpMethod: 'PUT',
      headers: { 'content-type': contentType },
      // A background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
