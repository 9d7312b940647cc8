import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 10_000;
// An instance that freezes or loses its network mid-transaction would otherwise hold a user's row lock
// for hours, and that user's retries would fill the other instances' pools.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** The pool connects on the first query. Close it with `database.$client.end()`. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // A lost connection emits 'error' on the pool while idle and on the client while checked out.
  // Either event terminates the process unless it has a listener.
  const logConnectionError = (error: Error): void => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  const database = drizzle({ client: pool });
  // Keeping one Drizzle instance for each connection lets its transactions share prepared queries.
  const connections = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle's own checkout is never released when BEGIN fails, so restarts would exhaust the pool.
  database.transaction = async (runTransaction, config) => {
    const client = await pool.connect();
    try {
      const connection = connections.get(client) ?? drizzle({ client });
      connections.set(client, connection);
      return await connection.transaction(runTransaction, config);
    } finally {
      client.release();
    }
  };
  return database;
}
