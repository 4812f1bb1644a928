import { once } from 'node:events';
import { createApp } from '@dayline/server/app';
import {
  createDependencies,
  type ServerDependencies,
} from '@dayline/server/dependencies';
import { startJobWorker } from '@dayline/server/jobs/worker';
import { startSocketServer } from '@dayline/server/realtime/socket-server';
import type { Settings } from '@dayline/server/settings';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import onHeaders from 'on-headers';
import { pino } from 'pino';
import { createDatabaseIfMissing, seedDatabaseIfEmpty } from './database';

/** Replaces Helmet's `same-origin` policy, which blocks an `<img>` on another port. */
const allowSameSiteImages: RequestHandler = (_request, response, next) => {
  onHeaders(response, () =>
    response.setHeader('Cross-Origin-Resource-Policy', 'same-site'),
  );
  next();
};

/** The production app, opened to the browser preview, which Expo serves from another origin. */
export function createDevApp(dependencies: ServerDependencies): Express {
  return express()
    .use(cors({ exposedHeaders: 'Retry-After' }))
    .use(allowSameSiteImages)
    .use(createApp(dependencies));
}

/** Prepares the database, then listens on every interface, so that a phone can connect. */
export async function startApi(
  settings: Settings,
  siteDirectory: string,
): Promise<void> {
  await createDatabaseIfMissing(settings.databaseUrl);
  const dependencies = {
    ...(await createDependencies(settings, pino({ level: 'warn' }))),
    siteDirectory,
  };
  await seedDatabaseIfEmpty(dependencies);
  const socketServer = await startSocketServer(dependencies);
  const server = createDevApp(dependencies).listen(settings.port);
  // Android reuses a connection unchecked for 10 s and cannot resend a file, and Node would close it after 5 s.
  server.keepAliveTimeout = 0;
  socketServer.handleUpgrades(server);
  await once(server, 'listening');
  await startJobWorker(dependencies);
}
