export interface Bounds {
  min: number;
  max: number;
}

/** Inclusive bounds of integer fields, for schemas, forms and database constraints. */
export const INTEGER_BOUNDS = {
  priceMinor: { min: 0, max: 2 ** 31 - 1 },
  durationMin: { min: 5, max: 480 },
  capacity: { min: 1, max: 50 },
  bufferMin: { min: 0, max: 120 },
  partySize: { min: 1, max: 50 },
  weekday: { min: 0, max: 6 },
  openMin: { min: 0, max: 1439 },
  closeMin: { min: 1, max: 1440 },
  leadTimeMin: { min: 0, max: 10_080 },
  advanceDays: { min: 1, max: 365 },
  cancelCutoffHours: { min: 0, max: 168 },
  rating: { min: 1, max: 5 },
  pageSize: { min: 1, max: 200 },
} satisfies Record<string, Bounds>;

/** Inclusive bounds of text fields, in Unicode code points. */
export const LENGTH_BOUNDS = {
  shopName: { min: 2, max: 80 },
  /** The name of a person or a service. */
  name: { min: 1, max: 80 },
  /** A job title, or the label of a day off or an access code. */
  label: { min: 0, max: 80 },
  /** An address, a caption, a note prompt or a search. */
  line: { min: 0, max: 200 },
  /** A description, a bio, a note, a reason, a message, a review or a reply. */
  paragraph: { min: 0, max: 2000 },
  phone: { min: 0, max: 32 },
  email: { min: 0, max: 254 },
  clientId: { min: 1, max: 100 },
  /** The longest holds a name of 4-byte characters. */
  cursor: { min: 0, max: 500 },
  deviceToken: { min: 1, max: 512 },
  accessCode: { min: 6, max: 12 },
  /** An invite or access code as someone enters it. */
  enteredCode: { min: 1, max: 64 },
} satisfies Record<string, Bounds>;

export const DURATION_STEP_MIN = 5;
export const MAX_RANGES_PER_WEEKDAY = 2;
export const MAX_SLOT_RANGE_DAYS = 42;
export const MAX_INSIGHTS_RANGE_DAYS = 731;
/** The length of the date on which the clocks go back. */
export const MAX_TIME_BLOCK_HOURS = 25;
export const MAX_START_TIME_COUNT = 200;
export const MAX_REASSIGNMENT_COUNT = 500;
export const DEFAULT_PAGE_SIZE = 50;
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
export const MAX_JSON_BODY_BYTES = 100 * 1024;
export const MAX_FRAME_BYTES = 64 * 1024;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Upcoming bookings with source `customer`, of one customer at one shop. */
export const MAX_UPCOMING_CUSTOMER_BOOKINGS = 10;

export const PHOTO_LIMITS = {
  maxBytes: MAX_UPLOAD_BYTES,
  maxPixels: 50_000_000,
  maxEdgePx: 2048,
  jpegQuality: 0.8,
  maxCountPerKind: 30,
};

export const IMPORT_LIMITS = {
  maxBytes: MAX_UPLOAD_BYTES,
  /** Rows below the header that are not empty. */
  maxRowCount: 50_000,
};

export const SIGN_IN_CODE = {
  digitCount: 6,
  lifetimeMin: 10,
  maxAttempts: 5,
};

/** The length of an invite code, and of an access code that the server generates. */
export const GENERATED_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
