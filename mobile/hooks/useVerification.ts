import { RESEND_COOLDOWN_SECONDS, type Contact } from '@cornerpost/contracts';
import { useState } from 'react';
import { useCountdown } from './useCountdown';
import { useWrite } from './useWrite';
import { requestSignInCode, verifySignInCode } from '@/apis/auth';
import { requestContactCode, verifyContactCode } from '@/apis/profile';
import { useServices } from '@/context/services';
import { queryClient } from '@/lib/queryClient';
import { hasErrorCode, type RequestErrorCode } from '@/lib/requestError';
import { startSession, updateSessionUser } from '@/lib/session';
import { useSentCodeStore, type SentCode } from '@/store/sentCode';
import { showSnackbar } from '@/store/snackbar';

/** A one-time code either signs the user in or adds a contact to their account. */
const PURPOSES = {
  signIn: {
    requestCode: requestSignInCode,
    verifyCode: async (contact: Contact, code: string) => startSession(await verifySignInCode(contact, code)),
  },
  addContact: {
    requestCode: requestContactCode,
    verifyCode: async (contact: Contact, code: string) => {
      updateSessionUser(await verifyContactCode(contact, code));
      // The parcels sent to this contact are now linked to the account.
      void queryClient.invalidateQueries();
    },
  },
};

export type VerificationPurpose = keyof typeof PURPOSES;

function getRetryAfter(error: Error, code: RequestErrorCode): number | undefined {
  return hasErrorCode(error, code) ? error.details.retryAfter : undefined;
}

interface VerificationFailure {
  /** The last failure other than a lock. */
  error: Error | null;
  lockSecondsLeft: number;
}

function useVerificationFailure(): [VerificationFailure, (error: Error | null) => void] {
  const [error, setError] = useState<Error | null>(null);
  const lockCountdown = useCountdown();

  function setFailure(nextError: Error | null): void {
    const lockSeconds = nextError && getRetryAfter(nextError, 'sign_in_locked');
    lockCountdown.start(lockSeconds ?? 0);
    setError(lockSeconds ? null : nextError);
  }

  return [{ error, lockSecondsLeft: lockCountdown.secondsLeft }, setFailure];
}

interface CodeRequest extends VerificationFailure {
  isPending: boolean;
  requestCode: (contact: Contact) => void;
}

/** The first step: sends a code to a contact. */
export function useCodeRequest(purpose: VerificationPurpose, onSent: () => void): CodeRequest {
  const [failure, setFailure] = useVerificationFailure();

  function handleSent(sentCode: SentCode): void {
    setFailure(null);
    useSentCodeStore.setState({ sentCode });
    onSent();
  }

  const request = useWrite({
    send: PURPOSES[purpose].requestCode,
    onSuccess: (_, contact) => handleSent({ contact, resendAfterSeconds: RESEND_COOLDOWN_SECONDS }),
    onError: (error, contact) => {
      // During the cooldown the previous code is still valid, so the user can go on to enter it.
      const resendAfterSeconds = getRetryAfter(error, 'resend_cooldown_active');
      if (resendAfterSeconds) {
        handleSent({ contact, resendAfterSeconds });
      } else {
        setFailure(error);
      }
    },
  });

  return { ...failure, isPending: request.isPending, requestCode: request.submit };
}

interface CodeEntry extends VerificationFailure {
  code: string;
  changeCode: (digits: string) => void;
  verifyCode: (code: string) => void;
  isVerifying: boolean;
  resendCode: () => void;
  isResending: boolean;
  resendSecondsLeft: number;
}

/** The second step: checks the code, or sends another. */
export function useCodeEntry(
  purpose: VerificationPurpose,
  { contact, resendAfterSeconds }: SentCode,
  onVerified?: () => void,
): CodeEntry {
  const { haptics } = useServices();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useVerificationFailure();
  const resendCountdown = useCountdown(resendAfterSeconds);

  const verification = useWrite({
    send: (typedCode: string) => PURPOSES[purpose].verifyCode(contact, typedCode),
    onSuccess: onVerified,
    onError: (error) => {
      haptics.playError();
      setFailure(error);
      if (hasErrorCode(error, 'invalid_sign_in_code', 'sign_in_code_expired', 'sign_in_locked')) {
        setCode('');
      }
    },
  });

  const resend = useWrite({
    send: () => PURPOSES[purpose].requestCode(contact),
    onSuccess: () => {
      setCode('');
      setFailure(null);
      resendCountdown.start(RESEND_COOLDOWN_SECONDS);
      showSnackbar('New code sent');
    },
    onError: setFailure,
  });

  return {
    ...failure,
    code,
    changeCode: setCode,
    verifyCode: verification.submit,
    isVerifying: verification.isPending,
    resendCode: resend.submit,
    isResending: resend.isPending,
    resendSecondsLeft: resendCountdown.secondsLeft,
  };
}
