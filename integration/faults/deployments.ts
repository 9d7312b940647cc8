import { startDatabaseProxy, startTcpProxy } from '../../server/test/tcpProxy';
import type { ServerBuild } from '../support/productionServer';
import { createMigratedDatabase } from '../support/temporaryDatabase';
import { startTemporaryCluster, type ShutdownMode } from './temporaryCluster';

/** The production entry on a database of its own, with one component that can fail. */
export interface Deployment {
  apiUrl: string;
  getLogPaths(): string[];
  startOutage(): unknown;
  endOutage(): Promise<unknown>;
  dispose(): Promise<void>;
}

/** The outage kills the instance behind a proxy, and ends when a second instance takes its traffic. */
export async function deployWithInstanceFailure(build: ServerBuild): Promise<Deployment> {
  const database = await createMigratedDatabase();
  const env = { DATABASE_URL: database.databaseUrl };
  const instances = await Promise.all([build.startInstance(env), build.startInstance(env)]);
  let activeInstance = instances[0];
  const proxy = await startTcpProxy(() => ({
    host: '127.0.0.1',
    port: Number(new URL(activeInstance.apiUrl).port),
  }));

  return {
    apiUrl: `http://127.0.0.1:${proxy.port}`,
    getLogPaths: () => instances.map((instance) => instance.logPath),
    startOutage: () => activeInstance.kill(),
    async endOutage() {
      activeInstance = instances[1];
    },
    async dispose() {
      proxy.stopProxy();
      await Promise.all(instances.map((instance) => instance.kill()));
      await database.dropDatabase();
    },
  };
}

/** The outage cuts the instance's database connections and refuses new ones, as a restart does. */
export async function deployWithConnectionFailure(build: ServerBuild): Promise<Deployment> {
  const database = await createMigratedDatabase();
  const proxy = await startDatabaseProxy(database.databaseUrl);
  const instance = await build.startInstance({ DATABASE_URL: proxy.proxyUrl });

  return {
    apiUrl: instance.apiUrl,
    getLogPaths: () => [instance.logPath],
    startOutage: proxy.stopProxy,
    endOutage: proxy.restartProxy,
    async dispose() {
      await instance.kill();
      proxy.stopProxy();
      await database.dropDatabase();
    },
  };
}

/** The outage stops a temporary PostgreSQL cluster. After `immediate` it restarts with crash recovery. */
export async function deployWithPostgresRestart(
  build: ServerBuild,
  binDirectory: string,
  mode: ShutdownMode,
): Promise<Deployment> {
  const cluster = await startTemporaryCluster(binDirectory);
  const { databaseUrl } = await createMigratedDatabase(cluster.serverUrl);
  const instance = await build.startInstance({ DATABASE_URL: databaseUrl });

  return {
    apiUrl: instance.apiUrl,
    getLogPaths: () => [instance.logPath],
    startOutage: () => cluster.stop(mode),
    endOutage: cluster.start,
    async dispose() {
      await instance.kill();
      await cluster.dispose();
    },
  };
}
