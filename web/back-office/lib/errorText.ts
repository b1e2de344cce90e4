import { formatCount, type ErrorCode } from '@cornerpost/contracts';
import { ADMIN_SIGN_IN_MAX_AGE_HOURS, CsvError } from '@cornerpost/contracts/admin';
import axios from 'axios';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { getErrorResponse } from './http';

export const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  unauthenticated: `Your session has ended. Sign in again; each sign-in lasts ${ADMIN_SIGN_IN_MAX_AGE_HOURS} hours.`,
  forbidden: 'That account is not an admin. Ask an admin for the role, or use another account.',
  sign_in_code_expired: 'This code has expired. Ask for a new one.',
  message_send_failed: 'We could not send the code. Check the number or address, or try again.',
  not_found: 'We cannot find this. It may have been removed.',
  invalid_status: 'This parcel has moved on, so this is no longer possible.',
  locker_occupied: 'This locker holds a parcel, so it cannot be removed or made smaller.',
  last_admin: 'This is the only admin. Give someone else the admin role first.',
  recipient_unreachable: 'This recipient can no longer be reached.',
  idempotency_key_reused: 'Your first attempt was saved, without these changes. Open it from the list to edit it.',
  payload_too_large: 'This is too large to send. Split it into smaller parts.',
};

export function getErrorText(error: unknown): string {
  if (error instanceof CsvError) {
    return error.message;
  }
  if (axios.isAxiosError(error) && !error.response) {
    return 'Cannot reach the server. Check your connection and try again.';
  }
  const {
    code = 'internal_error',
    message = '',
    issues = [],
    triesLeft = 0,
    retryAfter = 1,
  } = getErrorResponse(error) ?? {};
  const retryAdvice = `Try again in ${formatDistanceStrict(0, retryAfter * 1000, { roundingMethod: 'ceil' })}.`;
  switch (code) {
    case 'validation_failed':
      // Only the messages about form fields are written for users.
      return axios.isAxiosError(error) && error.config?.method === 'get'
        ? 'This link is not valid. Check that it is complete.'
        : issues.map((issue) => `${issue.message}.`).join(' ');
    case 'invalid_csv':
      return message;
    case 'invalid_sign_in_code':
      return `Wrong code. ${formatCount(triesLeft, 'try', 'tries')} left.`;
    case 'sign_in_locked':
      return `Too many wrong codes. ${retryAdvice}`;
    case 'resend_cooldown_active':
      return `A code was just sent. ${retryAdvice}`;
    case 'rate_limited':
      return `Too many requests. ${retryAdvice}`;
    default:
      return TEXT_BY_ERROR_CODE[code] ?? 'Something went wrong. Try again in a moment.';
  }
}
