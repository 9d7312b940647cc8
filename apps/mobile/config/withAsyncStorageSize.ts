import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Android's default of 6 MB is less than a large account's local copy. */
const ASYNC_STORAGE_SIZE_MB = 512;

export function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}
