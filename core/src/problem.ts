/** The HTTP status of each error code. */
export const problemStatus = {
  invalid: 400,
  note_required: 400,
  unauthenticated: 401,
  bad_credentials: 401,
  forbidden: 403,
  bad_setup_code: 403,
  wrong_password: 403,
  not_found: 404,
  overlap: 409,
  already_decided: 409,
  duplicate: 409,
  shift_in_exchange: 409,
  shift_clash: 409,
  type_in_use: 409,
  has_reports: 409,
  last_admin: 409,
  not_saved: 409,
  too_large: 413,
  no_working_days: 422,
  insufficient_balance: 422,
  no_approver: 422,
  date_out_of_range: 422,
  shift_started: 422,
  bad_photo: 422,
  too_many_attempts: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof problemStatus;

/** Why something was refused. The message is fit to show to the user. */
export interface Problem {
  code: ProblemCode;
  message: string;
  field?: string;
}

export type Outcome<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: Problem };
