import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Services } from './services';

// Longer than the idle timeout of common proxies, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
// Longer than the slowest request, which MAX_ASSISTANT_TIMEOUT_MS bounds.
const SHUTDOWN_TIMEOUT_MS = 35_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;

interface HttpServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have finished. */
  close(): Promise<void>;
}

/** Listens on all interfaces. `port` 0 selects a free port. */
export async function startHttpServer(app: Pick<Hono, 'fetch'>, port: number): Promise<HttpServer> {
  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  await once(server.listen(port), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // server.close() leaves open the keep-alive connections that become idle later.
      const interval = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
      await once(server.close(), 'close');
      clearInterval(interval);
    },
  };
}

/** Waits for SIGTERM or SIGINT, then drains the requests, the background tasks and the database pool. */
export async function shutDownOnSignal(
  server: HttpServer,
  { backgroundTasks, database, logger }: Services,
): Promise<void> {
  // The listeners stay registered: npm forwards a signal that the process group has already received.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Shutting down');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await server.close();
  await backgroundTasks.waitUntilIdle();
  await database.$client.end();
}
