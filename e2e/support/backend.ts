import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient, type ApiClient } from '@dayline/api-client';
import {
  readSignInCode,
  startSmtpInbox,
  type SmtpInbox,
} from '@dayline/dev/smtp-inbox';
import { createApp } from '@dayline/server/app';
import {
  createDependencies,
  type ServerDependencies,
} from '@dayline/server/dependencies';
import { readSettings } from '@dayline/server/settings';
import { createTestDatabase } from '@dayline/server/test/test-database';
import express from 'express';
import { pino } from 'pino';

/** The time on the server and in the browser: Friday, 10:42 AM in Los Angeles. */
export const NOW = '2027-01-08T18:42:00.000Z';

export interface Backend {
  /** The origin of the API and of the browser preview. */
  url: string;
  dependencies: ServerDependencies;
  inbox: SmtpInbox;
  stop(): Promise<void>;
}

export interface Account {
  token: string;
  api: ApiClient;
}

/** Starts the real server on an empty database of its own, sending real email to a local inbox. */
export async function startBackend(): Promise<Backend> {
  const previewDirectory = process.env.PREVIEW_DIRECTORY;
  if (!previewDirectory) throw new Error('PREVIEW_DIRECTORY is not set');

  const host = express().use(express.static(previewDirectory));
  const server = host.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const testDatabase = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const settings = readSettings({
    DATABASE_URL: testDatabase.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Dayline <hello@dayline.example>',
    PUBLIC_URL: url,
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'dayline-photos-')),
  });
  const dependencies = {
    ...(await createDependencies(settings, pino({ level: 'error' }))),
    clock: { getNowMs: (): number => Date.parse(NOW) },
  };
  host.use(createApp(dependencies));

  async function stop(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await dependencies.pool.end();
    await testDatabase.drop();
    await inbox.close();
    await rm(settings.photoDirectory, { recursive: true });
  }

  return { url, dependencies, inbox, stop };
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
