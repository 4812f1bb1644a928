/** The rules that hold for every route in the table, a new one included. */
import { describe, expect, it } from 'vitest';
import { takesClientId } from '../http/route';
import { signIn } from '../test/fixtures/accounts';
import { countStatuses, sendInParallel } from '../test/client';
import { getRouteName } from '../test/route-name';
import {
  createSamples,
  getSampleInput,
  isShopRoute,
  loadSamples,
  sendSample,
  toRouteCases,
} from '../test/route-samples';
import { createShop } from '../test/fixtures/shops';
import { expectNoChange } from '../test/stored-state';
import { advanceClock } from '../test/test-server';
import { routes } from '.';

function selectCases(predicate) {
  return toRouteCases(routes.filter(predicate));
}

function isPartialUpdate(route) {
  return route.method === 'patch' && route.body.safeParse({}).success;
}

function isIdempotentCreate({ isCreation, body }) {
  return isCreation && takesClientId(body);
}

it('refuses an unknown shopId like a shop of others', async () => {
  const account = await signIn();

  const response = await account.get(
    '/shops/00000000-0000-4000-8000-000000000000',
  );

  expect(response.status).toBe(403);
});

it('finds no id in a path that belongs to another shop', async () => {
  const samples = await loadSamples();
  const { id: shopId, owner } = await createShop();

  for (const route of routes.filter(
    (route) => isShopRoute(route) && route.path.includes(':id'),
  )) {
    const { status } = await sendSample(samples, route, {
      shopId,
      token: owner.token,
    });
    expect(status, getRouteName(route)).toBe(404);
  }
});

it.each(selectCases(isPartialUpdate))(
  '%s changes nothing for an empty body',
  async (_, route) => {
    const samples = await loadSamples();
    advanceClock(1000);

    const response = await expectNoChange(() =>
      sendSample(samples, route, { input: {} }),
    );

    expect(response.status).toBe(200);
  },
);

describe.each(selectCases(isIdempotentCreate))(
  'the clientId of %s',
  (_, route) => {
    function sendWithClientId(samples) {
      const input = { ...getSampleInput(samples, route), clientId: 'form-1' };
      return sendSample(samples, route, { input });
    }

    it('makes a repeat return the first result and store nothing', async () => {
      const samples = await loadSamples();
      const first = await sendWithClientId(samples);

      const repeat = await expectNoChange(() => sendWithClientId(samples));

      expect(repeat.status).toBe(200);
      expect(repeat.body).toEqual(first.body);
    });

    it('creates one entity for parallel requests', async () => {
      const samples = await loadSamples();

      const responses = await sendInParallel(8, () =>
        sendWithClientId(samples),
      );

      expect(countStatuses(responses)).toEqual({ 200: 7, 201: 1 });
      expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    });

    it('does not collide with that of another shop or owner', async () => {
      await sendWithClientId(await loadSamples());

      const response = await sendWithClientId(await createSamples());

      expect(response.status).toBe(201);
    });
  },
);
