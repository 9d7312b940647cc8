import { expect, it } from 'vitest';
import { databaseEnvSchema, parseEnv, serverEnvSchema } from './env';

it.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SUPPORT_EMAIL'])('names a missing %s', (name) => {
  expect(() => parseEnv(serverEnvSchema, {})).toThrow(`${name}: Required but not set`);
});

it('treats an empty variable as unset', () => {
  expect(parseEnv(serverEnvSchema.pick({ PORT: true }), { PORT: '' })).toEqual({ PORT: 3000 });
});

it('trusts no proxy by default', () => {
  expect(parseEnv(serverEnvSchema.pick({ TRUSTED_PROXY_COUNT: true }), {})).toEqual({
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('names an invalid variable without its value', () => {
  expect(() => parseEnv(databaseEnvSchema, { DATABASE_URL: 'user:secret@host' })).toThrow(
    new Error('Invalid environment:\n  DATABASE_URL: Expected a postgresql:// URL'),
  );
});
