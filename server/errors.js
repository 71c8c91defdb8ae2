/** Every error that the API gives, as `code: [HTTP status, English message]`. Clients translate by code. */
export const ERRORS = {
  bad_request: [400, "The request could not be read."],
  // A refused value goes out under the more exact problem code from core/validation.js, where there is one.
  value_invalid: [422, "A value is not valid."],
  body_too_large: [413, "The request is too large."],
  not_found: [404, "There is no such record or address."],
  disk_full: [507, "The server's disk is full, so nothing was saved. Free some space and try again."],
  storage_limit: [507, "This account has used up its storage. Delete bundles, or ask whoever runs the server."],
  unavailable: [503, "The server cannot do this just now. Try again shortly."],
  internal: [500, "Something went wrong on the server."],

  unauthenticated: [401, "Sign in to continue."],
  wrong_credentials: [401, "The e-mail address or the password is wrong."],
  wrong_password: [401, "The current password is wrong."],
  user_deactivated: [401, "This user has been deactivated. Ask your supervisor."],
  too_many_attempts: [429, "Too many wrong attempts. Wait a few minutes and try again."],
  signup_closed: [403, "This server takes no new accounts. Ask your supervisor for an invite."],
  too_many_signups: [429, "Too many accounts have been created lately. Try again in an hour."],
  password_weak: [422, "This password is too easy to guess. Try a few unrelated words."],
  reset_code_invalid: [422, "This code is wrong, used or expired, or is for another e-mail address."],
  email_taken: [409, "This e-mail address already has a user. Sign in instead."],
  invite_invalid: [
    422,
    "This invite code is unknown, used or revoked. Check it, or ask your supervisor for a new one.",
  ],
  invite_expired: [422, "This invite code has expired. Ask your supervisor for a new one."],

  supervisor_only: [403, "Only the supervisor can do this."],
  supervisor_must_transfer: [409, "Transfer the supervisor role before deactivating yourself."],
  user_inactive: [409, "A deactivated user cannot become the supervisor."],
  reset_not_allowed: [409, "A reset code can be made only for an active measurer."],
  already_supervisor: [409, "You are already the supervisor."],

  forbidden: [403, "You do not have the right to do this to this measurement."],
  locked: [403, "This measurement is locked."],
  wrong_status: [409, "The measurement's status does not allow this."],
  attempts_exhausted: [409, "This photo has been analysed as often as allowed. Retake it."],
  no_boards: [422, "A bundle needs at least one board."],
  too_many_boards: [422, "The bundle has too many boards to be submitted."],
  no_scale: [422, "Nothing in this photo gives a scale, so boards cannot be measured. Retake it."],
  comment_required: [422, "A redo request needs a comment."],
  version_conflict: [409, "Changed by someone else — reload"],
  bundle_code_taken: [409, "Another bundle already has this bundle code."],
  id_taken: [409, "This id is already in use."],
  measurement_deleted: [409, "This measurement was uploaded before, and has since been deleted."],
  unknown_user: [422, "The user who made this measurement does not belong to this account."],
  invalid_cursor: [
    422,
    "This cursor is not from this server, or is from before it was restored. Start again without one.",
  ],

  shipped: [409, "This bundle has been shipped. Undo the shipping of its load first."],
  load_shipped: [409, "This load has been shipped. Undo the shipping first."],
  load_empty: [409, "A load needs at least one bundle to be shipped."],
  // The bundles' names follow these three.
  unknown_bundle: [422, "This account has no such bundle"],
  already_on_load: [409, "Already on another load"],
  not_in_stock: [409, "Neither submitted nor locked"],

  api_key_invalid: [401, "The API key is missing, wrong or revoked. Send it as: Authorization: Bearer KEY"],
  webhook_url_private: [
    422,
    "The webhook address is on a private network, which this server's operator has not allowed.",
  ],

  photo_missing: [422, "The request has no file named photo."],
  photo_empty: [422, "The photo is empty."],
  photo_unreadable: [422, "The photo cannot be read."],
  photo_too_many_pixels: [422, "The photo has too many pixels."],
  photo_too_large: [413, "The photo is too large."],
};

/** A refusal meant for the client. `details` join the reply's body, and may replace its `message`. */
export class ApiError extends Error {
  constructor(code, details = {}) {
    const [status, message] = ERRORS[code];
    super(details.message ?? message);
    this.status = status;
    this.code = code;
    this.body = { code, message, ...details };
  }
}
