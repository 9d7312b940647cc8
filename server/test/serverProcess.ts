import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

const STARTUP_TIMEOUT_MS = 50_000;

/** Runs an entry point in a child process with only the variables in `env`, until the current test ends. */
export function spawnEntryPoint(entryPath: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('..', import.meta.url),
    env,
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  function getBaseUrl() {
    const port = output.match(/listening on port (\d+)/)?.[1];
    if (!port) throw new Error(`${entryPath} is not listening. Output: ${output}`);
    return `http://127.0.0.1:${port}`;
  }

  return {
    child,
    waitUntilExit: () => exit,
    /** Resolves to the server's base URL. */
    waitUntilListening: () => vi.waitFor(getBaseUrl, STARTUP_TIMEOUT_MS),
  };
}
