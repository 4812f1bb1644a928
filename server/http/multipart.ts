import { promisify } from 'node:util';
import {
  ApiError,
  createFieldError,
  MAX_JSON_BODY_BYTES,
  MAX_UPLOAD_BYTES,
} from '@dayline/core';
import type { Request, Response } from 'express';
import multer from 'multer';

const MAX_TEXT_FIELD_COUNT = 10;

const REPLACEMENT_CHARACTER = '\uFFFD';

const parseMultipart = promisify(
  multer({
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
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
        `file exceeds the limit of ${MAX_UPLOAD_BYTES} bytes`,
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

/** The parser reports no error: it replaces invalid bytes, and decodes an unknown charset to undefined. */
function checkFieldEncoding(fields: NodeJS.Dict<string | string[]>): void {
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined || value.includes(REPLACEMENT_CHARACTER)) {
      throw createFieldError(
        name,
        `${name} must be encoded in UTF-8, without U+FFFD`,
      );
    }
  }
}
