import type {
  CoverProposal,
  ReassignmentQuery,
  ReassignmentRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface ReassignmentsApi {
  getCoverProposal(
    shopId: string,
    query: ReassignmentQuery,
  ): Promise<CoverProposal>;
  reassignBookings(shopId: string, request: ReassignmentRequest): Promise<void>;
}

export function createReassignmentsApi(http: HttpClient): ReassignmentsApi {
  return {
    getCoverProposal: (shopId, query) =>
      http.get(`/shops/${shopId}/reassignments`, query),
    reassignBookings: (shopId, request) =>
      http.post(`/shops/${shopId}/reassignments`, request),
  };
}
