import { createHttpClient, type HttpClientOptions } from './http-client';
import { createAccountApi, type AccountApi } from './resources/account';
import { createBookingsApi, type BookingsApi } from './resources/bookings';
import {
  createCalendarFeedApi,
  type CalendarFeedApi,
} from './resources/calendar-feed';
import { createClassesApi, type ClassesApi } from './resources/classes';
import {
  createConversationsApi,
  type ConversationsApi,
} from './resources/conversations';
import {
  createCustomerBookingsApi,
  type CustomerBookingsApi,
} from './resources/customer-bookings';
import {
  createCustomerProfilesApi,
  type CustomerProfilesApi,
} from './resources/customer-profiles';
import { createHoursApi, type HoursApi } from './resources/hours';
import {
  createImportExportApi,
  type ImportExportApi,
} from './resources/import-export';
import { createInsightsApi, type InsightsApi } from './resources/insights';
import { createPhotosApi, type PhotosApi } from './resources/photos';
import {
  createPublicContentApi,
  type PublicContentApi,
} from './resources/public-content';
import {
  createPublicShopsApi,
  type PublicShopsApi,
} from './resources/public-shops';
import {
  createReassignmentsApi,
  type ReassignmentsApi,
} from './resources/reassignments';
import { createReviewsApi, type ReviewsApi } from './resources/reviews';
import { createServicesApi, type ServicesApi } from './resources/services';
import { createShopsApi, type ShopsApi } from './resources/shops';
import { createStaffApi, type StaffApi } from './resources/staff';
import { createTeamApi, type TeamApi } from './resources/team';
import {
  createTimeBlocksApi,
  type TimeBlocksApi,
} from './resources/time-blocks';

export { ChatClient, type ChatDraft } from './chat/chat-client';
export type { ChatThread } from './chat/chat-thread';
export {
  listThreadRows,
  selectRowState,
  type ThreadRow,
} from './chat/thread-rows';
export type { OutgoingMessage, ThreadState } from './chat/thread-state';
export {
  createAuthorizationHeaders,
  NetworkError,
  type DownloadRequest,
  type HttpAdapter,
} from './http-client';
export {
  LiveConnection,
  type ConnectionEvent,
  type SocketFactory,
} from './live-connection';
export { getRecoveryInterval } from './recovery';
export type { PageLocator } from './resources/public-shops';
export { createSiteApiClient, type SiteApiClient } from './site-client';
export type { UploadFile } from './upload';

export type ApiClient = AccountApi &
  BookingsApi &
  CalendarFeedApi &
  ClassesApi &
  ConversationsApi &
  CustomerBookingsApi &
  CustomerProfilesApi &
  HoursApi &
  ImportExportApi &
  InsightsApi &
  PhotosApi &
  PublicContentApi &
  PublicShopsApi &
  ReassignmentsApi &
  ReviewsApi &
  ServicesApi &
  ShopsApi &
  StaffApi &
  TeamApi &
  TimeBlocksApi;

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);
  return {
    ...createAccountApi(http),
    ...createBookingsApi(http),
    ...createCalendarFeedApi(http),
    ...createClassesApi(http),
    ...createConversationsApi(http),
    ...createCustomerBookingsApi(http),
    ...createCustomerProfilesApi(http),
    ...createHoursApi(http),
    ...createImportExportApi(http),
    ...createInsightsApi(http),
    ...createPhotosApi(http),
    ...createPublicContentApi(http),
    ...createPublicShopsApi(http),
    ...createReassignmentsApi(http),
    ...createReviewsApi(http),
    ...createServicesApi(http),
    ...createShopsApi(http),
    ...createStaffApi(http),
    ...createTeamApi(http),
    ...createTimeBlocksApi(http),
  };
}
