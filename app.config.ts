import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.symptomvitals.tracker';
const LIGHT_BACKGROUND = '#F2F6F6';
const DARK_BACKGROUND = '#0A1315';

const config: ExpoConfig = {
  name: 'Symptom Vitals',
  slug: 'symptom-vitals-tracker',
  scheme: 'symptomvitals',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#08706F',
    },
  },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 190,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
