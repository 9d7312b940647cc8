import { databaseEnvSchema, parseEnv } from './env';
import { applyMigrations } from './migrations';
import { runCommand } from './runCommand';

await runCommand(async () => {
  await applyMigrations(parseEnv(databaseEnvSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
