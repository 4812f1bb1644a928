import type { CustomerBooking, UpdateShopRequest } from '@dayline/core';
import type { ReceivedEmail } from '@dayline/dev/smtp-inbox';
import { expect } from '@playwright/test';
import { signIn, type Account, type Backend } from './backend';
import {
  createBookableShop,
  CUSTOMER,
  MONDAY_START_AT,
  type BookableShop,
} from './features/bookable-shop';

interface RequestScenario {
  owner: BookableShop;
  customer: Account;
  booking: CustomerBooking;
}

/** Publishes a shop with `profile`, where `CUSTOMER` then requests a haircut with Theo. */
export async function createRequestScenario(
  backend: Backend,
  profile: UpdateShopRequest = {},
  note = CUSTOMER.note,
): Promise<RequestScenario> {
  const owner = await createBookableShop(backend, { confirmMode: 'manual' });
  await owner.api.updateShop(owner.shopId, {
    phone: '503 555 0187',
    ...profile,
  });
  const customer = await signIn(backend, CUSTOMER.email);
  const booking = await customer.api.createCustomerBooking(
    { slug: owner.slug },
    {
      serviceId: owner.haircutId,
      staffId: owner.theoId,
      startAt: MONDAY_START_AT,
      customerName: CUSTOMER.name,
      customerPhone: CUSTOMER.phone,
      note,
    },
  );
  return { owner, customer, booking };
}

/** Waits for an email whose subject matches `subjectPattern`, and returns the first. */
export async function waitForEmail(
  { inbox }: Backend,
  subjectPattern: RegExp,
): Promise<ReceivedEmail> {
  await expect
    .poll(() => inbox.emails.map(({ subject }) => subject))
    .toContainEqual(expect.stringMatching(subjectPattern));
  const email = inbox.emails.find(({ subject }) =>
    subjectPattern.test(subject),
  );
  if (!email) throw new Error(`No subject matches ${subjectPattern}`);
  return email;
}

/** Makes the waiting reminders and unread checks due now. */
export async function skipJobDelays({ dependencies }: Backend): Promise<void> {
  await dependencies.pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     from graphile_worker.jobs`,
  );
}
