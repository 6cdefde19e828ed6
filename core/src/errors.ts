/** Every `code` that the server can answer with, and its HTTP status. The app words each one. */

export const errorStatus = {
  invalid_request: 400,
  invalid_email: 400,
  password_too_short: 400,
  text_empty: 400,
  text_too_long: 400,
  date_in_future: 400,
  date_too_early: 400,
  date_impossible: 400,
  image_damaged: 400,
  reset_code_invalid: 400,

  unauthorized: 401,
  wrong_credentials: 401,
  google_token_invalid: 401,
  account_deleted: 401,

  forbidden: 403,
  ai_consent_required: 403,

  not_found: 404,
  invite_code_unknown: 404,

  upload_stalled: 408,

  email_taken: 409,
  email_has_password: 409,
  story_conflict: 409,
  story_changed: 409,
  date_conflict: 409,
  library_full: 409,
  campfire_full: 409,
  campfire_closed: 409,
  host_cannot_leave: 409,
  no_photos: 409,

  photo_deleted: 410,

  too_large: 413,
  image_too_large: 413,
  not_a_jpeg: 415,

  too_many_attempts: 429,
  daily_limit_reached: 429,

  internal: 500,
  google_not_configured: 501,
  reflection_failed: 502,
  unavailable: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof errorStatus;
