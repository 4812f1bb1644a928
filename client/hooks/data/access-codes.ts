import type { AccessCode, CreateAccessCodeRequest } from '@dayline/core';
import { type UseQueryResult } from '@tanstack/react-query';
import { useSaveItem } from '../saving/use-save-item';
import { type SaveAction } from '../use-save';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { useShopApi, useShopList } from './use-shop-api';

export function useAccessCodes(): UseQueryResult<AccessCode[]> {
  const { api } = useShopApi();
  return useShopList(['access-codes'], api.listAccessCodes);
}

/** Saves the label of `original`, or creates an access code if that is undefined. */
export function useSaveAccessCode(
  original: AccessCode | undefined,
): SaveAction<CreateAccessCodeRequest, AccessCode> {
  const { api, shopId } = useShopApi();
  const createCode = useIdempotentCreate<CreateAccessCodeRequest, AccessCode>({
    createEntity: (request) => api.createAccessCode(shopId, request),
    updateEntity: ({ id }, values) => api.updateAccessCode(shopId, id, values),
  });
  return useSaveItem(['access-codes'], (values) =>
    original
      ? api.updateAccessCode(shopId, original.id, { label: values.label })
      : createCode(values),
  );
}

export function useSetAccessCodeActive(
  accessCodeId: string,
): SaveAction<boolean, AccessCode> {
  const { api, shopId } = useShopApi();
  return useSaveItem(['access-codes'], (active) =>
    api.updateAccessCode(shopId, accessCodeId, { active }),
  );
}
