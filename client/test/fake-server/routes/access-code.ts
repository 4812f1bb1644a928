import {
  ApiError,
  createAccessCodeSchema,
  parseRequest,
  toSinglePage,
  updateAccessCodeSchema,
} from '@dayline/core';
import { getRow } from '../rows';

export const GENERATED_ACCESS_CODE = 'K7M2QX9D';

export function addAccessCode(shop, fields = {}) {
  return shop.addRow(shop.accessCodes, {
    code: 'JUNIPER27',
    label: 'Regulars',
    active: true,
    uses: 0,
    ...fields,
  });
}

export const accessCodeRoutes = {
  'GET /shops/:id/access-codes': ({ shop }) => toSinglePage(shop.accessCodes),

  'POST /shops/:id/access-codes': ({ shop, body }) => {
    const { label, code = GENERATED_ACCESS_CODE } = parseRequest(
      createAccessCodeSchema,
      body,
    );
    if (shop.accessCodes.some((accessCode) => accessCode.code === code)) {
      throw new ApiError('code_taken', `code ${code} exists in this shop`);
    }
    return addAccessCode(shop, { label, code });
  },

  'PATCH /shops/:id/access-codes/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.accessCodes, id),
      parseRequest(updateAccessCodeSchema, body),
    ),
};
