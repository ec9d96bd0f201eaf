import type { ExpoConfig } from 'expo/config';

const APP_ID = 'community.rentalreviews.app';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

export default {
  name: 'Kiracı Yorumları',
  slug: 'rental-reviews',
  scheme: 'rental-reviews',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Drafts say where someone lives, so they stay out of cloud backups.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', lang: 'tr' },
  plugins: [
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
} satisfies ExpoConfig;
