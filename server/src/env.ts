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

/** Leaves time to store and deliver a reply before the app's 30-second timeout. */
export const MAX_ASSISTANT_TIMEOUT_MS = 25_000;
// Ollama's smallest default context, past which it truncates a prompt without an error.
const MIN_CONTEXT_TOKENS = 4_096;

export const assistantEnvSchema = z
  .object({
    ASSISTANT_BASE_URL: z
      .url({ protocol: /^https?$/, error: 'Expected an http:// or https:// URL' })
      .optional(),
    ASSISTANT_MODEL: z.string().optional(),
    ASSISTANT_API_KEY: z.string().optional(),
    ASSISTANT_CONTEXT_TOKENS: z.coerce.number().int().min(MIN_CONTEXT_TOKENS).default(MIN_CONTEXT_TOKENS),
    ASSISTANT_TIMEOUT_MS: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_ASSISTANT_TIMEOUT_MS)
      .default(MAX_ASSISTANT_TIMEOUT_MS),
  })
  .refine((env) => !env.ASSISTANT_BASE_URL || env.ASSISTANT_MODEL, { path: ['ASSISTANT_MODEL'] })
  .refine((env) => !env.ASSISTANT_MODEL || env.ASSISTANT_BASE_URL, { path: ['ASSISTANT_BASE_URL'] });

export type AssistantEnv = z.output<typeof assistantEnvSchema>;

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
