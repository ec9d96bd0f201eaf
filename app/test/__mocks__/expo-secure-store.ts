export const keychain = new Map();

export const getItem = (key) => keychain.get(key) ?? null;
export const setItem = (key, value) => void keychain.set(key, value);
