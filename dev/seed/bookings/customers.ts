import { faker } from '@faker-js/faker/locale/base';
import { DUPLICATE } from '../profile-data';
import { isWalkIn, type BookingPlan } from './booking-plan';

/** Portland's two first. In each, 555-0100 to 555-0199 are reserved for fiction. */
const AREA_CODES = [503, 971, 360, 541, 564, 458, 206, 253, 425, 509];

/** Without 555-0100, which is the shop's. */
const PHONES = AREA_CODES.flatMap((areaCode) =>
  Array.from({ length: 99 }, (_, index) => `(${areaCode}) 555-0${101 + index}`),
);

export interface Customer {
  profileId: string;
  name: string;
  phone: string | null;
  account: { id: string; email: string } | null;
}

/** Gives each name in `plans` a profile and, but for the duplicate, its own account and phone number. */
export function createCustomers(plans: BookingPlan[]): Customer[] {
  const namedPlans = plans.filter((plan) => !isWalkIn(plan));
  const names = [...new Set(namedPlans.map((plan) => plan.customerName))];
  const getPhone = (name: string): string | null =>
    PHONES[names.indexOf(name)] ?? null;

  return names.map((name) => {
    const profileId = faker.string.uuid();
    if (name === DUPLICATE.name) {
      return {
        profileId,
        name,
        phone: getPhone(DUPLICATE.originalName),
        account: null,
      };
    }
    const email = `${name.toLowerCase().replaceAll(' ', '.')}@mail.example`;
    const account = { id: faker.string.uuid(), email };
    return { profileId, name, phone: getPhone(name), account };
  });
}
