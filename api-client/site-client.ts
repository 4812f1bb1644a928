import { createHttpClient, type HttpClientOptions } from './http-client';
import { createAccountApi, type AccountApi } from './resources/account';
import {
  createConversationsApi,
  type ConversationsApi,
} from './resources/conversations';
import {
  createCustomerBookingsApi,
  type CustomerBookingsApi,
} from './resources/customer-bookings';
import { createPhotosApi, type PhotosApi } from './resources/photos';
import {
  createPublicShopsApi,
  type PublicShopsApi,
} from './resources/public-shops';

export type SiteApiClient = AccountApi &
  ConversationsApi &
  CustomerBookingsApi &
  PhotosApi &
  PublicShopsApi;

/** The resources that a customer uses, which keeps the others out of the booking site's download. */
export function createSiteApiClient(options: HttpClientOptions): SiteApiClient {
  const http = createHttpClient(options);
  return {
    ...createAccountApi(http),
    ...createConversationsApi(http),
    ...createCustomerBookingsApi(http),
    ...createPhotosApi(http),
    ...createPublicShopsApi(http),
  };
}
