import { listBookableStaff } from './scheduling/staff-choice';
import type { ShopSetup } from './schemas/shop/shop';

interface SetupInput {
  shop: { name: string };
  services: { active: boolean; staffIds: string[] }[];
  staff: { id: string; active: boolean }[];
  hours: { staffId: string | null }[];
  shopPhotoCount: number;
}

export function evaluateSetup(input: SetupInput): ShopSetup {
  return {
    // The address and the description are optional: a mobile stylist has no premises.
    profile: input.shop.name !== '',
    service: input.services.some(
      (service) => listBookableStaff(service, input.staff).length > 0,
    ),
    hours: input.hours.some((range) => range.staffId === null),
    photo: input.shopPhotoCount > 0,
  };
}

export function isSetupComplete(setup: ShopSetup): boolean {
  return setup.profile && setup.service && setup.hours && setup.photo;
}
