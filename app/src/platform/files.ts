import { Directory, File, Paths } from 'expo-file-system';
import type { UploadOptions } from '../ports';

/** Only names are stored, never whole paths: iOS moves the app's folder with each update. */
export const fileNamed = (name: string) => new File(Paths.document, name);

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
    const folder = new Directory(Paths.document, name);
    if (folder.exists) folder.delete();
    return Promise.resolve();
  },

  /** Deletes a copy that a picker or an encoder made for the app. */
  release(file: Blob): void {
    if ((file as File).exists) (file as File).delete();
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
