import { z } from 'zod';
import { SIGN_IN_CODE } from '../limits';
import { emailSchema, idSchema, nameSchema, timestampSchema } from './fields';
import { SHOP_STATUSES } from './shop/shop';

export const ROLES = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until the user gives a name. */
  displayName: z.string(),
  /** Whether the user, as a team member, is emailed about bookings, messages and reviews. */
  emailNotifications: z.boolean(),
  /** Whether the user, as a customer, is emailed reminders and review invitations. */
  reminderEmails: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sendCodeSchema = z.object({ email: emailSchema });
export type SendCodeRequest = z.infer<typeof sendCodeSchema>;

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE.digitCount).regex(/^\d+$/),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const updateUserSchema = userSchema
  .pick({ emailNotifications: true, reminderEmails: true })
  .extend({ displayName: nameSchema })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

export const membershipSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  staffId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

/** A membership as Shop picker lists it. */
export const membershipSummarySchema = membershipSchema.extend({
  shopName: z.string(),
  shopStatus: z.enum(SHOP_STATUSES),
  /** Pending bookings that this member may see. */
  pendingCount: z.int(),
  /** Conversations that this member may see and that have an unread message. */
  unreadConversationCount: z.int(),
});
export type MembershipSummary = z.infer<typeof membershipSummarySchema>;
