import type {
  CreateDayOffRequest,
  DayOff,
  HoursRange,
  List,
  ReplaceHoursRequest,
  UpdateDayOffRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface HoursApi {
  listHours(shopId: string): Promise<List<HoursRange>>;
  replaceHours(
    shopId: string,
    request: ReplaceHoursRequest,
  ): Promise<List<HoursRange>>;
  listDaysOff(shopId: string): Promise<List<DayOff>>;
  createDayOff(shopId: string, request: CreateDayOffRequest): Promise<DayOff>;
  updateDayOff(
    shopId: string,
    dayOffId: string,
    request: UpdateDayOffRequest,
  ): Promise<DayOff>;
  deleteDayOff(shopId: string, dayOffId: string): Promise<void>;
}

export function createHoursApi(http: HttpClient): HoursApi {
  return {
    listHours: (shopId) => http.get(`/shops/${shopId}/hours`),
    replaceHours: (shopId, request) =>
      http.put(`/shops/${shopId}/hours`, request),
    listDaysOff: (shopId) => http.get(`/shops/${shopId}/days-off`),
    createDayOff: (shopId, request) =>
      http.post(`/shops/${shopId}/days-off`, request),
    updateDayOff: (shopId, dayOffId, request) =>
      http.patch(`/shops/${shopId}/days-off/${dayOffId}`, request),
    deleteDayOff: (shopId, dayOffId) =>
      http.delete(`/shops/${shopId}/days-off/${dayOffId}`),
  };
}
