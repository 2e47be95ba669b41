import { LANGUAGES } from './i18n/languages.js';
import { BRAND, PALETTES } from './theme/palettes.js';

const APP_ID = process.env.APP_ID ?? 'org.example.logicpuzzles';

export default {
  name: 'Logic Puzzles',
  slug: 'logic-puzzle-collection',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND.ground,
    },
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      // With it, expo-audio turns the speakerphone on whenever its mode is set.
      'MODIFY_AUDIO_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // With relative addresses the web export plays from any folder of any static server.
  experiments: process.env.RELATIVE_URLS ? { baseUrl: '.' } : {},
  plugins: [
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withBackupRules.cjs',
    './plugins/withStorageSize.cjs',
    './plugins/withControllerChanges.cjs',
    ['expo-localization', { supportedLocales: Object.keys(LANGUAGES) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    ['@react-native-tvos/config-tv', { androidTVBanner: './assets/tv-banner.png' }],
  ],
};
