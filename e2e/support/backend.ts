import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApiClient, type ApiClient } from '@dayline/api-client';
import {
  readSignInCode,
  startSmtpInbox,
  type SmtpInbox,
} from '@dayline/dev/smtp-inbox';
import { createSmtpMailer } from '@dayline/server/adapters/mailer';
import { createApp } from '@dayline/server/app';
import type { ServerDependencies } from '@dayline/server/dependencies';
import { createRequestLimiter } from '@dayline/server/models/accounts/rate-limits';
import { startSocketServer } from '@dayline/server/realtime/socket-server';
import express from 'express';
import { getBuildPath } from './build-path';
import { resetWorkerDependencies } from './worker-dependencies';

/** The time on the server and in the browser: Friday, 10:42 AM in Los Angeles. */
export const NOW = '2027-01-08T18:42:00.000Z';

export interface Backend {
  /** The origin of the API and of the browser preview. */
  url: string;
  /** The same server's `PUBLIC_URL`, where the booking site has the root path. */
  siteUrl: string;
  dependencies: ServerDependencies;
  inbox: SmtpInbox;
  /** Moves the server's clock, which otherwise stays at `NOW`. */
  setClock(timestamp: string): void;
  stop(): Promise<void>;
}

export interface Account {
  token: string;
  api: ApiClient;
}

/** Starts the real server on an empty database, sending real email to a local inbox. */
export async function startBackend(
  workerDependencies: ServerDependencies,
): Promise<Backend> {
  await resetWorkerDependencies(workerDependencies);

  const previewServer = await startHttpServer();
  const siteServer = await startHttpServer();
  const servers = [previewServer, siteServer];
  const siteUrl = getUrl(siteServer);

  const inbox = await startSmtpInbox();
  const { settings } = workerDependencies;
  let now = NOW;
  const dependencies = {
    ...workerDependencies,
    settings: { ...settings, publicUrl: siteUrl },
    mailer: createSmtpMailer(inbox.url, settings.mailFrom),
    requestLimiter: createRequestLimiter(settings.rateLimitPerMinute),
    siteDirectory: getBuildPath('site'),
    clock: { getNowMs: (): number => Date.parse(now) },
  };
  const app = createApp(dependencies);
  const servePreview = express.static(getBuildPath('preview'));
  previewServer.on('request', express().use(servePreview, app));
  siteServer.on('request', app);
  const socketServer = await startSocketServer(dependencies);
  for (const server of servers) socketServer.handleUpgrades(server);

  async function stop(): Promise<void> {
    for (const server of servers) server.close().closeAllConnections();
    await socketServer.stop();
    await inbox.close();
  }

  return {
    url: getUrl(previewServer),
    siteUrl,
    dependencies,
    inbox,
    setClock(timestamp) {
      now = timestamp;
    },
    stop,
  };
}

async function startHttpServer(): Promise<Server> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

function getUrl(server: Server): string {
  // The address is a string only for a Unix socket.
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Signs in over HTTP, for a test that arranges data or starts past the Sign in screen. */
export async function signIn(
  backend: Backend,
  email: string,
): Promise<Account> {
  const anonymousApi = createApiClient({
    baseUrl: backend.url,
    getToken: () => null,
  });
  await anonymousApi.sendCode({ email });
  const code = readSignInCode(backend.inbox, email);
  const { token } = await anonymousApi.verifyCode({ email, code });
  return {
    token,
    api: createApiClient({ baseUrl: backend.url, getToken: () => token }),
  };
}
