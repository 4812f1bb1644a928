import type { ImportField, SkippedRow } from '@dayline/core';
import { getFieldNoun } from './fields';

type TextByField = Partial<Record<ImportField, string>>;

/** Each text follows the cell's value in quotation marks. */
const PREDICATES: Partial<Record<SkippedRow['code'], TextByField>> = {
  invalid_value: {
    name: "has letters we can't read.",
    phone: "isn't a complete phone number.",
    email: "isn't an email address.",
    blocked: 'should be Yes or No in the Blocked column.',
    date: "isn't a date we can read. It needs a year, and the day and month in the same order as the other rows.",
    time: "isn't a time we can read, or the clocks skip it that day.",
    endTime: "isn't a time from 5 minutes to 8 hours after the start.",
    duration: "isn't a duration from 5 minutes to 8 hours, such as 45 min.",
    partySize: "isn't a number of people that this service takes.",
    price: "isn't a price we can read. Write it like 45 or 45.50.",
  },
  unknown_name: {
    service:
      "isn't one of your services. Add it in the Shop tab, or change the name in the file.",
    staff: "isn't on your team.",
  },
  ambiguous_name: {
    name: 'matches more than one customer. Add a phone number or email address.',
    service: 'matches more than one of your services.',
    staff: 'matches more than one person on your team.',
  },
  ambiguous_time: { time: 'needs am or pm.' },
  not_bookable: {
    service: 'is turned off, or nobody performs it.',
    staff: "is inactive, or doesn't perform this service.",
  },
};

/** False for a row that was never a customer or an upcoming booking. */
export function needsFix({ code }: SkippedRow): boolean {
  return code !== 'not_upcoming' && code !== 'header_or_total';
}

/** Puts first the rows that need a fix, which years of past bookings would hide. */
export function sortSkippedRows(rows: SkippedRow[]): SkippedRow[] {
  return [...rows.filter(needsFix), ...rows.filter((row) => !needsFix(row))];
}

/** Words the reason for a skipped row as one or two sentences. */
export function describeSkippedRow(row: SkippedRow): string {
  const predicate = row.field && PREDICATES[row.code]?.[row.field];
  return predicate && row.value
    ? `“${row.value}” ${predicate}`
    : describeCode(row);
}

function describeCode({ code, field, value }: SkippedRow): string {
  const noun = field ? getFieldNoun(field) : 'row';
  switch (code) {
    case 'missing_value':
      return `The ${noun} is missing.`;
    case 'invalid_value':
      return `We can't read the ${noun}.`;
    case 'value_too_long':
      return `The ${noun} is too long.`;
    case 'extra_cells':
      return 'It has more cells than the file has columns. Look for a stray comma or semicolon.';
    case 'header_or_total':
      return 'It looks like a heading or a total.';
    case 'unknown_name':
      return `We can't find the ${noun}.`;
    case 'ambiguous_name':
      return `The ${noun} has more than one match.`;
    case 'ambiguous_time':
      return `The ${noun} needs am or pm.`;
    case 'not_bookable':
      return `The ${noun} can't be booked.`;
    case 'not_upcoming':
      if (field === 'cancelled') return 'It was cancelled.';
      return field === 'status'
        ? `It's marked “${value}”, so it isn't upcoming.`
        : "It's in the past.";
    case 'slot_taken':
      return 'That time is already taken by another booking.';
  }
}
