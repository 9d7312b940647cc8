import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { open, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { getDevDatabaseUrl, replaceDatabaseName, runMaintenanceQuery } from '../../server/dev/localDatabase';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const LISTENING_PATTERN = /Lintel server listening on port (\d+)/;
const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

export interface ServerInfo {
  apiUrl: string;
  databaseUrl: string;
  /** File with the server's standard output and error, which include the mail that it prints. */
  logPath: string;
}

export interface TestServer extends ServerInfo {
  /** Stops the process and drops its database. */
  stop(): Promise<void>;
}

async function waitForPort(serverProcess: ChildProcess, logPath: string): Promise<string> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const port = LISTENING_PATTERN.exec(await readFile(logPath, 'utf8'))?.[1];
    if (port) return port;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The server did not start. Its output:\n${await readFile(logPath, 'utf8')}`);
}

/** Starts the server's dev entry on a free port and a new database. `environment` overrides its variables. */
export async function startTestServer(environment: Record<string, string> = {}): Promise<TestServer> {
  const databaseName = `lintel_integration_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await runMaintenanceQuery(databaseUrl, `create database ${databaseName}`);

  const logPath = path.join(os.tmpdir(), `${databaseName}.log`);
  const logFile = await open(logPath, 'a');
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      // Tests must not reach a real service that the developer's shell configures.
      SMTP_URL: undefined,
      ASSISTANT_BASE_URL: undefined,
      ...environment,
    },
    stdio: ['ignore', logFile.fd, logFile.fd],
  });
  const exited = once(serverProcess, 'exit');
  await logFile.close();

  async function stop() {
    serverProcess.kill('SIGKILL');
    await exited;
    await runMaintenanceQuery(databaseUrl, `drop database ${databaseName}`);
    await rm(logPath);
  }

  try {
    const port = await waitForPort(serverProcess, logPath);
    return { apiUrl: `http://127.0.0.1:${port}`, databaseUrl, logPath, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
