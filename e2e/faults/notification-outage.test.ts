/** The suites wait through timeouts and retry delays, so they run at the same time. */
import { createDeployment } from '@dayline/dev/deployment';
import { readSignInCode } from '@dayline/dev/smtp-inbox';
import { startTcpProxy } from '@dayline/dev/tcp-proxy';
import { startGorushStandIn } from '@dayline/server/test/push-gateway';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { bookAsNewCustomer } from './support/customer-bookings';
import {
  listDueJobs,
  listRecipients,
  registerOwnerDevice,
  WAIT_OPTIONS,
  waitForDueJobs,
} from './support/notifications';
import {
  createApi,
  createPublishedShop,
  OWNER_EMAIL,
  signIn,
} from './support/shop';

const ADDRESS_WITH_CODE = 'nora@mail.example';
const RETRYING_ADDRESS = 'omar@mail.example';
const MAX_CODES_PER_EMAIL = 5;

/** Starts a server whose SMTP server and push gateway a test can make fail. */
async function startScenario() {
  const deployment = await createDeployment();
  const smtpProxy = await startTcpProxy(deployment.inbox.url);
  const gateway = await startGorushStandIn();
  const server = await deployment.startServer({
    SMTP_URL: smtpProxy.url,
    PUSH_GATEWAY_URL: gateway.url,
  });
  const shop = await createPublishedShop(deployment, server);
  await registerOwnerDevice(server, shop);
  return { deployment, smtpProxy, gateway, server, shop };
}

async function stopScenario({ deployment, smtpProxy, gateway }) {
  await smtpProxy.close();
  gateway.close();
  await deployment.remove();
}

/** Books, waits until each job has succeeded or failed, and returns the addresses to be emailed. */
async function bookDuringOutage({ deployment, server, shop }) {
  const customerAddress = await bookAsNewCustomer(deployment, server, shop);
  await vi.waitUntil(
    async () => (await listDueJobs(deployment)).every((job) => job.lastError),
    WAIT_OPTIONS,
  );
  return [customerAddress, OWNER_EMAIL].sort();
}

describe.concurrent.each([
  ['resets connections', (proxy) => proxy.resetConnections()],
  ['hangs', (proxy) => proxy.discardTraffic()],
])('a booking and a sign-in while the SMTP server %s', (_name, startFault) => {
  let scenario;
  let api;
  let expectedAddresses;
  let signInStatuses;
  let pushCountDuringOutage;

  function requestCodes() {
    const emails = [
      ADDRESS_WITH_CODE,
      ...Array(MAX_CODES_PER_EMAIL).fill(RETRYING_ADDRESS),
    ];
    return Promise.all(
      emails.map((email) =>
        api.sendCode({ email }).catch(({ status }) => status),
      ),
    );
  }

  beforeAll(async () => {
    scenario = await startScenario();
    api = createApi(scenario.server);
    await api.sendCode({ email: ADDRESS_WITH_CODE });

    startFault(scenario.smtpProxy);
    [expectedAddresses, signInStatuses] = await Promise.all([
      bookDuringOutage(scenario),
      requestCodes(),
    ]);
    pushCountDuringOutage = scenario.gateway.notifications.length;

    scenario.smtpProxy.restore();
    await waitForDueJobs(scenario.deployment);
  });

  afterAll(() => stopScenario(scenario));

  it('sends the push during the outage', () => {
    expect(pushCountDuringOutage).toBe(1);
  });

  it('sends each email once afterwards', () => {
    expect(listRecipients(scenario.deployment.inbox)).toEqual(
      expectedAddresses,
    );
  });

  it('answers each request for a code with 503', () => {
    expect(new Set(signInStatuses)).toEqual(new Set([503]));
  });

  it('keeps the previous code valid', async () => {
    const email = ADDRESS_WITH_CODE;
    const code = readSignInCode(scenario.deployment.inbox, email);

    const { user } = await api.verifyCode({ email, code });

    expect(user.email).toBe(email);
  });

  it('does not count the failed codes toward the limit', async () => {
    const { deployment, server } = scenario;

    const token = await signIn(deployment, server, RETRYING_ADDRESS);

    expect(token).toBeTypeOf('string');
  });
});

describe.concurrent.each([
  ['answers 500', (response) => response.sendStatus(500)],
  ['hangs', () => undefined],
])('a booking while the push gateway %s', (_name, respond) => {
  let scenario;
  let expectedAddresses;
  let addressesDuringOutage;

  beforeAll(async () => {
    scenario = await startScenario();
    const { deployment, gateway } = scenario;

    gateway.respond.mockImplementation(respond);
    expectedAddresses = await bookDuringOutage(scenario);
    addressesDuringOutage = listRecipients(deployment.inbox);

    gateway.notifications.length = 0;
    gateway.respond.mockReset();
    await waitForDueJobs(deployment);
  });

  afterAll(() => stopScenario(scenario));

  it('sends the emails during the outage', () => {
    expect(addressesDuringOutage).toEqual(expectedAddresses);
  });

  it('sends the push once afterwards', () => {
    expect(scenario.gateway.notifications).toHaveLength(1);
  });
});
