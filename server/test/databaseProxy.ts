import { onTestFinished } from 'vitest';
import { createDatabase } from '../src/db/client';
import { createLogger } from '../src/logger';
import { startDatabaseProxy } from './tcpProxy';

/** Returns a database client for the current test, and the controls of the TCP proxy that it connects through. */
export async function connectThroughProxy(databaseUrl: string) {
  const { proxyUrl, stopProxy, restartProxy } = await startDatabaseProxy(databaseUrl);
  const database = createDatabase(proxyUrl, createLogger('silent'));
  onTestFinished(async () => {
    await database.$client.end();
    stopProxy();
  });
  return { database, stopProxy, restartProxy };
}
