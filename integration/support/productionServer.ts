import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { replaceDatabaseName, runMaintenanceQuery } from '../../server/dev/localDatabase';
import { applyMigrations } from '../../server/src/migrations';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;
const DEFAULT_ENV = {
  PORT: '0',
  // Required at startup, but contacted only for the password reset of an existing account.
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'no-reply@example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

export interface ServerInstance {
  apiUrl: string;
  /** File with the instance's standard output. */
  logPath: string;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

export interface ServerBuild {
  /** Starts the production entry. `env` must have DATABASE_URL. */
  startInstance(env: Record<string, string>): Promise<ServerInstance>;
  /** Kills the instances and deletes the build. */
  dispose(): Promise<void>;
}

export interface MigratedDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

/** Creates a database with a random name on the PostgreSQL server at `serverUrl`. */
export async function createMigratedDatabase(serverUrl: string): Promise<MigratedDatabase> {
  const databaseName = `lintel_temporary_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);
  await runMaintenanceQuery(serverUrl, `create database ${databaseName}`);
  await applyMigrations(databaseUrl);
  return {
    databaseUrl,
    async drop() {
      await runMaintenanceQuery(serverUrl, `drop database ${databaseName}`);
    },
  };
}

async function spawnInstance(buildDirectory: string, env: Record<string, string>): Promise<ServerInstance> {
  const logPath = path.join(buildDirectory, `${randomUUID()}.log`);
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, ['--enable-source-maps', path.join(buildDirectory, 'main.js')], {
    env: { ...DEFAULT_ENV, ...env },
    stdio: ['ignore', logFile.fd, 'inherit'],
  });
  const exited = once(child, 'exit');
  await logFile.close();

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const port = /listening on port (\d+)/.exec(await readFile(logPath, 'utf8'))?.[1];
    if (port) return { apiUrl: `http://127.0.0.1:${port}`, logPath, kill };
    await sleep(POLL_INTERVAL_MS);
  }
  await kill();
  throw new Error(`The server did not start. Its output:\n${await readFile(logPath, 'utf8')}`);
}

/** Builds into a new directory, so that concurrent runs cannot overwrite each other's bundle. */
export async function buildServer(): Promise<ServerBuild> {
  const buildDirectory = path.join(SERVER_DIRECTORY, 'dist', randomUUID());
  await promisify(execFile)('npm', ['run', 'build', '--', `--outdir=${buildDirectory}`], {
    cwd: SERVER_DIRECTORY,
  });
  const instances: ServerInstance[] = [];

  return {
    async startInstance(env) {
      const instance = await spawnInstance(buildDirectory, env);
      instances.push(instance);
      return instance;
    },
    async dispose() {
      await Promise.all(instances.map((instance) => instance.kill()));
      await rm(buildDirectory, { recursive: true });
    },
  };
}
