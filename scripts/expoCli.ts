import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../apps/mobile');
export const DEV_PROJECT_DIRECTORY = path.join(APP_DIRECTORY, 'dev');
export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo's CLI runs without a network only in offline mode. `EXPO_OFFLINE=0` turns that mode off. */
export function getExpoEnvironment(): NodeJS.ProcessEnv {
  return { EXPO_OFFLINE: '1', ...process.env };
}

/** Runs `expo export` in `projectDirectory`. Rejects with the CLI's error output. */
export async function runExpoExport(projectDirectory: string, cliArguments: string[]): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'export', ...cliArguments], {
    cwd: projectDirectory,
    env: getExpoEnvironment(),
  });
}

/** Builds the dev entry for a browser. */
export function buildWebApp(outputDirectory: string): Promise<void> {
  return runExpoExport(DEV_PROJECT_DIRECTORY, [
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ]);
}
