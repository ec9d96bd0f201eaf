import type { Ports } from '../ports';
import { backendAdSource } from './ads';
import { call } from './call';
import { backendFileStore } from './files/backend-file-store';

export const backendPorts: Ports = {
  adSource: backendAdSource,
  fileStore: backendFileStore,
  geocoder: { search: async (q) => (await call('geocode', { q })).items },
  accounts: {
    requestCode: (email, locale) => call('requestCode', { email, locale }),
    verifyCode: (email, code) => call('verifyCode', { email, code }),
    signInWithApple: (credential) => call('signInWithApple', credential),
  },
};
