import type { Photo, PhotoKind } from '@dayline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useShopApi, useShopList } from './use-shop-api';

export function usePhotos(kind: PhotoKind): UseQueryResult<Photo[]> {
  const { api } = useShopApi();
  return useShopList(['photos', kind], (shopId) =>
    api.listPhotos(shopId, { kind }),
  );
}
