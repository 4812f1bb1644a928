import { describe, expect, it } from 'vitest';
import { routes } from '../../routes';
import { createBooking, getSlots } from '../fixtures/bookings';
import { readBody, readItems } from '../client';
import { editService } from '../fixtures/customer-bookings';
import { listJobs, runJobs } from '../fixtures/notifications';
import { sendSample } from '../route-samples';
import { createShop, createWeek, setHours } from '../fixtures/shops';
import {
  endpoints,
  loadEndpointSamples,
  selectFields,
  sendFieldValue,
} from './endpoints';
import { createExtremeInputs } from './extreme-values';
import { checkProperty } from './property';

const LONGEST_NAME = '💇'.repeat(80);

/** The shop is always open, and its service has the highest price and capacity. */
async function loadExtremeSamples() {
  const samples = await loadEndpointSamples();
  await setHours(samples.shop, createWeek(0, 24));
  await editService(samples.shop, {
    name: LONGEST_NAME,
    priceMinor: 2_147_483_647,
    capacity: 50,
  });
  return samples;
}

function checkEndpoint(samples, endpoint) {
  const arbitrary = createExtremeInputs(samples, endpoint);
  const runCount = 2 * endpoint.fields.length;
  return checkProperty(
    { label: endpoint.name, arbitrary, runCount },
    async (input) => {
      const { status } = await endpoint.sendInput(samples, input);

      expect(status).toBeLessThan(500);
    },
  );
}

function isQuery({ encoding }) {
  return encoding === 'query';
}

describe('extreme values cause no server error', () => {
  it('in any query', async () => {
    const samples = await loadExtremeSamples();

    for (const endpoint of endpoints.filter(isQuery)) {
      await checkEndpoint(samples, endpoint);
    }
  });

  it.each(
    endpoints
      .filter((endpoint) => !isQuery(endpoint))
      .map((endpoint) => [endpoint.name, endpoint]),
  )('in %s', async (_, endpoint) => {
    await checkEndpoint(await loadExtremeSamples(), endpoint);
  });
});

describe.each(['2000-01-01T00:00:00Z', '2099-12-31T23:00:00Z'])(
  'a booking at %s with the highest total and the longest texts',
  (startAt) => {
    async function loadSamplesWithBooking() {
      const samples = await loadExtremeSamples();
      const { id } = await createBooking(samples.shop, {
        startAt,
        overrideWindow: true,
        partySize: 50,
        customerName: LONGEST_NAME,
        customerEmail: samples.customer.user.email,
        note: '💇'.repeat(2000),
      });
      const idByCollection = {
        ...samples.idByCollection,
        bookings: id,
        'customer/bookings': id,
      };
      return { ...samples, idByCollection };
    }

    it('causes no server error in any read', async () => {
      const samples = await loadSamplesWithBooking();

      for (const route of routes.filter(({ method }) => method === 'get')) {
        const { status } = await sendSample(samples, route);
        expect(status, route.path).toBeLessThan(500);
      }
    });

    it('fails no job', async () => {
      await loadSamplesWithBooking();

      await runJobs();

      expect((await listJobs()).filter((job) => job.last_error)).toEqual([]);
    });
  },
);

it.each([
  ['2000-01-01', 'Pacific/Auckland'],
  ['2099-12-31', 'Pacific/Pago_Pago'],
])('saves every start that it lists for %s in %s', async (date, timezone) => {
  const shop = await createShop();
  await readBody(shop.owner.patch('', { timezone }));
  await setHours(shop, createWeek(11, 15));
  const { days } = await readBody(getSlots(shop, { from: date, to: date }));

  for (const { startAt } of days[0].slots) {
    await createBooking(shop, { startAt, overrideWindow: true });
  }

  expect(days[0].slots).not.toHaveLength(0);
});

// As patterns, these would match the samples or be invalid.
it.each(['%', '%a%', '_', '___', '\\', '\\a'])(
  'takes %s literally in every search',
  async (text) => {
    const samples = await loadEndpointSamples();

    for (const field of selectFields(({ name }) => name === 'q')) {
      const items = await readItems(sendFieldValue(samples, field, text));
      expect(items, field.label).toEqual([]);
    }
  },
);
