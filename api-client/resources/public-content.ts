import type {
  AccessCode,
  CreateAccessCodeRequest,
  List,
  ShopPreview,
  UpdateAccessCodeRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface PublicContentApi {
  getPreview(shopId: string): Promise<ShopPreview>;
  listAccessCodes(shopId: string): Promise<List<AccessCode>>;
  createAccessCode(
    shopId: string,
    request: CreateAccessCodeRequest,
  ): Promise<AccessCode>;
  updateAccessCode(
    shopId: string,
    accessCodeId: string,
    request: UpdateAccessCodeRequest,
  ): Promise<AccessCode>;
}

export function createPublicContentApi(http: HttpClient): PublicContentApi {
  return {
    getPreview: (shopId) => http.get(`/shops/${shopId}/preview`),
    listAccessCodes: (shopId) => http.get(`/shops/${shopId}/access-codes`),
    createAccessCode: (shopId, request) =>
      http.post(`/shops/${shopId}/access-codes`, request),
    updateAccessCode: (shopId, accessCodeId, request) =>
      http.patch(`/shops/${shopId}/access-codes/${accessCodeId}`, request),
  };
}
