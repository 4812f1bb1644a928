import type {
  CreateTimeBlockRequest,
  List,
  TimeBlock,
  TimeBlockQuery,
  UpdateTimeBlockRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface TimeBlocksApi {
  listTimeBlocks(
    shopId: string,
    query: Partial<TimeBlockQuery>,
  ): Promise<List<TimeBlock>>;
  createTimeBlock(
    shopId: string,
    request: CreateTimeBlockRequest,
  ): Promise<TimeBlock>;
  updateTimeBlock(
    shopId: string,
    timeBlockId: string,
    request: UpdateTimeBlockRequest,
  ): Promise<TimeBlock>;
  deleteTimeBlock(shopId: string, timeBlockId: string): Promise<void>;
}

export function createTimeBlocksApi(http: HttpClient): TimeBlocksApi {
  return {
    listTimeBlocks: (shopId, query) =>
      http.get(`/shops/${shopId}/time-blocks`, query),
    createTimeBlock: (shopId, request) =>
      http.post(`/shops/${shopId}/time-blocks`, request),
    updateTimeBlock: (shopId, timeBlockId, request) =>
      http.patch(`/shops/${shopId}/time-blocks/${timeBlockId}`, request),
    deleteTimeBlock: (shopId, timeBlockId) =>
      http.delete(`/shops/${shopId}/time-blocks/${timeBlockId}`),
  };
}
