import { toSinglePage } from '@dayline/core';

export const staffRoutes = {
  'GET /shops/:id/staff': ({ shop }) =>
    toSinglePage(
      shop.staff.map((member) => ({
        ...member,
        serviceIds: shop.services
          .filter(({ staffIds }) => staffIds.includes(member.id))
          .map(({ id }) => id),
      })),
    ),
};
