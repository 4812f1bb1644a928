import { z } from 'zod';
import { LENGTH_BOUNDS, MAX_DATE, MIN_DATE, type Bounds } from '../limits';
import { extractDigits, normalizePhone } from '../formats/phone';
import {
  addDays,
  getUtcDate,
  toTimestamp,
  type DateRange,
} from '../time/calendar-date';
import { reportRule } from './validation';

const MIN_PHONE_DIGITS = 3;

/** With the `u` flag a surrogate pair is one code point, so only a lone half matches. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const CONTROL_CHARACTER = /[\p{Cc}\p{Zl}\p{Zp}]/u;
const INVISIBLE_TEXT = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}]+$/u;

/** PostgreSQL refuses NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

function isSupportedDate(date: string): boolean {
  return MIN_DATE <= date && date <= MAX_DATE;
}

/** A start on a supported date of the shop can lie on the date before or after it in UTC. */
function isSupportedTimestamp(timestamp: string): boolean {
  const date = getUtcDate(Date.parse(timestamp));
  return addDays(MIN_DATE, -1) <= date && date <= addDays(MAX_DATE, 1);
}

/** What a browser's email field accepts, except what no email can reach: a leading dot, or a domain with no dot. */
function isEmailAddress(text: string): boolean {
  return z.regexes.html5Email.test(text) && /^[^.].*@.+\./.test(text);
}

/** The check of rule `date_order` for a query, in which either date may be omitted. */
export function hasOrderedDates({ from, to }: Partial<DateRange>): boolean {
  return !from || !to || from <= to;
}

export function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

export function createTextSchema({ min, max }: Bounds): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine(isStorableText, { ...reportRule('storable_text'), abort: true });
}

/** Creates the schema of one line that, unless empty, shows something. */
export function createPrintableTextSchema(bounds: Bounds): z.ZodString {
  return createTextSchema(bounds).refine(
    (text) => !CONTROL_CHARACTER.test(text) && !INVISIBLE_TEXT.test(text),
    reportRule('printable_text'),
  );
}

export function createIntegerSchema({ min, max }: Bounds): z.ZodInt {
  return z.int().min(min).max(max);
}

/** Creates the schema of an integer in a query string, where it arrives as text. */
export function createQueryIntegerSchema({
  min,
  max,
}: Bounds): z.ZodType<number> {
  return z.preprocess(
    // Coercion would read blank text as 0.
    (value) => (String(value).trim() === '' ? NaN : value),
    z.coerce.number().int().min(min).max(max),
  );
}

/** A boolean in a query string, where it arrives as text. */
export const queryBooleanSchema = z.stringbool().meta({ type: 'boolean' });

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.guid().toLowerCase();

export const idListSchema = z
  .array(idSchema)
  .refine(hasUniqueValues, reportRule('unique_ids'))
  .meta({ uniqueItems: true });

/** Makes a create idempotent: a repeat returns the first result. */
export const clientIdSchema = createTextSchema(LENGTH_BOUNDS.clientId);

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(isSupportedDate, reportRule('supported_date'));

/** Converted to UTC with milliseconds, since PostgreSQL refuses some offsets and long fractions. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => toTimestamp(Date.parse(timestamp)));

export const timestampSchema = instantSchema.refine(
  isSupportedTimestamp,
  reportRule('supported_date'),
);

export const nameSchema = createPrintableTextSchema(LENGTH_BOUNDS.name);
export const labelSchema = createPrintableTextSchema(LENGTH_BOUNDS.label);
export const lineSchema = createTextSchema(LENGTH_BOUNDS.line);
export const paragraphSchema = createTextSchema(LENGTH_BOUNDS.paragraph);

const emailTextSchema = createTextSchema(LENGTH_BOUNDS.email).toLowerCase();

export const emailSchema = emailTextSchema
  .refine(isEmailAddress, reportRule('email'))
  .meta({ format: 'email' });

/** An email address that may be left out: "" becomes null. */
export const nullableEmailSchema = emailTextSchema
  .refine((text) => text === '' || isEmailAddress(text), reportRule('email'))
  .transform(convertEmptyToNull)
  .nullable();

/** A phone number, punctuated as typed, that may be left out: "" becomes null. */
export const nullablePhoneSchema = createPrintableTextSchema(
  LENGTH_BOUNDS.phone,
)
  .overwrite(normalizePhone)
  .refine(
    (text) => text === '' || extractDigits(text).length >= MIN_PHONE_DIGITS,
    reportRule('phone'),
  )
  .transform(convertEmptyToNull)
  .nullable();
