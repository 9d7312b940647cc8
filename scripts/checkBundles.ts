import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { APP_DIRECTORY, runExpoExport } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATTERN = /\/(dev|test)\/|\.test\.tsx?$/;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

/** Returns the repository's own modules in the bundle for `platform`, relative to the repository root. */
async function readBundleSources(outputDirectory: string, platform: string): Promise<string[]> {
  const readJson = async (file: string) =>
    JSON.parse(await readFile(path.join(outputDirectory, file), 'utf8'));
  const { fileMetadata } = await readJson('metadata.json');
  const sourceMap: IndexSourceMap = await readJson(`${fileMetadata[platform].bundle}.map`);
  return sourceMap.sections
    .flatMap((section) => section.map.sources)
    .filter((source) => !source.includes('/node_modules/'));
}

const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'lintel-bundles-'));
try {
  // The Hermes compiler has no build for Linux on Arm, and the check needs only the source maps.
  await runExpoExport(APP_DIRECTORY, ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory]);

  for (const platform of PLATFORMS) {
    const sources = await readBundleSources(outputDirectory, platform);
    assert(sources.includes('/apps/mobile/index.ts'), `The ${platform} bundle lacks the production entry.`);

    const forbiddenSources = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
    assert(forbiddenSources.length === 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} project modules, none from dev/ or test/`);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
