import { promisify } from 'node:util';
import {
  ApiError,
  createFieldError,
  MAX_JSON_BODY_BYTES,
  PHOTO_LIMITS,
} from '@dayline/core';
import type { Request, Response } from 'express';
import multer from 'multer';

const MAX_TEXT_FIELD_COUNT = 10;

/** The parser decodes bytes that are not UTF-8 to this, and reports no error. */
const REPLACEMENT_CHARACTER = '\uFFFD';

const parseMultipart = promisify(
  multer({
    limits: {
      fileSize: PHOTO_LIMITS.maxBytes,
      fields: MAX_TEXT_FIELD_COUNT,
      fieldSize: MAX_JSON_BODY_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

/** Returns the `file` part and leaves the text fields in `request.body`. */
export async function readMultipartFile(
  request: Request,
  response: Response,
): Promise<Buffer> {
  await parseMultipart(request, response).catch((error: Error) => {
    if (
      error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
    ) {
      throw new ApiError(
        'payload_too_large',
        `file exceeds the limit of ${PHOTO_LIMITS.maxBytes} bytes`,
      );
    }
    throw createFieldError(
      'file',
      `Malformed multipart body: ${error.message}`,
    );
  });
  if (!request.file) {
    throw createFieldError('file', 'file is a required multipart part');
  }
  checkFieldEncoding(request.body);
  return request.file.buffer;
}

function checkFieldEncoding(fields: Record<string, string | string[]>): void {
  for (const [name, value] of Object.entries(fields)) {
    if (value.includes(REPLACEMENT_CHARACTER)) {
      throw createFieldError(
        name,
        `${name} must be encoded in UTF-8, without U+FFFD`,
      );
    }
  }
}
