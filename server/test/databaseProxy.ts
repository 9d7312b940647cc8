import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { createDatabase } from '../src/db/client';
import { createLogger } from '../src/logger';

/** Connects through a TCP proxy, so that a test can simulate a restart without stopping PostgreSQL. */
export async function connectThroughProxy(databaseUrl: string) {
  const { host, port, user, password, database: databaseName } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = proxy.address().port;

  const credentials = new URLSearchParams({ user, password: password ?? '' });
  const database = createDatabase(
    `postgresql://127.0.0.1:${proxyPort}/${databaseName}?${credentials}`,
    createLogger('silent'),
  );
  onTestFinished(async () => {
    await database.$client.end();
    proxy.close();
  });

  return {
    database,
    stopProxy() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
    restartProxy: () => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
