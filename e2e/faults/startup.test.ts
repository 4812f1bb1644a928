import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDeployment } from '@dayline/dev/deployment';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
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

it('exits with 1 and names a missing setting', async () => {
  await expect(deployment.startServer({ SMTP_URL: undefined })).rejects.toThrow(
    /code 1: .*SMTP_URL is required/s,
  );
});

it('exits with 1 and names a PORT in use', async () => {
  const listener = createServer().listen(0);
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const { port } = listener.address();

  await expect(deployment.startServer({ PORT: String(port) })).rejects.toThrow(
    new RegExp(`code 1: .*PORT ${port} is not usable`, 's'),
  );
});
