import { basename } from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import { libraryFiles } from './libraries';
import { HOST, PROJECT, read } from './prebuild';

const find = libraryFiles('ios');
const parse = (...path) => plist.parse(read(...path));

const folder = IOSConfig.Paths.getSourceRoot(PROJECT);
const info = parse(folder, 'Info.plist');
const appDelegate = read(folder, 'AppDelegate.swift');

/** Apple refuses an upload that links one of these without its text, even if nothing calls it. */
const GUARDED = {
  NSBluetoothAlwaysUsageDescription: /CB(Central|Peripheral)Manager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /requestAlwaysAuthorization/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder|requestRecordPermission/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer|CMSensorRecorder/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSSpeechRecognitionUsageDescription: /SFSpeechRecognizer/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

// A build phase takes the development client's question about the local network out of releases.
const purposes = Object.keys(info).filter((key) => /^NS(?!LocalNetwork).*Description$/.test(key));

test('there is a purpose text for each guarded API that a library links, and for no other', () => {
  const sources = find(/\.(swift|mm?)$/).map((path) => read(path));
  const needed = Object.keys(GUARDED).filter((key) =>
    sources.some((source) => GUARDED[key].test(source)),
  );
  expect(purposes.toSorted()).toEqual(needed);
  expect(info.UIBackgroundModes).toBeUndefined();
});

test.each(purposes)('%s is in both languages', (key) => {
  const strings = (language) => read(folder, `Supporting/${language}.lproj/InfoPlist.strings`);
  expect(strings('tr')).toContain(`${key} = "${info[key]}";`);
  expect(strings('en')).toMatch(new RegExp(`${key} = ".*\\byou`, 'i'));
});

test('the app starts from a scene, without which a build from Xcode 27 is ended at launch', () => {
  expect(info.UIApplicationSceneManifest?.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(appDelegate).toMatch(/class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  expect(appDelegate).not.toContain('startReactNative');
});

test("the privacy manifest covers every library's, and denies tracking", () => {
  const declared = ({ NSPrivacyAccessedAPITypes = [], NSPrivacyCollectedDataTypes = [] }) => [
    ...NSPrivacyAccessedAPITypes.map((each) => each.NSPrivacyAccessedAPIType),
    ...NSPrivacyCollectedDataTypes.map((each) => each.NSPrivacyCollectedDataType),
  ];
  const ours = parse(folder, 'PrivacyInfo.xcprivacy');
  // Google's map is linked only on Android.
  const theirs = find(/^(?!.*AirGoogleMaps).*\.xcprivacy$/).map((path) => parse(path));
  expect(declared(ours)).toEqual(expect.arrayContaining(theirs.flatMap(declared)));
  expect([ours, ...theirs].filter(({ NSPrivacyTracking }) => NSPrivacyTracking)).toEqual([]);
});

test('no library needs a newer iOS than the app', () => {
  const ours = Number(/^platform :ios.*'([\d.]+)'$/m.exec(read(PROJECT, 'ios/Podfile'))[1]);
  const theirs = find(/\.podspec$/).flatMap(
    (path) => read(path).match(/(?<=:ios(,| =>) ['"])[\d.]+/g) ?? [],
  );
  expect(theirs).not.toEqual([]);
  expect(Math.max(...theirs.map(Number))).toBeLessThanOrEqual(ours);
});

test("the app signs in with Apple, gets a device token and opens the server's links", () => {
  expect(parse(folder, `${basename(folder)}.entitlements`)).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': [`applinks:${HOST}`],
  });
});

test("the app's documents are kept out of backups before anything else runs", () => {
  expect(appDelegate).toMatch(
    /didFinishLaunching[^}]+isExcludedFromBackup = true[^}]+ExpoReactNativeFactory\(/,
  );
});

test('plain http is allowed only on the local network, where a development server is', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});
