import { execFileSync } from 'node:child_process';

const introspect = (settings) =>
  execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', ...settings },
    stdio: 'pipe',
  });

const config = JSON.parse(introspect({ EXPO_PUBLIC_API_URL: 'https://reviews.rental.test' }));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('iOS asks only for photos and for location while in use, in both languages', () => {
  // The development client's question about the local network is left out of release builds.
  const asked = Object.keys(ios.infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
  );
  expect(asked.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) {
    expect(config.locales.tr.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.en.ios[key]).toMatch(/\byou/i);
  }
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android gets no camera, microphone, storage, overlay or cloud backup', () => {
  expect(permissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual([
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("the app signs in with Apple and opens the server's links", () => {
  expect(ios.entitlements).toMatchObject({
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:reviews.rental.test'],
  });
  const verified = manifest.application[0].activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'],
  );
  expect(verified.data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'reviews.rental.test' } },
  ]);
});

test('a store build refuses to go without a server', () => {
  expect(() => introspect({ EAS_BUILD_PROFILE: 'production' })).toThrow();
});
