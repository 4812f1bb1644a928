import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import { createApp } from './app';
import { createDependencies } from './dependencies';
import { redirectConsoleErrors } from './jobs/runner-log';
import { startJobWorker } from './jobs/worker';
import { startProcessLog } from './logging/logger';
import { startSocketServer } from './realtime/socket-server';
import { readSettings } from './settings';

/** Docker sends SIGKILL 10 seconds after SIGTERM. */
const SHUTDOWN_TIMEOUT_MS = 8000;

const logger = startProcessLog();
redirectConsoleErrors(logger);

async function runServer(): Promise<void> {
  const stopRequest = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  ).then(startShutdownTimer);

  const settings = readSettings(process.env);
  const dependencies = await createDependencies(settings, logger);
  const socketServer = await startSocketServer(dependencies);
  const server = createApp(dependencies).listen(settings.port);
  const openResponses = trackResponses(server);
  socketServer.handleUpgrades(server);
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`PORT ${settings.port} is not usable: ${cause.message}`);
  });
  const jobWorker = await startJobWorker(dependencies);
  logger.info({ port: settings.port }, 'listening');

  await stopRequest;
  await Promise.all([
    drainServer(server, openResponses),
    socketServer.stop(),
    jobWorker.stop(),
  ]);
  await dependencies.pool.end();
}

/** The exit loses nothing: a client repeats an unanswered request, and another process an unfinished job. */
function startShutdownTimer(): void {
  logger.info('shutting down');
  setTimeout(() => {
    logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'shutdown timed out');
    process.exit(0);
  }, SHUTDOWN_TIMEOUT_MS).unref();
}

function trackResponses(server: Server): Set<ServerResponse> {
  const openResponses = new Set<ServerResponse>();
  server.on('request', (_request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });
  return openResponses;
}

async function drainServer(
  server: Server,
  openResponses: Set<ServerResponse>,
): Promise<void> {
  // `close` ends only idle connections, and a proxy can keep one busy forever.
  openResponses.forEach(disableKeepAlive);
  server.prependListener('request', (_request, response) =>
    disableKeepAlive(response),
  );
  await once(server.close(), 'close');
}

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) response.setHeader('Connection', 'close');
}

runServer().catch((error: Error) => {
  logger.fatal(`Dayline could not start: ${error.message}`);
  process.exit(1);
});
