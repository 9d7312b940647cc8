import { z } from 'zod';

export const databaseEnvSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
});

export const serverEnvSchema = databaseEnvSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'Expected a sender such as "Lintel <no-reply@example.com>"'),
  SUPPORT_EMAIL: z.email(),
});

/** Treats an empty variable as unset. The error names each bad variable but no value, which may be secret. */
export function parseEnv<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = issue.path.join('.');
    return `  ${name}: ${name in variables ? issue.message : 'Required but not set'}`;
  });
  throw new Error(['Invalid environment:', ...lines].join('\n'));
}
