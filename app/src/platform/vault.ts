import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that the first frame needs, the sign-in among them, in the phone's keychain. */
export const vault = {
  get: (key: string): string | null => SecureStore.getItem(key, OPTIONS),
  set: (key: string, value: string): void => SecureStore.setItem(key, value, OPTIONS),
  /** Calls back when another copy of the app changes the key. A phone runs only one. */
  watch(_key: string, _onChange: () => void): void {},
};
