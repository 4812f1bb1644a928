/** A row's own duration and price, which replace those of its service. */
import {
  getDecimalCount,
  INTEGER_BOUNDS,
  MINUTES_PER_HOUR,
  parsePrice,
  type Bounds,
  type ImportField,
} from '@dayline/core';
import { getText, RowError, type ImportRow } from '../rows';
import { readEnd, type ParsedStarts } from './dates/start-reader';

/** "1:30" or "01:30:00" */
const CLOCK_DURATION = /^(\d\d?):([0-5]\d)(?::00)?$/;

/** "90", "90min", "1h30" or "1.5hours" */
const UNIT_DURATION =
  /^(?:(\d+(?:\.\d+)?)(?:h[a-z]*|std)\.?)?(?:(\d+)(?:\.0+)?(?:m|min[a-z]*\.?)?)?$/;

/** "1,250.00" or "1.250,00". With no decimals after it, "1,250" can be 1.25. */
const GROUPED_PRICE = /^\d{1,3}(?:([.,])\d{2,3})+(?!\1)[.,]\d+$/;
const GROUPED_INTEGER = /^\d{1,3}(?:([.,])\d{3})+$/;

/** Returns null if `row` has neither an end nor a duration. */
export function readDurationMin(
  row: ImportRow,
  starts: ParsedStarts,
): number | null {
  const bounds = INTEGER_BOUNDS.durationMin;
  const end = readEnd(row, starts);
  if (end) return requireInBounds(end.durationMin, bounds, 'endTime', end.text);
  const text = getText(row, 'duration').normalize('NFKC');
  if (!text) return null;
  return requireInBounds(parseDuration(text), bounds, 'duration', text);
}

/** The reader returns null for a row with no price, and skips one that names another currency. */
export function createPriceReader(
  currency: string,
): (row: ImportRow) => number | null {
  const symbol = getCurrencySymbol(currency);
  return (row) => {
    const text = getText(row, 'price').normalize('NFKC');
    if (!text) return null;
    const amountText = text.replace(currency, '').replace(symbol, '');
    return requireInBounds(
      parseAmount(amountText.replace(/[\s'’]/g, ''), currency),
      INTEGER_BOUNDS.priceMinor,
      'price',
      text,
    );
  };
}

function parseDuration(text: string): number | null {
  const compactText = text.toLowerCase().replace(/\s/g, '').replace(',', '.');
  const match =
    CLOCK_DURATION.exec(compactText) ?? UNIT_DURATION.exec(compactText);
  if (!match) return null;
  const [, hours = 0, minutes = 0] = match;
  return Math.round(Number(hours) * MINUTES_PER_HOUR) + Number(minutes);
}

function parseAmount(text: string, currency: string): number | null {
  const [, groupSeparator = ''] =
    GROUPED_PRICE.exec(text) ??
    (getDecimalCount(currency) === 0 ? GROUPED_INTEGER.exec(text) : null) ??
    [];
  const ungroupedText = text.replaceAll(groupSeparator, '');
  return parsePrice(ungroupedText.replace(/[.,]00?$/, ''), currency);
}

function getCurrencySymbol(currency: string): string {
  const parts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).formatToParts(0);
  return parts.find(({ type }) => type === 'currency')?.value ?? currency;
}

function requireInBounds(
  value: number | null,
  { min, max }: Bounds,
  field: ImportField,
  text: string,
): number {
  if (value === null || value < min || value > max) {
    throw new RowError('invalid_value', field, text);
  }
  return value;
}
