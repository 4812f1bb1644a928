import type {
  BookingSettings,
  CreateShopRequest,
  Shop,
  ShopSetup,
  UpdateBookingSettingsRequest,
  UpdateShopRequest,
} from '@dayline/core';
import { DELETION_TIMEOUT_MS, type HttpClient } from '../http-client';

export interface ShopsApi {
  createShop(request: CreateShopRequest): Promise<Shop>;
  getShop(shopId: string): Promise<Shop>;
  updateShop(shopId: string, request: UpdateShopRequest): Promise<Shop>;
  getSetup(shopId: string): Promise<ShopSetup>;
  publishShop(shopId: string): Promise<Shop>;
  unpublishShop(shopId: string): Promise<Shop>;
  deleteShop(shopId: string): Promise<void>;
  getBookingSettings(shopId: string): Promise<BookingSettings>;
  updateBookingSettings(
    shopId: string,
    request: UpdateBookingSettingsRequest,
  ): Promise<BookingSettings>;
}

export function createShopsApi(http: HttpClient): ShopsApi {
  return {
    createShop: (request) => http.post('/shops', request),
    getShop: (shopId) => http.get(`/shops/${shopId}`),
    updateShop: (shopId, request) => http.patch(`/shops/${shopId}`, request),
    getSetup: (shopId) => http.get(`/shops/${shopId}/setup`),
    publishShop: (shopId) => http.post(`/shops/${shopId}/publish`),
    unpublishShop: (shopId) => http.post(`/shops/${shopId}/unpublish`),
    deleteShop: (shopId) =>
      http.delete(`/shops/${shopId}`, { timeout: DELETION_TIMEOUT_MS }),
    getBookingSettings: (shopId) =>
      http.get(`/shops/${shopId}/booking-settings`),
    updateBookingSettings: (shopId, request) =>
      http.patch(`/shops/${shopId}/booking-settings`, request),
  };
}
