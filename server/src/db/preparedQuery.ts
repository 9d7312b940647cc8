import type { Database, Transaction } from './client';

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
