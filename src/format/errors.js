import { MAX_FRIEND_COUNT } from '@quickfire/domain';

const MESSAGES_BY_CODE = {
  offline: 'You’re offline. Check your connection and try again.',
  timeout: 'That took too long. Please try again.',
  rate_limited: 'Too many tries. Please wait a while and try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Please try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  invalid_identity_token: 'That sign-in didn’t work. Try again, or use your e-mail.',
  username_taken: 'That username is taken. Try another.',
  invalid_image: 'That file isn’t a photo we can use.',
  image_too_large: 'A photo can be up to 5 MB and 25 megapixels.',
  user_not_found: 'Nobody has that username. Check the spelling.',
  self_request: 'That’s your own username.',
  already_friends: 'You’re already friends.',
  request_already_sent: 'You’ve already sent them a request.',
  request_already_received: 'They’ve already asked you. Accept their request in Friends.',
  request_declined: 'You can’t send them another request.',
  friend_limit_reached: `One of you has reached the limit of ${MAX_FRIEND_COUNT} friends and requests.`,
  not_found: 'That’s no longer there.',
  purchase_rejected: 'We couldn’t confirm that purchase. Try Restore purchases.',
};

export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error.code] ?? 'Something went wrong. Please try again.';
}
