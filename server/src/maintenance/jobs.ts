import { lt } from 'drizzle-orm';
import type { Logger } from 'pino';
import { IDLE_TIMEOUT_MS } from '../auth/sessions';
import { applyRefundEvent } from '../billing/entitlements';
import type { PlayStore } from '../billing/types';
import { deleteExpiredChatRequests } from '../chat/reservations';
import { rateLimitCounters, resetCodes, sessions } from '../db/accounts';
import type { Database } from '../db/client';
import { eraseDeletedPhotoFiles } from '../photos/retention';

async function deleteExpiredSessions(database: Database): Promise<number> {
  const cutoff = new Date(Date.now() - IDLE_TIMEOUT_MS);
  const { rowCount } = await database.delete(sessions).where(lt(sessions.lastUsedAt, cutoff));
  return rowCount ?? 0;
}

async function deleteExpiredResetCodes(database: Database): Promise<number> {
  const { rowCount } = await database.delete(resetCodes).where(lt(resetCodes.expiresAt, new Date()));
  return rowCount ?? 0;
}

async function deleteExpiredRateLimitCounters(database: Database): Promise<number> {
  const { rowCount } = await database
    .delete(rateLimitCounters)
    .where(lt(rateLimitCounters.expire, Date.now()));
  return rowCount ?? 0;
}

async function applyPlayRefunds(database: Database, playStore: PlayStore): Promise<number> {
  let refundCount = 0;
  for await (const refundEvent of playStore.listRefunds()) {
    await applyRefundEvent(database, refundEvent);
    refundCount += 1;
  }
  return refundCount;
}

/** Runs every job, also after one fails, and returns the names of those that failed. */
export async function runMaintenanceJobs(
  database: Database,
  logger: Logger,
  playStore?: PlayStore,
): Promise<string[]> {
  const jobs: Record<string, (database: Database) => Promise<number>> = {
    ...(playStore && { applyPlayRefunds: () => applyPlayRefunds(database, playStore) }),
    deleteExpiredSessions,
    deleteExpiredResetCodes,
    deleteExpiredRateLimitCounters,
    deleteExpiredChatRequests,
    eraseDeletedPhotoFiles,
  };

  const failedJobNames: string[] = [];
  for (const [jobName, runJob] of Object.entries(jobs)) {
    try {
      const rowCount = await runJob(database);
      logger.info({ jobName, rowCount }, 'Maintenance job completed');
    } catch (error) {
      logger.error({ jobName, error }, 'Maintenance job failed');
      failedJobNames.push(jobName);
    }
  }
  return failedJobNames;
}
