/** The suites wait through timeouts and retry delays, so they run at the same time. */
import { createDeployment } from '@dayline/dev/deployment';
import { readSignInCode } from '@dayline/dev/smtp-inbox';
import { startTcpProxy } from '@dayline/server/test/tcp-proxy';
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
import { sendRequest } from './support/requests';
import {
  createApi,
  createPublishedShop,
  OWNER_EMAIL,
  signIn,
} from './support/shop';

const ADDRESS_WITH_CODE = 'nora@mail.example';
const RETRYING_ADDRESS = 'omar@mail.example';
const MAX_CODES_PER_EMAIL = 5;

describe.concurrent.each([
  [
    'fail',
    (proxy) => proxy.resetConnections(),
    (response) => response.sendStatus(500),
  ],
  ['hang', (proxy) => proxy.discardTraffic(), () => undefined],
])(
  'a booking and a sign-in while SMTP and push %s',
  (_name, startSmtpFault, respondToPush) => {
    let deployment;
    let smtpProxy;
    let gateway;
    let server;
    let shop;
    let customerAddress;
    let signInOutcomes;

    /** Waits until each of its jobs has failed, and returns the customer's address. */
    async function bookDuringOutage() {
      const address = await bookAsNewCustomer(deployment, server, shop);
      await vi.waitUntil(
        async () =>
          (await listDueJobs(deployment)).every((job) => job.lastError),
        WAIT_OPTIONS,
      );
      return address;
    }

    function requestCode(email) {
      return sendRequest(server, { path: '/auth/code', body: { email } });
    }

    beforeAll(async () => {
      deployment = await createDeployment();
      smtpProxy = await startTcpProxy(deployment.inbox.url);
      gateway = await startGorushStandIn();
      server = await deployment.startServer({
        SMTP_URL: smtpProxy.url,
        PUSH_GATEWAY_URL: gateway.url,
      });
      shop = await createPublishedShop(deployment, server);
      await registerOwnerDevice(server, shop);
      await createApi(server).sendCode({ email: ADDRESS_WITH_CODE });

      startSmtpFault(smtpProxy);
      gateway.respond.mockImplementation(respondToPush);
      [customerAddress, ...signInOutcomes] = await Promise.all([
        bookDuringOutage(),
        requestCode(ADDRESS_WITH_CODE),
        ...Array(MAX_CODES_PER_EMAIL).fill(RETRYING_ADDRESS).map(requestCode),
      ]);

      smtpProxy.restore();
      gateway.notifications.length = 0;
      gateway.respond.mockReset();
      await waitForDueJobs(deployment);
    });

    afterAll(async () => {
      await smtpProxy.close();
      gateway.close();
      await deployment.remove();
    });

    it('sends each email once afterwards', () => {
      expect(listRecipients(deployment.inbox)).toEqual(
        [customerAddress, OWNER_EMAIL].sort(),
      );
    });

    it('sends the push once afterwards', () => {
      expect(gateway.notifications).toHaveLength(1);
    });

    it('answers each request for a code with 503', () => {
      expect(new Set(signInOutcomes)).toEqual(new Set(['503 unavailable']));
    });

    it('keeps the previous code valid', async () => {
      const email = ADDRESS_WITH_CODE;
      const code = readSignInCode(deployment.inbox, email);

      const { user } = await createApi(server).verifyCode({ email, code });

      expect(user.email).toBe(email);
    });

    it('does not count the failed codes toward the limit', async () => {
      const token = await signIn(deployment, server, RETRYING_ADDRESS);

      expect(token).toBeTypeOf('string');
    });
  },
);
