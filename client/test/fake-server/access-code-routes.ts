import { toSinglePage } from '@dayline/core';

export const accessCodeRoutes = {
  'GET /shops/:id/access-codes': ({ shop }) => toSinglePage(shop.accessCodes),
};
