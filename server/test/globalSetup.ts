import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceQuery,
} from '../dev/localDatabase';
import { applyMigrations } from '../src/migrations';

async function dropDatabases(namePrefix: string) {
  const serverUrl = getDevDatabaseUrl();
  const { rows } = await runMaintenanceQuery(
    serverUrl,
    'select datname from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { datname } of rows) await runMaintenanceQuery(serverUrl, `drop database ${datname}`);
}

/** Migrates one template database per run. Its random name lets runs overlap. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `lintel_test_${randomBytes(6).toString('hex')}`;
  const templateUrl = replaceDatabaseName(getDevDatabaseUrl(), templateName);
  await createDatabaseIfMissing(templateUrl);
  try {
    await applyMigrations(templateUrl);
  } catch (error) {
    await dropDatabases(templateName);
    throw error;
  }
  project.provide('templateName', templateName);
  return () => dropDatabases(templateName);
}
