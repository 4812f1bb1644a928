import type { Database } from './database';

/**
 * Returns a function that gives the query of `prepare` for a database. Drizzle
 * takes longer to build a small query than PostgreSQL takes to run it, so each
 * is built once for the pool and once for each connection that runs transactions.
 */
export function definePreparedQuery<Query>(
  prepare: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepare(database);
    queries.set(database, query);
    return query;
  };
}
