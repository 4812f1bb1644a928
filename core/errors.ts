/** This module imports no schema, which keeps zod out of the booking site's first download. */

const HTTP_STATUS_BY_CODE = {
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
  email_taken: 409,
  payload_too_large: 413,
  invalid_code: 422,
  outside_window: 422,
  cutoff_passed: 422,
  booking_not_allowed: 422,
  review_not_allowed: 422,
  photo_limit_reached: 422,
  invalid_file: 422,
  rate_limited: 429,
  daily_photo_limit_reached: 429,
  internal_error: 500,
  unavailable: 503,
  storage_unavailable: 503,
};

export type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;
// `Object.keys` widens the keys to `string`.
export const ERROR_CODES = Object.keys(HTTP_STATUS_BY_CODE) as ErrorCode[];

export const FILE_PROBLEM_CODES = [
  'empty',
  'unsupported_format',
  'damaged',
  'unknown_encoding',
  'unclosed_quote',
  'missing_columns',
  'ambiguous_dates',
  'too_many_rows',
  'too_many_cells',
] as const;

/** Why an import refuses a whole file. */
export interface FileProblem {
  code: (typeof FILE_PROBLEM_CODES)[number];
  rowNumber?: number;
}

export interface ErrorResponse {
  code: ErrorCode;
  message: string;
  fieldErrors?: FieldErrors;
  fileProblem?: FileProblem;
  /** With `booking_not_allowed`, the number of upcoming bookings that the customer has reached. */
  limit?: number;
}

/** Technical messages by top-level request field. */
export type FieldErrors = Record<string, string[]>;

interface ApiErrorDetails {
  fieldErrors?: FieldErrors;
  fileProblem?: FileProblem;
  limit?: number;
  retryAfterSeconds?: number;
}

/** A refusal that the server throws and the API client throws again. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fieldErrors?: FieldErrors;
  readonly fileProblem?: FileProblem;
  readonly limit?: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUS_BY_CODE[code];
    this.fieldErrors = details.fieldErrors;
    this.fileProblem = details.fileProblem;
    this.limit = details.limit;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    const { code, message, fieldErrors, fileProblem, limit } = this;
    return { code, message, fieldErrors, fileProblem, limit };
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Tells whether the server refused the request, so that sending it again would not help. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

/** Creates the `invalid_request` error for a field that only stored data can refute. */
export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_request', message, {
    fieldErrors: { [field]: [message] },
  });
}
