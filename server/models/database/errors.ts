import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Node's socket errors, and the SQLSTATEs for a lost connection, a shutdown, no free connection and an idle transaction's timeout. */
const CONNECTION_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08|57P|53300|25P03)/;

/** pg gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout expired|Client has encountered a connection error)/;

/** The SQLSTATE of a write to a standby, which the former primary can be after a failover. */
const READ_ONLY_TRANSACTION = '25006';

/** Drizzle's wrapper quotes the query's parameters, which must stay out of logs. */
export function unwrapQueryError(error: Error): Error {
  return error instanceof DrizzleQueryError && error.cause
    ? error.cause
    : error;
}

export function isConnectionError(error: Error): boolean {
  return 'code' in error
    ? CONNECTION_ERROR_CODE.test(String(error.code))
    : CONNECTION_ERROR_MESSAGE.test(error.message);
}

export function isReadOnlyError(error: unknown): boolean {
  const cause = error instanceof Error && unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError && cause.code === READ_ONLY_TRANSACTION
  );
}
