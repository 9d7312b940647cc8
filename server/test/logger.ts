import { createLogger } from '../src/logger';

export function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('info', { write: (line) => lines.push(line) }) };
}
