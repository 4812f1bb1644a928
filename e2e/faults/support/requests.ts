import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { ErrorResponse } from '@dayline/core';
import type { Deployment } from '@dayline/dev/deployment';
import type { ServerProcess } from '@dayline/dev/server-process';
import { vi } from 'vitest';
import { WAIT_OPTIONS } from './notifications';

interface ApiRequest {
  path: string;
  token?: string;
  /** Makes it a POST. */
  body?: object;
}

/**
 * Returns the outcome, such as "201" or "409 slot_taken". Unlike the API
 * client it has no timeout, which a long queue on a slow machine would exceed.
 */
export async function sendRequest(
  server: ServerProcess,
  { path, token, body }: ApiRequest,
): Promise<string> {
  const outgoingRequest = request(`${server.url}${path}`, {
    method: body ? 'POST' : 'GET',
    agent: false,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  outgoingRequest.end(JSON.stringify(body));
  const [response] = await once(outgoingRequest, 'response');
  if (response.statusCode === 204) {
    response.resume();
    return '204';
  }
  const { code }: Partial<ErrorResponse> = JSON.parse(await text(response));
  return code ? `${response.statusCode} ${code}` : String(response.statusCode);
}

export function countOutcomes(outcomes: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Stops each transaction between its checks and its write of a booking, until the returned function is called. */
export async function blockBookingWrites({
  database,
}: Deployment): Promise<() => Promise<void>> {
  const client = await database.connect();
  await client.query('begin; lock table bookings in share mode');
  return async () => {
    await client.query('commit');
    client.release();
  };
}

export async function waitForBlockedQueries(
  { database }: Deployment,
  minCount: number,
): Promise<void> {
  await vi.waitUntil(async () => {
    const { rows } = await database.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length >= minCount;
  }, WAIT_OPTIONS);
}
