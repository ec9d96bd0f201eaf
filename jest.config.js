import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

const UNCOMPILED =
  '(jest-)?expo|@expo|(lucide-)?react-native|@react-native|@react-navigation|standard-navigation|@shopify|ofetch|destr|ufo|image-dimensions|mobx|react-error-boundary';

const project = (platform, preset) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['app/src', 'app/test'],
  testEnvironment: '<rootDir>/app/test/support/environment.mjs',
  setupFilesAfterEnv: ['<rootDir>/app/test/support/setup.ts'],
  transform: Object.fromEntries(
    ['\\.[jt]sx?$', '\\.mjs$'].map((files) => [
      files,
      [
        'babel-jest',
        {
          ...preset.transform['\\.[jt]sx?$'][1],
          presets: ['babel-preset-expo'],
          plugins: ['dynamic-import-node'],
        },
      ],
    ]),
  ),
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

export default {
  projects: [project('ios', ios), project('android', android)],
  // A worker waits for its server about half of the time.
  maxWorkers: '100%',
  testTimeout: 180_000,
};
