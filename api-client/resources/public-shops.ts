import {
  ACCESS_CODE_HEADER,
  type CreateCustomerBookingRequest,
  type CustomerBooking,
  type EnterCodeRequest,
  type List,
  type PageQuery,
  type PublicPage,
  type PublicReview,
  type PublicSlotQuery,
  type ShopListing,
  type ShopSearchQuery,
  type SlotList,
} from '@dayline/core';
import type { AxiosRequestConfig } from 'axios';
import type { HttpClient } from '../http-client';

/** Names a shop's page, with the code that a private one needs. */
export interface PageLocator {
  slug: string;
  accessCode?: string;
}

export interface PublicShopsApi {
  searchShops(query: Partial<ShopSearchQuery>): Promise<List<ShopListing>>;
  enterAccessCode(slug: string, request: EnterCodeRequest): Promise<void>;
  getPublicPage(locator: PageLocator): Promise<PublicPage>;
  listPublicReviews(
    locator: PageLocator,
    query: Partial<PageQuery>,
  ): Promise<List<PublicReview>>;
  listPublicSlots(
    locator: PageLocator,
    query: PublicSlotQuery,
  ): Promise<SlotList>;
  createCustomerBooking(
    locator: PageLocator,
    request: CreateCustomerBookingRequest,
  ): Promise<CustomerBooking>;
  /** Downloads a photo that needs a header, which an `<img>` cannot send. */
  downloadPhoto(url: string, accessCode?: string): Promise<Blob>;
}

export function createPublicShopsApi(http: HttpClient): PublicShopsApi {
  return {
    searchShops: (query) => http.get('/public/shops', query),
    enterAccessCode: (slug, request) =>
      http.post(`${getPagePath(slug)}/access`, request),
    getPublicPage: ({ slug, accessCode }) =>
      http.get(getPagePath(slug), {}, createConfig(accessCode)),
    listPublicReviews: ({ slug, accessCode }, query) =>
      http.get(`${getPagePath(slug)}/reviews`, query, createConfig(accessCode)),
    listPublicSlots: ({ slug, accessCode }, query) =>
      http.get(`${getPagePath(slug)}/slots`, query, createConfig(accessCode)),
    createCustomerBooking: ({ slug, accessCode }, request) =>
      http.post(
        `${getPagePath(slug)}/bookings`,
        request,
        createConfig(accessCode),
      ),
    downloadPhoto: (url, accessCode) =>
      http.get(url, {}, { ...createConfig(accessCode), responseType: 'blob' }),
  };
}

/** `slug` comes from the address bar. */
function getPagePath(slug: string): string {
  return `/public/shops/${encodeURIComponent(slug)}`;
}

function createConfig(accessCode: string | undefined): AxiosRequestConfig {
  return { headers: { [ACCESS_CODE_HEADER]: accessCode } };
}
