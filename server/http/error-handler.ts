import { ApiError, createFieldError, MAX_JSON_BODY_BYTES } from '@dayline/core';
import type { ErrorRequestHandler, Response } from 'express';
import { getRequestLog } from '../logging/request-log';
import { reportError } from '../services/errors';
import { getRoutePattern } from './request-logging';

/** The asset handler sets these for its file before it can refuse a Range or If-Match header. */
const FILE_HEADERS = ['Content-Encoding', 'Content-Type', 'ETag'];

type ErrorBodySender = (
  response: Response,
  apiError: ApiError,
) => Promise<void> | void;

export function createErrorHandler(
  sendBody: ErrorBodySender = sendJsonBody,
): ErrorRequestHandler {
  return (thrownError: Error, request, response, next) => {
    const requestLog = getRequestLog(request);
    const apiError = reportError(
      requestLog.logger,
      convertExpressError(thrownError),
      { method: request.method, route: getRoutePattern(request) },
    );
    requestLog.errorCode = apiError.code;
    if (response.headersSent) {
      response.destroy();
      // Given the error, Express would print it as plain text.
      return next('router');
    }

    for (const name of FILE_HEADERS) response.removeHeader(name);
    response.set('Cache-Control', 'no-store');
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
