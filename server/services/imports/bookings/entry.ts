import {
  createQueryIntegerSchema,
  getNameKey,
  INTEGER_BOUNDS,
} from '@dayline/core';
import { readContact, readTypedPhone, type ImportedContact } from '../contact';
import { getText, parseText, RowError, type ImportRow } from '../rows';
import { readStartMs, type StartOptions } from './dates/start-reader';

/** The start of a word for a booking that is cancelled or over, in the languages of the header aliases. */
const FINAL_STATUS =
  /(?<!\bnot )\b(?:cancel|declin|reject|denied|delet|void|expired|refunded|waitlist|complete|finished|done|missed|no[ -]?show|did ?no?t (?:show|attend)|(?:ge)?ann?ul|storn|abgesagt|odwo|avbok|avlyst|aflyst)/;

const partySizeSchema = createQueryIntegerSchema(INTEGER_BOUNDS.partySize);

/** Its `notes` become the booking's note. */
export interface BookingEntry extends ImportedContact {
  startMs: number;
  serviceName: string;
  /** Empty for Anyone. */
  staffName: string;
  partySize: number;
  typedPhone: string | null;
}

interface EntryOptions extends StartOptions {
  countryCode: string | null;
  nowMs: number;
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
  return {
    startMs,
    serviceName,
    staffName: getText(row, 'staff'),
    partySize: readPartySize(row),
    ...readContact(row, options.countryCode),
    typedPhone: readTypedPhone(row),
  };
}

function readPartySize(row: ImportRow): number {
  const text = getText(row, 'partySize').replace(/[.,]00?$/, '');
  return text ? parseText(partySizeSchema, 'partySize', text) : 1;
}
