import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import { libraryFiles } from './libraries';
import { HOST, PROJECT, read } from './prebuild';

const find = libraryFiles('android');
const parse = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

const ours = await parse(join(PROJECT, 'android/app/src/main/AndroidManifest.xml'));
const theirs = await Promise.all(find(/src\/main\/AndroidManifest\w*\.xml$/).map(parse));
const [application] = ours.application;

test("backups are off, whatever a library's manifest says", () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
  });
});

// From Android 12 on, `allowBackup` no longer covers a move to a new phone.
test('neither files nor databases move to another phone', () => {
  const name = application.$['android:dataExtractionRules'].replace('@', '');
  const [rules] = find(new RegExp(`/res/${name}.xml$`));
  const transfer = read(rules).split('<device-transfer>')[1];
  expect(transfer.match(/(?<=<include domain=")\w+/g)).toEqual(['sharedpref']);
});

test('no library sets an application attribute that would stop the manifest merge', () => {
  const replaced = application.$['tools:replace']?.split(',') ?? [];
  const conflicts = theirs
    .flatMap((manifest) => Object.entries(manifest.application?.[0].$ ?? {}))
    .filter(([name, value]) => (application.$[name] ?? value) !== value)
    .filter(([name]) => !replaced.includes(name));
  expect(conflicts).toEqual([]);
});

test("with its libraries' permissions, the app has no camera, microphone, storage or overlay", () => {
  const all = [ours, ...theirs].flatMap((manifest) => manifest['uses-permission'] ?? []);
  const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removed = all.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  expect([...new Set(all.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(removed.sort()).toEqual([
    'CAMERA',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("the compressor's MP3 codecs are left out, under the names that it asks for", () => {
  const [gradle] = find(/react-native-compressor\/android\/build\.gradle$/);
  const asked = read(gradle).match(/(?<=implementation '[\w.-]+:)[\w-]+/g);
  const excluded = read(PROJECT, 'android/app/build.gradle').match(/(?<=exclude module: ')\w+/g);
  expect(asked.filter((name) => !excluded?.includes(name))).toEqual(['isoparser']);
});

test('each library with C++ of its own builds it for 16 KB memory pages', () => {
  const compiled = find(/build\.gradle$/).filter((path) => /\bcmake\s*\{/.test(read(path)));
  expect(compiled).not.toEqual([]);
  expect(compiled.filter((path) => !read(path).includes('FLEXIBLE_PAGE_SIZES=ON'))).toEqual([]);
});

test('the app draws edge to edge, and Back reaches its own handlers', () => {
  expect(read(PROJECT, 'android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
  expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
});

test("the app has the map's key and opens the server's links", () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
  const filters = application.activity[0]['intent-filter'];
  expect(filters.find(({ $ }) => $?.['android:autoVerify']).data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': HOST } },
  ]);
});
