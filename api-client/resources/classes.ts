import type {
  CancelClassRequest,
  ClassKey,
  ClassResult,
  MessageClassRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface ClassesApi {
  completeClass(shopId: string, classKey: ClassKey): Promise<ClassResult>;
  cancelClass(
    shopId: string,
    request: CancelClassRequest,
  ): Promise<ClassResult>;
  messageClass(
    shopId: string,
    request: MessageClassRequest,
  ): Promise<ClassResult>;
}

export function createClassesApi(http: HttpClient): ClassesApi {
  return {
    completeClass: (shopId, classKey) =>
      http.post(`/shops/${shopId}/classes/complete`, classKey),
    cancelClass: (shopId, request) =>
      http.post(`/shops/${shopId}/classes/cancel`, request),
    messageClass: (shopId, request) =>
      http.post(`/shops/${shopId}/classes/message`, request),
  };
}
