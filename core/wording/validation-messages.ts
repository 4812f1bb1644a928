import type { z } from 'zod';
import { MAX_RANGES_PER_WEEKDAY } from '../limits';
import { getValidationRule, type ValidationRule } from '../schemas/validation';

const DEFAULT_MESSAGE = 'Check this and try again.';

const MESSAGE_BY_RULE: Partial<Record<ValidationRule, string>> = {
  storable_text: "This has a character that can't be saved.",
  printable_text: 'This has a hidden character. Type it again.',
  email: 'Enter an email address like name@example.com.',
  phone: 'Enter a phone number, or leave this empty.',
  timezone: 'Choose a time zone.',
  currency: 'Choose a currency.',
  country_code: 'Choose a country.',
  supported_date: 'Choose a date closer to today.',
  date_order: "The last day can't be before the first.",
  close_after_open: 'Closing time must be after opening time.',
  range_count: `A day can have up to ${MAX_RANGES_PER_WEEKDAY} sets of hours.`,
  range_overlap: "Hours on the same day can't overlap.",
  end_after_start: 'The end must be after the start.',
  unique_starts: 'The same class is listed twice.',
  name_required: 'Add a name to save a phone number or email.',
  reason_required: 'Give a reason.',
  code_characters: 'Use only the letters A to Z, numbers and dashes.',
};

/** Words an issue of core's schemas for the message under a form field. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return 'Choose at least one.';
      if (issue.origin !== 'string') return `Enter ${issue.minimum} or more.`;
      return issue.input === ''
        ? "This can't be empty."
        : `Use at least ${issue.minimum} characters.`;
    case 'too_big':
      return issue.origin === 'string'
        ? `Use ${issue.maximum} characters or fewer.`
        : 'Enter a smaller number.';
    case 'invalid_format':
      return issue.format === 'date' ? 'Choose a date.' : DEFAULT_MESSAGE;
    case 'custom': {
      const rule = getValidationRule(issue.params);
      return (rule && MESSAGE_BY_RULE[rule]) ?? DEFAULT_MESSAGE;
    }
    default:
      return DEFAULT_MESSAGE;
  }
}
