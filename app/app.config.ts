import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const {
  APP_ID = 'community.rentalreviews.app',
  EAS_BUILD_PROFILE = 'development',
  EAS_PROJECT_ID,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env as Record<string, string | undefined>;

/** Phones hand a site's links to an app only over HTTPS. */
const linkHost = /^https:\/\/([^/:]+)/.exec(String(process.env.EXPO_PUBLIC_API_URL))?.[1];

if (EAS_BUILD_PROFILE !== 'development' && !linkHost)
  throw new Error("Set EXPO_PUBLIC_API_URL to your server's https:// address.");

const TEAL = '#0B6660';

/**
 * What the system shows on the app's behalf. Android words its permission questions itself.
 * The app never asks for the camera or motion. But Expo's picker and location modules link them,
 * and Apple refuses an upload that links one without a text.
 */
const TEXTS = {
  tr: {
    name: 'Kiracı Yorumları',
    location:
      'Konumunuz yalnızca haritayı bulunduğunuz yere getirmek ve isterseniz eklediğiniz yeri işaretlemek için kullanılır.',
    photos: 'Yorumunuza eklemek istediğiniz fotoğrafları seçebilmeniz için kullanılır.',
    camera: 'Uygulama kameranızı kullanmaz. Fotoğrafları arşivinizden siz seçersiniz.',
    motion: 'Uygulama hareket ve fitness verilerinizi okumaz. İzin vermeniz gerekmez.',
  },
  en: {
    name: 'Rental Reviews',
    location:
      'Your location is used only to centre the map on where you are and, if you ask, to pin a place that you add.',
    photos: 'This lets you choose the photos that you add to your review.',
    camera: 'The app does not use your camera. You choose photos from your library.',
    motion: 'The app does not read your motion and fitness data. You need not allow this.',
  },
};

const localized = ({ name, location, photos, camera, motion }: typeof TEXTS.tr) => ({
  android: { app_name: name },
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: location,
    NSPhotoLibraryUsageDescription: photos,
    NSCameraUsageDescription: camera,
    NSMotionUsageDescription: motion,
  },
});

/** What an account stores on the server, by Apple's names. docs/phones.md explains each. */
const COLLECTED = [
  'EmailAddress',
  'Name',
  'PhysicalAddress',
  'PreciseLocation',
  'OtherFinancialInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'UserID',
  'DeviceID',
];

/** Apple's codes for why these are used. SQLite, the compressor and the pickers declare none. */
const API_REASONS = {
  FileTimestamp: ['C617.1', '3B52.1'], // Of the app's own files, and of those that a person picks
  DiskSpace: ['E174.1'], // Before a write
  UserDefaults: ['CA92.1'], // The app's own settings
  SystemBootTime: ['35F9.1'], // Timers
};

export default {
  name: TEXTS.tr.name,
  slug: 'rental-reviews',
  scheme: 'rental-reviews',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { tr: localized(TEXTS.tr), en: localized(TEXTS.en) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    // Plain http is only for a development server on the same network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/launcher-foreground.png',
      monochromeImage: './assets/launcher-monochrome.png',
      backgroundColor: TEAL,
    },
    // Drafts say where someone lives, so they stay out of cloud backups.
    allowBackup: false,
    // The system's pickers need no access to the camera or storage.
    blockedPermissions: [
      'CAMERA',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', lang: 'tr' },
  plugins: [
    './plugins/no-android-backup',
    './plugins/no-icloud-backup',
    './plugins/no-mp3-codecs',
    'expo-apple-authentication',
    // Built with Xcode 27, an app without scenes is ended at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        photosPermission: TEXTS.tr.photos,
        cameraPermission: TEXTS.tr.camera,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(TEXTS) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: TEXTS.tr.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: TEXTS.tr.motion,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: TEAL }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F7F5F1',
        dark: { image: './assets/splash.png', backgroundColor: '#121415' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    hasFirebase: Boolean(GOOGLE_SERVICES_JSON),
    eas: { projectId: EAS_PROJECT_ID },
  },
} satisfies ExpoConfig;
