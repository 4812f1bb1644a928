/** One shop's record of a person. Only the team sees it. */
import { z } from 'zod';
import {
  clientIdSchema,
  idSchema,
  lineSchema,
  nameSchema,
  nullableEmailSchema,
  nullablePhoneSchema,
  paragraphSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../fields';
import { pageQuerySchema } from '../list';

export const customerProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** In E.164 where it parses, and otherwise as typed. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string(),
  blocked: z.boolean(),
  createdAt: timestampSchema,
  /** The number of completed bookings. */
  visitCount: z.int(),
  lastVisitAt: timestampSchema.nullable(),
  /** The median of the last 5 gaps between visit days. Null unless the customer is a regular, with at least 3 such days. */
  usualIntervalDays: z.int().nullable(),
  /** The end of the usual interval after the last visit. Null before then, with an upcoming booking, or if `blocked`. */
  dueSince: timestampSchema.nullable(),
});
export type CustomerProfile = z.infer<typeof customerProfileSchema>;

export const customerProfileDetailSchema = customerProfileSchema.extend({
  /** The total price of the completed bookings. */
  spentMinor: z.int(),
  noShowCount: z.int(),
  upcomingCount: z.int(),
  /** Both are those of the last visit, or else of the latest booking. */
  lastServiceId: idSchema.nullable(),
  lastStaffId: idSchema.nullable(),
});
export type CustomerProfileDetail = z.infer<typeof customerProfileDetailSchema>;

export const customerProfileQuerySchema = pageQuerySchema.extend({
  /** Words in any order, each a part of the name, the phone number or the email address. */
  q: lineSchema.optional(),
  /** `true` selects the profiles that have `dueSince`, the latest first. */
  due: queryBooleanSchema.optional(),
});
export type CustomerProfileQuery = z.infer<typeof customerProfileQuerySchema>;

export const customerProfileFieldsSchema = z.object({
  name: nameSchema,
  phone: nullablePhoneSchema.optional(),
  email: nullableEmailSchema.optional(),
  notes: paragraphSchema.optional(),
  blocked: z.boolean().optional(),
});

export const createCustomerProfileSchema = customerProfileFieldsSchema.extend({
  clientId: clientIdSchema.optional(),
});
export type CreateCustomerProfileRequest = z.infer<
  typeof createCustomerProfileSchema
>;

export const updateCustomerProfileSchema =
  customerProfileFieldsSchema.partial();
export type UpdateCustomerProfileRequest = z.infer<
  typeof updateCustomerProfileSchema
>;

export const mergeCustomerProfilesSchema = z.object({ duplicateId: idSchema });
export type MergeCustomerProfilesRequest = z.infer<
  typeof mergeCustomerProfilesSchema
>;
