import { Dimensions, NativeModules, Platform } from 'react-native';
import { nativeNetInfo, network } from './network';

Object.assign(NativeModules.RNCNetInfo, nativeNetInfo);

// Both presets have text at 200%, and many screens have another layout at the usual size.
if (Platform.OS === 'android')
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// A native addon loads once per process, so it comes from outside Jest's sandbox.
jest.mock('sharp', () => globalThis.sharp);

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasAndroidMapsKey: true, hasFirebase: true } },
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(1500),
    measureFirstChildLayout: sized(1500),
    measureItemLayout: sized(120),
  };
});

Object.assign(globalThis, globalThis.nodeGlobals, { fetch: network.fetch });

// React's development build takes a stack trace for every element, and Jest makes each 100 deep.
Error.stackTraceLimit = 10;

// Hermes has none of these, so the app must work without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;

// Replies come from a real server in their own time, so updates outside `act` are expected.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
