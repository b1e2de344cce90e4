import { RESEND_COOLDOWN_SECONDS } from '@cornerpost/contracts';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { DomainError } from '../../errors';
import type { CodeRequestRow, CodeRow, NewCodeRequest } from './queries';

export const LONGEST_WINDOW_HOURS = 24;

// The per-address share of a contact's limit keeps one client from exhausting it and locking the owner out.
const REQUEST_LIMITS = [
  { scope: 'contact', maxCount: 20, windowHours: LONGEST_WINDOW_HOURS, columns: ['contactHash'] },
  {
    scope: 'contact and client address',
    maxCount: 10,
    windowHours: LONGEST_WINDOW_HOURS,
    columns: ['contactHash', 'addressHash'],
  },
  { scope: 'client address', maxCount: 100, windowHours: 1, columns: ['addressHash'] },
] as const;

function getSecondsUntil(instant: Date, now: Date): number {
  return differenceInSeconds(instant, now, { roundingMethod: 'ceil' });
}

export function createLockedError(lockedUntil: Date, now: Date): DomainError {
  return new DomainError('sign_in_locked', `The contact is locked until ${lockedUntil.toISOString()}`, {
    retryAfter: getSecondsUntil(lockedUntil, now),
  });
}

export function assertNotLocked(row: CodeRow | undefined, now: Date): void {
  if (row?.lockedUntil && now < row.lockedUntil) {
    throw createLockedError(row.lockedUntil, now);
  }
}

/** On `resend_cooldown_active`, clients go on to ask for the earlier code, which works only for its own purpose. */
export function assertCooldownElapsed(row: CodeRow | undefined, purpose: CodeRow['purpose'], now: Date): void {
  const retryAfter = row?.codeHash ? getSecondsUntil(addSeconds(row.sentAt, RESEND_COOLDOWN_SECONDS), now) : 0;
  if (retryAfter > 0) {
    throw new DomainError(
      row?.purpose === purpose ? 'resend_cooldown_active' : 'rate_limited',
      `A code was sent less than ${RESEND_COOLDOWN_SECONDS} seconds ago`,
      { retryAfter },
    );
  }
}

/** `earlierRequests` must be ordered oldest first. */
export function assertWithinRequestLimits(request: NewCodeRequest, earlierRequests: CodeRequestRow[]): void {
  for (const { scope, maxCount, windowHours, columns } of REQUEST_LIMITS) {
    const requestsInScope = earlierRequests.filter((earlier) =>
      columns.every((column) => earlier[column]?.equals(request[column])),
    );
    const oldestCounted = requestsInScope.at(-maxCount);
    const retryAfter = oldestCounted
      ? getSecondsUntil(addHours(oldestCounted.requestedAt, windowHours), request.requestedAt)
      : 0;
    if (retryAfter > 0) {
      throw new DomainError('rate_limited', `The limit is ${maxCount} codes per ${scope} in ${windowHours} h`, {
        retryAfter,
      });
    }
  }
}
