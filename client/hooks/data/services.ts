import type { CreateServiceRequest, Service } from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useClientId } from '../use-client-id';
import { useSave, type SaveAction } from '../use-save';
import { upsertItem } from './upsert-item';
import { useShopApi, useShopList } from './use-shop-api';

export function useServices(): UseQueryResult<Service[]> {
  const { api } = useShopApi();
  return useShopList(['services'], api.listServices);
}

/** Updates the service with `serviceId`, or creates one when that is undefined. */
export function useSaveService(
  serviceId: string | undefined,
): SaveAction<CreateServiceRequest, Service> {
  const { api, shopId } = useShopApi();
  const clientId = useClientId();
  return useServiceWrite((request) =>
    serviceId === undefined
      ? api.createService(shopId, { ...request, clientId })
      : api.updateService(shopId, serviceId, request),
  );
}

export function useSetServiceActive(
  serviceId: string,
): SaveAction<boolean, Service> {
  const { api, shopId } = useShopApi();
  return useServiceWrite((active) =>
    api.updateService(shopId, serviceId, { active }),
  );
}

export function useDeleteService(): SaveAction<string, void> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  return useSave(async (serviceId) => {
    await api.deleteService(shopId, serviceId);
    queryClient.setQueryData<Service[]>(
      getShopKey(shopId, 'services'),
      (services) => services?.filter(({ id }) => id !== serviceId),
    );
  });
}

/** Like `useSave`, and `useServices` lists the server's answer without waiting for the refetch. */
function useServiceWrite<Input>(
  sendRequest: (input: Input) => Promise<Service>,
): SaveAction<Input, Service> {
  const queryClient = useQueryClient();
  return useSave(async (input) => {
    const service = await sendRequest(input);
    queryClient.setQueryData<Service[]>(
      getShopKey(service.shopId, 'services'),
      (services) => services && upsertItem(services, service),
    );
    return service;
  });
}
