import { useSyncExternalStore } from 'react';
import { browserStorage } from '../browser-storage';
import type * as Phone from './streets-choice';

const KEY = 'streets';
const storage = browserStorage('localStorage');

function subscribe(onChange: () => void) {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

const isWanted = () => storage.getItem(KEY) === 'true';

export const useStreetsWanted: typeof Phone.useStreetsWanted = () =>
  useSyncExternalStore(subscribe, isWanted, () => false);

export const setStreetsWanted: typeof Phone.setStreetsWanted = (wanted) => {
  storage.setItem(KEY, String(wanted));
  // The browser tells only the other tabs.
  window.dispatchEvent(new StorageEvent('storage', { key: KEY }));
};
