import type { CreateServiceRequest, Service } from '@dayline/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useDeleteItem } from '../saving/use-delete-item';
import { useSaveItem } from '../saving/use-save-item';
import { type SaveAction } from '../use-save';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { usePartialUpdate } from '../saving/use-partial-update';
import { useReorder, type Reordering } from '../saving/use-reorder';
import { useShopApi, useShopList } from './use-shop-api';

export function useServices(): UseQueryResult<Service[]> {
  const { api } = useShopApi();
  return useShopList(['services'], api.listServices);
}

/** Saves the fields that differ from `original`, or creates a service if that is undefined. */
export function useSaveService(
  original: Service | undefined,
): SaveAction<CreateServiceRequest, Service> {
  const { api, shopId } = useShopApi();
  const createService = useIdempotentCreate<CreateServiceRequest, Service>({
    createEntity: (request) => api.createService(shopId, request),
    updateEntity: ({ id }, values) => api.updateService(shopId, id, values),
  });
  const updateService = usePartialUpdate<CreateServiceRequest, Service>(
    (id, changes) => api.updateService(shopId, id, changes),
  );
  return useSaveItem(['services'], (values) =>
    original ? updateService(original, values) : createService(values),
  );
}

export function useSetServiceActive(
  serviceId: string,
): SaveAction<boolean, Service> {
  const { api, shopId } = useShopApi();
  return useSaveItem(['services'], (active) =>
    api.updateService(shopId, serviceId, { active }),
  );
}

export function useServiceOrder(): Reordering<Service> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const { data: services = [] } = useServices();
  return useReorder(services, async (ids) => {
    const { items } = await api.reorderServices(shopId, { ids });
    queryClient.setQueryData(getShopKey(shopId, 'services'), items);
  });
}

export function useDeleteService(): SaveAction<string, void> {
  const { api } = useShopApi();
  return useDeleteItem(['services'], api.deleteService);
}
