import { createRateLimiter, type RateLimit, type RateLimits } from '../src/auth/rateLimiter';
import { createBackgroundTasks } from '../src/backgroundTasks';
import type { Database } from '../src/db/client';
import { MAX_ASSISTANT_TIMEOUT_MS } from '../src/env';
import { createLogger } from '../src/logger';
import type { Mailer } from '../src/mail/mailer';
import type { Services } from '../src/services';
import { createFakeAssistant } from './fakeAssistant';
import { fakeStores } from './fakeStores';

// End-to-end tests and benchmarks create thousands of accounts from one address.
const DEV_RATE_LIMIT: RateLimit = { maxPerAddress: 1_000_000, maxPerEmail: 1_000_000, windowSeconds: 60 };
const DEV_RATE_LIMITS: RateLimits = {
  signUp: DEV_RATE_LIMIT,
  logIn: DEV_RATE_LIMIT,
  requestPasswordReset: DEV_RATE_LIMIT,
  confirmPasswordReset: DEV_RATE_LIMIT,
  verifyPurchase: DEV_RATE_LIMIT,
};

const consoleMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};

/** Returns services that need nothing but `database`. Shared by the dev entry, the scripts and the tests. */
export function createDevServices(database: Database): Services {
  return {
    assistant: createFakeAssistant(),
    assistantTimeoutMs: MAX_ASSISTANT_TIMEOUT_MS,
    backgroundTasks: createBackgroundTasks(),
    database,
    // Request logs would scroll Expo's QR code out of the shared terminal.
    logger: createLogger('warn'),
    mailer: consoleMailer,
    rateLimiter: createRateLimiter(database, DEV_RATE_LIMITS),
    stores: fakeStores,
    supportEmail: 'support@example.com',
    trustedProxyCount: 0,
  };
}
