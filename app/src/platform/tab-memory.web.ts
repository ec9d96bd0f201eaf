import { browserStorage } from './browser-storage';
import type * as Phone from './tab-memory';

const storage = browserStorage('sessionStorage');

export const tabMemory: typeof Phone.tabMemory = {
  get: (key) => JSON.parse(storage.getItem(key) ?? 'null') as object | null,
  set: (key, value) => storage.setItem(key, JSON.stringify(value)),
};
