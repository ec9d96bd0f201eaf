import type * as Phone from './files';
import { store } from './store';

const keyOf = (name: string) => `files/${name}`;

export const files: typeof Phone.files = {
  // As bytes, because Safari's private windows cannot store a Blob.
  keep: async (name, file) =>
    store.set({ [keyOf(name)]: { bytes: await file.arrayBuffer(), type: file.type } }),

  async open(name) {
    const kept = await store.get<{ bytes: ArrayBuffer; type: string }>(keyOf(name));
    return kept && new Blob([kept.bytes], { type: kept.type });
  },

  remove: (name) => store.remove(keyOf(name)),
  removeFolder: (name) => store.remove(`${keyOf(name)}/`),
  release() {},
  releaseAll() {},

  // Not fetch, which reports no progress.
  upload: (url, file, { contentType, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      request.setRequestHeader('content-type', contentType);
      request.upload.onprogress = ({ loaded }) => onProgress(loaded / file.size);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload got no reply'));
      signal.addEventListener('abort', () => request.abort());
      request.send(file);
    }),
};
