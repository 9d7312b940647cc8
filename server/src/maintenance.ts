import { billingEnvSchema, createStores } from './billing/config';
import { createDatabase } from './db/client';
import { databaseEnvSchema, parseEnv } from './env';
import { createLogger } from './logger';
import { runMaintenanceJobs } from './maintenance/jobs';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const env = parseEnv(databaseEnvSchema.and(billingEnvSchema), process.env);
  const logger = createLogger('info');
  const playStore = createStores(env).android;
  if (!playStore) logger.warn('GOOGLE_SERVICE_ACCOUNT_FILE is not set, so Play refunds are not applied');

  const database = createDatabase(env.DATABASE_URL, logger);
  const failedJobNames = await runMaintenanceJobs(database, logger, playStore);
  await database.$client.end();
  if (failedJobNames.length > 0) throw new Error(`Failed maintenance jobs: ${failedJobNames.join(', ')}`);
});
