import { z } from 'zod';
import {
  clientIdSchema,
  idListSchema,
  idSchema,
  labelSchema,
  nameSchema,
  paragraphSchema,
} from '../fields';

const staffFieldsSchema = z.object({
  displayName: nameSchema,
  title: labelSchema,
  bio: paragraphSchema,
  photoId: idSchema.nullable(),
  serviceIds: idListSchema,
  active: z.boolean(),
});

export const staffMemberSchema = staffFieldsSchema.extend({
  id: idSchema,
  shopId: idSchema,
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const updateStaffMemberSchema = staffFieldsSchema.partial();
export type UpdateStaffMemberRequest = z.infer<typeof updateStaffMemberSchema>;

export const createStaffMemberSchema = updateStaffMemberSchema.extend({
  clientId: clientIdSchema.optional(),
  displayName: nameSchema,
});
export type CreateStaffMemberRequest = z.infer<typeof createStaffMemberSchema>;
