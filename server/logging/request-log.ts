/** A URL, a header and a body can each hold a secret, so a line takes nothing from them. */
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { ErrorCode } from '@dayline/core';
import type { Logger } from 'pino';

export const REQUEST_ID_HEADER = 'X-Request-Id';

interface RequestLog {
  requestId: string;
  /** Adds `requestId` to each line, and the caller's ids once they are known. */
  logger: Logger;
  startMs: number;
  /** The code of the error that answered the request. */
  errorCode?: ErrorCode;
}

interface RequestOutcome {
  /** The pattern that matched the path; null if none did. */
  route: string | null;
  /** Null if the connection closed before the response began. */
  status: number | null;
}

const logByRequest = new WeakMap<IncomingMessage, RequestLog>();

export function startRequestLog(
  request: IncomingMessage,
  processLogger: Logger,
): RequestLog {
  const requestId = randomUUID();
  const logger = processLogger.child({ requestId });
  const requestLog = { requestId, logger, startMs: performance.now() };
  logByRequest.set(request, requestLog);
  return requestLog;
}

export function getRequestLog(request: IncomingMessage): RequestLog {
  const requestLog = logByRequest.get(request);
  if (!requestLog) throw new Error('request has not passed startRequestLog');
  return requestLog;
}

/** Writes the one line that every request gets. */
export function finishRequestLog(
  request: IncomingMessage,
  { route, status }: RequestOutcome,
): void {
  const { logger, startMs, errorCode } = getRequestLog(request);
  const durationMs = Number((performance.now() - startMs).toFixed(1));
  logger.info(
    { method: request.method, route, status, errorCode, durationMs },
    'request',
  );
}
