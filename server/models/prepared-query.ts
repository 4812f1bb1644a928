import { sql, type Placeholder, type SQL } from 'drizzle-orm';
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

/** Returns the `values` of a prepared insert: each column takes the parameter of its own name. */
export function createPlaceholders<Name extends string>(
  columnNames: Name[],
): Record<Name, Placeholder> {
  // `Object.fromEntries` widens the keys to `string`.
  return Object.fromEntries(
    columnNames.map((name) => [name, sql.placeholder<string>(name)]),
  ) as Record<Name, Placeholder>;
}

/**
 * Returns the parameter called `name` as a subquery. If a null or a short array
 * made a cheaper plan, PostgreSQL would plan the query again on every call.
 */
export function hideFromPlanner(name: string, sqlType: string): SQL {
  const type = sql.raw(sqlType);
  return sql`(select ${sql.placeholder(name)}::${type})::${type}`;
}
