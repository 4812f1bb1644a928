import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthenticated',
  'forbidden',
  'access_code_required',
  'not_found',
  'slot_taken',
  'invalid_transition',
  'setup_incomplete',
  'has_future_bookings',
  'has_bookings',
  'last_owner',
  'already_member',
  'code_taken',
  'payload_too_large',
  'invalid_code',
  'outside_window',
  'booking_not_allowed',
  'review_not_allowed',
  'photo_limit_reached',
  'invalid_file',
  'rate_limited',
  'internal_error',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const HTTP_STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  access_code_required: 403,
  not_found: 404,
  slot_taken: 409,
  invalid_transition: 409,
  setup_incomplete: 409,
  has_future_bookings: 409,
  has_bookings: 409,
  last_owner: 409,
  already_member: 409,
  code_taken: 409,
  payload_too_large: 413,
  invalid_code: 422,
  outside_window: 422,
  booking_not_allowed: 422,
  review_not_allowed: 422,
  photo_limit_reached: 422,
  invalid_file: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
};

export const errorResponseSchema = z.object({
  code: errorCodeSchema,
  message: z.string(),
  fieldErrors: z.record(z.string(), z.array(z.string())).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Technical messages by top-level request field. */
export type FieldErrors = Record<string, string[]>;

interface ApiErrorDetails {
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
}

/** A refusal that the server throws and the API client throws again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors?: FieldErrors;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_CODE[code];
    this.fieldErrors = details.fieldErrors;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    const { code, message, fieldErrors } = this;
    return { code, message, fieldErrors };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Creates the `invalid_request` error for a field that only stored data can refute. */
export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_request', message, {
    fieldErrors: { [field]: [message] },
  });
}
