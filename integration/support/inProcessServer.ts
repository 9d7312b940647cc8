import { AxiosError, type AxiosAdapter } from 'axios';

import { runMaintenanceQuery } from '../../server/dev/localDatabase';
import { createSession } from '../../server/src/auth/sessions';
import { createDatabase } from '../../server/src/db/client';
import { createLogger } from '../../server/src/logger';
import { applyMigrations } from '../../server/src/migrations';
import { restoreDump } from '../../server/test/databaseDump';
import { createTestServer } from '../../server/test/server';
import { createEmptyDatabase } from './temporaryDatabase';

export type InProcessServer = Awaited<ReturnType<typeof startInProcessServer>>;

/**
 * Runs the real server inside the test's process, where fake timers control its clock. Its database is new:
 * empty, or restored from `dumpFile` and then migrated.
 */
export async function startInProcessServer(dumpFile?: URL) {
  const { databaseName, databaseUrl, dropDatabase } = await createEmptyDatabase();
  // PostgreSQL never crashes here, so waiting for the disk would only cost time.
  await runMaintenanceQuery(databaseUrl, `alter database ${databaseName} set synchronous_commit = off`);
  if (dumpFile) await restoreDump(databaseUrl, dumpFile);
  await applyMigrations(databaseUrl);
  const database = createDatabase(databaseUrl, createLogger('warn'));
  const { sendRequest, signUp } = createTestServer(database);

  const adapter: AxiosAdapter = async (config) => {
    const { status, body } = await sendRequest(
      config.method!.toUpperCase(),
      `${config.url}?${new URLSearchParams(config.params)}`,
      { rawBody: config.data, headers: { Authorization: String(config.headers.Authorization) } },
    );
    const response = { status, statusText: '', headers: {}, config, data: body };
    if (status >= 400) throw new AxiosError(`Status ${status}`, undefined, config, null, response);
    return response;
  };

  return {
    adapter,
    sendRequest,
    createPremiumUser: async () => (await signUp({ premium: true })).user,
    /** Skips the password hash, which would take most of a schedule's time. */
    createToken: (userId: string) => createSession(database, userId),
    revokeToken: (token: string) => sendRequest('POST', '/auth/logout', { token }),
    async stop() {
      await database.$client.end();
      await dropDatabase();
    },
  };
}
