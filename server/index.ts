import { once } from 'node:events';
import type { Server } from 'node:http';
import { pino } from 'pino';
import { createApp } from './app';
import { createDependencies } from './dependencies';
import { readSettings } from './settings';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = pino();
  const dependencies = await createDependencies(settings, logger);

  const server = createApp(dependencies).listen(settings.port);
  await once(server, 'listening').catch((cause: Error) => {
    throw new Error(`PORT ${settings.port} is not usable: ${cause.message}`);
  });
  logger.info({ port: settings.port }, 'listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => drainServer(server));
  }
  await once(server, 'close');
  await dependencies.pool.end();
}

function drainServer(server: Server): void {
  // `close` ends only idle connections, and a proxy can keep one busy forever.
  server.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  server.close();
}

startServer().catch((error: Error) => {
  console.error(`Dayline could not start: ${error.message}`);
  process.exit(1);
});
