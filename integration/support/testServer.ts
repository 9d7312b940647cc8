import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { startServerProcess, type ServerProcess } from './serverProcess';
import { createEmptyDatabase } from './temporaryDatabase';

/** Tests must not reach a real service that the developer's shell configures. */
const UNSET_SERVICE_ENV = { SMTP_URL: undefined, ASSISTANT_BASE_URL: undefined, ASSISTANT_MODEL: undefined };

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

/** Starts the server's dev entry on a free port and a new database. `env` overrides its variables. */
export async function startTestServer(env: Record<string, string> = {}): Promise<TestServer> {
  const { databaseName, databaseUrl, dropDatabase } = await createEmptyDatabase();
  const logPath = path.join(os.tmpdir(), `${databaseName}.log`);
  let serverProcess: ServerProcess | undefined;

  async function stop(): Promise<void> {
    await serverProcess?.kill();
    await dropDatabase();
    await rm(logPath);
  }

  try {
    serverProcess = await startServerProcess(
      ['--import', 'tsx', 'dev/main.ts'],
      { ...process.env, ...UNSET_SERVICE_ENV, DATABASE_URL: databaseUrl, PORT: '0', ...env },
      logPath,
    );
    return { apiUrl: serverProcess.apiUrl, databaseUrl, logPath, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
