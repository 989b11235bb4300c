// Lets Expo load the TypeScript files that this configuration refers to.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './plugins/android-permissions';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/colors';

const APPLICATION_ID = 'app.symptomvitals.tracker';
const URL_SCHEME = 'symptomvitals';

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/with-firebase-initialization.ts',
];

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST || undefined;
const hasFirebase = androidFirebaseFile !== undefined;
if (hasFirebase !== (iosFirebaseFile !== undefined)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}

const config: ExpoConfig = {
  name: 'Symptom Vitals',
  slug: 'symptom-vitals-tracker',
  scheme: URL_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasFirebase },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: LIGHT_COLORS.accent,
    },
  },
  plugins: [
    'expo-router',
    // The text is English, and a mirrored layout would reverse a chart's labels but not its lines.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    'react-native-health-connect',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 190,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: LIGHT_COLORS.accent,
        enableRemoteNotifications: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Your journal shows your heart rate variability, resting heart rate, VO₂ max, ECG results, workouts and steps beside your symptoms.',
        NSHealthUpdateUsageDescription:
          'The heart rate and blood pressure that you log are also saved to Apple Health.',
      },
    ],
    // Health Connect requires API level 26. Firebase's Swift packages require dynamic frameworks.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: hasFirebase ? { useFrameworks: 'dynamic' } : {} },
    ],
    './plugins/with-backup-rules.ts',
    ['./plugins/with-privacy-rationale.ts', { privacyUrl: `${URL_SCHEME}://privacy` }],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
  ],
};

export default config;
