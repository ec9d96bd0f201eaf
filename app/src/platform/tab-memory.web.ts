import type * as Phone from './tab-memory';

export const tabMemory: typeof Phone.tabMemory = {
  get: (key) => JSON.parse(sessionStorage.getItem(key) ?? 'null') as object | null,
  set: (key, value) => sessionStorage.setItem(key, JSON.stringify(value)),
};
