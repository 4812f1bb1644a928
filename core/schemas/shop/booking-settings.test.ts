import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import {
  DEFAULT_BOOKING_SETTINGS,
  updateBookingSettingsSchema,
} from './booking-settings';

describe('updateBookingSettingsSchema', () => {
  it('accepts the settings of a new shop', () => {
    expect(
      listIssues(updateBookingSettingsSchema, DEFAULT_BOOKING_SETTINGS),
    ).toEqual([]);
  });

  it('accepts only the five slot steps', () => {
    const steps = Array.from({ length: 121 }, (_, index) => index);

    const acceptedSteps = steps.filter(
      (slotStepMin) =>
        updateBookingSettingsSchema.safeParse({ slotStepMin }).success,
    );

    expect(acceptedSteps).toEqual([5, 10, 15, 30, 60]);
  });

  it('converts a blank note prompt to null', () => {
    const request = updateBookingSettingsSchema.parse({ notePrompt: ' ' });

    expect(request).toEqual({ notePrompt: null });
  });
});
