/** The rules that hold for every route in the table, a new one included. */
import { describe, expect, it } from 'vitest';
import { signIn } from '../test/accounts';
import { countStatuses, sendInParallel } from '../test/client';
import {
  createSamples,
  getSampleInput,
  isShopRoute,
  sendSample,
  toRouteCases,
} from '../test/route-samples';
import { createShop } from '../test/shops';
import { advanceClock, dumpDatabase } from '../test/test-server';
import { routes } from '.';

function selectCases(predicate) {
  return toRouteCases(routes.filter(predicate));
}

function isPartialUpdate(route) {
  return route.method === 'patch' && route.body.safeParse({}).success;
}

function takesClientId({ body }) {
  // The photo upload's body is a union.
  return (body?.options?.[0] ?? body)?.shape.clientId;
}

describe('responses', () => {
  it.each(selectCases((route) => route.response))(
    '%s answers with exactly the fields of its schema',
    async (_, route) => {
      const response = await sendSample(await createSamples(), route);

      expect(response.status).toBe(route.isCreation ? 201 : 200);
      expect(route.response.parse(response.body)).toEqual(response.body);
    },
  );

  it.each(selectCases((route) => route.fileType))(
    '%s answers with its file type',
    async (_, route) => {
      const response = await sendSample(await createSamples(), route);

      expect(response).toMatchObject({ status: 200, type: route.fileType });
    },
  );
});

describe('an unknown shopId', () => {
  it.each(['00000000-0000-4000-8000-000000000000', 'not-a-uuid'])(
    'such as %s is refused like a shop of others',
    async (shopId) => {
      const account = await signIn();

      const response = await account.get(`/shops/${shopId}`);

      expect(response.status).toBe(403);
    },
  );
});

describe.each(
  selectCases((route) => isShopRoute(route) && route.path.includes(':id')),
)('the id of %s', (_, route) => {
  it('is not found when it belongs to another shop', async () => {
    const samples = await createSamples();
    const otherShop = await createShop();

    const response = await sendSample(samples, route, {
      shopId: otherShop.id,
      token: otherShop.owner.token,
    });

    expect(response.status).toBe(404);
  });

  it('is not found when it is not a UUID', async () => {
    const response = await sendSample(await createSamples(), route, {
      id: '7',
    });

    expect(response.status).toBe(404);
  });
});

describe('input', () => {
  it.each(selectCases((route) => route.body ?? route.query))(
    '%s names an invalid field and stores nothing',
    async (_, route) => {
      const samples = await createSamples();
      const validInput = getSampleInput(samples, route);
      const [field] = Object.keys(validInput);
      const dumpBefore = await dumpDatabase();

      const response = await sendSample(samples, route, {
        input: { ...validInput, [field]: 'x'.repeat(2001) },
      });

      expect(response.status).toBe(400);
      expect(response.body.fieldErrors).toHaveProperty(field);
      expect(await dumpDatabase()).toEqual(dumpBefore);
    },
  );

  it.each(selectCases(isPartialUpdate))(
    '%s changes nothing for an empty body',
    async (_, route) => {
      const samples = await createSamples();
      const dumpBefore = await dumpDatabase();
      advanceClock(1000);

      const response = await sendSample(samples, route, { input: {} });

      expect(response.status).toBe(200);
      expect(await dumpDatabase()).toEqual(dumpBefore);
    },
  );
});

describe.each(selectCases(takesClientId))('the clientId of %s', (_, route) => {
  function sendWithClientId(samples) {
    const input = { ...getSampleInput(samples, route), clientId: 'form-1' };
    return sendSample(samples, route, { input });
  }

  it('makes a repeat return the first result and store nothing', async () => {
    const samples = await createSamples();
    const first = await sendWithClientId(samples);
    const dumpBefore = await dumpDatabase();

    const repeat = await sendWithClientId(samples);

    expect(repeat.status).toBe(200);
    expect(repeat.body).toEqual(first.body);
    expect(await dumpDatabase()).toEqual(dumpBefore);
  });

  it('creates one entity for parallel requests', async () => {
    const samples = await createSamples();

    const responses = await sendInParallel(8, () => sendWithClientId(samples));

    expect(countStatuses(responses)).toEqual({ 200: 7, 201: 1 });
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  it('does not collide with that of another shop or owner', async () => {
    await sendWithClientId(await createSamples());

    const response = await sendWithClientId(await createSamples());

    expect(response.status).toBe(201);
  });
});
