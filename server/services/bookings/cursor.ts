import {
  createFieldError,
  idSchema,
  timestampSchema,
  toTimestamp,
} from '@dayline/core';
import { z } from 'zod';
import type { BookingSortKey } from '../../models/bookings/bookings';

const cursorPartsSchema = z.tuple([timestampSchema, idSchema]);

export function encodeCursor({ startAt, id }: BookingSortKey): string {
  return Buffer.from(`${startAt} ${id}`).toString('base64url');
}

export function decodeCursor(cursor: string): BookingSortKey {
  const parts = Buffer.from(cursor, 'base64url').toString().split(' ');
  const result = cursorPartsSchema.safeParse(parts);
  if (!result.success) {
    throw createFieldError(
      'cursor',
      `cursor ${JSON.stringify(cursor)}: must be the nextCursor of a previous page`,
    );
  }
  const [startAt, id] = result.data;
  return { startAt: toTimestamp(Date.parse(startAt)), id };
}
