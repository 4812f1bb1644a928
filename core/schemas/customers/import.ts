import { z } from 'zod';
import { IMPORT_LIMITS } from '../../limits';
import {
  createQueryIntegerSchema,
  queryBooleanSchema,
  timestampSchema,
} from '../fields';
import { reportRule } from '../validation';

export const CONTACT_IMPORT_FIELDS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'email',
  'notes',
] as const;

/** `profileId` is the id column of Dayline's own export. */
export const CUSTOMER_IMPORT_FIELDS = [
  ...CONTACT_IMPORT_FIELDS,
  'blocked',
  'profileId',
] as const;
export type CustomerImportField = (typeof CUSTOMER_IMPORT_FIELDS)[number];

/** A `date` column may also hold the time. */
export const BOOKING_IMPORT_FIELDS = [
  'date',
  'time',
  'endTime',
  'duration',
  'service',
  'staff',
  ...CONTACT_IMPORT_FIELDS,
  'partySize',
  'price',
  'status',
  'cancelled',
] as const;
export type BookingImportField = (typeof BOOKING_IMPORT_FIELDS)[number];

export type ImportField = CustomerImportField | BookingImportField;

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const importFieldSchema = z.enum([
  ...CUSTOMER_IMPORT_FIELDS,
  ...BOOKING_IMPORT_FIELDS,
]);

/** Leaves out the columns that are not imported, or gives them a null `field`. */
export type ColumnMapping = { index: number; field: ImportField | null }[];

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', ...reportRule('json') });
    return z.NEVER;
  }
}

function createMappingSchema(
  fields: readonly ImportField[],
): z.ZodType<ColumnMapping, string> {
  const columnSchema = z.object({
    index: z.int().min(0),
    field: z.enum(fields).nullable(),
  });
  return z
    .string()
    .transform(parseJson)
    .pipe(z.array(columnSchema))
    .describe(
      `A JSON array of { index, field }, such as the columns of a response. field is null or one of ${fields.join(', ')}`,
    );
}

const importOptionsSchema = z.object({
  /** `true` reports the result and stores nothing. */
  dryRun: queryBooleanSchema.optional(),
  /** 0 for a file with no header. If omitted, the server finds the header. */
  headerRowNumber: createQueryIntegerSchema({
    min: 0,
    max: IMPORT_LIMITS.maxRowCount,
  }).optional(),
});

/** The text fields of the multipart upload; the CSV or XLSX file is its `file` part. */
export const importCustomersSchema = importOptionsSchema.extend({
  columns: createMappingSchema(CUSTOMER_IMPORT_FIELDS).optional(),
});
export type ImportCustomersRequest = z.infer<typeof importCustomersSchema>;

export const importBookingsSchema = importOptionsSchema.extend({
  columns: createMappingSchema(BOOKING_IMPORT_FIELDS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type ImportBookingsRequest = z.infer<typeof importBookingsSchema>;

const importColumnSchema = z.object({
  /** From 0. */
  index: z.int(),
  /** Empty where the file has none. */
  header: z.string(),
  /** Null for a column that is not imported. */
  field: importFieldSchema.nullable(),
  /** The first few values that are not empty. */
  examples: z.array(z.string()),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const skippedRowSchema = z.object({
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: z.int(),
  /** The start of the text in the row's name columns, valid or not; null if they are empty. */
  name: z.string().nullable(),
  code: z.enum([
    'missing_value',
    'invalid_value',
    'value_too_long',
    'extra_cells',
    'header_or_total',
    'unknown_name',
    'ambiguous_name',
    'ambiguous_time',
    'not_bookable',
    'not_upcoming',
    'slot_taken',
  ]),
  /** The field at fault and the start of its text; both null where it is the whole row. */
  field: importFieldSchema.nullable(),
  value: z.string().nullable(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** Each row that is not empty counts once: as created, updated, unchanged or skipped. */
const importResultSchema = z.object({
  columns: z.array(importColumnSchema),
  headerRowNumber: z.int(),
  /** The required fields that no column holds. With any, a dry run reads no rows, and an import is refused. */
  missingFields: z.array(importFieldSchema),
  /** An import reads one sheet of a workbook. These are the others that are not empty. */
  ignoredSheetNames: z.array(z.string()).optional(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  skippedRows: z.array(skippedRowSchema),
  /** The rows that an email address matched to a profile with another name. */
  nameMismatches: z.array(
    z.object({ rowNumber: z.int(), name: z.string(), profileName: z.string() }),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const customerImportResultSchema = importResultSchema.extend({
  /** The first few rows that are not skipped, as they were read. */
  previewRows: z.array(
    z.object({
      rowNumber: z.int(),
      name: z.string(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
      notes: z.string(),
    }),
  ),
});
export type CustomerImportResult = z.infer<typeof customerImportResultSchema>;

export const bookingImportResultSchema = importResultSchema.extend({
  /** The first few rows that are not skipped, as they were read. */
  previewRows: z.array(
    z.object({
      rowNumber: z.int(),
      customerName: z.string(),
      serviceName: z.string(),
      staffName: z.string(),
      startAt: timestampSchema,
    }),
  ),
  /**
   * A date of a file that does not settle its day and month order, with both readings.
   * Until `dateOrder` is sent, a dry run reads no rows, and an import is refused.
   */
  ambiguousDate: z
    .object({
      rowNumber: z.int(),
      text: z.string(),
      dayFirst: z.iso.date(),
      monthFirst: z.iso.date(),
    })
    .nullable(),
});
export type BookingImportResult = z.infer<typeof bookingImportResultSchema>;
