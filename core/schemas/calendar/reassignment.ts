import { z } from 'zod';
import { MAX_REASSIGNMENT_COUNT } from '../../limits';
import { bookingSchema } from '../booking';
import {
  dateSchema,
  hasOrderedDates,
  hasUniqueValues,
  idSchema,
} from '../fields';
import { reportRule } from '../validation';

export const reassignmentQuerySchema = z
  .object({ staffId: idSchema, from: dateSchema, to: dateSchema })
  .refine(hasOrderedDates, reportRule('date_order', 'to'));
export type ReassignmentQuery = z.infer<typeof reassignmentQuerySchema>;

const assignmentSchema = z.object({
  bookingId: idSchema,
  /** Null leaves the booking with its staff member. */
  staffId: idSchema.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const freeColleagueSchema = z.object({
  staffId: idSchema,
  /** Before the colleague takes any other group. */
  availableSeats: z.int(),
});
export type FreeColleague = z.infer<typeof freeColleagueSchema>;

const coverGroupSchema = z.object({
  /** One booking, or the attendees of one class. */
  bookings: z.array(bookingSchema),
  colleagues: z.array(freeColleagueSchema),
});

export const coverProposalSchema = z.object({
  /** Ordered by `startAt`, as are `groups`. */
  assignments: z.array(assignmentSchema),
  groups: z.array(coverGroupSchema),
  /** The dates hold more bookings than one request can reassign, and the later ones are left out. */
  isTruncated: z.boolean(),
});
export type CoverProposal = z.infer<typeof coverProposalSchema>;

export const reassignmentSchema = z.object({
  assignments: z
    .array(assignmentSchema)
    .max(MAX_REASSIGNMENT_COUNT)
    .refine(
      (assignments) =>
        hasUniqueValues(assignments.map(({ bookingId }) => bookingId)),
      reportRule('unique_ids'),
    ),
});
export type ReassignmentRequest = z.infer<typeof reassignmentSchema>;
