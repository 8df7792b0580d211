import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

const APP_ID = 'app.birdobservationbearing';
const NAVY = '#0D1B2A';
const microphonePermission = 'Records calls, songs and the sound of videos for an observation.';
/** Nobody is asked, but the App Store refuses a build that links Core Motion and states no purpose. */
const motionPermission = 'Warns when the phone is tilted too far to take an observation’s bearing.';

const config: ExpoConfig = {
  name: 'Bird Observation Bearing',
  slug: 'bird-observation-bearing',
  scheme: 'birdbearing',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: false },
  android: {
    package: APP_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: { backgroundColor: NAVY, foregroundImage: './assets/mark.png' },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    // Built with Xcode 27, an app with no scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { backgroundColor: NAVY, image: './assets/mark.png', imageWidth: 220 }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Finds where you stand and which way you point. Your position stays on this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: motionPermission,
      },
    ],
    ['expo-sensors', { motionPermission }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Takes photos and videos for an observation.',
        photosPermission: 'Attaches the photos and videos that you pick to an observation.',
        microphonePermission,
      },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    './plugins/withoutBackup',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    hasMapKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
