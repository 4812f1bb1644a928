import { createDeployment } from '@dayline/dev/deployment';
import {
  EXPECTED_CUSTOMERS,
  readSample,
} from '@dayline/server/test/imports/files';
import { expect, it, onTestFinished } from 'vitest';
import { createApi, createPublishedShop } from './support/shop';

it('reads a workbook in a child process of the production build', async () => {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.remove());
  const server = await deployment.startServer();
  const shop = await createPublishedShop(deployment, server);
  const file = new Blob([readSample('vagaro.xlsx')]);

  const result = await createApi(server, shop.ownerToken).importCustomers(
    shop.id,
    {},
    { file, byteCount: file.size },
  );

  expect(result.createdCount).toBe(EXPECTED_CUSTOMERS.length);
});
