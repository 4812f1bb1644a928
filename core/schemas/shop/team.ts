import { z } from 'zod';
import { membershipSchema, ROLES } from '../account';
import { clientIdSchema, idSchema, timestampSchema } from '../fields';

export const INVITE_ROLES = ['manager', 'staff'] as const;

/** A membership as the shop's owners and managers see it, with its user's details. */
export const teamMemberSchema = membershipSchema.extend({
  email: z.string(),
  displayName: z.string(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const updateMembershipSchema = z.object({ role: z.enum(ROLES) });
export type UpdateMembershipRequest = z.infer<typeof updateMembershipSchema>;

export const transferOwnershipSchema = z.object({ membershipId: idSchema });
export type TransferOwnershipRequest = z.infer<typeof transferOwnershipSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  code: z.string(),
  role: z.enum(INVITE_ROLES),
  /** Null makes redeeming create a staff member. */
  staffId: idSchema.nullable(),
  expiresAt: timestampSchema,
  usedBy: idSchema.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const createInviteSchema = z.object({
  clientId: clientIdSchema.optional(),
  role: z.enum(INVITE_ROLES),
  staffId: idSchema.nullish(),
});
export type CreateInviteRequest = z.infer<typeof createInviteSchema>;
