import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');

const LISTENING_PATTERN = /Lintel server listening on port (\d+)/;
const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  apiUrl: string;
  /** File with the process's standard output and error. */
  logPath: string;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/** Runs an entry point of the server and waits until it listens. Otherwise rejects with its output. */
export async function startServerProcess(
  nodeArguments: string[],
  env: NodeJS.ProcessEnv,
  logPath: string,
): Promise<ServerProcess> {
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exited = once(child, 'exit');
  await logFile.close();

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const port = LISTENING_PATTERN.exec(await readFile(logPath, 'utf8'))?.[1];
    if (port) return { apiUrl: `http://127.0.0.1:${port}`, logPath, kill };
    await sleep(POLL_INTERVAL_MS);
  }
  await kill();
  throw new Error(`The server did not start. Its output:\n${await readFile(logPath, 'utf8')}`);
}
