import { readdirSync } from 'node:fs';
import { store } from '../../src/platform/store';

/** The names of all files on the phone, the cache folder's too, less the empty mark of an install. */
export const filesOnPhone = () =>
  [...readdirSync(globalThis.phoneFolder, { recursive: true, withFileTypes: true })]
    .filter((entry) => entry.isFile() && entry.name !== 'installed')
    .map(({ name }) => name);

export const leftOnPhone = async () => [...(await store.list('drafts/')), ...filesOnPhone()];
