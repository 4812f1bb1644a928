import { toPublicReview } from './reviews';
import { listBookableStaff } from './scheduling/staff-choice';
import type { DateHours } from './schemas/calendar/date-hours';
import type { DayOff } from './schemas/calendar/day-off';
import type { HoursRange } from './schemas/calendar/hours';
import type { Photo } from './schemas/shop/photo';
import {
  publicPageSchema,
  type PageAccess,
  type PublicPage,
} from './schemas/shop/public-page';
import type { Rating, Review } from './schemas/shop/review';
import type { Service } from './schemas/shop/service';
import type { Shop } from './schemas/shop/shop';
import type { StaffMember } from './schemas/shop/staff';

export const PAGE_REVIEW_COUNT = 10;

interface ShopContent {
  shop: Shop;
  bookingSettings: PublicPage['bookingSettings'];
  services: Service[];
  staff: StaffMember[];
  hours: Omit<HoursRange, 'id' | 'shopId'>[];
  /** Those that have not ended. */
  daysOff: Pick<DayOff, 'staffId' | 'startDate' | 'endDate'>[];
  /** From today on. */
  dateHours: DateHours[];
  photos: Photo[];
  /** The newest `PAGE_REVIEW_COUNT` visible ones. */
  reviews: Review[];
  rating: Rating;
}

export function getPageAccess(
  shop: Pick<Shop, 'status' | 'visibility'>,
  accessCodes: { active: boolean }[],
): PageAccess {
  if (shop.status !== 'published') return 'unpublished';
  if (shop.visibility === 'public') return 'public';
  return accessCodes.some(({ active }) => active)
    ? 'code_required'
    : 'no_active_code';
}

/** Selects the rows that customers may see. Parsing drops the fields that they may not. */
export function buildPublicPage(content: ShopContent): PublicPage {
  const staff = content.staff.filter(({ active }) => active);
  const services = content.services.flatMap((service) => {
    const staffIds = listBookableStaff(service, staff).map(({ id }) => id);
    const startTimes = service.startTimes.filter(({ staffId }) =>
      staffIds.includes(staffId),
    );
    const hasNoTeacher =
      service.startTimes.length > 0 && startTimes.length === 0;
    if (staffIds.length === 0 || hasNoTeacher) return [];
    return { ...service, staffIds, startTimes };
  });

  function isShown({ id, kind, targetId }: Photo): boolean {
    if (kind === 'shop' || kind === 'work') return true;
    return (
      staff.some((member) => member.id === targetId || member.photoId === id) ||
      services.some((service) => service.id === targetId)
    );
  }

  return publicPageSchema.parse({
    shop: content.shop,
    bookingSettings: content.bookingSettings,
    services,
    staff,
    hours: content.hours.filter(({ staffId }) => staffId === null),
    daysOff: content.daysOff.filter(({ staffId }) => staffId === null),
    dateHours: content.dateHours.filter(({ staffId }) => staffId === null),
    photos: content.photos.filter(isShown),
    reviews: content.reviews.map(toPublicReview),
    rating: content.rating,
  } satisfies PublicPage);
}
