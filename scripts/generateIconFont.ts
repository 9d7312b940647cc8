import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

import iconNames from '../apps/mobile/assets/icons/iconNames.json';
import { APP_DIRECTORY } from './expoCli';

const require = createRequire(import.meta.url);

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/icons');
const FULL_FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const FULL_GLYPH_MAP = require('@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json');

function getCodePoint(iconName: string): number {
  assert(iconName in FULL_GLYPH_MAP, `iconNames.json lists "${iconName}", which is not an Ionicons name.`);
  return FULL_GLYPH_MAP[iconName];
}

const glyphMap = Object.fromEntries(iconNames.map((iconName) => [iconName, getCodePoint(iconName)]));
const characters = String.fromCodePoint(...Object.values(glyphMap));
const font = await subsetFont(await readFile(FULL_FONT_PATH), characters, { targetFormat: 'sfnt' });

await writeFile(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
await writeFile(path.join(OUTPUT_DIRECTORY, 'glyphMap.json'), `${JSON.stringify(glyphMap, null, 2)}\n`);
console.log(`Wrote ${iconNames.length} icons (${font.length} bytes) to ${OUTPUT_DIRECTORY}`);
