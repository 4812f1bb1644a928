import type { Service } from '@dayline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSave, type SaveAction } from '../use-save';
import { useShopApi, useShopList } from './use-shop-api';

export function useServices(): UseQueryResult<Service[]> {
  const { api } = useShopApi();
  return useShopList(['services'], api.listServices);
}

export function useDeleteService(): SaveAction<string, void> {
  const { api, shopId } = useShopApi();
  return useSave((serviceId) => api.deleteService(shopId, serviceId));
}
