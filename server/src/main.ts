import { createApp } from './app';
import { createRateLimiter, PRODUCTION_RATE_LIMITS } from './auth/rateLimiter';
import { createBackgroundTasks } from './backgroundTasks';
import { billingEnvSchema, createStores } from './billing/config';
import { createModelAssistant } from './chat/modelAssistant';
import { createDatabase } from './db/client';
import { assistantEnvSchema, parseEnv, serverEnvSchema } from './env';
import { shutDownOnSignal, startHttpServer } from './httpServer';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { runCommand } from './runCommand';
import type { Services } from './services';

await runCommand(async () => {
  const env = parseEnv(serverEnvSchema.and(assistantEnvSchema).and(billingEnvSchema), process.env);
  const logger = createLogger(env.LOG_LEVEL);
  if (!env.ASSISTANT_BASE_URL) logger.warn('ASSISTANT_BASE_URL is not set, so POST /chat responds with 503');
  const stores = createStores(env);
  if (!stores.ios) logger.warn('APPLE_ROOT_CERTIFICATE_FILE is not set, so iOS purchases get 503');
  if (!stores.android) logger.warn('GOOGLE_SERVICE_ACCOUNT_FILE is not set, so Android purchases get 503');
  const database = createDatabase(env.DATABASE_URL, logger);
  const services: Services = {
    assistant: createModelAssistant(env),
    assistantTimeoutMs: env.ASSISTANT_TIMEOUT_MS,
    backgroundTasks: createBackgroundTasks(),
    database,
    logger,
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    rateLimiter: createRateLimiter(database, PRODUCTION_RATE_LIMITS),
    stores,
    supportEmail: env.SUPPORT_EMAIL,
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
  };

  const server = await startHttpServer(createApp(services), env.PORT);
  logger.info(`Lintel server listening on port ${server.port}`);
  await shutDownOnSignal(server, services);
});
