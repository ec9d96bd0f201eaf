import type * as Phone from './vault';

export const vault: typeof Phone.vault = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  watch(key, onChange) {
    addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) onChange();
    });
  },
};
