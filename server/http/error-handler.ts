import { ApiError, createFieldError, MAX_JSON_BODY_BYTES } from '@dayline/core';
import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { reportError } from '../services/errors';

type ErrorBodySender = (
  response: Response,
  apiError: ApiError,
) => Promise<void> | void;

export function createErrorHandler(
  logger: Logger,
  sendBody: ErrorBodySender = sendJsonBody,
): ErrorRequestHandler {
  return (thrownError: Error, request, response, next) => {
    if (response.headersSent) return next(thrownError);

    const { method, path } = request;
    const error = convertExpressError(thrownError);
    const apiError = reportError(logger, error, { method, path });
    if (apiError.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    return sendBody(response.status(apiError.status), apiError);
  };
}

function sendJsonBody(response: Response, apiError: ApiError): void {
  response.json(apiError.toResponse());
}

function convertExpressError(error: Error): Error {
  if (error instanceof ApiError) return error;

  // Express and its body parser give their errors an HTTP status.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new ApiError(
      'payload_too_large',
      `body exceeds the limit of ${MAX_JSON_BODY_BYTES} bytes`,
    );
  }
  if (status < 500) {
    return createFieldError('body', `Malformed request: ${error.message}`);
  }
  return error;
}
