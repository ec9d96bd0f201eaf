import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const KEYS = ['session', 'endedSessions', 'language', 'hiddenAds'] as const;
type Key = (typeof KEYS)[number];

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Small values that the first frame needs, the sign-in among them, in the phone's keychain. */
export const vault = {
  get(key: Key): string | null {
    try {
      return SecureStore.getItem(key, OPTIONS) || null;
    } catch {
      // Android can lose the key that decrypts it. That costs a sign-in, and not every launch.
      return null;
    }
  },
  set: (key: Key, value: string): void => SecureStore.setItem(key, value, OPTIONS),
  /** Calls back when another copy of the app changes the key. A phone runs only one. */
  watch(_key: Key, _onChange: () => void): void {},
};

/** iOS deletes an app's files with it, but keeps its keychain for whoever installs it next. */
function forgetEarlierInstall() {
  const mark = new File(Paths.document, 'installed');
  if (mark.exists) return;
  // Blanked, because deleting would finish only after the first read.
  for (const key of KEYS) if (vault.get(key)) vault.set(key, '');
  mark.create({ intermediates: true });
}

forgetEarlierInstall();
