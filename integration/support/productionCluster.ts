import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';

import { getDevDatabaseUrl, replaceDatabaseName, runMaintenanceQuery } from '../../server/dev/localDatabase';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../server');
const START_TIMEOUT_MS = 60_000;

export interface ProductionCluster {
  apiUrls: string[];
  databaseUrl: string;
  /** Stops the processes and drops their database. */
  stop(): Promise<void>;
}

function runServerScript(scriptName: string, databaseUrl: string) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return promisify(execFile)('npm', ['run', scriptName], { cwd: SERVER_DIRECTORY, env });
}

function spawnInstance(databaseUrl: string) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      PORT: '0',
      // Required at startup, but contacted only for the password reset of an existing account.
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'no-reply@example.com',
      SUPPORT_EMAIL: 'support@example.com',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));

  return {
    getApiUrl() {
      const port = /listening on port (\d+)/.exec(output)?.[1];
      if (!port) throw new Error(`dist/main.js is not listening. Its output:\n${output}`);
      return `http://127.0.0.1:${port}`;
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

/** Builds the server, migrates a new database, and starts `instanceCount` processes of the production entry. */
export async function startProductionCluster(instanceCount: number): Promise<ProductionCluster> {
  const databaseName = `lintel_cluster_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await runServerScript('build', databaseUrl);
  await runMaintenanceQuery(databaseUrl, `create database ${databaseName}`);

  let instances: ReturnType<typeof spawnInstance>[] = [];
  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await runMaintenanceQuery(databaseUrl, `drop database ${databaseName}`);
  }

  try {
    await runServerScript('migrate', databaseUrl);
    instances = Array.from({ length: instanceCount }, () => spawnInstance(databaseUrl));
    const apiUrls = await vi.waitFor(
      () => instances.map((instance) => instance.getApiUrl()),
      START_TIMEOUT_MS,
    );
    return { apiUrls, databaseUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
