import { createDeployment } from '@dayline/dev/deployment';
import { stopServerProcess } from '@dayline/dev/server-process';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CUSTOMER_EMAIL, sendSecrets } from './support/log-scenario';
import { createApi, createPublishedShop, signIn } from './support/shop';

/** Loaded before the server, it turns SIGUSR2 into an unhandled rejection. */
const CRASH_SCRIPT = `process.on('SIGUSR2', async () => JSON.parse('secret'))`;

let deployment, shop, owner, secrets, staffRequestId, exitCode, logLines;

beforeAll(async () => {
  deployment = await createDeployment();
  const server = await deployment.startServer({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(CRASH_SCRIPT)}`,
  });
  shop = await createPublishedShop(deployment, server);
  owner = await createApi(server, shop.ownerToken).getUser();
  await fetch(`${server.url}/health`);
  const { headers } = await fetch(`${server.url}/shops/${shop.id}/staff`, {
    headers: { Authorization: `Bearer ${shop.ownerToken}` },
  });
  staffRequestId = headers.get('X-Request-Id');

  const customerToken = await signIn(deployment, server, CUSTOMER_EMAIL);
  secrets = await sendSecrets({ deployment, server, shop, customerToken });

  exitCode = await stopServerProcess(server, 'SIGUSR2');
  logLines = server.logLines;
});

afterAll(() => deployment.remove());

/** Returns the parsed lines that have all of `fields`. */
function listEntries(fields) {
  return logLines
    .map((line) => JSON.parse(line))
    .filter((entry) =>
      Object.entries(fields).every(([name, value]) => entry[name] === value),
    );
}

describe('the output', () => {
  it('is a JSON object on every line', () => {
    for (const line of logLines) {
      expect(JSON.parse(line)).toMatchObject({
        level: expect.any(String),
        time: expect.any(String),
        msg: expect.any(String),
      });
    }
  });

  it.each([
    'ownerToken',
    'customerToken',
    'unsubscribeToken',
    'feedToken',
    'inviteCode',
    'accessCode',
    'messageText',
    'email',
    'badInput',
  ])('holds no %s', (name) => {
    expect(logLines.join('\n')).not.toContain(secrets[name]);
  });

  it('holds no signInCode', () => {
    // The digits of the code can occur by chance in the pid or inside an id.
    const output = logLines.join('\n').replaceAll(/"pid":\d+/g, '');

    expect(output.split(/\W/)).not.toContain(secrets.signInCode);
  });
});

describe('a request', () => {
  it('gets one line, under the id in its X-Request-Id header', () => {
    expect(listEntries({ requestId: staffRequestId })).toMatchObject([
      {
        method: 'GET',
        route: '/shops/:shopId/staff',
        status: 200,
        durationMs: expect.any(Number),
        userId: owner.id,
        shopId: shop.id,
      },
    ]);
  });

  it('shares its id with no other', () => {
    const ids = listEntries({ msg: 'request' }).map((entry) => entry.requestId);

    expect(ids).toEqual([...new Set(ids)]);
  });

  it("to a public page is logged with the shop's id", () => {
    expect(listEntries({ route: '/public/shops/:slug' })).toMatchObject([
      { shopId: shop.id },
    ]);
  });

  it('with malformed JSON is logged with its route and error code', () => {
    expect(listEntries({ route: '/auth/verify', status: 400 })).toMatchObject([
      { errorCode: 'invalid_request' },
    ]);
  });

  it('to an unknown path is logged with no route', () => {
    expect(listEntries({ route: null, status: 404 })).not.toEqual([]);
  });

  it('to a healthy /health is not logged', () => {
    expect(listEntries({ route: '/health' })).toEqual([]);
  });

  it('that fails has its cause logged under the same id', () => {
    const [{ requestId }] = listEntries({ status: 500 });

    expect(listEntries({ requestId, level: 'error' })).toMatchObject([
      { stack: expect.stringMatching(/^DatabaseError code=22P02.*\n +at /) },
    ]);
  });
});

describe('a socket', () => {
  it('has each failed frame logged under the id and user of its upgrade', () => {
    const [{ requestId, userId }] = listEntries({ route: '/ws', status: 101 });

    expect(userId).toBeDefined();
    expect(listEntries({ requestId, userId })).toMatchObject([
      { msg: 'request' },
      { msg: 'frame failed', errorCode: 'invalid_request' },
      { msg: 'frame failed', errorCode: 'invalid_request' },
      { msg: 'request failed', stack: expect.stringContaining('22P02') },
      { msg: 'frame failed', errorCode: 'internal_error' },
      { msg: 'frame failed', errorCode: 'WS_ERR_UNSUPPORTED_MESSAGE_LENGTH' },
    ]);
  });

  it('that is refused gets one line', () => {
    expect(listEntries({ route: '/ws', status: 401 })).toMatchObject([
      { requestId: expect.any(String), errorCode: 'unauthenticated' },
    ]);
  });
});

describe('an uncaught error', () => {
  it('is logged with its type and frames, and without its message', () => {
    expect(listEntries({ level: 'fatal' })).toMatchObject([
      { stack: expect.stringMatching(/^SyntaxError\n +at JSON.parse/) },
    ]);
  });

  it('ends the process with code 1', () => {
    expect(exitCode).toBe(1);
  });
});
