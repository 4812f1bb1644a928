import { createDeployment } from '@dayline/dev/deployment';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createApi, createPublishedShop } from './support/shop';

let deployment;

beforeEach(async () => {
  deployment = await createDeployment();
});

afterEach(() => deployment.remove());

it('serves one shop from two processes that started together on an empty database', async () => {
  const [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);

  const shop = await createPublishedShop(deployment, firstServer);

  const api = createApi(secondServer, shop.ownerToken);
  expect(await api.getShop(shop.id)).toMatchObject({ status: 'published' });
});
