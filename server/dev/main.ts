import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app';
import { createModelAssistant } from '../src/chat/modelAssistant';
import { assistantEnvSchema, parseEnv, serverEnvSchema } from '../src/env';
import { shutDownOnSignal, startHttpServer } from '../src/httpServer';
import { createSmtpMailer } from '../src/mail/mailer';
import { runCommand } from '../src/runCommand';
import { openDevDatabase } from './localDatabase';
import { createDevServices } from './services';

const DEFAULT_SENDER_ADDRESS = 'Lintel <no-reply@example.com>';

const devEnvSchema = serverEnvSchema
  .pick({ PORT: true, SMTP_URL: true, MAIL_FROM: true })
  .partial({ SMTP_URL: true, MAIL_FROM: true })
  .and(assistantEnvSchema);

await runCommand(async () => {
  const env = parseEnv(devEnvSchema, process.env);
  const services = createDevServices(await openDevDatabase());
  if (env.SMTP_URL) services.mailer = createSmtpMailer(env.SMTP_URL, env.MAIL_FROM ?? DEFAULT_SENDER_ADDRESS);
  if (env.ASSISTANT_BASE_URL) services.assistant = createModelAssistant(env);
  services.assistantTimeoutMs = env.ASSISTANT_TIMEOUT_MS;

  // The browser preview is served from another origin. Phones need no CORS.
  const app = new Hono();
  app.use(cors({ exposeHeaders: ['Retry-After'], maxAge: 600 }));
  app.mount('/', createApp(services).fetch, { replaceRequest: false });

  const server = await startHttpServer(app, env.PORT);
  console.log(`Lintel server listening on port ${server.port}`);
  await shutDownOnSignal(server, services);
});
