import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY, startServerProcess, type ServerProcess } from './serverProcess';

const DEFAULT_ENV = {
  PORT: '0',
  // Required at startup, but contacted only for the password reset of an existing account.
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'no-reply@example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

const runProgram = promisify(execFile);

export interface ServerBuild {
  /** Runs the built `migrate` command. */
  migrateDatabase(databaseUrl: string): Promise<void>;
  /** Starts the production entry. `env` must have DATABASE_URL. */
  startInstance(env: Record<string, string>): Promise<ServerProcess>;
  /** Kills the instances and deletes the build. */
  dispose(): Promise<void>;
}

/** Builds a release in a new directory, so that concurrent runs cannot overwrite each other's bundle. */
export async function buildServer(): Promise<ServerBuild> {
  const releaseDirectory = path.join(SERVER_DIRECTORY, 'dist', randomUUID());
  const outputDirectory = path.join(releaseDirectory, 'dist');
  await runProgram('npm', ['run', 'build', '--', `--outdir=${outputDirectory}`], { cwd: SERVER_DIRECTORY });
  await cp(path.join(SERVER_DIRECTORY, 'migrations'), path.join(releaseDirectory, 'migrations'), {
    recursive: true,
  });
  const instances: ServerProcess[] = [];

  return {
    async migrateDatabase(databaseUrl) {
      await runProgram(process.execPath, [path.join(outputDirectory, 'migrate.js')], {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      });
    },
    async startInstance(env) {
      const instance = await startServerProcess(
        ['--enable-source-maps', path.join(outputDirectory, 'main.js')],
        { ...DEFAULT_ENV, ...env },
        path.join(releaseDirectory, `${randomUUID()}.log`),
      );
      instances.push(instance);
      return instance;
    },
    async dispose() {
      await Promise.all(instances.map((instance) => instance.kill()));
      await rm(releaseDirectory, { recursive: true });
    },
  };
}
