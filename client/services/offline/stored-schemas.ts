/** The API's schemas, with a default for each field that an earlier build did not store. */
import { bookingDetailSchema, serviceSchema } from '@dayline/core';
import { z } from 'zod';

const bookingFields = bookingDetailSchema.shape;
const eventSchema = bookingFields.events.element;

const storedEventSchema = eventSchema.extend({
  fromStaffName: eventSchema.shape.fromStaffName.default(null),
  toStaffName: eventSchema.shape.toStaffName.default(null),
});

export const storedBookingSchema = bookingDetailSchema.extend({
  customerProfileId: bookingFields.customerProfileId.default(null),
  customerSummary: bookingFields.customerSummary.default(null),
  isWalkIn: bookingFields.isWalkIn.default(false),
  overriddenConflicts: bookingFields.overriddenConflicts.default([]),
  events: z.array(storedEventSchema),
});

export const storedServiceSchema = serviceSchema.extend({
  startTimes: serviceSchema.shape.startTimes.default([]),
});
