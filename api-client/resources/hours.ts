import type {
  CreateDayOffRequest,
  DateHours,
  DateHoursQuery,
  DayOff,
  HoursRange,
  List,
  ReplaceDateHoursRequest,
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
  listDateHours(
    shopId: string,
    query: DateHoursQuery,
  ): Promise<List<DateHours>>;
  replaceDateHours(
    shopId: string,
    request: ReplaceDateHoursRequest,
  ): Promise<DateHours>;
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
    listDateHours: (shopId, query) =>
      http.get(`/shops/${shopId}/date-hours`, query),
    replaceDateHours: (shopId, request) =>
      http.put(`/shops/${shopId}/date-hours`, request),
    listDaysOff: (shopId) => http.get(`/shops/${shopId}/days-off`),
    createDayOff: (shopId, request) =>
      http.post(`/shops/${shopId}/days-off`, request),
    updateDayOff: (shopId, dayOffId, request) =>
      http.patch(`/shops/${shopId}/days-off/${dayOffId}`, request),
    deleteDayOff: (shopId, dayOffId) =>
      http.delete(`/shops/${shopId}/days-off/${dayOffId}`),
  };
}
