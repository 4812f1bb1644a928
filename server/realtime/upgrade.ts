/** The HTTP request that opens a socket. Its URL holds the token, so no log or error may quote it. */
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError, SOCKET_PATH } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import { consumeRateLimit } from '../services/rate-limit';
import { requireSession, type SocketSession } from './session';

export async function authenticateUpgrade(
  dependencies: ServerDependencies,
  { url = '' }: IncomingMessage,
): Promise<SocketSession> {
  const [path, query] = url.split('?');
  if (path !== SOCKET_PATH) {
    throw new ApiError('not_found', `Only ${SOCKET_PATH} takes an upgrade`);
  }
  const token = new URLSearchParams(query).get('token') ?? '';
  const session = await requireSession(dependencies, token);
  await consumeRateLimit(dependencies.requestLimiter, session.user.id);
  return session;
}

/** Node gives an upgrade no response object, so this writes the response to `stream`. */
export function refuseUpgrade(stream: Duplex, error: ApiError): void {
  const { status, retryAfterSeconds } = error;
  const body = JSON.stringify(error.toResponse());
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (retryAfterSeconds) lines.push(`Retry-After: ${retryAfterSeconds}`);
  stream.end([...lines, '', body].join('\r\n'), () => stream.destroy());
}
