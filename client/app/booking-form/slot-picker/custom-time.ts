import type { Formatter, StaffMember } from '@dayline/core';
import {
  findAssignee,
  type PartyTerms,
  type PlacementRules,
  type TimedTerms,
} from '../placement/placement';
import { describeRefusal } from '../placement/refusal';
import { listHoursWarnings, type Warning } from '../placement/warnings';

export interface SlotChoice {
  terms: PartyTerms;
  /** Null for Anyone. */
  staffMember: StaffMember | null;
  startAt: string;
  /** What `overrideHours` has to accept; empty for an offered slot. */
  hoursWarnings: Warning[];
}

/** A start that the user brought or picked, which the slots need not offer. */
export type CustomTime = { startAt: string } & (
  { choice: SlotChoice; refusal: null } | { choice: null; refusal: string }
);

/** Gives `timedTerms` to one of `staff`, so that the warnings are about the person who is booked. */
export function checkCustomTime(
  timedTerms: TimedTerms,
  staff: StaffMember[],
  rules: PlacementRules,
  formatter: Formatter,
): CustomTime {
  const { terms, startAt } = timedTerms;
  const staffMember = findAssignee(timedTerms, staff, rules);
  if (staffMember) {
    const placement = { ...timedTerms, staffMember };
    const hoursWarnings = listHoursWarnings(placement, rules, formatter);
    const choice = { terms, staffMember, startAt, hoursWarnings };
    return { startAt, choice, refusal: null };
  }

  const [onlyMember] = staff.length === 1 ? staff : [];
  const refusal =
    onlyMember &&
    describeRefusal(
      { ...timedTerms, staffMember: onlyMember },
      rules.bookings,
      formatter,
    );
  return {
    startAt,
    choice: null,
    refusal: refusal ?? 'Nobody is free at that time.',
  };
}
