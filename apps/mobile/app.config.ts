import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.lintel.mobile';

const config: ExpoConfig = {
  name: 'Lintel',
  slug: 'lintel',
  scheme: 'lintel',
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
      backgroundColor: '#334155',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2563EB' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F8FAFC',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#020617' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
