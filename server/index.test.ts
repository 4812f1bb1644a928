import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { signIn } from './test/accounts';
import { createClient } from './test/client';
import { REQUIRED_ENVIRONMENT } from './test/environment';
import { POLL_OPTIONS, runDuringLockWait } from './test/shop-lock';
import { createEmptyShop } from './test/shops';
import { openSocket } from './test/socket';
import { dependencies, setClock } from './test/test-server';

async function occupyPort() {
  const listener = createServer().listen(0);
  await once(listener, 'listening');
  return {
    port: listener.address().port,
    release: () => once(listener.close(), 'close'),
  };
}

function spawnServer(overrides) {
  const { databaseUrl, photoDirectory } = dependencies.settings;
  const child = spawn(process.execPath, ['--import', 'tsx', 'index.ts'], {
    cwd: import.meta.dirname,
    env: {
      ...REQUIRED_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      ...overrides,
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const exitCode = once(child, 'exit').then(([code]) => code);
  return { child, exitCode };
}

async function startServerProcess() {
  const { port, release } = await occupyPort();
  await release();
  const { child, exitCode } = spawnServer({ PORT: port });
  // The first log line says that the server is listening.
  await once(child.stdout, 'data');
  return { child, exitCode, url: `http://127.0.0.1:${port}` };
}

describe('the server process', () => {
  it('exits with a message that names a missing setting', async () => {
    const { child, exitCode } = spawnServer({ SMTP_URL: undefined });

    expect(await text(child.stderr)).toContain('SMTP_URL is required');
    expect(await exitCode).toBe(1);
  });

  it('exits with a message that names a PORT in use', async () => {
    const { port, release } = await occupyPort();
    onTestFinished(release);

    const { child, exitCode } = spawnServer({ PORT: port });

    expect(await text(child.stderr)).toContain(`PORT ${port} is not usable`);
    expect(await exitCode).toBe(1);
  });
});

describe('SIGTERM during a request', () => {
  /** Holds the request at the shop's lock until the server refuses new connections. */
  async function terminateDuringRequest(agent = new Agent()) {
    // The process reads the system clock, by which the session must be valid.
    setClock(new Date().toISOString());
    const shop = await createEmptyShop();
    const { child, exitCode, url } = await startServerProcess();
    const client = createClient({ url, token: shop.owner.token });
    const request = client.patch(`/shops/${shop.id}`, {}).agent(agent);

    const response = await runDuringLockWait(shop, request, async () => {
      child.kill('SIGTERM');
      await vi.waitFor(
        () => expect(client.get('/health')).rejects.toThrow(),
        POLL_OPTIONS,
      );
    });
    return { client, exitCode, response };
  }

  it('lets the request finish and then exits with 0', async () => {
    const { response, exitCode } = await terminateDuringRequest();

    expect(response.status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('closes a keep-alive connection with its next response', async () => {
    const agent = new Agent({ keepAlive: true });
    const { client } = await terminateDuringRequest(agent);

    const response = await client.get('/health').agent(agent);

    expect(response.headers.connection).toBe('close');
  });
});

describe('SIGTERM with an open socket', () => {
  async function openSocketOnProcess() {
    setClock(new Date().toISOString());
    const account = await signIn();
    const { child, exitCode, url } = await startServerProcess();
    return { child, exitCode, socket: await openSocket(account, { url }) };
  }

  it('closes the socket with 1001', async () => {
    const { child, socket } = await openSocketOnProcess();

    child.kill('SIGTERM');

    expect(await socket.closeCode).toBe(1001);
  });

  it('exits with 0 although the client never answers the close frame', async () => {
    const { child, exitCode, socket } = await openSocketOnProcess();
    socket.webSocket.pause();

    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });
});
