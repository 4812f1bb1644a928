import axios from 'axios';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../index';

describe('listBookings', () => {
  const api = createApiClient({
    baseUrl: '',
    getToken: () => null,
    adapter: async (config) => ({
      status: 200,
      data: { url: axios.getUri(config) },
    }),
  });

  it('joins the status list with commas', async () => {
    const { url } = await api.listBookings('1', {
      status: ['pending', 'confirmed'],
    });

    expect(url).toBe('/shops/1/bookings?status=pending,confirmed');
  });

  it('sends no status filter for an empty list', async () => {
    const { url } = await api.listBookings('1', { status: [] });

    expect(url).toBe('/shops/1/bookings');
  });
});
