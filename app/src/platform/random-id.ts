import { getRandomValues } from 'expo-crypto';

/** Not randomUUID, which browsers withhold from a page on plain http, as on a home network. */
export const randomId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
