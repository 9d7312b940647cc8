import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that exists until the current test ends. */
export function writeTemporaryFile(content: string | Buffer) {
  const path = join(tmpdir(), `lintel-test-${randomUUID()}`);
  writeFileSync(path, content);
  onTestFinished(() => rmSync(path));
  return path;
}
