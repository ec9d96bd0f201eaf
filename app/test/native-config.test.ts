import { execFileSync } from 'node:child_process';
import withNoICloudBackup from '../plugins/no-icloud-backup';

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

test("iOS keeps the app's documents out of backups", async () => {
  const patch = async (contents) => {
    const { appDelegate } = withNoICloudBackup({}).mods.ios;
    return (await appDelegate({ mods: {}, modRequest: {}, modResults: { contents } })).modResults
      .contents;
  };
  const template = execFileSync('tar', [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/ios/HelloWorld/AppDelegate.swift',
  ]);
  const patched = await patch(String(template));
  expect(config.plugins).toContain('./plugins/no-icloud-backup');
  expect(patched).toMatch(
    /didFinishLaunching[^}]+isExcludedFromBackup = true[^}]+startReactNative/,
  );
  expect(await patch(patched)).toBe(patched);
});

test('iOS allows plain http only on the local network, where a development server is', () => {
  const { NSAllowsArbitraryLoads, NSAllowsLocalNetworking } = ios.infoPlist.NSAppTransportSecurity;
  expect([NSAllowsArbitraryLoads, NSAllowsLocalNetworking]).toEqual([false, true]);
});

test('a store build refuses to go without a server', () => {
  expect(() => introspect({ EAS_BUILD_PROFILE: 'production' })).toThrow();
});
