import { expect, onTestFinished, vi } from 'vitest';
import { startJobWorker } from '../jobs/worker';
import { createBooking } from './fixtures/bookings';
import { CUSTOMER_EMAIL, listJobs } from './fixtures/notifications';
import { POLL_OPTIONS } from './shop-lock';
import { dependencies } from './test-server';
import { TODAY, toInstant } from './time';

/** Books too soon for a reminder, so that the customer has one job. */
export function bookToday(shop, staffId = shop.staffId) {
  return createBooking(shop, {
    customerEmail: CUSTOMER_EMAIL,
    startAt: toInstant('11:00', TODAY),
    staffId,
  });
}

export function waitForEmptyQueue() {
  return vi.waitFor(
    async () => expect(await listJobs()).toEqual([]),
    POLL_OPTIONS,
  );
}

/** Runs a job worker during the current test. `overrides` replace its dependencies. */
export async function startWorker(overrides = {}) {
  const worker = await startJobWorker({ ...dependencies, ...overrides });
  onTestFinished(worker.stop);
  return worker;
}
