import { expect, it } from 'vitest';
import { createSamples } from './route-samples';
import { createShop } from './fixtures/shops';
import { createSnapshot, restoreSnapshot } from './snapshot';
import { dumpDatabase } from './test-server';

it('restores exactly the saved rows', async () => {
  await createSamples();
  const expected = await dumpDatabase();
  const snapshot = await createSnapshot();
  await createShop();

  await restoreSnapshot(snapshot);

  expect(await dumpDatabase()).toEqual(expected);
});
