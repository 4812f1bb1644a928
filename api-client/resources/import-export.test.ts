import { IMPORT_LIMITS } from '@dayline/core';
import { describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../index';

const FILE = new File(['Name'], 'list.csv');

function createClient(adapter) {
  return createApiClient({
    baseUrl: 'https://dayline.example',
    getToken: () => 'token',
    adapter,
  });
}

/** Imports bookings and returns the request that reaches the transport. */
async function captureImport(fields, byteCount = FILE.size) {
  const adapter = vi.fn().mockResolvedValue({ status: 200, data: {} });
  await createClient(adapter).importBookings('1', fields, {
    file: FILE,
    byteCount,
  });
  return adapter.mock.calls[0][0];
}

describe('an import', () => {
  it('sends columns as JSON, before the file', async () => {
    const columns = [{ index: 0, field: 'name' }];

    const request = await captureImport({ dryRun: true, columns });

    expect([...request.data]).toEqual([
      ['dryRun', 'true'],
      ['columns', '[{"index":0,"field":"name"}]'],
      ['file', FILE],
    ]);
  });

  it('has a timeout of 6 minutes for the largest file', async () => {
    const request = await captureImport({}, IMPORT_LIMITS.maxBytes);

    expect(request.timeout).toBe(360_000);
  });
});

it('gives an export its absolute URL and the bearer token', () => {
  const query = { from: '2027-01-04', to: undefined };

  expect(createClient().createBookingExportRequest('1', query)).toEqual({
    url: 'https://dayline.example/shops/1/exports/bookings.csv?from=2027-01-04',
    headers: { Authorization: 'Bearer token' },
  });
});
