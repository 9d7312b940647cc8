import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Forwards each connection on a free loopback port to the address that `getTarget` then returns. */
export async function startTcpProxy(getTarget: () => NetConnectOpts) {
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(getTarget()).setNoDelay(), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  return {
    port,
    /** Cuts the open connections and refuses new ones. */
    stopProxy() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
    restartProxy: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}

/** Lets a test simulate a restart without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(() =>
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = new URLSearchParams({ user, password: password ?? '' });
  return { ...proxy, proxyUrl: `postgresql://127.0.0.1:${proxy.port}/${database}?${credentials}` };
}
