/** The paths that the server and the booking site both build, relative to `PUBLIC_URL`. */
import type { Photo } from './schemas/shop/photo';

/** A private shop's code travels in this header, so that no URL holds it. */
export const ACCESS_CODE_HEADER = 'X-Access-Code';

export const SOCKET_PATH = '/ws';

export function getPhotoUrls(
  photoId: string,
): Pick<Photo, 'url' | 'thumbnailUrl'> {
  const url = `/photos/${photoId}`;
  return { url, thumbnailUrl: `${url}/thumbnail` };
}

export function getShopPath(slug: string): string {
  return `/book/${slug}`;
}

export function getBookingPath(
  bookingId: string,
  subpage?: 'messages' | 'reschedule' | 'review',
): string {
  const path = `/account/bookings/${bookingId}`;
  return subpage ? `${path}/${subpage}` : path;
}

/** `GET` opens the page, and `POST` unsubscribes. */
export function getUnsubscribePath(unsubscribeToken: string): string {
  return `/unsubscribe/${encodeURIComponent(unsubscribeToken)}`;
}
