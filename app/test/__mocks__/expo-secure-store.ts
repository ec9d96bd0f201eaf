/** Outside the module, because a keychain outlasts the app. */
export const keychain = (globalThis.keychain ??= new Map());

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key');
  return key;
}

/** A test stores an Error for a value that can no longer be decrypted. */
export function getItem(key) {
  const value = keychain.get(checked(key)) ?? null;
  if (value instanceof Error) throw value;
  return value;
}

export function setItem(key, value) {
  if (typeof value !== 'string') throw new Error('Values must be strings');
  keychain.set(checked(key), value);
}
