import { randomBytes } from 'node:crypto';

import { getDevDatabaseUrl, replaceDatabaseName, runMaintenanceQuery } from '../../server/dev/localDatabase';
import { applyMigrations } from '../../server/src/migrations';

interface TemporaryDatabase {
  databaseName: string;
  databaseUrl: string;
  dropDatabase(): Promise<void>;
}

/** Creates a database with a random name on the PostgreSQL server at `serverUrl`. */
export async function createEmptyDatabase(serverUrl = getDevDatabaseUrl()): Promise<TemporaryDatabase> {
  const databaseName = `lintel_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(serverUrl, `create database ${databaseName}`);
  return {
    databaseName,
    databaseUrl: replaceDatabaseName(serverUrl, databaseName),
    async dropDatabase() {
      await runMaintenanceQuery(serverUrl, `drop database ${databaseName}`);
    },
  };
}

export async function createMigratedDatabase(serverUrl?: string): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase(serverUrl);
  await applyMigrations(database.databaseUrl);
  return database;
}
