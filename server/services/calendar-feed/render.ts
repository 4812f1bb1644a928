/**
 * Writes the lines itself: ical-generator creates a TextEncoder for each character
 * that it folds, which blocks the process for over 200 ms per 1,000 events.
 */
import { escape } from 'ical-generator';
import { toSingleLine } from '../../emails/single-line';
import type { FeedEvent } from './events';

const REFRESH_INTERVAL = 'PT15M';
const MS_PER_SECOND = 1000;

/** RFC 5545, section 3.1 */
const MAX_LINE_BYTES = 75;

/** A SEQUENCE is the seconds since this instant, which fit its 31 bits until 2088. */
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

export function renderFeed(shopName: string, events: FeedEvent[]): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dayline//Schedule//EN',
    `NAME:${escapeText(shopName)}`,
    `X-WR-CALNAME:${escapeText(shopName)}`,
    `REFRESH-INTERVAL;VALUE=DURATION:${REFRESH_INTERVAL}`,
    `X-PUBLISHED-TTL:${REFRESH_INTERVAL}`,
    ...events.flatMap(listEventLines),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}

function listEventLines(event: FeedEvent): string[] {
  const sequenceMs = Date.parse(event.revisedAt) - SEQUENCE_EPOCH_MS;
  const description = event.descriptionLines.map(escapeText).join('\\n');
  return [
    'BEGIN:VEVENT',
    `UID:${event.uid}`,
    `SEQUENCE:${Math.floor(sequenceMs / MS_PER_SECOND)}`,
    `DTSTAMP:${formatDateTime(event.revisedAt)}`,
    `DTSTART:${formatDateTime(event.startAt)}`,
    `DTEND:${formatDateTime(event.endAt)}`,
    `SUMMARY:${escapeText(event.title)}`,
    ...(description ? [`DESCRIPTION:${description}`] : []),
    `STATUS:${event.isTentative ? 'TENTATIVE' : 'CONFIRMED'}`,
    'END:VEVENT',
  ];
}

/** `escape` passes control characters through. */
function escapeText(text: string): string {
  return escape(toSingleLine(text), false);
}

/** Converts 2027-01-08T18:00:00.000Z to 20270108T180000Z. */
function formatDateTime(timestamp: string): string {
  return timestamp.replace(/[-:]|\.\d+/g, '');
}

/** Breaks `line` between characters. Each continuation starts with a space. */
function foldLine(line: string): string {
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) return line;
  let foldedLine = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = Buffer.byteLength(character);
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      byteCount = 1;
    }
    foldedLine += character;
    byteCount += characterBytes;
  }
  return foldedLine;
}
