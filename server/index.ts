import { once } from 'node:events';
import type { Server } from 'node:http';
import { pino } from 'pino';
import { createApp } from './app';
import { createDependencies } from './dependencies';
import { startJobWorker } from './jobs/worker';
import { startSocketServer } from './realtime/socket-server';
import { readSettings } from './settings';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino();
  const dependencies = await createDependencies(settings, logger);

  const socketServer = await startSocketServer(dependencies);
  const server = createApp(dependencies).listen(settings.port);
  socketServer.handleUpgrades(server);
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`PORT ${settings.port} is not usable: ${cause.message}`);
  });
  const jobWorker = await startJobWorker(dependencies);
  logger.info({ port: settings.port }, 'listening');

  await new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await Promise.all([
    drainServer(server),
    socketServer.stop(),
    jobWorker.stop(),
  ]);
  await dependencies.pool.end();
}

async function drainServer(server: Server): Promise<void> {
  // `close` ends only idle connections, and a proxy can keep one busy forever.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  await once(server.close(), 'close');
}

startServer().catch((error: Error) => {
  console.error(`Dayline could not start: ${error.message}`);
  process.exit(1);
});
