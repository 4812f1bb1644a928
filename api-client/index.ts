import { createHttpClient, type HttpClientOptions } from './http-client';
import { createAccountApi, type AccountApi } from './resources/account';
import { createBookingsApi, type BookingsApi } from './resources/bookings';
import { createHoursApi, type HoursApi } from './resources/hours';
import { createPhotosApi, type PhotosApi } from './resources/photos';
import {
  createPublicContentApi,
  type PublicContentApi,
} from './resources/public-content';
import { createReviewsApi, type ReviewsApi } from './resources/reviews';
import { createServicesApi, type ServicesApi } from './resources/services';
import { createShopsApi, type ShopsApi } from './resources/shops';
import { createStaffApi, type StaffApi } from './resources/staff';
import { createTeamApi, type TeamApi } from './resources/team';

export {
  createAuthorizationHeaders,
  NetworkError,
  type HttpAdapter,
} from './http-client';
export type { UploadFile } from './resources/photos';

export type ApiClient = AccountApi &
  BookingsApi &
  HoursApi &
  PhotosApi &
  PublicContentApi &
  ReviewsApi &
  ServicesApi &
  ShopsApi &
  StaffApi &
  TeamApi;

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    ...createAccountApi(http),
    ...createBookingsApi(http),
    ...createHoursApi(http),
    ...createPhotosApi(http),
    ...createPublicContentApi(http),
    ...createReviewsApi(http),
    ...createServicesApi(http),
    ...createShopsApi(http),
    ...createStaffApi(http),
    ...createTeamApi(http),
  };
}
