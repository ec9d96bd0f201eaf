import type { FileStore } from '../app/src/ports';

const STEPS = 4;

interface Behaviour {
  /** How long each upload takes, in milliseconds. */
  duration?: number;
  /** Which uploads break off halfway, counted from 1. */
  failing?: number[];
}

/** The spec's stand-in for the file store. It keeps uploads in memory, by their URL's path. */
export function localFileStore({ duration = 0, failing = [] }: Behaviour = {}) {
  const stored = new Map<string, ArrayBuffer>();
  let uploads = 0;

  const put: FileStore['put'] = async (uploadUrl, file, { signal, onProgress }) => {
    const fails = failing.includes(++uploads);
    for (let step = 1; step <= STEPS; step++) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, duration / STEPS);
        signal.addEventListener('abort', () => reject(new Error('The upload was cancelled')));
      });
      if (fails && step > STEPS / 2) throw new Error('The upload broke off');
      onProgress(step / STEPS);
    }
    stored.set(new URL(uploadUrl).pathname, await file.arrayBuffer());
  };
  return { put, stored };
}
