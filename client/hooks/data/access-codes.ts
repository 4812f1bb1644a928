import type { AccessCode, CreateAccessCodeRequest } from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from '../saving/upsert-item';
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
  return useAccessCodeWrite((values) =>
    original
      ? api.updateAccessCode(shopId, original.id, { label: values.label })
      : createCode(values),
  );
}

export function useSetAccessCodeActive(
  accessCodeId: string,
): SaveAction<boolean, AccessCode> {
  const { api, shopId } = useShopApi();
  return useAccessCodeWrite((active) =>
    api.updateAccessCode(shopId, accessCodeId, { active }),
  );
}

/** Like `useSave`, and `useAccessCodes` lists the server's answer without waiting for the refetch. */
function useAccessCodeWrite<Input>(
  sendRequest: (input: Input) => Promise<AccessCode>,
): SaveAction<Input, AccessCode> {
  const queryClient = useQueryClient();
  return useSave(async (input) => {
    const accessCode = await sendRequest(input);
    queryClient.setQueryData<AccessCode[]>(
      getShopKey(accessCode.shopId, 'access-codes'),
      (accessCodes) => accessCodes && upsertItem(accessCodes, accessCode),
    );
    return accessCode;
  });
}
