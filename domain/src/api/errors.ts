/**
 * Every refusal's stable code, with its HTTP status. The app translates the codes.
 * 401 and 403 send a person to Sign in, so no business rule uses them.
 */
export const ERROR_STATUS = {
  malformed_request: 400,
  sign_in_required: 401,
  moderators_only: 403,
  not_found: 404,
  link_invalid: 404,
  already_reviewed: 409,
  reviewed_from_another_account: 409,
  key_reused: 409,
  review_blocked: 409,
  address_withdrawn: 409,
  account_suspended: 409,
  too_many_photos: 409,
  proof_locked: 409,
  wrong_status: 409,
  stale_version: 409,
  own_review: 409,
  own_case: 409,
  own_property: 409,
  claimant_has_review: 409,
  claim_needed: 409,
  already_answered: 409,
  already_reported: 409,
  cannot_merge: 409,
  merge_reveals_unit: 409,
  too_many_saved: 409,
  review_deleted: 410,
  link_expired: 410,
  body_too_large: 413,
  photo_too_large: 413,
  too_many_pixels: 413,
  proof_too_large: 413,
  unsupported_media_type: 415,
  not_a_photo: 415,
  not_a_pdf: 415,
  invalid_input: 422,
  wrong_code: 422,
  file_empty: 422,
  photo_damaged: 422,
  apple_refused: 422,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'invalid_characters'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_large'
  | 'too_many'
  | 'invalid_email'
  | 'turkish_letter'
  | 'invalid_code'
  | 'reserved_name'
  | 'not_one_amount'
  | 'not_positive'
  | 'month_in_future'
  | 'end_before_start'
  | 'not_a_later_month'
  | 'currency_required'
  | 'unknown_district'
  | 'other_currency'
  | 'no_street'
  | 'outside_turkey';

export interface FieldError {
  field: string;
  code: FieldErrorCode;
  min?: number;
  max?: number;
  letter?: string;
}

export interface ProblemDetails {
  errors?: FieldError[];
  /** Seconds until a limit lifts. */
  retryAfter?: number;
  /** When no more codes are mailed: the length of the last one sent, which still works. */
  codeLength?: number;
  /** With `already_reviewed`: the review to edit instead. With `cannot_merge`: one to decide first. */
  reviewId?: string;
}

/** An error reply, after RFC 9457. */
export interface Problem extends ProblemDetails {
  type: string;
  title: string;
  status: number;
  code: ErrorCode;
  detail?: string;
}

/** Thrown where a rule says no. The server answers it as a `Problem`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }
}

export const invalidField = (field: string, code: FieldErrorCode = 'invalid'): Refusal =>
  new Refusal('invalid_input', { errors: [{ field, code }] });

export const notFound = (): Refusal => new Refusal('not_found');
