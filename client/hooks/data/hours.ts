import type { DayOff, HoursRange } from '@dayline/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useShopApi, useShopList } from './use-shop-api';

export function useHours(): UseQueryResult<HoursRange[]> {
  const { api } = useShopApi();
  return useShopList(['hours'], api.listHours);
}

export function useDaysOff(): UseQueryResult<DayOff[]> {
  const { api } = useShopApi();
  return useShopList(['days-off'], api.listDaysOff);
}
