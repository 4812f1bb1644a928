import type { Insights, InsightsQuery } from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface InsightsApi {
  getInsights(shopId: string, query: InsightsQuery): Promise<Insights>;
}

export function createInsightsApi(http: HttpClient): InsightsApi {
  return {
    getInsights: (shopId, query) =>
      http.get(`/shops/${shopId}/insights`, query),
  };
}
