/** The HTTP request that opens a socket. Its URL holds the token, so no log or error may quote it. */
import { type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { SOCKET_PATH } from '@dayline/core';
import proxyAddress from 'proxy-addr';
import type { ServerDependencies } from '../dependencies';
import { startRequestLog } from '../logging/request-log';
import { consumeRateLimit } from '../services/rate-limit';
import { requireSession, type SocketSession } from './session';

export function isSocketRequest({ url = '' }: IncomingMessage): boolean {
  const [path] = url.split('?');
  return path === SOCKET_PATH;
}

/** Starts the log of `request`, and counts it toward the limit of the user or, without a session, of the address. */
export async function authenticateUpgrade(
  dependencies: ServerDependencies,
  request: IncomingMessage,
): Promise<SocketSession> {
  const { requestLimiter, settings } = dependencies;
  const { logger } = startRequestLog(request, dependencies.logger);
  const ipAddress = proxyAddress(
    request,
    (_address, hopIndex) => hopIndex < settings.trustedProxyCount,
  );
  const query = request.url?.split('?')[1];
  const token = new URLSearchParams(query).get('token') ?? '';
  const session = await requireSession(
    { ...dependencies, logger },
    token,
  ).catch(async (error: Error) => {
    await consumeRateLimit(requestLimiter, ipAddress);
    throw error;
  });
  logger.setBindings({ userId: session.user.id });
  await consumeRateLimit(requestLimiter, session.user.id);
  return session;
}

/**
 * Has `server` parse `request` again, without its Upgrade header. Node takes any
 * request with that header for an upgrade, and `curl --http2` and Java's
 * HttpClient send `Upgrade: h2c` with ordinary requests.
 */
export function ignoreUpgrade(
  server: Server,
  { method, url, httpVersion, headers }: IncomingMessage,
  stream: Duplex,
  head: Buffer,
): void {
  const lines = [`${method} ${url} HTTP/${httpVersion}`];
  for (const [name, value] of Object.entries(headers)) {
    if (name !== 'upgrade') lines.push(`${name}: ${value}`);
  }
  const headerBytes = Buffer.from(`${lines.join('\r\n')}\r\n\r\n`, 'latin1');
  stream.unshift(Buffer.concat([headerBytes, head]));
  server.emit('connection', stream);
}
