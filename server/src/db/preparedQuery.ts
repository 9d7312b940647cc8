import type { Database, Transaction } from './client';

/**
 * The statement name that makes PostgreSQL plan each execution for its values. Use it for a lookup by a
 * list of ids, where a cached plan could scan a large account to find one row.
 */
export const UNNAMED_STATEMENT = '';

/**
 * Returns a getter that calls `prepareQuery` once for the pool and once for each connection that runs
 * transactions. Drizzle takes longer to build a short query than PostgreSQL takes to run it.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database | Transaction) => Query,
): (database: Database | Transaction) => Query {
  const queriesBySession = new WeakMap<object, Query>();

  return (database) => {
    // A prepared query always runs on the session that built it.
    const { session } = database._;
    const query = queriesBySession.get(session) ?? prepareQuery(database);
    queriesBySession.set(session, query);
    return query;
  };
}
