import { randomUUID } from 'node:crypto';
import type { CreateCustomerBookingRequest } from '@dayline/core';
import { insertAccount } from '@dayline/dev/accounts';
import type { Deployment } from '@dayline/dev/deployment';
import type { ServerProcess } from '@dayline/dev/server-process';
import { createApi, toStartAt, type PublishedShop } from './shop';

export function createBookingRequest(
  { serviceId }: PublishedShop,
  dayOffset: number,
): CreateCustomerBookingRequest {
  return {
    clientId: randomUUID(),
    serviceId,
    startAt: toStartAt('10:00', dayOffset),
    customerName: 'Ava Chen',
    customerPhone: '+14155550132',
    partySize: 1,
  };
}

/** Books as a new customer, and returns their address. The booking emails them and the owner. */
export async function bookAsNewCustomer(
  deployment: Deployment,
  server: ServerProcess,
  shop: PublishedShop,
  dayOffset = 0,
): Promise<string> {
  const customer = await insertAccount(deployment.database);
  await createApi(server, customer.token).createCustomerBooking(
    shop,
    createBookingRequest(shop, dayOffset),
  );
  return customer.email;
}
