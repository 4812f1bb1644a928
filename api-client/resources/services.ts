import type {
  CreateServiceRequest,
  List,
  ReorderRequest,
  Service,
  UpdateServiceRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface ServicesApi {
  listServices(shopId: string): Promise<List<Service>>;
  createService(
    shopId: string,
    request: CreateServiceRequest,
  ): Promise<Service>;
  updateService(
    shopId: string,
    serviceId: string,
    request: UpdateServiceRequest,
  ): Promise<Service>;
  reorderServices(
    shopId: string,
    request: ReorderRequest,
  ): Promise<List<Service>>;
  deleteService(shopId: string, serviceId: string): Promise<void>;
}

export function createServicesApi(http: HttpClient): ServicesApi {
  return {
    listServices: (shopId) => http.get(`/shops/${shopId}/services`),
    createService: (shopId, request) =>
      http.post(`/shops/${shopId}/services`, request),
    updateService: (shopId, serviceId, request) =>
      http.patch(`/shops/${shopId}/services/${serviceId}`, request),
    reorderServices: (shopId, request) =>
      http.put(`/shops/${shopId}/services/order`, request),
    deleteService: (shopId, serviceId) =>
      http.delete(`/shops/${shopId}/services/${serviceId}`),
  };
}
