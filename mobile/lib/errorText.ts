import { formatCount, PICKUP_WINDOW_DAYS, STATUS_LABELS, type ErrorDetails } from '@cornerpost/contracts';
import { formatWaitTime } from './format';
import { RequestError, type RequestErrorCode } from './requestError';

export interface ErrorText {
  /** What happened. */
  title: string;
  /** What to do next. */
  message: string;
}

type TextPair = [title: string, message: string];

const UNEXPECTED_ERROR: TextPair = ['Something went wrong', 'Try again in a moment.'];

function describeTriesLeft({ triesLeft = 0 }: ErrorDetails): string {
  return `${formatCount(triesLeft, 'try', 'tries')} left.`;
}

function describeRetryAfter({ retryAfter = 1 }: ErrorDetails): string {
  return `Try again in ${formatWaitTime(retryAfter)}.`;
}

function describeInvalidStatus({ status, lockerLabel }: ErrorDetails): TextPair {
  if (lockerLabel) {
    return ['Already received', `This parcel is in locker ${lockerLabel}.`];
  }
  if (status === 'cancelled') {
    return ['Shipment was cancelled', 'The merchant cancelled this parcel.'];
  }
  return [
    'Status has changed',
    status ? `This parcel is already ${STATUS_LABELS[status].toLowerCase()}.` : 'Refresh to see it.',
  ];
}

const TEXT_BY_CODE: Record<RequestErrorCode, TextPair | ((details: ErrorDetails) => TextPair)> = {
  offline: ['Connection needed', 'Connect to the internet and try again.'],
  no_response: ['Cannot reach Cornerpost', 'Check your connection and try again.'],
  session_changed: UNEXPECTED_ERROR,
  validation_failed: ({ issues }) => ['Check what you entered', issues?.[0]?.message ?? 'Something is not valid.'],
  https_required: UNEXPECTED_ERROR,
  unauthenticated: ['Your session has expired', 'Sign in again to continue.'],
  invalid_sign_in_code: (details) => ['Wrong code', describeTriesLeft(details)],
  sign_in_code_expired: ['This code has expired', 'Ask for a new one.'],
  forbidden: ['No access', 'Your account is not allowed to do this.'],
  merchant_inactive: ['Merchant account is paused', 'Ask Cornerpost to turn it back on.'],
  not_found: ['Not found', 'It may have been moved or removed.'],
  unknown_label: ['Unknown label', 'Check the tracking number and type it by hand.'],
  point_mismatch: ['Parcel is for another point', 'Give it back to the carrier.'],
  invalid_status: describeInvalidStatus,
  no_free_locker: ['No free locker', 'Free one that is large enough, or give the parcel back to the carrier.'],
  locker_occupied: ['Locker was just taken', 'Choose another locker.'],
  locker_too_small: ['Locker is too small', 'Choose a larger locker.'],
  point_inactive: ['Point is not taking parcels', 'Choose another pickup point.'],
  return_not_due: ['Too early to return', `The recipient has ${PICKUP_WINDOW_DAYS} days to collect it.`],
  contact_in_use: ['Contact is already in use', 'It belongs to a staff account. Use another one.'],
  last_admin: ['You are the only admin', 'Give someone else the admin role first.'],
  recipient_unreachable: ['Recipient cannot be reached', 'There is no contact to send the notice to.'],
  code_already_retrieved: ['Sign in again to see your code', 'For your safety it is sent only once per sign-in.'],
  payload_too_large: ['Too large to send', 'Try again with a smaller photo or less text.'],
  invalid_pickup_code: (details) => ['Wrong code', describeTriesLeft(details)],
  id_required: ['ID required', 'Add the ID photo and document number.'],
  invalid_photo: ['Photo cannot be read', 'Take the photo again.'],
  invalid_csv: UNEXPECTED_ERROR,
  idempotency_key_reused: [
    'Already created, without your changes',
    'To replace it, cancel it in Shipments and create this one.',
  ],
  route_too_long: ['Too far to walk', 'Open Directions for other ways to get there.'],
  sign_in_locked: (details) => ['Too many wrong codes', describeRetryAfter(details)],
  pickup_locked: ['Locked – verify ID', 'Too many wrong codes. Check the collector’s ID to continue.'],
  resend_cooldown_active: (details) => ['Just sent', describeRetryAfter(details)],
  rate_limited: (details) => ['Too many requests', describeRetryAfter(details)],
  internal_error: UNEXPECTED_ERROR,
  message_send_failed: ['We could not send the code', 'Check the number or address, or use another one.'],
  database_unavailable: UNEXPECTED_ERROR,
};

/** Returns the text that users see for any error. */
export function getErrorText(error: unknown): ErrorText {
  const { code, details } = error instanceof RequestError ? error : { code: 'internal_error' as const, details: {} };
  const entry = TEXT_BY_CODE[code];
  const [title, message] = typeof entry === 'function' ? entry(details) : entry;
  return { title, message };
}

/** Formats as "Wrong code. 3 tries left." */
export function formatErrorText(error: unknown): string {
  const { title, message } = getErrorText(error);
  return `${title}. ${message}`;
}
