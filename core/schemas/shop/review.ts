import { z } from 'zod';
import { INTEGER_BOUNDS } from '../../limits';
import {
  convertEmptyToNull,
  createIntegerSchema,
  createQueryIntegerSchema,
  idSchema,
  paragraphSchema,
  timestampSchema,
} from '../fields';
import { pageQuerySchema } from '../list';

/** A review as the shop's owners and managers see it. */
export const reviewSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  bookingId: idSchema,
  customerName: z.string(),
  serviceName: z.string(),
  staffName: z.string(),
  rating: createIntegerSchema(INTEGER_BOUNDS.rating),
  text: z.string(),
  hidden: z.boolean(),
  reply: z.string().nullable(),
  repliedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** Of visible reviews only. */
export const ratingSchema = z.object({
  /** Not rounded; null when `count` is 0. */
  average: z.number().nullable(),
  count: z.int(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const reviewSummarySchema = ratingSchema.extend({
  /** Visible reviews per rating, from 5 down to 1. */
  distribution: z.array(z.object({ rating: z.int(), count: z.int() })),
  /** Visible reviews with no reply. */
  unansweredCount: z.int(),
  hiddenCount: z.int(),
});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

export const reviewQuerySchema = pageQuerySchema.extend({
  /** Selects the reviews that the summary's count of the same name covers. */
  state: z.enum(['unanswered', 'hidden']).optional(),
  rating: createQueryIntegerSchema(INTEGER_BOUNDS.rating).optional(),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const createReviewSchema = z.object({
  rating: createIntegerSchema(INTEGER_BOUNDS.rating),
  text: paragraphSchema.optional(),
});
export type CreateReviewRequest = z.infer<typeof createReviewSchema>;

export const updateReviewSchema = z
  .object({
    /** "" and null remove the reply. */
    reply: paragraphSchema.transform(convertEmptyToNull).nullable(),
    hidden: z.boolean(),
  })
  .partial();
export type UpdateReviewRequest = z.infer<typeof updateReviewSchema>;
