import { MS_PER_DAY } from '@dayline/core';
import { faker } from '@faker-js/faker/locale/base';
import type { BookingPlan } from './booking-plan';
import { generateUnusedName } from './customer-names';

const MIN_RETURN_INTERVAL_MS = 21 * MS_PER_DAY;
const RETURN_PROBABILITY = 0.9;

/** Portland's two first. In each, 555-0100 to 555-0199 are reserved for fiction. */
const AREA_CODES = [503, 971, 360, 541, 564];

/** Without 555-0100, which is the shop's. */
const PHONES = AREA_CODES.flatMap((areaCode) =>
  Array.from({ length: 99 }, (_, index) => `(${areaCode}) 555-0${101 + index}`),
);

export interface Customer {
  userId: string;
  name: string;
  phone: string | null;
  email: string;
}

type Visit = Pick<BookingPlan, 'service' | 'startMs'>;

interface CustomerVisits {
  name: string;
  serviceId: string;
  startsMs: number[];
}

/** Returns a function that names a visit's customer: mostly one who is due for that service again. */
export function createCustomerPicker(
  scriptedPlans: BookingPlan[],
): (visit: Visit) => string {
  const customers: CustomerVisits[] = scriptedPlans.map((plan) => ({
    name: plan.customerName,
    serviceId: plan.service.id,
    startsMs: [plan.startMs],
  }));

  return (visit) => {
    const { service, startMs } = visit;
    const dueCustomers = customers.filter((customer) => isDue(customer, visit));
    if (dueCustomers.length > 0 && faker.datatype.boolean(RETURN_PROBABILITY)) {
      const customer = faker.helpers.arrayElement(dueCustomers);
      customer.startsMs.push(startMs);
      return customer.name;
    }
    const usedNames = customers.map((customer) => customer.name);
    const name = generateUnusedName(service.name, usedNames);
    customers.push({ name, serviceId: service.id, startsMs: [startMs] });
    return name;
  };
}

/** Gives each name in `plans` one account, phone number and email address. */
export function createCustomers(plans: BookingPlan[]): Customer[] {
  const names = new Set(plans.map((plan) => plan.customerName));
  return [...names].map((name, index) => ({
    userId: faker.string.uuid(),
    name,
    phone: PHONES[index] ?? null,
    email: `${name.toLowerCase().replaceAll(' ', '.')}@mail.example`,
  }));
}

function isDue(customer: CustomerVisits, visit: Visit): boolean {
  return (
    customer.serviceId === visit.service.id &&
    customer.startsMs.every(
      (startMs) => Math.abs(visit.startMs - startMs) >= MIN_RETURN_INTERVAL_MS,
    )
  );
}
