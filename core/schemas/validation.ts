/**
 * Schemas carry no messages, because the server and the forms word the same
 * issue differently. A custom check names a `ValidationRule` instead: this
 * module words it for programmers, and each app words it for its users.
 */
import type { z } from 'zod';
import { ApiError, type FieldErrors } from '../errors';
import {
  MAX_DATE,
  MAX_INSIGHTS_RANGE_DAYS,
  MAX_RANGES_PER_WEEKDAY,
  MAX_SLOT_RANGE_DAYS,
  MAX_TIME_BLOCK_HOURS,
  MIN_DATE,
} from '../limits';

const MESSAGE_BY_RULE = {
  storable_text: 'must not contain NUL or a lone surrogate',
  printable_text:
    'must be visible text with no line break or control character',
  email: 'must be an email address',
  phone: 'must contain at least 3 digits',
  timezone: 'must be UTC or an IANA name of the form Area/Location',
  currency: 'must be an upper-case ISO 4217 code',
  country_code: 'must be an upper-case ISO 3166-1 alpha-2 code',
  supported_date: `must lie between ${MIN_DATE} and ${MAX_DATE}`,
  supported_year: 'must lie in the years 1 to 9999',
  date_order: 'must not precede the first date of the range',
  slot_range: `must end a range of at most ${MAX_SLOT_RANGE_DAYS} days`,
  insights_range: `must end a range of at most ${MAX_INSIGHTS_RANGE_DAYS} days`,
  json: 'must be JSON',
  unique_ids: 'must not repeat an id',
  close_after_open: 'must be greater than openMin',
  range_count: `must hold at most ${MAX_RANGES_PER_WEEKDAY} ranges per day`,
  range_overlap: 'must not overlap within a day',
  end_after_start: 'must be later than startAt',
  block_length: `must be at most ${MAX_TIME_BLOCK_HOURS} hours after startAt`,
  shop_only: 'must be omitted unless staffId is null',
  unique_starts: 'must not repeat a staffId, weekday and startMin',
  name_required:
    'is required with customerPhone, customerEmail or customerProfileId',
  reason_required: 'is required for status declined and cancelled_by_shop',
  target_required: 'is required for kind service and staff',
  target_forbidden: 'must be omitted for kind shop',
  content_required: 'must not be empty when photoId is omitted',
  code_characters: 'must hold only ASCII letters, digits and hyphens',
};
export type ValidationRule = keyof typeof MESSAGE_BY_RULE;

const MAX_QUOTED_VALUE_LENGTH = 60;
const MAX_REPORTED_ISSUES = 20;

interface RefinementOptions {
  params: { rule: ValidationRule };
  path?: string[];
}

/** Returns the options of `refine` that report a failure as `rule`, on `field` if given. */
export function reportRule(
  rule: ValidationRule,
  field?: string,
): RefinementOptions {
  return { params: { rule }, path: field ? [field] : [] };
}

/** Returns the rule in a custom issue's `params`, as `reportRule` stored it. */
export function getValidationRule(
  params: { rule?: ValidationRule } | undefined,
): ValidationRule | undefined {
  return params?.rule;
}

/** Parses request input, or throws `invalid_request` naming each parameter and value. */
export function parseRequest<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = String(issue.path[0] ?? 'body');
    const description = describeIssue(issue, getValueAtPath(input, issue.path));
    fieldErrors[field] = [...(fieldErrors[field] ?? []), description];
  }
  const message = Object.values(fieldErrors).flat().join('; ');
  throw new ApiError('invalid_request', message, { fieldErrors });
}

/**
 * Reads the value as the caller sent it. Zod's `issue.input` is the coerced
 * value, or the whole object for a rule over several fields.
 */
function getValueAtPath(input: unknown, path: PropertyKey[]): unknown {
  let value = input;
  for (const key of path) {
    if (typeof value !== 'object' || value === null) break;
    value = Reflect.get(value, key);
  }
  return value;
}

function describeIssue(issue: z.core.$ZodIssue, value: unknown): string {
  const parameter = issue.path.join('.') || 'body';
  const rule = issue.code === 'custom' && getValidationRule(issue.params);
  const requirement = rule ? MESSAGE_BY_RULE[rule] : issue.message;
  if (value === undefined || typeof value === 'object') {
    return `${parameter}: ${requirement}`;
  }
  const text = String(value).slice(0, MAX_QUOTED_VALUE_LENGTH);
  return `${parameter} ${JSON.stringify(text)}: ${requirement}`;
}
