import {
  CONTACT_IMPORT_FIELDS,
  createQueryIntegerSchema,
  getNameKey,
  INTEGER_BOUNDS,
} from '@dayline/core';
import { isEmptyOrNo } from '../cells';
import { readContact, type ImportedContact } from '../contact';
import {
  getText,
  listCells,
  parseText,
  RowError,
  type ImportRow,
} from '../rows';
import { readStartMs, type StartOptions } from './dates/start-reader';
import { readDurationMin } from './terms';

/** The start of a word for a booking that is cancelled or over, in the languages of the header aliases. */
const FINAL_STATUS =
  /(?<!\bnot )\b(?:cancel|cxl|declin|reject|refus|denied|delet|void|expired|refunded|wait(?:ing)?[ -]?list|complete|finished|done|missed|no[ -]?show|did ?no?t (?:show|attend)|(?:ge)?ann?ul|storn|abgesagt|abgelehnt|rechaz|rifiut|disdett|odwo|avbok|avlyst|aflyst)/;

const partySizeSchema = createQueryIntegerSchema(INTEGER_BOUNDS.partySize);

/** Its `notes` become the booking's note. */
export interface BookingEntry extends ImportedContact {
  startMs: number;
  serviceName: string;
  /** Empty for Anyone. */
  staffName: string;
  partySize: number;
  /** Both are null where the service's apply. */
  durationMin: number | null;
  priceMinor: number | null;
}

interface EntryOptions extends StartOptions {
  countryCode: string | null;
  nowMs: number;
  readPriceMinor: (row: ImportRow) => number | null;
  /** Shared by a file's rows, since parsing a phone number is slow and customers repeat. */
  contactCache: Map<string, ImportedContact>;
}

/** Reads a row of a booking list, or skips it. A row that is not upcoming is reported for no other fault. */
export function readBookingEntry(
  row: ImportRow,
  options: EntryOptions,
): BookingEntry {
  requireActiveStatus(row);
  const startMs = readStartMs(row, options);
  if (startMs < options.nowMs) {
    throw new RowError('not_upcoming', 'date', getText(row, 'date'));
  }
  const serviceName = getText(row, 'service');
  if (!serviceName) throw new RowError('missing_value', 'service');
  const { name, phone, email, notes, typedPhone } = readBookingContact(
    row,
    options,
  );
  return {
    rowNumber: row.rowNumber,
    startMs,
    serviceName,
    staffName: getText(row, 'staff'),
    partySize: readPartySize(row),
    durationMin: readDurationMin(row, options),
    priceMinor: options.readPriceMinor(row),
    name,
    phone,
    email,
    notes,
    typedPhone,
  };
}

function requireActiveStatus(row: ImportRow): void {
  const status = getText(row, 'status');
  if (FINAL_STATUS.test(getNameKey(status).replaceAll('_', ' '))) {
    throw new RowError('not_upcoming', 'status', status);
  }
  const cancelled = getText(row, 'cancelled');
  if (!isEmptyOrNo(cancelled)) {
    throw new RowError('not_upcoming', 'cancelled', cancelled);
  }
}

function readBookingContact(
  row: ImportRow,
  { countryCode, contactCache }: EntryOptions,
): ImportedContact {
  const key = JSON.stringify(
    CONTACT_IMPORT_FIELDS.map((field) => listCells(row, field)),
  );
  const contact = contactCache.get(key) ?? readContact(row, countryCode);
  contactCache.set(key, contact);
  return contact;
}

function readPartySize(row: ImportRow): number {
  const text = getText(row, 'partySize').replace(/[.,]00?$/, '');
  return text ? parseText(partySizeSchema, 'partySize', text) : 1;
}
