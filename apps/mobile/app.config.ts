// Expo transpiles only this file. tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from './config/androidPermissions';
import { DEFAULT_BUILD_SETTINGS, parseStoreBuildSettings } from './config/buildSettings';
import { PRIVACY_MANIFEST } from './config/privacyManifest';
import { withAsyncStorageSize } from './config/withAsyncStorageSize';
import { version } from './package.json';

/** `prebuild` and `run` write the native projects. Xcode and Gradle run `export:embed` to bundle a release. */
const STORE_BUILD_COMMANDS = ['prebuild', 'export:embed', 'run:android', 'run:ios'];

const isStoreBuild = STORE_BUILD_COMMANDS.some((command) => process.argv.includes(command));
const { applicationId, buildNumber } = isStoreBuild
  ? parseStoreBuildSettings(process.env)
  : DEFAULT_BUILD_SETTINGS;

const config: ExpoConfig = {
  name: 'Lintel',
  slug: 'lintel',
  scheme: 'lintel',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    // The only encryption is the system's HTTPS and keychain.
    config: { usesNonExemptEncryption: false },
    // Replaces the template's value, which allows HTTP on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    // A restored backup would hold a stale edit queue and a token that the new keystore cannot decrypt.
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#334155',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-iap',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Lintel uses the camera to photograph receipts and progress for your renovation.',
        photosPermission: 'Lintel adds the receipt and progress photos you choose to your renovation.',
        microphonePermission: false,
      },
    ],
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#2563EB', enableRemoteNotifications: false },
    ],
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

export default withAsyncStorageSize(config);
