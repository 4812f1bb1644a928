import { createTestDatabase } from '@dayline/server/test/test-database';
import { renderUnicodeCompact } from 'uqr';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { findFreePort } from './runner/ports';
import { TEST_LOGINS } from './test-logins';
import { listenOnFreePort, startDevCommand } from './test/dev-command';

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

afterAll(() => testDatabase.drop());

function postJson(url, body) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('while it runs', () => {
  let command;

  beforeAll(async () => {
    command = await startDevCommand({ DATABASE_URL: testDatabase.url });
    await command.waitForOutput(/Dayline is running/);
  });

  afterAll(() => command.stop());

  it('prints the QR code of the Expo Go address', async () => {
    const [expoGoUrl] = await command.waitForOutput(/exp:\/\/\S+/);

    expect(command.getOutput()).toContain(
      renderUnicodeCompact(expoGoUrl, { border: 2 }),
    );
  });

  it.each(Object.values(TEST_LOGINS))('prints the test login %s', (email) => {
    expect(command.getOutput()).toContain(email);
  });

  it('serves the browser preview at the address that it prints', async () => {
    const [, url] = await command.waitForOutput(/Browser preview +(\S+)/);

    const response = await fetch(url);

    expect(await response.text()).toContain('<title>Dayline');
  });

  it('serves the booking site at the address that it prints', async () => {
    const [, url] = await command.waitForOutput(/Booking site +(\S+)/);

    const response = await fetch(`${url}/book/juniper-studio`);

    expect(await response.text()).toContain('<title>Juniper Studio');
  });

  it('prints a sign-in code that the API accepts', async () => {
    const email = TEST_LOGINS.owner;
    await postJson(`${command.apiUrl}/auth/code`, { email });
    const [, code] = await command.waitForOutput(/Email to \S+ (\d{6})/);

    const response = await postJson(`${command.apiUrl}/auth/verify`, {
      email,
      code,
    });

    expect(await response.json()).toMatchObject({
      user: { displayName: 'Maya' },
    });
  });

  it("opens the API to the preview's origin", async () => {
    const { headers } = await fetch(`${command.apiUrl}/health`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'same-site',
    });
  });

  // Last, because it ends the command.
  it('stops Expo on SIGTERM', async () => {
    await command.stop();

    await expect(fetch(command.previewUrl)).rejects.toThrow('fetch failed');
  });
});

it('exits naming DATABASE_URL when PostgreSQL is unreachable', async () => {
  const command = await startDevCommand({
    DATABASE_URL: `postgres://localhost:${await findFreePort()}/dayline`,
  });

  expect(await command.result).toEqual({
    exitCode: 1,
    output: expect.stringContaining('DATABASE_URL'),
  });
});

it.each(['PORT', 'RCT_METRO_PORT'])(
  'exits naming %s when it is busy',
  async (settingName) => {
    const { port, close } = await listenOnFreePort();
    onTestFinished(close);

    const command = await startDevCommand({
      DATABASE_URL: testDatabase.url,
      [settingName]: port,
    });

    expect(await command.result).toEqual({
      exitCode: 1,
      output: expect.stringContaining(`Set ${settingName} to a free port`),
    });
  },
);
