import { randomBytes } from 'node:crypto';
import { afterAll, inject } from 'vitest';
import { getDevDatabaseUrl, replaceDatabaseName, runMaintenanceQuery } from '../dev/localDatabase';
import { createDatabase, type Database } from '../src/db/client';
import { createLogger } from '../src/logger';

/** Call at the top level of a test file. The database is migrated, and dropped after the file's tests. */
export async function createTestDatabase(): Promise<Database> {
  const serverUrl = getDevDatabaseUrl();
  const templateName = inject('templateName');
  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `create database ${databaseName} template ${templateName}`);
  const database = createDatabase(replaceDatabaseName(serverUrl, databaseName), createLogger('silent'));

  afterAll(async () => {
    await database.$client.end();
    await runMaintenanceQuery(serverUrl, `drop database ${databaseName}`);
  });
  return database;
}

export function getDatabaseUrl(database: Database): string {
  return database.$client.options.connectionString;
}
