import type { Problem } from '@fruit-auction/contract';

export default {
  errors: {
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    unexpected: 'Something went wrong on our side. Please try again.',
    signed_out: 'You have been signed out.',
    unauthorised: 'Please sign in again.',
    forbidden: 'Your account is not allowed to do this.',
    not_found: 'This does not exist, or is no longer available.',
    rate_limited: 'Too many tries. Wait a little, then try again.',
    busy: 'The server is busy. Please try again.',
    idempotency_mismatch: 'This was already sent with different details.',
  },
  problems: {
    required: 'This is required',
    invalid: 'This is not valid',
    not_a_number: 'Enter a number',
    not_whole: 'Enter a whole number',
    misplaced_comma: 'A comma is out of place. Use a full stop for decimals',
    too_many_decimals: 'Too many decimal places',
    too_long: 'This is too long',
    below_minimum: 'Must be at least {{limit}}',
    above_maximum: 'Must be at most {{limit}}',
    too_many_characters: 'Use at most {{limit}} characters',
    too_many_items: 'Choose at most {{limit}}',
    not_a_choice: 'Choose one',
    unprintable: 'Remove the character that cannot be printed',
    bad_gstin: 'This is not a valid GST number. Check it for a typing mistake',
    bad_identifier: 'Enter an Indian mobile number or an e-mail address',
    bad_code: 'Enter the six digits that we sent',
    bad_range: 'Must not be before the start date',
  } satisfies Record<Problem, string>,
};
