import type { Logger } from 'pino';
import type { Database } from './db/client';

/** The dependencies that an entry point passes to `createApp`. */
export interface Services {
  database: Database;
  logger: Logger;
}
