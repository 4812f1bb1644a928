import type { CancelClassRequest, ClassKey, ClassResult } from '@dayline/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useSave, type SaveAction } from '../../use-save';
import { useShopApi } from '../use-shop-api';

export function useCompleteClass(): SaveAction<ClassKey, ClassResult> {
  const { api, shopId } = useShopApi();
  return useSave((classKey) => api.completeClass(shopId, classKey));
}

export function useCancelClass(): SaveAction<CancelClassRequest, ClassResult> {
  const { api, shopId } = useShopApi();
  return useSave((request) => api.cancelClass(shopId, request));
}

/** Sends each text once however often it is retried. An edited text is a new message. */
export function useMessageClass(
  classKey: ClassKey,
): SaveAction<string, ClassResult> {
  const { api, shopId } = useShopApi();
  const clientIdByTextRef = useRef(new Map<string, string>());
  return useSave((text) => {
    const clientId = clientIdByTextRef.current.get(text) ?? randomUUID();
    clientIdByTextRef.current.set(text, clientId);
    return api.messageClass(shopId, { ...classKey, clientId, text });
  });
}
