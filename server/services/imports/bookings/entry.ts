import {
  BOOKING_IMPORT_FIELDS,
  createQueryIntegerSchema,
  getNameKey,
  INTEGER_BOUNDS,
  type ImportField,
} from '@dayline/core';
import { readContact, readTypedPhone, type ImportedContact } from '../contact';
import {
  getText,
  listCells,
  parseText,
  RowError,
  type ImportRow,
} from '../rows';
import { readStartMs, type StartOptions } from './dates/start-reader';

/** The start of a word for a booking that is cancelled or over, in the languages of the header aliases. */
const FINAL_STATUS =
  /(?<!\bnot )\b(?:cancel|declin|reject|denied|delet|void|expired|refunded|waitlist|complete|finished|done|missed|no[ -]?show|did ?no?t (?:show|attend)|(?:ge)?ann?ul|storn|abgesagt|odwo|avbok|avlyst|aflyst)/;

const SLOT_FIELDS: ImportField[] = ['date', 'time', 'service', 'staff'];
const CACHE_KEY_FIELDS = BOOKING_IMPORT_FIELDS.filter(
  (field) => !SLOT_FIELDS.includes(field),
);

const partySizeSchema = createQueryIntegerSchema(INTEGER_BOUNDS.partySize);

/** Its `notes` become the booking's note. */
interface BookingContact extends ImportedContact {
  typedPhone: string | null;
}

export interface BookingEntry extends BookingContact {
  startMs: number;
  serviceName: string;
  /** Empty for Anyone. */
  staffName: string;
  partySize: number;
}

interface EntryOptions extends StartOptions {
  countryCode: string | null;
  nowMs: number;
  /** Shared by a file's rows, since parsing a phone number is slow and customers repeat. */
  contactCache: Map<string, BookingContact>;
}

/** Reads a row of a booking list, or skips it. A row that is not upcoming is reported for no other fault. */
export function readBookingEntry(
  row: ImportRow,
  options: EntryOptions,
): BookingEntry {
  const status = getText(row, 'status');
  if (FINAL_STATUS.test(getNameKey(status).replaceAll('_', ' '))) {
    throw new RowError('not_upcoming', 'status', status);
  }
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
    name,
    phone,
    email,
    notes,
    typedPhone,
  };
}

function readBookingContact(
  row: ImportRow,
  { countryCode, contactCache }: EntryOptions,
): BookingContact {
  const key = JSON.stringify(
    CACHE_KEY_FIELDS.map((field) => listCells(row, field)),
  );
  const contact = contactCache.get(key) ?? {
    ...readContact(row, countryCode),
    typedPhone: readTypedPhone(row),
  };
  contactCache.set(key, contact);
  return contact;
}

function readPartySize(row: ImportRow): number {
  const text = getText(row, 'partySize').replace(/[.,]00?$/, '');
  return text ? parseText(partySizeSchema, 'partySize', text) : 1;
}
