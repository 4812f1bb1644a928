/** Gives the response to an upgrade the request id, the log line and the headers that Express gives any other. */
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import { ApiError, SOCKET_PATH } from '@dayline/core';
import type { WebSocketServer } from 'ws';
import type { ServerDependencies } from '../dependencies';
import {
  finishRequestLog,
  getRequestLog,
  REQUEST_ID_HEADER,
} from '../logging/request-log';
import { createSecurityHeaders } from '../security-headers';
import { reportError } from '../services/errors';

export function addHandshakeListeners(
  dependencies: ServerDependencies,
  server: WebSocketServer,
): void {
  server.on('headers', (headerLines, request) => {
    const { requestId } = getRequestLog(request);
    headerLines.push(`${REQUEST_ID_HEADER}: ${requestId}`);
    finishRequestLog(request, { route: SOCKET_PATH, status: 101 });
  });
  server.on('wsClientError', ({ message }, _stream, request) => {
    const error = new ApiError('invalid_request', message);
    sendUpgradeError(dependencies, request, error);
  });
}

/** Node gives an upgrade no response object, so this writes the response to the socket of `request`. */
export function sendUpgradeError(
  { settings }: ServerDependencies,
  request: IncomingMessage,
  error: Error,
): void {
  const requestLog = getRequestLog(request);
  const route = SOCKET_PATH;
  const apiError = reportError(requestLog.logger, error, { route });
  const { status, retryAfterSeconds } = apiError;
  const body = JSON.stringify(apiError.toResponse());
  const headers = {
    ...createSecurityHeaders(settings.publicUrl),
    [REQUEST_ID_HEADER]: requestLog.requestId,
    Connection: 'close',
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': Buffer.byteLength(body),
    // RFC 6455 requires it in the refusal of another version.
    'Sec-WebSocket-Version': 13,
    ...(retryAfterSeconds && { 'Retry-After': retryAfterSeconds }),
  };
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
  ];
  const { socket } = request;
  socket.end([...lines, '', body].join('\r\n'), () => socket.destroy());

  requestLog.errorCode = apiError.code;
  finishRequestLog(request, { route, status });
}
