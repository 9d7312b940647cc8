import type { Logger } from 'pino';
import type { RateLimiter } from './auth/rateLimiter';
import type { BackgroundTasks } from './backgroundTasks';
import type { Stores } from './billing/types';
import type { Assistant } from './chat/assistant';
import type { Database } from './db/client';
import type { Mailer } from './mail/mailer';

/** The dependencies and settings that an entry point passes to `createApp`. */
export interface Services {
  assistant: Assistant;
  /** How long `POST /chat` waits for a reply. */
  assistantTimeoutMs: number;
  backgroundTasks: BackgroundTasks;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  stores: Stores;
  /** The contact address in the privacy policy. */
  supportEmail: string;
  /** The number of reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
}
