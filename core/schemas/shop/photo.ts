import { z } from 'zod';
import {
  clientIdSchema,
  idSchema,
  lineSchema,
  timestampSchema,
} from '../fields';
import { reportRule } from '../validation';

export const PHOTO_KINDS = ['shop', 'service', 'staff', 'work'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export const photoSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** The service for kind `service`; the staff member for `staff` and, optionally, `work`. */
  targetId: idSchema.nullable(),
  objectKey: z.string(),
  width: z.int(),
  height: z.int(),
  caption: z.string(),
  sortOrder: z.int(),
  createdAt: timestampSchema,
  /** Relative to the server, as is `thumbnailUrl`. */
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoQuerySchema = z.object({
  kind: z.enum(PHOTO_KINDS).optional(),
});
export type PhotoQuery = z.infer<typeof photoQuerySchema>;

/** The text fields of the multipart upload; the image is its `file` part. */
export const uploadPhotoSchema = z
  .object({
    clientId: clientIdSchema.optional(),
    kind: z.enum(PHOTO_KINDS),
    targetId: idSchema.optional(),
    caption: lineSchema.optional(),
  })
  .refine(
    ({ kind, targetId }) => kind === 'shop' || kind === 'work' || targetId,
    reportRule('target_required', 'targetId'),
  )
  .refine(
    ({ kind, targetId }) => kind !== 'shop' || !targetId,
    reportRule('target_forbidden', 'targetId'),
  );
export type UploadPhotoRequest = z.infer<typeof uploadPhotoSchema>;

export const updatePhotoSchema = z.object({ caption: lineSchema }).partial();
export type UpdatePhotoRequest = z.infer<typeof updatePhotoSchema>;
