import { userInfo } from 'node:os';
import pg from 'pg';
import { createDatabase, type Database } from '../src/db/client';
import { createLogger } from '../src/logger';
import { applyMigrations } from '../src/migrations';

/** Returns DATABASE_URL, or else `lintel_dev` on the local server as the operating system user. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const username = encodeURIComponent(userInfo().username);
  // Debian refuses passwordless TCP connections but accepts them on the Unix socket.
  const host = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
  return `postgresql:///lintel_dev?host=${host}&user=${username}`;
}

/** The URL class is unusable here: it rejects the socket form `postgresql://user@/name?host=/path`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(?<origin>\w+:\/\/[^/?]*)[^?]*/, `$<origin>/${databaseName}`);
}

function formatSetupFailure(client: pg.Client, error: NodeJS.ErrnoException): string {
  return [
    `Cannot use PostgreSQL at ${client.host}, port ${client.port}, as "${client.user}": ${error.message || error.code}`,
    'Start PostgreSQL, or set another address: DATABASE_URL=postgresql://user:password@host:5432/lintel_dev',
    'The role needs CREATEDB. On Debian: sudo -u postgres createuser --createdb "$USER"',
  ].join('\n');
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(formatSetupFailure(client, error as Error), { cause: error });
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { database: databaseName = '' } = new pg.Client({ connectionString: databaseUrl });
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
  }
}

/** Creates the development database if it is missing, migrates it and connects to it. */
export async function openDevDatabase(): Promise<Database> {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await applyMigrations(databaseUrl);
  return createDatabase(databaseUrl, createLogger('warn'));
}
