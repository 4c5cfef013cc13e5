const STATUS_BY_CODE = {
  invalid_input: 400,
  invalid_code: 400,
  invalid_identity_token: 400,
  invalid_image: 400,
  self_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  membership_required: 403,
  purchase_rejected: 403,
  not_found: 404,
  user_not_found: 404,
  username_taken: 409,
  already_friends: 409,
  request_already_sent: 409,
  request_already_received: 409,
  request_declined: 409,
  friend_limit_reached: 409,
  image_too_large: 413,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  storage_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, message, { cause, retryAfterSec } = {}) {
    super(message, { cause });
    this.code = code;
    this.statusCode = STATUS_BY_CODE[code];
    this.retryAfterSec = retryAfterSec;
  }
}
