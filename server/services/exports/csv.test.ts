import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { generateCsv } from './csv';

const IDS = Array.from({ length: 2500 }, (_, index) => `row ${index}`);

async function readLines(selectRows) {
  const csv = await text(
    generateCsv({ columns: { Id: (id) => id }, ids: IDS, selectRows }, {}),
  );
  return csv.split('\r\n').slice(1, -1);
}

it('writes each row once across batches', async () => {
  expect(await readLines(async (ids) => ids)).toEqual(IDS);
});

it('writes no line for a batch whose rows were deleted', async () => {
  expect(await readLines(async () => [])).toEqual([]);
});
