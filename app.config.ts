import type { ExpoConfig } from 'expo/config';

const CREAM = '#FAF7F0';
const NIGHT = '#14181E';
const INK_BLUE = '#234A70';

const CAMERA_PERMISSION = 'Waxwing uses the camera for photos and videos in your letters, and to scan QR codes.';
const MICROPHONE_PERMISSION = 'Waxwing uses the microphone to record your voice and videos for a letter.';
const PHOTOS_PERMISSION = 'Waxwing adds the photos and videos that you choose to your letters and profile.';
const STEPS_PERMISSION =
  'Waxwing reads only your daily step count. Your friends and the members of your message rooms will see it.';
// App Store review requires this text of any app that links HealthKit's write API.
const HEALTH_UPDATE_PERMISSION = 'Waxwing never writes to Health.';

const REQUIRED_RELEASE_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_SENTRY_DSN', 'EAS_PROJECT_ID'];

if (process.env.EAS_BUILD_PROFILE === 'production') {
  const missingNames = REQUIRED_RELEASE_VARIABLES.filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`A production build needs these environment variables: ${missingNames.join(', ')}`);
  }
}

const config: ExpoConfig = {
  name: 'Waxwing',
  slug: 'waxwing',
  scheme: 'waxwing',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { 'zh-Hans': './assets/locales/zh-Hans.json' },
  ios: {
    bundleIdentifier: 'app.waxwing.letters',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'app.waxwing.letters',
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: CREAM,
    },
    permissions: ['android.permission.health.READ_STEPS', 'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND'],
    // The system photo picker needs no storage permission. WRITE_EXTERNAL_STORAGE stays, because
    // expo-image-picker refuses to open the camera without it on Android 8 and 9.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    '@sentry/react-native/expo',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: INK_BLUE, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: CREAM,
        dark: { backgroundColor: NIGHT },
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION }],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'react-native-health',
      { healthSharePermission: STEPS_PERMISSION, healthUpdatePermission: HEALTH_UPDATE_PERMISSION },
    ],
    'react-native-health-connect',
    './plugins/withStepRationale',
    './plugins/withDraftStorageSize',
    'expo-background-task',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
