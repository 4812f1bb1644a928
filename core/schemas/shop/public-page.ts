/** What customers may see. Each schema picks its fields, so a new private field stays private. */
import { z } from 'zod';
import { bookingSettingsSchema } from './booking-settings';
import { dateHoursSchema } from '../calendar/date-hours';
import { dayOffSchema } from '../calendar/day-off';
import { lineSchema } from '../fields';
import { weeklyRangeSchema } from '../calendar/hours';
import { pageQuerySchema } from '../list';
import { photoSchema } from './photo';
import { ratingSchema, reviewSchema } from './review';
import { serviceSchema } from './service';
import { SHOP_CATEGORIES, shopSchema } from './shop';
import { staffMemberSchema } from './staff';

export const slugSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9-]{1,80}$/);

export const publicShopSchema = shopSchema.pick({
  id: true,
  slug: true,
  name: true,
  category: true,
  description: true,
  addressText: true,
  timezone: true,
  currency: true,
  countryCode: true,
  phone: true,
});

export const publicBookingSettingsSchema = bookingSettingsSchema.pick({
  leadTimeMin: true,
  advanceDays: true,
  confirmMode: true,
  cancelCutoffHours: true,
  notePrompt: true,
});

const publicServiceSchema = serviceSchema.pick({
  id: true,
  name: true,
  description: true,
  priceMinor: true,
  durationMin: true,
  capacity: true,
  staffIds: true,
  startTimes: true,
});
export type PublicService = z.infer<typeof publicServiceSchema>;

const publicStaffMemberSchema = staffMemberSchema.pick({
  id: true,
  displayName: true,
  title: true,
  bio: true,
  photoId: true,
});
export type PublicStaffMember = z.infer<typeof publicStaffMemberSchema>;

const publicPhotoSchema = photoSchema.pick({
  id: true,
  kind: true,
  targetId: true,
  width: true,
  height: true,
  caption: true,
  url: true,
  thumbnailUrl: true,
});
export type PublicPhoto = z.infer<typeof publicPhotoSchema>;

export const publicReviewSchema = reviewSchema
  .pick({
    id: true,
    rating: true,
    text: true,
    reply: true,
    repliedAt: true,
    createdAt: true,
  })
  .extend({
    /** First name and initial. */
    reviewerName: z.string(),
  });
export type PublicReview = z.infer<typeof publicReviewSchema>;

export const publicPageSchema = z.object({
  shop: publicShopSchema,
  bookingSettings: publicBookingSettingsSchema,
  /** Those that someone can be booked for, in the shop's order. */
  services: z.array(publicServiceSchema),
  /** Active staff members. */
  staff: z.array(publicStaffMemberSchema),
  /** The shop's own week. */
  hours: z.array(weeklyRangeSchema),
  /** The shop's own days off that have not ended. */
  daysOff: z.array(dayOffSchema.pick({ startDate: true, endDate: true })),
  /** The shop's own hours for single dates, from today on. */
  dateHours: z.array(dateHoursSchema.pick({ date: true, ranges: true })),
  /** The first of kind `shop` is the cover. */
  photos: z.array(publicPhotoSchema),
  /** The newest visible reviews. */
  reviews: z.array(publicReviewSchema),
  rating: ratingSchema,
});
export type PublicPage = z.infer<typeof publicPageSchema>;

const PAGE_ACCESS_STATES = [
  'public',
  'code_required',
  'no_active_code',
  'unpublished',
] as const;
export type PageAccess = (typeof PAGE_ACCESS_STATES)[number];

export const shopPreviewSchema = z.object({
  access: z.enum(PAGE_ACCESS_STATES),
  /** What a customer with access would see. */
  page: publicPageSchema,
  /** The absolute address of the page on the booking site. */
  bookingUrl: z.string(),
});
export type ShopPreview = z.infer<typeof shopPreviewSchema>;

export const shopSearchQuerySchema = pageQuerySchema.extend({
  /** Part of the shop's name or address, or of a service's name. */
  q: lineSchema.optional(),
  category: z.enum(SHOP_CATEGORIES).optional(),
});
export type ShopSearchQuery = z.infer<typeof shopSearchQuerySchema>;

export const shopListingSchema = publicShopSchema
  .pick({ id: true, slug: true, name: true, category: true, addressText: true })
  .extend({ cover: publicPhotoSchema.nullable(), rating: ratingSchema });
export type ShopListing = z.infer<typeof shopListingSchema>;
