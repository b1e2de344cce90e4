import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, MAX_CODE_ATTEMPTS, SIGN_IN_CODE_TTL_MINUTES, type Contact } from '@cornerpost/contracts';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { runCountedAttempt, runTransaction, type Transaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { sendOneTimeCode, type CodePurpose } from '../../messaging/oneTimeCode';
import { computeHmac } from '../../secrets';
import {
  assertCooldownElapsed,
  assertNotLocked,
  assertWithinRequestLimits,
  createLockedError,
  LONGEST_WINDOW_HOURS,
} from './limits';
import {
  clearRequestContact,
  deleteCodesAndRequestsBefore,
  deleteContactState,
  insertRequest,
  selectCodeForUpdate,
  selectRelatedRequests,
  updateCode,
  upsertCode,
  type CodeRow,
} from './queries';

const SIGN_IN_LOCK_MINUTES = 10;

/** A contact has one code at a time, valid only for the purpose that its message named. */
interface OneTimeCode {
  contact: Contact;
  purpose: CodePurpose;
  code: string;
}

interface CodeRequest extends Omit<OneTimeCode, 'code'> {
  clientAddress: string;
}

interface StoredCode {
  requestId: string;
  previousRow: CodeRow | undefined;
}

function hashValue({ config }: Dependencies, value: string): Buffer {
  return computeHmac(config.keys.oneTimeCode, value);
}

function hashCode(deps: Dependencies, { contact, purpose, code }: OneTimeCode): Buffer {
  return hashValue(deps, `${purpose}:${code}:${contact.value}`);
}

function storeCode(deps: Dependencies, oneTimeCode: OneTimeCode, clientAddress: string): Promise<StoredCode> {
  const contactHash = hashValue(deps, oneTimeCode.contact.value);
  return runTransaction(deps.db, async (tx) => {
    await acquireLocks(tx, [`code-contact:${oneTimeCode.contact.value}`, `code-address:${clientAddress}`]);
    const now = deps.clock.now();
    const request = { contactHash, addressHash: hashValue(deps, clientAddress), requestedAt: now };
    const previousRow = await selectCodeForUpdate(tx, contactHash);
    assertNotLocked(previousRow, now);
    assertCooldownElapsed(previousRow, oneTimeCode.purpose, now);
    assertWithinRequestLimits(request, await selectRelatedRequests(tx, request, subHours(now, LONGEST_WINDOW_HOURS)));

    await upsertCode(tx, {
      contactHash,
      codeHash: hashCode(deps, oneTimeCode),
      purpose: oneTimeCode.purpose,
      sentAt: now,
    });
    return { previousRow, requestId: await insertRequest(tx, request) };
  });
}

/** Undoes `storeCode` after a failed send: no cooldown starts, and an earlier code stays valid. */
async function revertCode(deps: Dependencies, oneTimeCode: OneTimeCode, stored: StoredCode): Promise<void> {
  const contactHash = hashValue(deps, oneTimeCode.contact.value);
  await runTransaction(deps.db, async (tx) => {
    const row = await selectCodeForUpdate(tx, contactHash);
    if (row?.codeHash?.equals(hashCode(deps, oneTimeCode))) {
      await updateCode(tx, contactHash, {
        codeHash: stored.previousRow?.codeHash ?? null,
        purpose: stored.previousRow?.purpose,
        sentAt: stored.previousRow?.sentAt,
      });
    }
    await clearRequestContact(tx, stored.requestId);
  });
}

export async function requestOneTimeCode(
  deps: Dependencies,
  { contact, purpose, clientAddress }: CodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const oneTimeCode = { contact, purpose, code };
  // Commit before sending, so that a slow provider holds no database connection.
  const stored = await storeCode(deps, oneTimeCode, clientAddress);
  try {
    await sendOneTimeCode(deps, oneTimeCode);
  } catch (error) {
    deps.logger.warn({ error, contactKind: contact.kind }, 'one-time code not sent');
    await revertCode(deps, oneTimeCode, stored);
    throw new DomainError('message_send_failed', `The code could not be sent to the ${contact.kind} contact`);
  }
}

async function recordFailedAttempt(tx: Transaction, row: CodeRow, now: Date): Promise<DomainError> {
  const failedAttemptCount = row.failedAttemptCount + 1;
  if (failedAttemptCount < MAX_CODE_ATTEMPTS) {
    await updateCode(tx, row.contactHash, { failedAttemptCount });
    return new DomainError('invalid_sign_in_code', 'code does not match the code sent to contact', {
      triesLeft: MAX_CODE_ATTEMPTS - failedAttemptCount,
    });
  }
  const lockedUntil = addMinutes(now, SIGN_IN_LOCK_MINUTES);
  await updateCode(tx, row.contactHash, { codeHash: null, failedAttemptCount: 0, lockedUntil });
  return createLockedError(lockedUntil, now);
}

/** Checks the code, then consumes it and runs `onVerified` in one transaction. */
export function redeemOneTimeCode<T>(
  deps: Dependencies,
  oneTimeCode: OneTimeCode,
  onVerified: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return runCountedAttempt(deps.db, async (tx) => {
    const row = await selectCodeForUpdate(tx, hashValue(deps, oneTimeCode.contact.value));
    const now = deps.clock.now();
    assertNotLocked(row, now);
    if (!row?.codeHash || now >= addMinutes(row.sentAt, SIGN_IN_CODE_TTL_MINUTES)) {
      throw new DomainError('sign_in_code_expired', 'contact has no valid code; request a new one');
    }
    if (!timingSafeEqual(row.codeHash, hashCode(deps, oneTimeCode))) {
      return recordFailedAttempt(tx, row, now);
    }

    await deleteContactState(tx, row.contactHash);
    return onVerified(tx);
  });
}

export async function eraseExpiredOneTimeCodes({ db, clock }: Dependencies): Promise<void> {
  await deleteCodesAndRequestsBefore(db, subHours(clock.now(), LONGEST_WINDOW_HOURS));
}

/** Erases the contact's pending code and the hashes by which its requests are counted. */
export async function eraseOneTimeCodes(deps: Dependencies, tx: Transaction, contact: Contact): Promise<void> {
  await deleteContactState(tx, hashValue(deps, contact.value));
}
