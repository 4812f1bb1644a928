import type { StaffMember } from '@dayline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useShopApi, useShopList } from './use-shop-api';

export function useStaff(): UseQueryResult<StaffMember[]> {
  const { api } = useShopApi();
  return useShopList(['staff'], api.listStaff);
}
