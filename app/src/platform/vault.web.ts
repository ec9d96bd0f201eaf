import { browserStorage } from './browser-storage';
import type * as Phone from './vault';

const storage = browserStorage('localStorage');

export const vault: typeof Phone.vault = {
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  watch(key, onChange) {
    addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) onChange();
    });
  },
};
