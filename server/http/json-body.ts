import { isUtf8 } from 'node:buffer';
import { createFieldError, MAX_JSON_BODY_BYTES } from '@dayline/core';
import express, { type RequestHandler } from 'express';

export const parseJsonBody: RequestHandler = express.json({
  limit: MAX_JSON_BODY_BYTES,
  // The decoder would replace each invalid byte, and the damaged text would be stored.
  verify(_request, _response, bytes, charset) {
    if (charset !== 'utf-8' || !isUtf8(bytes)) {
      throw createFieldError('body', 'body must be encoded in UTF-8');
    }
  },
});
