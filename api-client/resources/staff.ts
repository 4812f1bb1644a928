import type {
  CreateStaffMemberRequest,
  List,
  StaffMember,
  UpdateStaffMemberRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface StaffApi {
  listStaff(shopId: string): Promise<List<StaffMember>>;
  createStaffMember(
    shopId: string,
    request: CreateStaffMemberRequest,
  ): Promise<StaffMember>;
  updateStaffMember(
    shopId: string,
    staffId: string,
    request: UpdateStaffMemberRequest,
  ): Promise<StaffMember>;
  deleteStaffMember(shopId: string, staffId: string): Promise<void>;
}

export function createStaffApi(http: HttpClient): StaffApi {
  return {
    listStaff: (shopId) => http.get(`/shops/${shopId}/staff`),
    createStaffMember: (shopId, request) =>
      http.post(`/shops/${shopId}/staff`, request),
    updateStaffMember: (shopId, staffId, request) =>
      http.patch(`/shops/${shopId}/staff/${staffId}`, request),
    deleteStaffMember: (shopId, staffId) =>
      http.delete(`/shops/${shopId}/staff/${staffId}`),
  };
}
