import type {
  CreateCustomerProfileRequest,
  CustomerProfile,
  CustomerProfileDetail,
  CustomerProfileQuery,
  List,
  MergeCustomerProfilesRequest,
  UpdateCustomerProfileRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface CustomerProfilesApi {
  listCustomerProfiles(
    shopId: string,
    query: Partial<CustomerProfileQuery>,
  ): Promise<List<CustomerProfile>>;
  getCustomerProfile(
    shopId: string,
    profileId: string,
  ): Promise<CustomerProfileDetail>;
  createCustomerProfile(
    shopId: string,
    request: CreateCustomerProfileRequest,
  ): Promise<CustomerProfileDetail>;
  updateCustomerProfile(
    shopId: string,
    profileId: string,
    request: UpdateCustomerProfileRequest,
  ): Promise<CustomerProfileDetail>;
  /** The profile of `profileId` remains. */
  mergeCustomerProfiles(
    shopId: string,
    profileId: string,
    request: MergeCustomerProfilesRequest,
  ): Promise<CustomerProfileDetail>;
  eraseCustomerProfile(shopId: string, profileId: string): Promise<void>;
}

export function createCustomerProfilesApi(
  http: HttpClient,
): CustomerProfilesApi {
  return {
    listCustomerProfiles: (shopId, query) =>
      http.get(`/shops/${shopId}/customers`, query),
    getCustomerProfile: (shopId, profileId) =>
      http.get(`/shops/${shopId}/customers/${profileId}`),
    createCustomerProfile: (shopId, request) =>
      http.post(`/shops/${shopId}/customers`, request),
    updateCustomerProfile: (shopId, profileId, request) =>
      http.patch(`/shops/${shopId}/customers/${profileId}`, request),
    mergeCustomerProfiles: (shopId, profileId, request) =>
      http.post(`/shops/${shopId}/customers/${profileId}/merge`, request),
    eraseCustomerProfile: (shopId, profileId) =>
      http.delete(`/shops/${shopId}/customers/${profileId}`),
  };
}
