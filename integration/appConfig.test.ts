import { AndroidConfig } from 'expo/config-plugins';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import lockFile from '../package-lock.json';
import { APP_DIRECTORY, EXPO_CLI_PATH, getExpoEnvironment } from '../scripts/expoCli';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');

const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'lintel-prebuild-'));
await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(temporaryDirectory, 'node_modules'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

/** Copies the app config, so that the developer's native projects and `.env.local` are not involved. */
async function createProject(envFileContent: string) {
  const projectDirectory = await mkdtemp(path.join(temporaryDirectory, 'app-'));
  for (const name of ['app.config.ts', 'assets', 'config', 'index.ts', 'package.json']) {
    await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await writeFile(path.join(projectDirectory, '.env.local'), envFileContent);
  return projectDirectory;
}

function runExpo(projectDirectory: string, command: string) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...command.split(' ')], {
    cwd: projectDirectory,
    env: {
      ...getExpoEnvironment(),
      EXPO_PUBLIC_API_URL: undefined,
      BUILD_NUMBER: undefined,
      APPLICATION_ID: undefined,
    },
  });
}

describe.each(['prebuild --no-install', 'export:embed --platform ios --dev false --bundle-output main.js'])(
  'expo %s',
  (command) => {
    it('names a missing variable', async () => {
      const projectDirectory = await createProject('BUILD_NUMBER=7');

      await expect(runExpo(projectDirectory, command)).rejects.toThrow('EXPO_PUBLIC_API_URL: Required');
    });

    it('names a placeholder variable', async () => {
      const projectDirectory = await createProject('BUILD_NUMBER=7\nEXPO_PUBLIC_API_URL=https://example.com');

      await expect(runExpo(projectDirectory, command)).rejects.toThrow(/EXPO_PUBLIC_API_URL: .*placeholder/);
    });
  },
);

describe('the generated native projects', () => {
  let projectDirectory: string;
  const readProjectFile = (filePath: string) => readFile(path.join(projectDirectory, filePath), 'utf8');

  beforeAll(async () => {
    projectDirectory = await createProject('BUILD_NUMBER=7\nEXPO_PUBLIC_API_URL=https://api.lintel.app');
    await runExpo(projectDirectory, 'prebuild --no-install');
  });

  /** Merges the app's manifest with those of the npm packages. Gradle also merges those of Maven artifacts. */
  async function listAndroidPermissions() {
    const libraryManifestPaths = Object.keys(lockFile.packages)
      .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
    const manifests = await Promise.all(
      [appManifestPath, ...libraryManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );

    const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const permissions = new Set(elements.map((element) => element.$['android:name']));
    for (const element of elements) {
      if (element.$['tools:node'] === 'remove') permissions.delete(element.$['android:name']);
    }
    return [...permissions].sort();
  }

  it('request only the Android permissions that the app uses', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('describe only the iOS permissions that the app uses', async () => {
    const infoPlist = await readProjectFile('ios/Lintel/Info.plist');

    expect(infoPlist.match(/\w+UsageDescription/g)).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('have no iOS entitlement', async () => {
    expect(await readProjectFile('ios/Lintel/Lintel.entitlements')).not.toContain('<key>');
  });

  it.each([
    ['android/app/src/main/AndroidManifest.xml', /usesCleartextTraffic="true"/],
    ['ios/Lintel/Info.plist', /NSAllows\w+<\/key>\s*<true/],
  ])('allow no cleartext traffic in %s', async (filePath, cleartextPattern) => {
    expect(await readProjectFile(filePath)).not.toMatch(cleartextPattern);
  });

  it.each([
    ['the Android build number', 'android/app/build.gradle', /versionCode 7\b/],
    ['the AsyncStorage size', 'android/gradle.properties', /AsyncStorage_db_size_in_MB=512/],
    ['the iOS build number', 'ios/Lintel/Info.plist', /CFBundleVersion<\/key>\s*<string>7</],
    ['the encryption exemption', 'ios/Lintel/Info.plist', /ITSAppUsesNonExemptEncryption<\/key>\s*<false/],
    ['the collected data', 'ios/Lintel/PrivacyInfo.xcprivacy', /NSPrivacyCollectedDataTypeEmailAddress/],
  ])('declare %s', async (_description, filePath, expectedPattern) => {
    expect(await readProjectFile(filePath)).toMatch(expectedPattern);
  });
});
